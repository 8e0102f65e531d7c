import { SYSTEM_CONSTANTS, type AnnularInterval, type KillSegments } from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "../figures/figure";
import {
  createAnnularIntervalFigure,
  createPumpingFigures,
  createStringIntervalFigure,
  createVolumeSumFigure,
  type PumpingFigures,
} from "../figures/volume-figures";
import type { InputFigures } from "./input-figures";
import type { SheetData } from "./sheet-data";

type SegmentName = keyof KillSegments;
export type SegmentFigures = Readonly<Record<SegmentName, PumpingFigures>>;

/** In pumping order. */
const SEGMENT_LABELS: Readonly<Record<SegmentName, string>> = {
  surfaceLine: "Surface line",
  surfaceToBit: "Surface to bit",
  bitToShoe: "Bit to shoe",
  bitToBop: "Bit to BOP",
  chokeLine: "Choke line",
  bitToSurface: "Bit to surface",
  total: "Full circulation",
  riser: "Riser displacement",
};
const SEGMENT_NAMES = Object.keys(SEGMENT_LABELS) as SegmentName[];
const SUBSEA_SEGMENT_NAMES: readonly SegmentName[] = ["bitToBop", "chokeLine", "riser"];

function createSegmentVolumes(
  { well, results: { path, segments } }: SheetData,
  inputs: InputFigures,
): Record<SegmentName, Figure> {
  const { unitSystem } = well;
  const createSum = (name: SegmentName, addends: readonly Figure[] | undefined): Figure =>
    createVolumeSumFigure(`${SEGMENT_LABELS[name]} volume`, segments[name]?.volume, addends, unitSystem);
  const createAnnulusSum = (name: SegmentName, intervals: readonly AnnularInterval[] | undefined): Figure =>
    createSum(
      name,
      intervals?.map((interval) => createAnnularIntervalFigure(interval, unitSystem)),
    );

  const surfaceToBit = createSum(
    "surfaceToBit",
    path?.wellVolumes.stringIntervals.map((interval) => createStringIntervalFigure(interval, unitSystem)),
  );
  const bitToBop = createAnnulusSum("bitToBop", path?.returnIntervals);
  const chokeLine = createFigureFactory(unitSystem).createResult({
    label: "Choke line volume",
    quantity: "volume",
    value: segments.chokeLine?.volume,
    formula: createFormula`${inputs.chokeLineId}² ÷ ${SYSTEM_CONSTANTS[unitSystem].capacityDivisor} × ${inputs.chokeLineLength}`,
  });
  const bitToSurface =
    well.bopType === "subsea"
      ? createSum("bitToSurface", [bitToBop, chokeLine])
      : createAnnulusSum("bitToSurface", path?.returnIntervals);

  return {
    surfaceLine: inputs.surfaceLineVolume,
    surfaceToBit,
    bitToShoe: createAnnulusSum("bitToShoe", path?.openHoleIntervals),
    bitToBop,
    chokeLine,
    bitToSurface,
    total: createSum("total", [surfaceToBit, bitToSurface]),
    riser: createAnnulusSum("riser", path?.riserIntervals),
  };
}

export function createSegmentFigures(data: SheetData, inputs: InputFigures): SegmentFigures {
  const volumes = createSegmentVolumes(data, inputs);
  const pump = { output: inputs.outputPerStroke, rate: inputs.scrSpm };
  return Object.fromEntries(
    SEGMENT_NAMES.map((name) => [
      name,
      createPumpingFigures(SEGMENT_LABELS[name], volumes[name], data.results.segments[name], pump),
    ]),
  ) as SegmentFigures;
}

/** Returns the segments that this well has, in pumping order. */
export function listSegmentFigures({ well, input }: SheetData, segments: SegmentFigures): PumpingFigures[] {
  return SEGMENT_NAMES.filter((name) => well.bopType === "subsea" || !SUBSEA_SEGMENT_NAMES.includes(name))
    .filter((name) => name !== "surfaceLine" || Boolean(input.surfaceLineVolume))
    .map((name) => segments[name]);
}
