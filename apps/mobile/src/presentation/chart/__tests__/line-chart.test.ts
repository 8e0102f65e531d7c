import { drawLineChart } from "../line-chart";

function drawShapes(values, overrides = {}) {
  const series = [{ points: values.map((y, x) => ({ x, y })), color: "primary", style: "line" }];
  return drawLineChart({ width: 330, height: 192, xUnit: "strokes", yUnit: "psi", series, ...overrides }).shapes;
}

function listYTicks(shapes) {
  return shapes
    .filter(({ textAnchor }) => textAnchor === "end")
    .map(({ text }) => Number(text))
    .filter(Number.isFinite);
}

function findMarkerLabel(shapes) {
  return shapes.find(({ isBold }) => isBold);
}

test.each([
  [660, 1120],
  [44.2, 64],
  [0, 10_400],
  [-30, 45],
])("the y ticks bracket data from %d to %d", (minimum, maximum) => {
  const ticks = listYTicks(drawShapes([maximum, minimum]));

  expect(ticks[0]).toBeLessThanOrEqual(minimum);
  expect(ticks.at(-1)).toBeGreaterThanOrEqual(maximum);
});

test("a gridline stops short of a marker's label", () => {
  // The label is above the marker, on the gridline of 800.
  const shapes = drawShapes([1200, 730, 600], { markers: [{ x: 1, y: 730, label: "FCP 730", color: "primary" }] });
  const label = findMarkerLabel(shapes);

  const [, startX, y, endX] = shapes
    .filter(({ stroke }) => stroke === "border")[1]
    .d.split(/[MH ]/)
    .map(Number);

  expect(label.y - y).toBeLessThan(label.fontSize);
  expect(endX).toBeGreaterThan(startX);
  expect(endX).toBeLessThan(label.x);
});

test.each([
  [0, "FCP 660 at bit"],
  [1, "FCP 660"],
])("a marker at x = %d has its suffix only where it fits", (x, expectedText) => {
  const markers = [{ x, y: 660, label: "FCP 660", labelSuffix: " at bit", color: "primary" }];

  expect(findMarkerLabel(drawShapes([1120, 660], { markers })).text).toBe(expectedText);
});

test("labels grow with the font scale", () => {
  const [regularSize, largeSize] = [1, 1.3].map(
    (fontScale) => drawShapes([1120, 660], { fontScale }).find(({ text }) => text === "psi").fontSize,
  );

  expect(largeSize).toBeCloseTo(regularSize * 1.3);
});
