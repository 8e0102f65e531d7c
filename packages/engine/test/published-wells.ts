import { calculateLeakOffDensity } from "../src/pre-kick";
import type { HoleSection, WellModel } from "../src/well-model";
import { calculateSheet, createComponent, createSection, createWell } from "./well-builders";

/** The OD, in inches, of pipe that a case gives only by its capacity. It cancels out of the annular capacity. */
const DEFAULT_PIPE_OD = 5;
const DEFAULT_HOLE_ID = 12.25;
const DEFAULT_DEPTH = 10_000;

/** Returns the diameter, in inches, of a bore that has `capacityBblPerFt` around `outerDiameter`. */
function deriveDiameter(capacityBblPerFt, outerDiameter = 0) {
  return Math.sqrt(capacityBblPerFt * 1029.4 + outerDiameter ** 2);
}

/** A case lists its string from the rig floor down. */
function createStringComponents(stringSections) {
  return stringSections
    .map(({ pipeOdIn = DEFAULT_PIPE_OD, pipeIdIn, capacityBblPerFt, lengthFt }) =>
      createComponent("drillPipe", pipeOdIn, pipeIdIn ?? deriveDiameter(capacityBblPerFt), lengthFt),
    )
    .reverse();
}

/** A case lists its annulus from the bit up. Sections that do not overlap give the same volumes whatever their kind. */
function createHoleSections(annulusSections) {
  const sections: HoleSection[] = [];
  for (const { holeIdIn, capacityBblPerFt, lengthFt } of [...annulusSections].reverse()) {
    const topMd = sections.at(-1)?.bottomMd ?? 0;
    const innerDiameter = holeIdIn ?? deriveDiameter(capacityBblPerFt, DEFAULT_PIPE_OD);
    sections.push(createSection("openHole", innerDiameter, topMd, topMd + lengthFt));
  }
  return sections;
}

/** Returns the well of a published case in field units. A value that the case omits affects none of its figures. */
export function createPublishedWell(inputs): WellModel {
  const { tvdFt = DEFAULT_DEPTH, mdFt = tvdFt, shoeTvdFt = 1000, shoeMdFt = shoeTvdFt, mudWeightPpg = 10 } = inputs;
  const { stringSections = [], annulusSections = [{ holeIdIn: DEFAULT_HOLE_ID, lengthFt: mdFt }] } = inputs;
  return createWell({
    bopType: "waterDepthFt" in inputs || "chokeLineFrictionPsi" in inputs ? "subsea" : "surface",
    waterDepth: inputs.waterDepthFt,
    airGap: inputs.airGapFt,
    mdBit: mdFt,
    tvdBit: tvdFt,
    shoeMd: shoeMdFt,
    shoeTvd: shoeTvdFt,
    mudWeight: mudWeightPpg,
    holeSections: createHoleSections(annulusSections),
    stringComponents: createStringComponents(stringSections),
    surveyStations: [
      { md: inputs.kopMdFt, tvd: inputs.kopTvdFt },
      { md: inputs.eobMdFt, tvd: inputs.eobTvdFt },
    ].filter(({ md }) => md !== undefined),
  });
}

export function createPublishedLeakOffTest({ lotPressurePsi, testMudWeightPpg, shoeTvdFt }) {
  return { testPressure: lotPressurePsi, testMudWeight: testMudWeightPpg, shoeTvd: shoeTvdFt, unitSystem: "field" };
}

/** Returns the kill sheet of a published case in field units, and the leak-off density that it used. */
export function calculatePublishedSheet(inputs) {
  const lotEmw =
    "lotPressurePsi" in inputs ? calculateLeakOffDensity(createPublishedLeakOffTest(inputs)) : inputs.lotEmwPpg;
  const results = calculateSheet(createPublishedWell(inputs), {
    sidpp: inputs.sidppPsi ?? 0,
    sicp: inputs.sicpPsi,
    pitGain: inputs.pitGainBbl,
    scrPressure: inputs.scrPressurePsi,
    scrSpm: inputs.scrSpm,
    lotEmw,
    outputPerStroke: inputs.pumpOutputBblPerStroke,
    chokeLineFriction: inputs.chokeLineFrictionPsi,
    chokeLineId: inputs.chokeLineIdIn,
    chokeLineLength: inputs.chokeLineLengthFt,
    surfaceLineVolume: inputs.surfaceLineVolumeBbl,
  });
  return { ...results, lotEmw };
}
