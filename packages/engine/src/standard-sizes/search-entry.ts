import { convertQuantity, convertUnit, roundToStep, UNIT_SYSTEMS, type UnitSystem } from "../units";
import { parseSearchTerms } from "./search-terms";
import { getNominalDiameter, NOMINAL_WEIGHT_UNITS, type Size, type SizeKind } from "./size";

const KIND_KEYWORDS: Readonly<Record<SizeKind, readonly string[]>> = {
  casing: ["casing", "csg", "liner"],
  drillPipe: ["drillpipe", "pipe", "dp"],
  hwdp: ["hwdp", "heavyweight", "weight", "drillpipe", "pipe"],
  collar: ["collars", "drill", "dc"],
  tubing: ["tubing", "tbg"],
  bit: ["bits", "openhole", "hole"],
};

/** Words that accompany any size, and so exclude none. */
const UNIT_KEYWORDS = ["inches", "mm", "lbs", "ft", "ppf", "kg", "od", "id", "x"];

/** How far a rounded figure is from the table's: 9 5/8 in is 244.475 mm, and is called 244, 244.5 or 245. */
const TOLERANCES = {
  nominalDiameter: { field: 0.0051, metric: 0.6 },
  innerDiameter: { field: 0.0011, metric: 0.051 },
} as const;

/** 47 lb/ft is written as 69.9 or as 69.94 kg/m. */
const WEIGHT_STEPS = [0.1, 0.01];

export interface SearchableValue {
  readonly property: "label" | "nominalWeight" | keyof typeof TOLERANCES;
  readonly value: number;
  readonly text: string;
  readonly tolerance: number;
}

/** Everything by which a size can be found. */
interface SearchEntry {
  readonly keywords: readonly string[];
  readonly values: readonly SearchableValue[];
}

function createValue(property: SearchableValue["property"], value: number, tolerance = 0): SearchableValue {
  return { property, value, text: String(value), tolerance };
}

function listValuesInSystem(size: Size, unitSystem: UnitSystem): SearchableValue[] {
  function createDiameter(property: keyof typeof TOLERANCES, diameter: number): SearchableValue {
    const value = convertQuantity(diameter, "diameter", size.unitSystem, unitSystem);
    return createValue(property, value, TOLERANCES[property][unitSystem]);
  }

  const diameters = [
    createDiameter("nominalDiameter", getNominalDiameter(size)),
    createDiameter("innerDiameter", size.innerDiameter),
  ];
  if (size.nominalWeight === undefined) return diameters;
  const weight = convertUnit(size.nominalWeight, NOMINAL_WEIGHT_UNITS.field, NOMINAL_WEIGHT_UNITS[unitSystem]);
  const weights = WEIGHT_STEPS.map((step) => createValue("nominalWeight", roundToStep(weight, step, "nearest")));
  return [...diameters, ...weights];
}

function createSearchEntry(size: Size): SearchEntry {
  const { words = [], numbers = [] } = size.label === undefined ? {} : parseSearchTerms(size.label);
  return {
    keywords: [...UNIT_KEYWORDS, ...(size.kind ? KIND_KEYWORDS[size.kind] : []), ...words],
    values: [
      ...numbers.map((value) => createValue("label", value)),
      ...UNIT_SYSTEMS.flatMap((unitSystem) => listValuesInSystem(size, unitSystem)),
    ],
  };
}

/** Sizes are immutable, so each entry is built once and not on every keystroke. */
const entryCache = new WeakMap<Size, SearchEntry>();

export function getSearchEntry(size: Size): SearchEntry {
  const entry = entryCache.get(size) ?? createSearchEntry(size);
  entryCache.set(size, entry);
  return entry;
}
