import type { ColorToken, DrawingShape } from "@standpipe/ui";
import type { SchematicScale } from "./schematic-scale";

export interface SchematicLabel {
  readonly md: number;
  readonly title: string;
  readonly detail: string;
  readonly color?: ColorToken;
}

export const LABEL_HEIGHT = 34;
const LEADER_LENGTH = 12;

/** Returns each label's centre: as near its depth as possible without overlap. `anchors` are in ascending order. */
export function spreadLabelPositions(
  anchors: readonly number[],
  height: number,
  labelHeight: number = LABEL_HEIGHT,
): number[] {
  let previousPosition = -labelHeight / 2;
  return anchors.map((anchor, index) => {
    const maximumPosition = height - (anchors.length - index - 0.5) * labelHeight;
    previousPosition = Math.max(previousPosition + labelHeight, Math.min(anchor, maximumPosition));
    return previousPosition;
  });
}

/** Draws a title above its detail. Both start at `x`, and `y` is their centre. */
export function drawLabelTexts(
  { title, detail, color = "foreground" }: Omit<SchematicLabel, "md">,
  x: number,
  y: number,
  textScale: number,
): DrawingShape[] {
  return [
    { kind: "text", text: title, x, y: y - 3 * textScale, fontSize: 14 * textScale, isBold: true, fill: color },
    { kind: "text", text: detail, x, y: y + 12 * textScale, fontSize: 13 * textScale, fill: "muted-foreground" },
  ];
}

/** Draws the labels to the right of the wellbore, each with a leader line to its depth. */
export function drawSchematicLabels(
  labels: readonly SchematicLabel[],
  { width, height, getY }: SchematicScale,
  textScale: number,
): DrawingShape[] {
  const sortedLabels = [...labels].sort((first, second) => first.md - second.md);
  const positions = spreadLabelPositions(
    sortedLabels.map(({ md }) => getY(md)),
    height,
    LABEL_HEIGHT * textScale,
  );
  const x = width + LEADER_LENGTH;

  return sortedLabels.flatMap((label, index): DrawingShape[] => {
    const y = positions[index] ?? 0;
    return [
      {
        kind: "path",
        d: `M${0.82 * width} ${getY(label.md)}H${width - 4}L${x - 4} ${y}`,
        stroke: "muted-foreground",
        strokeDasharray: "2 3",
      },
      ...drawLabelTexts(label, x, y, textScale),
    ];
  });
}
