import { boolean, constantFrom, integer, record } from "fast-check";
import type { HoleSection, KillSheetInput, StringComponent, WellModel } from "../src";

export { convertInputToMetric, convertWellToMetric } from "./metric-conversion";

/** A valid well in field units, with the bit on bottom, and every kill sheet input that applies to it. */
interface GeneratedWell {
  readonly well: WellModel;
  readonly killSheetInput: KillSheetInput &
    Required<Pick<KillSheetInput, "sicp" | "pitGain" | "scrPressure" | "scrSpm" | "lotEmw" | "outputPerStroke">>;
}

/** Generates numbers as they are typed: from `minimum` to `maximum`, with at most `decimals` decimal places. */
export function createDecimalArbitrary(minimum, maximum, decimals) {
  const scale = 10 ** decimals;
  return integer({ min: Math.round(minimum * scale), max: Math.round(maximum * scale) }).map((count) => count / scale);
}

/** Every pipe OD is below every hole ID, so any combination has clearance. */
const dimensionsArbitrary = record({
  airGap: createDecimalArbitrary(40, 120, 1),
  waterDepth: createDecimalArbitrary(300, 9000, 1),
  casingLength: createDecimalArbitrary(2000, 9000, 1),
  casingId: constantFrom(8.535, 8.681, 8.835, 12.347),
  linerLength: createDecimalArbitrary(500, 4000, 1),
  linerLap: createDecimalArbitrary(0, 500, 1),
  openHoleLength: createDecimalArbitrary(500, 8000, 1),
  collarLength: createDecimalArbitrary(90, 900, 1),
  lowerPipeFraction: createDecimalArbitrary(0.1, 0.5, 2),
  kickOffFraction: createDecimalArbitrary(0.1, 0.6, 2),
  buildFraction: createDecimalArbitrary(0.1, 0.3, 2),
  inclinationDegrees: integer({ min: 10, max: 90 }),
  mudWeight: createDecimalArbitrary(8.6, 17, 1),
});

const readingsArbitrary = record({
  sidpp: integer({ min: 20, max: 1200 }),
  sicpExcess: integer({ min: 0, max: 400 }),
  pitGain: createDecimalArbitrary(1, 40, 1),
  scrPressure: integer({ min: 200, max: 1500 }),
  scrSpm: integer({ min: 15, max: 60 }),
  lotMargin: createDecimalArbitrary(0.5, 6, 1),
  outputPerStroke: createDecimalArbitrary(0.05, 0.2, 4),
  chokeLineFriction: integer({ min: 20, max: 500 }),
  chokeLineId: constantFrom(2.5, 3, 4, 4.5),
});

function createHoleSections({ isSubsea, hasLiner }, dimensions, { seabedMd, casingBottomMd, shoeMd, mdBit }) {
  const sections: HoleSection[] = [];
  if (isSubsea) sections.push({ kind: "riser", innerDiameter: 19.5, topMd: 0, bottomMd: seabedMd });
  sections.push({ kind: "casing", innerDiameter: dimensions.casingId, topMd: seabedMd, bottomMd: casingBottomMd });
  if (hasLiner) {
    const topMd = casingBottomMd - dimensions.linerLap;
    sections.push({ kind: "liner", innerDiameter: 6.184, topMd, bottomMd: shoeMd });
  }
  sections.push({ kind: "openHole", innerDiameter: hasLiner ? 6 : 8.5, topMd: shoeMd, bottomMd: mdBit });
  return sections;
}

function createStringComponents({ hasCollars, hasLiner, isTapered }, dimensions, mdBit) {
  const components: StringComponent[] = [];
  if (hasCollars) {
    const outerDiameter = hasLiner ? 4.75 : 6.5;
    components.push({ kind: "collar", outerDiameter, innerDiameter: 2.25, length: dimensions.collarLength });
  }
  if (isTapered) {
    const length = Math.round(mdBit * dimensions.lowerPipeFraction);
    components.push({ kind: "drillPipe", outerDiameter: 3.5, innerDiameter: 2.764, length });
  }
  const length = components.reduce((remainingLength, component) => remainingLength - component.length, mdBit);
  components.push({ kind: "drillPipe", outerDiameter: 5, innerDiameter: 4.276, length });
  return components;
}

/** Vertical to the kick-off point, then at half the inclination to the end of build, then at the full inclination. */
function createDeviatedTrajectory({ kickOffFraction, buildFraction, inclinationDegrees }, { seabedMd, shoeMd, mdBit }) {
  const kickOffMd = seabedMd + (mdBit - seabedMd) * kickOffFraction;
  const endOfBuildMd = kickOffMd + (mdBit - seabedMd) * buildFraction;
  const inclination = (inclinationDegrees * Math.PI) / 180;
  const calculateTvd = (md) =>
    Math.min(md, kickOffMd) +
    Math.max(Math.min(md, endOfBuildMd) - kickOffMd, 0) * Math.cos(inclination / 2) +
    Math.max(md - endOfBuildMd, 0) * Math.cos(inclination);

  return {
    tvdBit: calculateTvd(mdBit),
    shoeTvd: calculateTvd(shoeMd),
    surveyStations: [kickOffMd, endOfBuildMd].map((md) => ({ md, tvd: calculateTvd(md) })),
  };
}

function createWell(features, dimensions): WellModel {
  const { airGap, waterDepth, mudWeight } = dimensions;
  const seabedMd = features.isSubsea ? airGap + waterDepth : 0;
  const casingBottomMd = seabedMd + dimensions.casingLength;
  const shoeMd = casingBottomMd + (features.hasLiner ? dimensions.linerLength : 0);
  const mdBit = shoeMd + dimensions.openHoleLength;
  const depths = { seabedMd, casingBottomMd, shoeMd, mdBit };

  return {
    unitSystem: "field",
    mdBit,
    shoeMd,
    mudWeight,
    holeSections: createHoleSections(features, dimensions, depths),
    stringComponents: createStringComponents(features, dimensions, mdBit),
    ...(features.isSubsea ? { bopType: "subsea", airGap, waterDepth, riserId: 19.5 } : { bopType: "surface" }),
    ...(features.isDeviated
      ? createDeviatedTrajectory(dimensions, depths)
      : { tvdBit: mdBit, shoeTvd: shoeMd, surveyStations: [] }),
  };
}

function createKillSheetInput({ bopType, mudWeight, airGap = 0, waterDepth = 0 }: WellModel, readings) {
  const { sicpExcess, lotMargin, chokeLineFriction, chokeLineId, ...directReadings } = readings;
  return {
    ...directReadings,
    sicp: readings.sidpp + sicpExcess,
    lotEmw: Number((mudWeight + lotMargin).toFixed(1)),
    ...(bopType === "subsea" && { chokeLineFriction, chokeLineId, chokeLineLength: airGap + waterDepth }),
  };
}

const featuresArbitrary = record({
  isSubsea: boolean(),
  isDeviated: boolean(),
  isTapered: boolean(),
  hasLiner: boolean(),
  hasCollars: boolean(),
});

/** Generates wells with `fixedFeatures`, a subset of the keys of `featuresArbitrary`. The other features are random. */
export function createWellArbitrary(fixedFeatures) {
  return record({ features: featuresArbitrary, dimensions: dimensionsArbitrary, readings: readingsArbitrary }).map(
    ({ features, dimensions, readings }): GeneratedWell => {
      const well = createWell({ ...features, ...fixedFeatures }, dimensions);
      return { well, killSheetInput: createKillSheetInput(well, readings) };
    },
  );
}

/** Any combination of features. TVD never decreases. SICP is at least SIDPP, but need not match the pit gain. */
export const wellArbitrary = createWellArbitrary({});
export const surfaceWellArbitrary = createWellArbitrary({ isSubsea: false });
export const subseaWellArbitrary = createWellArbitrary({ isSubsea: true });
export const taperedWellArbitrary = createWellArbitrary({ isTapered: true });
export const linerWellArbitrary = createWellArbitrary({ hasLiner: true });
export const deviatedWellArbitrary = createWellArbitrary({ isDeviated: true });
/** Vertical, with one pipe size. */
export const uniformWellArbitrary = createWellArbitrary({ isDeviated: false, isTapered: false, hasCollars: false });
