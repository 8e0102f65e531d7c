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
export function spreadLabelPositions(anchors: readonly number[], height: number): number[] {
  let previousPosition = -LABEL_HEIGHT / 2;
  return anchors.map((anchor, index) => {
    const maximumPosition = height - (anchors.length - index - 0.5) * LABEL_HEIGHT;
    previousPosition = Math.max(previousPosition + LABEL_HEIGHT, Math.min(anchor, maximumPosition));
    return previousPosition;
  });
}

/** Draws the labels to the right of the wellbore, each with a leader line to its depth. */
export function drawSchematicLabels(
  labels: readonly SchematicLabel[],
  { width, height, getY }: SchematicScale,
): DrawingShape[] {
  const sortedLabels = [...labels].sort((first, second) => first.md - second.md);
  const positions = spreadLabelPositions(
    sortedLabels.map(({ md }) => getY(md)),
    height,
  );
  const x = width + LEADER_LENGTH;

  return sortedLabels.flatMap(({ md, title, detail, color = "foreground" }, index): DrawingShape[] => {
    const y = positions[index] ?? 0;
    return [
      {
        kind: "path",
        d: `M${0.82 * width} ${getY(md)}H${width - 4}L${x - 4} ${y}`,
        stroke: "muted-foreground",
        strokeDasharray: "2 3",
      },
      { kind: "text", text: title, x, y: y - 3, fontSize: 14, isBold: true, fill: color },
      { kind: "text", text: detail, x, y: y + 12, fontSize: 13, fill: "muted-foreground" },
    ];
  });
}
