import { BARITE_CONSTANTS } from "@standpipe/engine";
import { createBariteFigures, type BariteFigures } from "../figures/barite-figures";
import { createFigureFactory, type Figure } from "../figures/figure";
import { createVolumeSumFigure } from "../figures/volume-figures";
import { createInfluxFigures, type InfluxFigures } from "./influx-figures";
import { createInputFigures, type InputFigures } from "./input-figures";
import {
  createPressureFigures,
  createSubseaFigures,
  type PressureFigures,
  type SubseaFigures,
} from "./pressure-figures";
import { createSegmentFigures, type SegmentFigures } from "./segment-figures";
import type { SheetData } from "./sheet-data";

/** Every figure of a sheet with its formula. The screens and the PDF show the same ones. */
export interface SheetFigures {
  readonly inputs: InputFigures;
  readonly pressures: PressureFigures;
  /** Undefined for a surface well. */
  readonly subsea: SubseaFigures | undefined;
  readonly segments: SegmentFigures;
  readonly influx: InfluxFigures;
  readonly mudVolume: Figure;
  readonly barite: BariteFigures;
}

function createMudVolumeFigure(
  { well, results: { path, weightUp } }: SheetData,
  { activePitVolume }: InputFigures,
): Figure {
  const wellVolume = createFigureFactory(well.unitSystem).createResult({
    label: "Total well volume",
    quantity: "volume",
    value: path?.wellVolumes.totalVolume,
  });
  const hasPits = activePitVolume.value !== undefined;
  const addends = hasPits ? [wellVolume, activePitVolume] : [wellVolume];
  return createVolumeSumFigure(
    hasPits ? "Mud in well and pits" : "Mud in well, without pits",
    weightUp?.mudVolume,
    path && addends,
    well.unitSystem,
  );
}

export function createSheetFigures(data: SheetData): SheetFigures {
  const { unitSystem, bopType } = data.well;
  const inputs = createInputFigures(data);
  const pressures = createPressureFigures(data, inputs);
  const mudVolume = createMudVolumeFigure(data, inputs);
  const bariteDensity = createFigureFactory(unitSystem).createInput(
    "Barite density",
    "density",
    BARITE_CONSTANTS[unitSystem].density,
  );
  return {
    inputs,
    pressures,
    subsea: bopType === "subsea" ? createSubseaFigures(data, inputs, pressures) : undefined,
    segments: createSegmentFigures(data, inputs),
    influx: createInfluxFigures(data, inputs),
    mudVolume,
    barite: createBariteFigures(data.results.weightUp, {
      mudVolume,
      mudWeight: inputs.mudWeight,
      targetMudWeight: pressures.kmw,
      bariteDensity,
    }),
  };
}
