import { synchronizeRiser, type BopType, type WellModel } from "@standpipe/engine";
import type { DrawingModel } from "@standpipe/ui";
import { drawWellSchematic } from "../../presentation/schematic/well-schematic";

/** Proportions that stay legible at icon size. Depths are percentages of the drawing's height. */
const PICTOGRAM_GEOMETRY: Omit<WellModel, "bopType"> = {
  unitSystem: "field",
  mdBit: 100,
  tvdBit: 100,
  shoeMd: 68,
  shoeTvd: 68,
  mudWeight: 1,
  waterDepth: 30,
  riserId: 9,
  holeSections: [
    { kind: "casing", innerDiameter: 10, topMd: 0, bottomMd: 68 },
    { kind: "openHole", innerDiameter: 8.5, topMd: 68, bottomMd: 100 },
  ],
  stringComponents: [
    { kind: "collar", outerDiameter: 4.6, innerDiameter: 1.6, length: 10 },
    { kind: "drillPipe", outerDiameter: 3.6, innerDiameter: 2.6, length: 90 },
  ],
  surveyStations: [],
};

const HEIGHT_TO_WIDTH_RATIO = 1.3;

export function drawWellPictogram(bopType: BopType, width: number): DrawingModel {
  return drawWellSchematic(synchronizeRiser({ ...PICTOGRAM_GEOMETRY, bopType }), {
    width,
    minimumHeight: width * HEIGHT_TO_WIDTH_RATIO,
  });
}
