import { validateQuickVolumeInput, type QuantityFormatter } from "@standpipe/engine";
import type { DrawingModel, DrawingShape } from "@standpipe/ui";
import { drawLabelTexts } from "../../presentation/schematic/schematic-labels";
import { QUICK_VOLUME_FIELDS, type IntervalDiameters } from "./quick-volume-form";

/** From the outside inward, which is also the painting order. Each region is bounded by the named diameter. */
const REGIONS = [
  { name: "holeDiameter", title: "Annulus", fill: "original-mud" },
  { name: "outerDiameter", title: "Metal", fill: "steel" },
  { name: "innerDiameter", title: "Pipe", fill: "original-mud" },
] as const;

interface CrossSection extends DrawingModel {
  readonly summary: string;
}

const HEIGHT = 120;
const CENTER = HEIGHT / 2;
const LARGEST_RADIUS = 50;
export const LABEL_X = HEIGHT + 24;
const LABEL_SPACING = 40;
/** The angle between the ends of two leader lines, in radians. */
const LEADER_ANGLE = 0.9;
/** The proportions that are drawn, in outline only, for diameters that are not entered. */
const OUTLINE_RATIOS = { outerToHole: 0.6, innerToOuter: 0.8 } as const;

/** Returns each region's radius, to scale, in the order of `REGIONS`. */
function calculateRadii({ holeDiameter, outerDiameter, innerDiameter }: IntervalDiameters): number[] {
  const { outerToHole, innerToOuter } = OUTLINE_RATIOS;
  const outer = outerDiameter ?? (innerDiameter ? innerDiameter / innerToOuter : (holeDiameter ?? 1) * outerToHole);
  const diameters = [holeDiameter ?? outer / outerToHole, outer, innerDiameter ?? outer * innerToOuter];
  return diameters.map((diameter) => (LARGEST_RADIUS * diameter) / Math.max(...diameters));
}

/** Draws a label with a leader line that ends `radius` from the centre. `rowOffset` is 0 for the middle label. */
function drawLabel(
  title: string,
  detail: string,
  radius: number,
  rowOffset: number,
  textScale: number,
): DrawingShape[] {
  const y = CENTER + rowOffset * LABEL_SPACING;
  const cx = CENTER + radius * Math.cos(rowOffset * LEADER_ANGLE);
  const cy = CENTER + radius * Math.sin(rowOffset * LEADER_ANGLE);
  return [
    { kind: "path", d: `M${cx} ${cy}L${HEIGHT - 8} ${y}H${LABEL_X - 6}`, stroke: "foreground", strokeDasharray: "2 3" },
    { kind: "circle", cx, cy, r: 2.5, fill: "foreground", stroke: "card" },
    ...drawLabelTexts({ title, detail }, LABEL_X, y, textScale),
  ];
}

/** Draws the hole and the pipe from above. Diameters that cannot go together are drawn as red outlines. */
export function drawCrossSection(
  diameters: IntervalDiameters,
  width: number,
  { formatText }: QuantityFormatter,
  textScale: number,
): CrossSection {
  const hasConflict = validateQuickVolumeInput(diameters).length > 0;
  const radii = calculateRadii(diameters);
  const regions = REGIONS.map(({ name, title, fill }, index) => {
    const diameter = diameters[name];
    const [r = 0, innerRadius = 0] = radii.slice(index);
    const valueText = diameter === undefined ? "not entered" : formatText(diameter, "diameter", "entered");
    const detail = `${QUICK_VOLUME_FIELDS[name].label} ${valueText}`;
    const geometry = { kind: "circle", cx: CENTER, cy: CENTER, r } as const;
    const outline = { ...geometry, strokeWidth: 1.5, strokeDasharray: "4 3" };

    let circle: DrawingShape = { ...geometry, fill };
    if (hasConflict) circle = { ...outline, stroke: "destructive" };
    else if (diameter === undefined) circle = { ...outline, fill: "card", stroke: "muted-foreground" };
    return {
      circle,
      detail,
      label: drawLabel(title, detail, hasConflict ? r : (r + innerRadius) / 2, index - 1, textScale),
    };
  });

  return {
    width,
    height: HEIGHT,
    summary: `Cross-section: ${regions.map(({ detail }) => detail).join(", ")}`,
    shapes: [
      { kind: "rect", x: 0, y: 0, width: HEIGHT, height: HEIGHT, rx: 10, fill: "formation" },
      ...regions.map(({ circle }) => circle),
      ...regions.flatMap(({ label }) => label),
    ],
  };
}
