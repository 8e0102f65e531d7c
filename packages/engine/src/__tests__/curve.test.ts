import { interpolateCurve, invertCurve } from "../curve";

const CURVE = [
  { x: 0, y: 100 },
  { x: 10, y: 200 },
  { x: 30, y: 240 },
];

describe("interpolateCurve", () => {
  test.each([
    [5, 150],
    [10, 200],
    [25, 230],
  ])("is linear between points: x %d gives %d", (x, expectedY) => {
    expect(interpolateCurve(CURVE, x)).toBe(expectedY);
  });

  test.each([
    [-1, 100],
    [31, 240],
  ])("does not extrapolate: x %d gives %d", (x, expectedY) => {
    expect(interpolateCurve(CURVE, x)).toBe(expectedY);
  });

  test("accepts two points with the same x", () => {
    expect(interpolateCurve([...CURVE, { x: 30, y: 240 }], 30)).toBe(240);
  });

  test("throws for a curve without points", () => {
    expect(() => interpolateCurve([], 0)).toThrow("curve must have at least 1 point, received 0");
  });
});

test("invertCurve gives x as a function of y", () => {
  expect(interpolateCurve(invertCurve(CURVE), 230)).toBe(25);
});
