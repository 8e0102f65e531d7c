import {
  convertUnit,
  createQuantityFormatter,
  getNominalDiameter,
  NOMINAL_WEIGHT_UNITS,
  roundToStep,
  UNITS,
  type DisplaySettings,
  type Size,
  type SizeKind,
} from "@standpipe/engine";
import { HOLE_SECTION_LABELS, STRING_COMPONENT_LABELS } from "../../presentation/labels";
import { formatDiameters, NO_BREAK_SPACE } from "../../presentation/text-formats";

export const SIZE_KIND_LABELS: Readonly<Record<SizeKind, string>> = {
  casing: HOLE_SECTION_LABELS.casing,
  drillPipe: STRING_COMPONENT_LABELS.drillPipe,
  hwdp: STRING_COMPONENT_LABELS.hwdp,
  collar: STRING_COMPONENT_LABELS.collar,
  tubing: "Tubing",
  bit: "Bits",
};

interface SizeDescription {
  readonly title: string;
  readonly description: string;
}

const FRACTION_DENOMINATORS = [2, 4, 8, 16];

/** Returns "9-5/8". The single characters ⅜ and ⅝ are too alike on a small screen. */
function formatInches(inches: number): string {
  const fraction = inches % 1;
  const denominator = FRACTION_DENOMINATORS.find((candidate) => Number.isInteger(fraction * candidate));
  if (fraction === 0 || denominator === undefined) return String(inches);
  return `${Math.floor(inches)}-${fraction * denominator}/${denominator}`;
}

/** Returns "9-5/8" or "244.5", without the unit. */
export function formatNominalDiameter(inches: number, display: DisplaySettings): string {
  return display.units.diameter === UNITS.inch
    ? formatInches(inches)
    : createQuantityFormatter("field", display).formatQuantity(inches, "diameter").value;
}

/** Crews who name a pipe in inches give its weight in lb/ft, also where depths are in metres. */
function formatNominalWeight(poundsPerFoot: number, display: DisplaySettings): string {
  const unit = NOMINAL_WEIGHT_UNITS[display.units.diameter === UNITS.inch ? "field" : "metric"];
  const weight = convertUnit(poundsPerFoot, NOMINAL_WEIGHT_UNITS.field, unit);
  return `${roundToStep(weight, 10 ** -unit.decimals, "nearest")}${NO_BREAK_SPACE}${unit.symbol}`;
}

/** Returns "9-5/8 in · 47 lb/ft" over "Casing · ID 8.681 in", or a saved capacity's label over its diameters. */
export function describeSize(size: Size, display: DisplaySettings): SizeDescription {
  const { kind, label = "", nominalWeight, innerDiameter } = size;
  const formatter = createQuantityFormatter(size.unitSystem, display);
  if (kind === undefined) return { title: label, description: formatDiameters(size, formatter) };

  const diameterText = `${formatNominalDiameter(getNominalDiameter(size), display)} ${display.units.diameter.symbol}`;
  if (nominalWeight === undefined) {
    return {
      title: `${diameterText} bit`,
      description: `Hole ${formatter.formatText(innerDiameter, "diameter", "entered")}`,
    };
  }
  return {
    title: `${diameterText} · ${formatNominalWeight(nominalWeight, display)}`,
    description: `${SIZE_KIND_LABELS[kind]} · ID ${formatter.formatText(innerDiameter, "diameter")}`,
  };
}
