import { UNIT_PRESETS } from "@standpipe/engine";
import type { Services } from "@standpipe/mobile/src/services/services";
import type { RecordUpdate } from "@standpipe/mobile/src/state/record-update";
import { selectUnitPreset, updateSettings } from "@standpipe/mobile/src/state/settings";
import { updateWell } from "@standpipe/mobile/src/state/wells";
import { MAXIMUM_NAME_LENGTH } from "@standpipe/mobile/src/storage/schemas/primitives";
import { createMemoryStore } from "../memory-store";
import { addCompletedKill } from "./completed-kill";
import { HYDRAULICS_SCENARIOS } from "./hydraulics-scenarios";
import { KILL_TRACKING_SCENARIOS } from "./kill-tracking-scenarios";
import { addLargestWell, addManyWells } from "./large-records";
import {
  addPreparedWell,
  addSampleKillSheet,
  addSampleWells,
  addUnpreparedWell,
  backdateUpdate,
  getSample,
  SAMPLES,
} from "./sample-records";
import type { Scenario } from "./scenario";
import { createStoredValues } from "./stored-values";
import { TOOL_SCENARIOS } from "./tool-scenarios";

const LONG_NAME_SUFFIX = "North Kittiwake Extension Platform B Slot 14 Sidetrack T2 R1";

const MISTYPED_PRE_KICK_VALUES = { scrPressure: 250, chokeLineFriction: 50, chokeLineId: 4, chokeLineLength: 433 };

const SAMPLE_KILL_SHEETS = [addSampleWells(), ...SAMPLES.map(({ description }) => addSampleKillSheet(description))];

async function rejectRequest(): Promise<never> {
  throw new Error("The scenario rejects this storage request");
}

/** The data that `?scenario=` loads in the browser preview. */
const SCENARIOS = {
  empty: { updates: [] },
  "sample-wells": { updates: [addSampleWells()] },
  "kill-sheets": { updates: SAMPLE_KILL_SHEETS },
  "unprepared-wells": {
    updates: SAMPLES.map(({ description }) =>
      addUnpreparedWell(description, { holeSections: [], stringComponents: [], surveyStations: [] }),
    ),
  },
  "geometry-issues": {
    updates: [
      addPreparedWell("vertical", {
        holeSections: [
          { kind: "casing", innerDiameter: 8.681, topMd: 0, bottomMd: 5000 },
          { kind: "openHole", innerDiameter: 8.5, topMd: 6500, bottomMd: 10_000 },
        ],
        stringComponents: getSample("vertical").well.stringComponents.slice(1),
      }),
    ],
  },
  drafts: {
    updates: [...SAMPLE_KILL_SHEETS, updateWell("vertical", (well) => ({ ...well, mudWeight: 11, tvdBit: 9950 }))],
  },
  "corrected-pre-kick-data": {
    updates: [
      addPreparedWell("subsea", { surfaceLineVolume: 12 }),
      addSampleKillSheet("subsea", { ...MISTYPED_PRE_KICK_VALUES, wellPreKickValues: MISTYPED_PRE_KICK_VALUES }),
    ],
  },
  "completed-kill": { updates: [addCompletedKill()] },
  "implausible-sizes": {
    updates: [
      addPreparedWell("subsea", {
        waterDepth: 7000,
        surfaceLineVolume: 12,
        activePitVolume: 900,
        holeSections: [
          ...getSample("subsea").well.holeSections,
          { kind: "liner", innerDiameter: 8.681, topMd: 11_500, bottomMd: 14_000 },
        ],
      }),
      addPreparedWell("horizontal", {
        holeSections: [
          ...getSample("horizontal").well.holeSections,
          { kind: "liner", innerDiameter: 6.875, topMd: 8200, bottomMd: 12_000 },
        ],
      }),
    ],
  },
  warnings: {
    updates: [
      addPreparedWell("subsea"),
      addSampleKillSheet("subsea", { sidpp: 1900, sicp: 1500, surfaceLineVolume: 12 }),
    ],
  },
  "old-kick": { updates: [addPreparedWell("tapered"), backdateUpdate(240, addSampleKillSheet("tapered"))] },
  "largest-well": { updates: [addLargestWell()] },
  "many-wells": { updates: [addManyWells] },
  "failing-writes": {
    updates: [addSampleWells()],
    injectFaults: (store) => ({ store: { ...store, set: rejectRequest } }),
  },
  "damaged-data": {
    updates: [addSampleWells()],
    injectFaults: (store) => ({ store: { ...store, get: async (key) => (key === "pumps" ? "[{" : store.get(key)) } }),
  },
  "failing-clock": { updates: [addSampleWells()], injectFaults: () => ({ getTimestamp: () => Number.NaN }) },
  "failing-reads": {
    updates: [addSampleWells()],
    injectFaults: (store) => ({
      store: { ...store, get: (key) => (key === "killsheets" ? rejectRequest() : store.get(key)) },
    }),
  },
  ...HYDRAULICS_SCENARIOS,
  ...KILL_TRACKING_SCENARIOS,
  ...TOOL_SCENARIOS,
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

function requireKey<Key extends string>(
  options: Readonly<Record<Key, unknown>>,
  parameter: string,
  value: string,
): Key {
  if (!(value in options))
    throw new Error(`${parameter} must be one of ${Object.keys(options).join(", ")}, received ${value}`);
  return value as Key;
}

const lengthenWellNames: RecordUpdate = ({ wells }) => ({
  wells: wells.map((well) => ({ ...well, name: `${well.name} ${LONG_NAME_SUFFIX}`.slice(0, MAXIMUM_NAME_LENGTH) })),
});

/** Reads `scenario`, and with it `units` (a unit preset), `paperSize` and `longNames`. */
export function createScenarioServices(parameters: URLSearchParams): Partial<Services> {
  const scenarioName = parameters.get("scenario");
  if (scenarioName === null) return {};

  const scenario: Scenario = SCENARIOS[requireKey(SCENARIOS, "scenario", scenarioName)];
  const presetName = requireKey(UNIT_PRESETS, "units", parameters.get("units") ?? "field");
  const updates = [
    selectUnitPreset(presetName),
    updateSettings(() => ({ paperSize: parameters.get("paperSize") === "letter" ? "letter" : "a4" })),
    ...scenario.updates,
    ...(parameters.has("longNames") ? [lengthenWellNames] : []),
  ];
  const store = createMemoryStore(createStoredValues(updates, Date.now()));
  return { store, ...scenario.injectFaults?.(store) };
}
