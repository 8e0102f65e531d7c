import { savePump } from "@standpipe/mobile/src/state/pumps";
import type { NewWell } from "@standpipe/mobile/src/state/wells";
import { createLargestWell } from "./largest-well";
import { addPreparedWell } from "./sample-records";
import type { Scenario } from "./scenario";

export const HYDRAULICS_INPUTS = {
  rheology: { kind: "bingham", plasticViscosity: 18, yieldPoint: 16, reading3: 6 },
  nozzles: [
    { count: 3, size: 12 },
    { count: 2, size: 11 },
  ],
  surfaceCase: "case4",
  spm: 100,
} as const satisfies Partial<NewWell>;

const ADD_BOOSTER_PUMP = savePump({
  id: "pump-3",
  name: "Pump 3",
  pumpType: "direct",
  efficiencyPct: 100,
  outputPerStroke: 0.119,
  unitSystem: "field",
});

export const HYDRAULICS_SCENARIOS = {
  hydraulics: {
    updates: [
      addPreparedWell("vertical", HYDRAULICS_INPUTS),
      addPreparedWell("horizontal", {
        rheology: { kind: "readings", reading600: 170, reading300: 110 },
        nozzles: [{ count: 6, size: 18 }],
        spm: 190,
      }),
      addPreparedWell("subsea", {
        ...HYDRAULICS_INPUTS,
        nozzles: [{ count: 7, size: 14 }],
        extraPumps: [
          { pumpId: "pump-1", spm: 80, destination: "string" },
          { pumpId: "pump-3", spm: 60, destination: "riser" },
        ],
        washoutPct: 15,
      }),
      ADD_BOOSTER_PUMP,
    ],
  },
  "hydraulics-largest-well": {
    updates: [addPreparedWell("vertical", { ...HYDRAULICS_INPUTS, ...createLargestWell() })],
  },
} satisfies Record<string, Scenario>;
