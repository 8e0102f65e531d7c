import { updateWell } from "@standpipe/mobile/src/state/wells";
import { addSampleKillLog } from "./sample-kill-log";
import { addSampleKillSheet, addSampleWells, backdateUpdate } from "./sample-records";
import type { Scenario } from "./scenario";

const KILL_IN_PROGRESS = [
  addSampleWells(),
  backdateUpdate(1, addSampleKillSheet("vertical")),
  addSampleKillLog("vertical", "waitAndWeight", { stageName: "killCirculation", strokes: 840 }, [
    { strokes: 30, drillPipePressure: 1130, casingPressure: 725, pitGain: 15, note: "At kill rate, ICP agrees" },
    { strokes: 336, drillPipePressure: 1040, casingPressure: 675, pitGain: 16 },
    { strokes: 672, drillPipePressure: 930, casingPressure: 690, pitGain: 17.5 },
  ]),
];

export const KILL_TRACKING_SCENARIOS = {
  "kill-in-progress": { updates: KILL_IN_PROGRESS },
  "kill-on-changed-well": {
    updates: [...KILL_IN_PROGRESS, updateWell("vertical", (well) => ({ ...well, mudWeight: 11 }))],
  },
  "kill-on-replaced-sheet": {
    updates: [
      ...KILL_IN_PROGRESS,
      addSampleKillSheet("vertical", {
        id: "replacement",
        previousSheetId: "vertical",
        sidpp: 510,
        slowRateExpiryCause: "mudWeight",
      }),
    ],
  },
  "kill-with-gas-above-shoe": {
    updates: [
      addSampleWells(),
      addSampleKillSheet("vertical"),
      addSampleKillLog("vertical", "drillers", { stageName: "firstCirculation", strokes: 3600 }, [
        { strokes: 3500, drillPipePressure: 1120, casingPressure: 1500 },
      ]),
    ],
  },
  "kill-above-maasp": {
    updates: [
      addSampleWells(),
      addSampleKillSheet("vertical", { slowRateExpiryCause: "mudWeight" }),
      addSampleKillLog("vertical", "waitAndWeight", { stageName: "killCirculation", strokes: 360 }, [
        { strokes: 336, drillPipePressure: 1800, casingPressure: 1450 },
      ]),
      addSampleKillSheet("subsea", { sicp: 1450, slowRateExpiryCause: "mudWeight" }),
    ],
  },
  "kill-replaced-in-first-circulation": {
    updates: [
      addSampleWells(),
      addSampleKillSheet("vertical"),
      addSampleKillLog("vertical", "drillers", { stageName: "firstCirculation", strokes: 1800 }),
      addSampleKillSheet("vertical", { id: "replacement", previousSheetId: "vertical" }),
    ],
  },
  "kill-with-failing-writes": {
    updates: KILL_IN_PROGRESS,
    injectFaults: (store) => ({
      store: { ...store, set: (key) => Promise.reject(new Error(`The scenario rejects the write of key ${key}`)) },
    }),
  },
  "difficult-kicks": {
    updates: [
      addSampleWells(),
      addSampleKillSheet("vertical", { sicp: 1150, pitGain: 65, lotEmw: 13.5, surfaceLineVolume: 12 }),
      addSampleKillSheet("horizontal", { sicp: 900 }),
      addSampleKillSheet("subsea", { chokeLineId: undefined, chokeLineLength: undefined }),
    ],
  },
} satisfies Record<string, Scenario>;
