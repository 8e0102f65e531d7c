import { SYSTEM_CONSTANTS, type Diameters, type QuickVolumeResults, type UnitSystem } from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "./figure";

export interface PipeCapacityFigures {
  readonly capacity: Figure;
  readonly displacement: Figure;
}

/** Returns the volumes per length of a pipe's bore and wall. `results` holds the engine's values. */
export function createPipeCapacityFigures(
  diameters: Partial<Diameters>,
  results: QuickVolumeResults,
  unitSystem: UnitSystem,
  labels: Readonly<Record<keyof PipeCapacityFigures | keyof Diameters, string>>,
): PipeCapacityFigures {
  const { createInput, createResult } = createFigureFactory(unitSystem);
  const { capacityDivisor } = SYSTEM_CONSTANTS[unitSystem];
  const outerDiameter = createInput(labels.outerDiameter, "diameter", diameters.outerDiameter);
  const innerDiameter = createInput(labels.innerDiameter, "diameter", diameters.innerDiameter);
  return {
    capacity: createResult({
      label: labels.capacity,
      quantity: "capacity",
      value: results.pipeCapacity,
      formula: createFormula`${innerDiameter}² ÷ ${capacityDivisor}`,
    }),
    displacement: createResult({
      label: labels.displacement,
      quantity: "capacity",
      value: results.metalDisplacement,
      formula: createFormula`(${outerDiameter}² − ${innerDiameter}²) ÷ ${capacityDivisor}`,
    }),
  };
}
