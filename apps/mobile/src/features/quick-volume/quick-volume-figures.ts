import {
  calculateQuickVolume,
  SYSTEM_CONSTANTS,
  type PathSegment,
  type QuickVolumeError,
  type QuickVolumeInput,
  type UnitSystem,
} from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure, type Formula } from "../../presentation/figures/figure";
import { createPipeCapacityFigures } from "../../presentation/figures/pipe-capacity-figures";
import { createPumpingFigures, type PumpingFigures } from "../../presentation/figures/volume-figures";
import { QUICK_VOLUME_FIELDS } from "./quick-volume-form";

interface QuickVolumeFigures {
  readonly annulus: PumpingFigures;
  readonly pipe: PumpingFigures;
  readonly total: PumpingFigures;
  readonly metalVolume: Figure;
  /** Volumes per length. */
  readonly capacities: readonly Figure[];
}

const PIPE_LABELS = {
  capacity: "Pipe capacity",
  displacement: "Metal displacement",
  outerDiameter: QUICK_VOLUME_FIELDS.outerDiameter.label,
  innerDiameter: QUICK_VOLUME_FIELDS.innerDiameter.label,
};

function describeDiameterConflict(errors: readonly QuickVolumeError[]): string {
  return errors.some(({ code }) => code === "outerDiameterTooLarge")
    ? "Needs a pipe smaller than the hole"
    : "Needs an ID smaller than the OD";
}

export function createQuickVolumeFigures(input: QuickVolumeInput, unitSystem: UnitSystem): QuickVolumeFigures {
  const { createInput, createResult } = createFigureFactory(unitSystem);
  const result = calculateQuickVolume(input, unitSystem);
  const results = result.ok ? result.value : {};
  const unavailableReason = result.ok ? undefined : describeDiameterConflict(result.errors);

  function createTerm(name: keyof QuickVolumeInput): Figure {
    const { label, range } = QUICK_VOLUME_FIELDS[name];
    return createInput(label, range.quantity, input[name]);
  }

  function createVolume(name: string, value: number | undefined, formula: Formula): Figure {
    return createResult({ label: `${name} volume`, quantity: "volume", value, formula, unavailableReason });
  }

  function createPumpedVolume(name: string, segment: PathSegment | undefined, formula: Formula): PumpingFigures {
    const pump = { output: createTerm("outputPerStroke"), rate: createTerm("spm") };
    const figures = createPumpingFigures(
      `${name} strokes`,
      createVolume(name, segment?.volume, formula),
      segment,
      pump,
    );
    return { ...figures, strokes: { ...figures.strokes, unavailableReason } };
  }

  const length = createTerm("length");
  const { capacity, displacement } = createPipeCapacityFigures(input, results, unitSystem, PIPE_LABELS);
  const annularCapacity = createResult({
    label: "Annular capacity",
    quantity: "capacity",
    value: results.annularCapacity,
    formula: createFormula`(${createTerm("holeDiameter")}² − ${createTerm("outerDiameter")}²) ÷ ${SYSTEM_CONSTANTS[unitSystem].capacityDivisor}`,
  });

  /** Starts from the diameters, so that one sheet shows the whole calculation. */
  function multiplyByLength({ formula = [] }: Figure): Formula {
    return createFormula`${formula} × ${length}`;
  }

  const annulus = createPumpedVolume("Annular", results.annulus, multiplyByLength(annularCapacity));
  const pipe = createPumpedVolume("Pipe", results.pipe, multiplyByLength(capacity));
  return {
    annulus,
    pipe,
    total: createPumpedVolume("Total", results.total, createFormula`${annulus.volume} + ${pipe.volume}`),
    metalVolume: createVolume("Metal", results.metalVolume, multiplyByLength(displacement)),
    capacities: [annularCapacity, capacity, displacement].map((figure) => ({ ...figure, unavailableReason })),
  };
}
