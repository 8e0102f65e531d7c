import { createChartAxis } from "../chart/chart-axis";
import { LABEL_HEIGHT, spreadLabelPositions } from "../schematic/schematic-labels";

const AXIS_EXTENT = { startPosition: 0, endPosition: 100, minimumTickSpacing: 30 };

test("an axis has round ticks inside its data", () => {
  expect(createChartAxis({ ...AXIS_EXTENT, values: [660, 1120] }).ticks).toEqual([800, 1000]);
});

test("an axis centres a constant series", () => {
  expect(createChartAxis({ ...AXIS_EXTENT, values: [600, 600] }).getPosition(600)).toBe(50);
});

test("a schematic label with room stays at its depth", () => {
  expect(spreadLabelPositions([50, 150], 200)).toEqual([50, 150]);
});

test("schematic labels at one depth stack inside the drawing", () => {
  expect(spreadLabelPositions([200, 200], 200)).toEqual([200 - 1.5 * LABEL_HEIGHT, 200 - 0.5 * LABEL_HEIGHT]);
});
