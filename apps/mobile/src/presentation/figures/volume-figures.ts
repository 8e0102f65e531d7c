import {
  SYSTEM_CONSTANTS,
  type AnnularInterval,
  type PathSegment,
  type StringInterval,
  type UnitSystem,
} from "@standpipe/engine";
import { describeIntervalWall, STRING_COMPONENT_LABELS } from "../labels";
import { createFigureFactory, createFormula, createSumFormula, type Figure } from "./figure";

export interface PumpingFigures {
  readonly volume: Figure;
  readonly strokes: Figure;
  readonly minutes: Figure;
}

export interface PumpTerms {
  readonly output: Figure;
  readonly rate: Figure;
}

export function createAnnularIntervalFigure(interval: AnnularInterval, unitSystem: UnitSystem): Figure {
  const { createInput, createResult } = createFigureFactory(unitSystem);
  const holeDiameter = createInput("Hole ID", "diameter", interval.section.innerDiameter);
  const outerDiameter = createInput("Pipe OD", "diameter", interval.component.outerDiameter);
  const length = createInput("Length", "length", interval.length);
  return createResult({
    label: `${STRING_COMPONENT_LABELS[interval.component.kind]} ${describeIntervalWall(interval)}`,
    quantity: "volume",
    value: interval.volume,
    formula: createFormula`(${holeDiameter}² − ${outerDiameter}²) ÷ ${SYSTEM_CONSTANTS[unitSystem].capacityDivisor} × ${length}`,
  });
}

export function createStringIntervalFigure({ component, volume }: StringInterval, unitSystem: UnitSystem): Figure {
  const { createInput, createResult } = createFigureFactory(unitSystem);
  const innerDiameter = createInput("Pipe ID", "diameter", component.innerDiameter);
  const length = createInput("Length", "length", component.length);
  return createResult({
    label: STRING_COMPONENT_LABELS[component.kind],
    quantity: "volume",
    value: volume,
    formula: createFormula`${innerDiameter}² ÷ ${SYSTEM_CONSTANTS[unitSystem].capacityDivisor} × ${length}`,
  });
}

/** Returns a volume that is the sum of `addends`. Without addends, it needs the well's geometry. */
export function createVolumeSumFigure(
  label: string,
  value: number | undefined,
  addends: readonly Figure[] | undefined,
  unitSystem: UnitSystem,
): Figure {
  const explanation = addends ? { formula: createSumFormula(addends) } : { missingInputs: ["Well geometry"] };
  return createFigureFactory(unitSystem).createResult({ label, quantity: "volume", value, ...explanation });
}

/** Returns the strokes and the time that pump `volume`. `segment` holds the engine's values. */
export function createPumpingFigures(
  label: string,
  volume: Figure,
  segment: PathSegment | undefined,
  pump: PumpTerms,
): PumpingFigures {
  const { createResult } = createFigureFactory(volume.unitSystem);
  const strokes = createResult({
    label,
    quantity: "strokes",
    value: segment?.strokes,
    formula: createFormula`${volume} ÷ ${pump.output}`,
  });
  const minutes = createResult({
    label: `${label} time`,
    quantity: "minutes",
    value: segment?.minutes,
    formula: createFormula`${{ ...strokes, label: "Strokes" }} ÷ ${pump.rate}`,
  });
  return { volume, strokes, minutes };
}
