import { getBopDepth, type WellModel } from "@standpipe/engine";
import type { DrawingShape } from "@standpipe/ui";
import { BORE_WIDTH_RATIO, type SchematicScale } from "./schematic-scale";
import type { SchematicFluid } from "./wellbore-shapes";

/** Draws the choke line from the side of a subsea BOP to the rig floor, with `fluids` in it. */
export function drawChokeLine(
  well: WellModel,
  fluids: readonly SchematicFluid[],
  { width, detailSize, getY }: SchematicScale,
): DrawingShape[] {
  const bopDepth = getBopDepth(well);
  const outletX = (width * (1 + BORE_WIDTH_RATIO)) / 2 + 3 * detailSize;
  const outletY = getY(bopDepth) - 2.5 * detailSize;
  const x = outletX + 5 * detailSize;
  const getLineY = (md: number): number => getY(0) + ((outletY - getY(0)) * md) / bopDepth;
  const createPath = (topMd: number, bottomMd: number): string =>
    `M${x} ${getLineY(topMd)}V${getLineY(bottomMd)}${bottomMd >= bopDepth ? `H${outletX}` : ""}`;

  return [
    { kind: "path", d: createPath(0, bopDepth), stroke: "steel", strokeWidth: 4.2 * detailSize },
    ...[{ topMd: 0, bottomMd: bopDepth, color: "original-mud" as const }, ...fluids].map(
      ({ topMd, bottomMd, color }): DrawingShape => ({
        kind: "path",
        d: createPath(topMd, bottomMd),
        stroke: color,
        strokeWidth: 2.8 * detailSize,
      }),
    ),
  ];
}
