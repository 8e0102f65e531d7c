import {
  createHoleProfile,
  createStringProfile,
  getBopDepth,
  getStringLength,
  type DepthRange,
  type HoleSection,
  type WellModel,
} from "@standpipe/engine";
import type { ColorToken, DrawingShape } from "@standpipe/ui";
import { BORE_WIDTH_RATIO, type SchematicScale } from "./schematic-scale";

/** A fluid other than the original mud, which fills the rest of the well. */
export interface SchematicFluid extends DepthRange {
  readonly conduit: "string" | "annulus" | "chokeLine";
  readonly color: ColorToken;
}

interface BoreSpan extends DepthRange {
  readonly diameter: number;
}

function drawSurroundings(well: WellModel, { width, height, detailSize, getY }: SchematicScale): DrawingShape[] {
  const surfaceY = getY(well.bopType === "subsea" ? (well.airGap ?? 0) : 0);
  const formation: DrawingShape = {
    kind: "rect",
    x: 0,
    y: surfaceY,
    width,
    height: height - surfaceY,
    rx: 3.5 * detailSize,
    fill: "formation",
  };
  if (well.bopType === "surface") return [formation];
  return [
    formation,
    { kind: "rect", x: 0, y: surfaceY, width, height: getY(getBopDepth(well)) - surfaceY, fill: "seawater" },
  ];
}

/** Fills each span with original mud, then with the part of each fluid that lies in it. */
function drawBore(
  spans: readonly BoreSpan[],
  fluids: readonly SchematicFluid[],
  scale: SchematicScale,
): DrawingShape[] {
  return spans.flatMap((span) =>
    [{ ...span, color: "original-mud" as const }, ...fluids].flatMap(({ topMd, bottomMd, color }): DrawingShape[] => {
      const overlap = { topMd: Math.max(topMd, span.topMd), bottomMd: Math.min(bottomMd, span.bottomMd) };
      return overlap.bottomMd > overlap.topMd ? [{ ...scale.createRect(overlap, span.diameter), fill: color }] : [];
    }),
  );
}

function drawWalls(section: HoleSection, scale: SchematicScale): DrawingShape[] {
  const { x, y, width, height } = scale.createRect(section, section.innerDiameter);
  const { detailSize } = scale;
  const shoeHeight = section.kind === "riser" ? 0 : Math.min(4.5 * detailSize, height);
  return [-1, 1].map((side) => {
    const innerX = side < 0 ? x : x + width;
    const shoe = `l${side * shoeHeight * 0.6} ${shoeHeight}`;
    return {
      kind: "path",
      fill: "steel",
      d: `M${innerX} ${y}h${side * detailSize}v${height - shoeHeight}${shoe}H${innerX}Z`,
    };
  });
}

function drawBop(well: WellModel, { width, detailSize, getY }: SchematicScale): DrawingShape {
  const bopWidth = BORE_WIDTH_RATIO * width + 6 * detailSize;
  const height = 5 * detailSize;
  return {
    kind: "rect",
    x: (width - bopWidth) / 2,
    y: getY(getBopDepth(well)) - height,
    width: bopWidth,
    height,
    rx: 1.5 * detailSize,
    fill: "steel",
  };
}

function drawString(
  well: WellModel,
  holeSpans: readonly BoreSpan[],
  fluids: readonly SchematicFluid[],
  scale: SchematicScale,
): DrawingShape[] {
  const spans = createStringProfile(well);
  const topPipe = spans[0]?.component;
  if (!topPipe) return [];

  const { width, detailSize, getY, getWidth, createRect } = scale;
  const bitMd = getStringLength(well);
  const bitDiameter = holeSpans.filter(({ topMd }) => topMd < bitMd).at(-1)?.diameter ?? topPipe.outerDiameter;
  const bitWidth = 0.86 * getWidth(bitDiameter);
  // The top pipe continues above the rig floor.
  const createStickUpRect = (diameter: number): DrawingShape => ({
    kind: "rect",
    x: (width - getWidth(diameter)) / 2,
    y: 0,
    width: getWidth(diameter),
    height: getY(0) + 0.4,
  });

  return [
    { ...createStickUpRect(topPipe.outerDiameter), fill: "steel", stroke: "steel", strokeWidth: detailSize / 2 },
    ...spans.map((span): DrawingShape => ({
      ...createRect(span, span.component.outerDiameter),
      fill: "steel",
      stroke: "steel",
      strokeWidth: detailSize / 2,
    })),
    {
      kind: "rect",
      x: (width - bitWidth) / 2,
      y: getY(bitMd) - 2 * detailSize,
      width: bitWidth,
      height: 2.5 * detailSize,
      rx: detailSize,
      fill: "steel",
    },
    {
      ...createStickUpRect(topPipe.innerDiameter),
      fill: fluids.find(({ topMd, bottomMd }) => topMd === 0 && bottomMd > 0)?.color ?? "original-mud",
    },
    ...drawBore(
      spans.map((span) => ({ ...span, diameter: span.component.innerDiameter })),
      fluids,
      scale,
    ),
  ];
}

/** The well's axis down to bit depth. It shows only where no section covers it. */
function drawCenterLine({ mdBit }: WellModel, { width, getY }: SchematicScale): DrawingShape {
  return {
    kind: "path",
    d: `M${width / 2} ${getY(0)}V${getY(mdBit)}`,
    stroke: "steel",
    strokeWidth: 2,
    strokeDasharray: "5 5",
  };
}

export function drawWellbore(
  well: WellModel,
  scale: SchematicScale,
  fluids: readonly SchematicFluid[] = [],
): DrawingShape[] {
  const holeSpans = createHoleProfile(well).flatMap(({ topMd, bottomMd, section }) =>
    section ? [{ topMd, bottomMd, diameter: section.innerDiameter }] : [],
  );
  return [
    ...drawSurroundings(well, scale),
    drawCenterLine(well, scale),
    ...drawBore(
      holeSpans,
      fluids.filter(({ conduit }) => conduit === "annulus"),
      scale,
    ),
    ...well.holeSections.filter(({ kind }) => kind !== "openHole").flatMap((section) => drawWalls(section, scale)),
    drawBop(well, scale),
    ...drawString(
      well,
      holeSpans,
      fluids.filter(({ conduit }) => conduit === "string"),
      scale,
    ),
  ];
}
