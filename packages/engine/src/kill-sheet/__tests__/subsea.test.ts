import { calculateRiserMargin } from "..";
import { calculateSheet, createSubseaWell, createWell } from "../../../test/well-builders";

const SURFACE_INPUT = { sidpp: 520, sicp: 700, scrPressure: 600, lotEmw: 14, outputPerStroke: 0.1 };
const INPUT = { ...SURFACE_INPUT, chokeLineFriction: 150, chokeLineId: 3, chokeLineLength: 2100 };

describe("a subsea sheet", () => {
  const sheet = calculateSheet(createSubseaWell(), INPUT);

  test.each([
    ["maasp", (14 - 10) * 0.052 * 6000],
    ["adjustedMaasp", (14 - 10) * 0.052 * 6000 - 150],
    ["adjustedMaaspAfter", (14 - 11) * 0.052 * 6000 - (150 * 11) / 10],
    ["killRateCasingPressure", 700 - 150],
  ])("gives %s", (name, expectedValue) => {
    expect(sheet[name]).toBeCloseTo(expectedValue, 8);
  });

  test("circulates the string, the annulus below the BOP and the choke line", () => {
    const annulusVolume = ((8.5 ** 2 - 25) * 4000 + (8.681 ** 2 - 25) * 4000) / 1029.4;
    const stringAndChokeLineVolume = (4.276 ** 2 * 10_000 + 3 ** 2 * 2100) / 1029.4;

    expect(sheet.strokesTotal).toBeCloseTo((annulusVolume + stringAndChokeLineVolume) / 0.1, 8);
  });

  test("gives the riser's displacement separately", () => {
    expect(sheet.segments.riser.strokes).toBeCloseTo(((19.5 ** 2 - 25) * 2000) / 1029.4 / 0.1, 8);
  });

  test("does not lower the casing pressure at kill rate below 0", () => {
    expect(calculateSheet(createSubseaWell(), { ...INPUT, chokeLineFriction: 800 }).killRateCasingPressure).toBe(0);
  });
});

test("a surface sheet ignores choke line inputs", () => {
  expect(calculateSheet(createWell(), INPUT)).toEqual(calculateSheet(createWell(), SURFACE_INPUT));
});

describe("calculateRiserMargin", () => {
  test("uses 8.55 ppg seawater in a field well", () => {
    expect(calculateRiserMargin(createSubseaWell())).toBeCloseTo((2000 * 10 - 1900 * 8.55) / 8000, 10);
  });

  test("uses 1025 kg/m³ seawater in a metric well", () => {
    const well = createSubseaWell({ unitSystem: "metric", mudWeight: 1400, airGap: 25, waterDepth: 975, tvdBit: 4000 });

    expect(calculateRiserMargin(well)).toBeCloseTo((1000 * 1400 - 975 * 1025) / 3000, 10);
  });

  test("accepts an air gap of 0", () => {
    expect(calculateRiserMargin(createSubseaWell({ airGap: 0 }))).toBeCloseTo((1900 * (10 - 8.55)) / 8100, 10);
  });

  test.each([
    ["without an air gap", { airGap: undefined }],
    ["for a surface well", { bopType: "surface" }],
    ["with the bit at the seabed", { tvdBit: 2000 }],
  ])("is withheld %s", (_description, overrides) => {
    expect(calculateRiserMargin(createSubseaWell(overrides))).toBeUndefined();
  });
});
