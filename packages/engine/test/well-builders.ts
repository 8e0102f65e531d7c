import { calculateKillSheet } from "../src/kill-sheet";
import type { HoleSection, StringComponent, WellModel } from "../src/well-model";
import { unwrapResult } from "./assertions";
import { getSampleWell } from "./sample-wells";

export function createSection(kind, innerDiameter, topMd, bottomMd): HoleSection {
  return { kind, innerDiameter, topMd, bottomMd };
}

export function createComponent(kind, outerDiameter, innerDiameter, length): StringComponent {
  return { kind, outerDiameter, innerDiameter, length };
}

/** Returns a vertical surface well in field units: 10 ppg, shoe at 6000 ft, and 5 in pipe to the bit at 10000 ft. */
export function createWell(overrides: Partial<WellModel> = {}): WellModel {
  return {
    unitSystem: "field",
    bopType: "surface",
    mdBit: 10_000,
    tvdBit: 10_000,
    shoeMd: 6000,
    shoeTvd: 6000,
    mudWeight: 10,
    holeSections: [createSection("casing", 8.681, 0, 6000), createSection("openHole", 8.5, 6000, 10_000)],
    stringComponents: [createComponent("drillPipe", 5, 4.276, 10_000)],
    surveyStations: [],
    ...overrides,
  };
}

/** Returns the well of `createWell` with its BOP on the seabed, 2000 ft below the rig floor. */
export function createSubseaWell(overrides: Partial<WellModel> = {}): WellModel {
  return createWell({
    bopType: "subsea",
    airGap: 100,
    waterDepth: 1900,
    riserId: 19.5,
    holeSections: [
      createSection("riser", 19.5, 0, 2000),
      createSection("casing", 8.681, 2000, 6000),
      createSection("openHole", 8.5, 6000, 10_000),
    ],
    ...overrides,
  });
}

/** Returns the results of a sheet whose input is valid. */
export function calculateSheet(well, input) {
  return unwrapResult(calculateKillSheet(well, input));
}

export function calculateSampleSheet(wellName, inputOverrides = {}) {
  const { well, killSheetInput } = getSampleWell(wellName);
  return calculateSheet(well, { ...killSheetInput, ...inputOverrides });
}
