import {
  createStringProfile,
  getBopDepth,
  interpolateCurve,
  isDeeper,
  type Curve,
  type DepthRange,
  type WellModel,
} from "@standpipe/engine";

interface SchematicRect {
  readonly kind: "rect";
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

interface SchematicSize {
  readonly width: number;
  readonly height: number;
}

export interface SchematicScale extends SchematicSize {
  /** The size of details such as walls and shoes, which follows the drawing's width. */
  readonly detailSize: number;
  readonly getY: (md: number) => number;
  readonly getWidth: (diameter: number) => number;
  /** Returns the rectangle of a cylinder on the well's axis. */
  readonly createRect: (range: DepthRange, diameter: number) => SchematicRect;
}

const DETAIL_SIZE_RATIO = 1 / 48;
/** The width of the largest diameter, as a fraction of the drawing's. */
export const BORE_WIDTH_RATIO = 0.44;

/** Gives each interval between two boundaries a minimum height, and shares the rest in proportion to length. */
function createDepthCurve(well: WellModel, top: number, bottom: number, minimumHeight: number): Curve {
  const ranges = [...well.holeSections, ...createStringProfile(well)];
  const sortedDepths = [
    0,
    well.mdBit,
    well.airGap ?? 0,
    getBopDepth(well),
    ...ranges.flatMap(({ topMd, bottomMd }) => [topMd, bottomMd]),
  ].sort((first, second) => first - second);
  const depths = sortedDepths.filter((depth, index) => index === 0 || isDeeper(depth, sortedDepths[index - 1] ?? 0));
  const intervalCount = depths.length - 1;
  const baseHeight = Math.min(minimumHeight, (bottom - top) / 2 / intervalCount);
  const heightPerDepth = (bottom - top - baseHeight * intervalCount) / Math.max(...depths);
  return depths.map((depth, index) => ({ x: depth, y: top + index * baseHeight + depth * heightPerDepth }));
}

export function createSchematicScale(well: WellModel, { width, height }: SchematicSize): SchematicScale {
  const detailSize = width * DETAIL_SIZE_RATIO;
  const top = (well.bopType === "surface" ? 8 : 3) * detailSize;
  const depthCurve = createDepthCurve(well, top, height - 4.5 * detailSize, 2 * detailSize);
  const largestDiameter = Math.max(
    ...well.holeSections.map(({ innerDiameter }) => innerDiameter),
    ...well.stringComponents.map(({ outerDiameter }) => outerDiameter),
  );

  const getY = (md: number): number => interpolateCurve(depthCurve, md);
  const getWidth = (diameter: number): number => (diameter / largestDiameter) * BORE_WIDTH_RATIO * width;
  return {
    width,
    height,
    detailSize,
    getY,
    getWidth,
    createRect: ({ topMd, bottomMd }, diameter) => ({
      kind: "rect",
      x: (width - getWidth(diameter)) / 2,
      y: getY(topMd),
      width: getWidth(diameter),
      // The overlap hides the antialiased seam between two rectangles.
      height: getY(bottomMd) - getY(topMd) + 0.4,
    }),
  };
}
