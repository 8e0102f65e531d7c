import { SYSTEM_CONSTANTS, type StringInterval, type UnitSystem, type WellVolumes } from "@standpipe/engine";
import {
  createFigureFactory,
  createFormula,
  createSumFormula,
  type Figure,
  type Formula,
} from "../../presentation/figures/figure";
import {
  createAnnularIntervalFigure,
  createStringIntervalFigure,
  createVolumeSumFigure,
} from "../../presentation/figures/volume-figures";
import { STRING_COMPONENT_LABELS } from "../../presentation/labels";

export interface WellVolumeFigures {
  readonly string: Figure;
  readonly annulus: Figure;
  readonly metal: Figure;
  readonly total: Figure;
}

function createMetalFormula({ component }: StringInterval, unitSystem: UnitSystem): Formula {
  const { createInput } = createFigureFactory(unitSystem);
  const name = STRING_COMPONENT_LABELS[component.kind];
  const outerDiameter = createInput(`${name} OD`, "diameter", component.outerDiameter);
  const innerDiameter = createInput(`${name} ID`, "diameter", component.innerDiameter);
  return createFormula`(${outerDiameter}² − ${innerDiameter}²) × ${createInput(`${name} length`, "length", component.length)}`;
}

export function createWellVolumeFigures(volumes: WellVolumes, unitSystem: UnitSystem): WellVolumeFigures {
  const { createResult } = createFigureFactory(unitSystem);
  const string = createVolumeSumFigure(
    "String volume",
    volumes.stringVolume,
    volumes.stringIntervals.map((interval) => createStringIntervalFigure(interval, unitSystem)),
    unitSystem,
  );
  const annulus = createVolumeSumFigure(
    "Annulus volume",
    volumes.annularVolume,
    volumes.annularIntervals.map((interval) => createAnnularIntervalFigure(interval, unitSystem)),
    unitSystem,
  );
  const belowBit = createResult({ label: "Hole below the bit", quantity: "volume", value: volumes.belowBitVolume });
  const metalSum = createSumFormula(
    volumes.stringIntervals.map((interval) => createMetalFormula(interval, unitSystem)),
  );

  return {
    string,
    annulus,
    metal: createResult({
      label: "Metal displacement",
      quantity: "volume",
      value: volumes.metalDisplacement,
      formula: createFormula`(${metalSum}) ÷ ${SYSTEM_CONSTANTS[unitSystem].capacityDivisor}`,
    }),
    total: createVolumeSumFigure(
      "Total well volume",
      volumes.totalVolume,
      volumes.belowBitVolume > 0 ? [string, annulus, belowBit] : [string, annulus],
      unitSystem,
    ),
  };
}
