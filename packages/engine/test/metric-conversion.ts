import type { KillSheetInput } from "../src/kill-sheet";
import { convertQuantity, type Quantity } from "../src/units";
import type { WellModel } from "../src/well-model";

const PROPERTY_QUANTITIES: Record<string, Quantity> = {
  mdBit: "length",
  tvdBit: "length",
  shoeMd: "length",
  shoeTvd: "length",
  waterDepth: "length",
  airGap: "length",
  topMd: "length",
  bottomMd: "length",
  length: "length",
  md: "length",
  tvd: "length",
  chokeLineLength: "length",
  innerDiameter: "diameter",
  outerDiameter: "diameter",
  riserId: "diameter",
  chokeLineId: "diameter",
  mudWeight: "density",
  lotEmw: "density",
  sidpp: "pressure",
  sicp: "pressure",
  scrPressure: "pressure",
  chokeLineFriction: "pressure",
  pitGain: "volume",
  surfaceLineVolume: "volume",
  activePitVolume: "volume",
  outputPerStroke: "pumpOutput",
  scrSpm: "pumpRate",
};

function convertNumericProperties<Values extends object>(values: Values): Values {
  const convertedEntries = Object.entries(values).map(([property, value]) => {
    if (typeof value !== "number") return [property, value];
    const quantity = PROPERTY_QUANTITIES[property];
    if (!quantity) throw new Error(`property must have a quantity, received ${property}`);
    return [property, convertQuantity(value, quantity, "field", "metric")];
  });
  return Object.fromEntries(convertedEntries);
}

/** Converts a well in field units to the same physical well in metric units, without rounding. */
export function convertWellToMetric(well: WellModel): WellModel {
  return {
    ...convertNumericProperties(well),
    unitSystem: "metric",
    holeSections: well.holeSections.map(convertNumericProperties),
    stringComponents: well.stringComponents.map(convertNumericProperties),
    surveyStations: well.surveyStations.map(convertNumericProperties),
  };
}

/** Converts a kill sheet input in field units to metric units, without rounding. */
export function convertInputToMetric<Input extends KillSheetInput>(input: Input): Input {
  return convertNumericProperties(input);
}
