import { saveCapacity } from "@standpipe/mobile/src/state/capacities";
import { addSampleWells } from "./sample-records";
import type { Scenario } from "./scenario";

const SAMPLE_CAPACITIES = [
  { label: "Marine riser with buoyancy modules, from the spare joint set", innerDiameter: 19.5 },
  { label: "9 5/8 production casing", outerDiameter: 9.625, innerDiameter: 8.681 },
  { label: "Spiral collars", outerDiameter: 6.5, innerDiameter: 2.8125 },
  { label: "5in DP", outerDiameter: 5, innerDiameter: 4.276 },
];

export const TOOL_SCENARIOS = {
  capacities: {
    updates: [
      addSampleWells(),
      ...SAMPLE_CAPACITIES.map((size, index) =>
        saveCapacity({ ...size, id: `capacity-${index}`, unitSystem: "field" }),
      ),
    ],
  },
} satisfies Record<string, Scenario>;
