import {
  calculateIcp,
  calculateKillMudFriction,
  calculateKillMudWeight,
  INPUT_RANGES,
  listPressureWarnings,
  type KillSheetWarning,
} from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { PRE_KICK_FIELDS } from "../../../components/form/well-fields";
import { createFcpFigure, createIcpFigure, createKmwFigure } from "../../../presentation/figures/well-control-figures";
import { describeKillSheetWarning, getWarningSeverity } from "../../../presentation/kill-sheet/warning-messages";
import {
  calculateIfComplete,
  defineCalculator,
  type CalculatorContext,
  type CalculatorResults,
  type ResultNotice,
} from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";

const FIELDS = {
  sidpp: { kind: "quantity", label: "SIDPP", range: INPUT_RANGES.pressure },
  mudWeight: SHARED_FIELDS.mudWeight,
  tvdBit: SHARED_FIELDS.tvdBit,
  scrPressure: PRE_KICK_FIELDS.scrPressure,
} as const satisfies FieldDefinitions;

type Context = CalculatorContext<typeof FIELDS>;

function listWarnings({ values: { sidpp }, wellData }: Context, kmw: number | undefined): KillSheetWarning[] {
  if (sidpp === undefined || kmw === undefined) return [];
  if (!wellData) return sidpp === 0 ? [{ code: "zeroSidpp" }] : [];
  const { well, input, warnings } = wellData;
  return [
    ...listPressureWarnings(well, { ...input, sidpp }, { kmw }),
    ...warnings.filter(({ code }) => code === "bitOffBottom"),
  ];
}

/** Names the pump and the SPM of the slow rate pressure while it is the well's. */
function listSlowRateNotices({ values, wellData, formatter }: Context): ResultNotice[] {
  if (!wellData?.slowRate || values.scrPressure !== wellData.slowRate.scrPressure) return [];
  const { pump, slowRate } = wellData;
  const pumpText = pump && pump.id === slowRate.pumpId ? ` on ${pump.name}` : "";
  const rateText = formatter.formatText(slowRate.scrSpm, "pumpRate", "entered");
  return [
    {
      severity: "info",
      title: `Slow rate pressure taken${pumpText} at ${rateText}`,
      detail: "ICP and FCP apply only to that pump and rate.",
    },
  ];
}

function createResults(context: Context): CalculatorResults {
  const { values, inputs, unitSystem, formatter } = context;
  const { sidpp, mudWeight, tvdBit, scrPressure } = values;
  const kmw = calculateIfComplete(calculateKillMudWeight, { mudWeight, sidpp, tvd: tvdBit, unitSystem });
  const icp = calculateIfComplete(calculateIcp, { scrPressure, sidpp });
  const fcp = calculateIfComplete(calculateKillMudFriction, { friction: scrPressure, mudWeight, kmw });
  const lead = createKmwFigure(kmw, inputs);
  const warningNotices = listWarnings(context, kmw).map((warning) => ({
    severity: getWarningSeverity(warning),
    ...describeKillSheetWarning(warning, formatter),
  }));
  return {
    lead,
    notices: [...warningNotices, ...listSlowRateNotices(context)],
    sections: [
      {
        title: "Circulating pressures",
        tiles: [createIcpFigure(icp, inputs), createFcpFigure(fcp, { ...inputs, kmw: lead })],
      },
    ],
  };
}

export const KILL_MUD_CALCULATOR = defineCalculator({
  id: "kill-mud",
  title: "Kill Mud Weight",
  description: "Kill mud, ICP and FCP from SIDPP",
  icon: "water-plus-outline",
  fields: FIELDS,
  fieldGroups: [
    {
      title: "Shut-in well",
      rows: [
        ["sidpp", "mudWeight"],
        ["tvdBit", "scrPressure"],
      ],
    },
  ],
  assumptions: "The bit is on bottom, and the string is full of clean mud. No trip or riser margin is added.",
  getWellValues: ({ well: { mudWeight, tvdBit }, input: { scrPressure } }) => ({ mudWeight, tvdBit, scrPressure }),
  findWellWarning: ({ slowRateWarning }) => slowRateWarning,
  createResults,
});
