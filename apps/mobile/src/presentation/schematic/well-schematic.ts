import type { DepthRange, WellModel } from "@standpipe/engine";
import type { DrawingModel, DrawingShape } from "@standpipe/ui";
import { drawChokeLine } from "./choke-line-shapes";
import { drawSchematicLabels, LABEL_HEIGHT, type SchematicLabel } from "./schematic-labels";
import { BORE_WIDTH_RATIO, createSchematicScale, type SchematicScale } from "./schematic-scale";
import { drawWellbore, type SchematicFluid } from "./wellbore-shapes";

interface SchematicOptions {
  readonly width: number;
  /** The drawing grows beyond it if the labels need more. */
  readonly minimumHeight: number;
  /** The part of `width` that the wellbore takes. The labels have the rest. */
  readonly wellboreWidth?: number;
  readonly labels?: readonly SchematicLabel[];
  /** Multiplies the size of the labels. */
  readonly textScale?: number;
  readonly fluids?: readonly SchematicFluid[];
  /** For a subsea well. */
  readonly hasChokeLine?: boolean;
  /** Depth ranges to mark as wrong. */
  readonly errorRanges?: readonly DepthRange[];
}

function drawErrorRange({ topMd, bottomMd }: DepthRange, { width, getY }: SchematicScale): DrawingShape {
  return {
    kind: "rect",
    x: (width * (1 - BORE_WIDTH_RATIO)) / 2,
    y: getY(topMd),
    width: width * BORE_WIDTH_RATIO,
    height: getY(bottomMd) - getY(topMd),
    fill: "destructive",
    fillOpacity: 0.15,
    stroke: "destructive",
    strokeWidth: 1.5,
    strokeDasharray: "4 3",
  };
}

export function drawWellSchematic(well: WellModel, options: SchematicOptions): DrawingModel {
  const {
    width,
    minimumHeight,
    wellboreWidth = width,
    labels = [],
    textScale = 1,
    fluids = [],
    errorRanges = [],
  } = options;
  const height = Math.max(minimumHeight, labels.length * LABEL_HEIGHT * textScale);
  const scale = createSchematicScale(well, { width: wellboreWidth, height });
  const chokeLineFluids = fluids.filter(({ conduit }) => conduit === "chokeLine");
  return {
    width,
    height,
    shapes: [
      ...drawWellbore(well, scale, fluids),
      ...errorRanges.map((range) => drawErrorRange(range, scale)),
      ...drawSchematicLabels(labels, scale, textScale),
      ...(options.hasChokeLine ? drawChokeLine(well, chokeLineFluids, scale) : []),
    ],
  };
}
