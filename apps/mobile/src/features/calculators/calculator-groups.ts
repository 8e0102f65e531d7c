import type { Calculator } from "./calculator";
import { ACCUMULATOR_CALCULATOR } from "./definitions/accumulator";
import { BULLHEADING_CALCULATOR } from "./definitions/bullheading";
import { GAS_MIGRATION_CALCULATOR } from "./definitions/gas-migration";
import { HYDROSTATIC_CALCULATOR } from "./definitions/hydrostatic";
import { KICK_TOLERANCE_CALCULATOR } from "./definitions/kick-tolerance";
import { KILL_MUD_CALCULATOR } from "./definitions/kill-mud";
import { LEAK_OFF_CALCULATOR } from "./definitions/leak-off";
import { LUBRICATE_AND_BLEED_CALCULATOR } from "./definitions/lubricate-and-bleed";
import { MAASP_CALCULATOR } from "./definitions/maasp";
import { PUMP_PRESSURE_CALCULATOR } from "./definitions/pump-pressure";
import { SLUG_CALCULATOR } from "./definitions/slug";
import { TRIPPING_CALCULATOR } from "./definitions/tripping";
import { VOLUMETRIC_CALCULATOR } from "./definitions/volumetric";
import { WEIGHT_UP_CALCULATOR } from "./definitions/weight-up";

interface CalculatorGroup {
  readonly title: string;
  readonly calculators: readonly Calculator[];
}

export const CALCULATOR_GROUPS: readonly CalculatorGroup[] = [
  {
    title: "Killing a well",
    calculators: [
      KILL_MUD_CALCULATOR,
      WEIGHT_UP_CALCULATOR,
      VOLUMETRIC_CALCULATOR,
      LUBRICATE_AND_BLEED_CALCULATOR,
      GAS_MIGRATION_CALCULATOR,
      BULLHEADING_CALCULATOR,
    ],
  },
  {
    title: "Pressures and limits",
    calculators: [HYDROSTATIC_CALCULATOR, LEAK_OFF_CALCULATOR, MAASP_CALCULATOR, KICK_TOLERANCE_CALCULATOR],
  },
  {
    title: "Rig operations",
    calculators: [TRIPPING_CALCULATOR, SLUG_CALCULATOR, PUMP_PRESSURE_CALCULATOR, ACCUMULATOR_CALCULATOR],
  },
];

export function findCalculator(calculatorId: string): Calculator | undefined {
  return CALCULATOR_GROUPS.flatMap(({ calculators }) => calculators).find(({ id }) => id === calculatorId);
}
