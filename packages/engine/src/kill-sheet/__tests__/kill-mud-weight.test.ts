import { integer, property } from "fast-check";
import { calculateKillMudWeight } from "..";
import { assertProperty } from "../../../test/assertions";
import { createDecimalArbitrary } from "../../../test/well-arbitraries";

describe("calculateKillMudWeight", () => {
  test.each([
    [10, 520, 11],
    [10, 521, 11.1],
    [10, 1, 10.1],
    [9.8, 156, 10.1],
  ])("raises %d ppg with a SIDPP of %d psi at 10000 ft to %d ppg", (mudWeight, sidpp, expectedKmw) => {
    expect(calculateKillMudWeight({ mudWeight, sidpp, tvd: 10_000, unitSystem: "field" })).toBe(expectedKmw);
  });

  test("rounds a metric density up to 10 kg/m³", () => {
    // 1520 + 2200 / (0.00981 * 3000) = 1594.8
    expect(calculateKillMudWeight({ mudWeight: 1520, sidpp: 2200, tvd: 3000, unitSystem: "metric" })).toBe(1600);
  });

  test("returns the mud weight unrounded for a SIDPP of 0", () => {
    expect(calculateKillMudWeight({ mudWeight: 10.25, sidpp: 0, tvd: 10_000, unitSystem: "field" })).toBe(10.25);
  });
});

describe.each([
  { unitSystem: "field", hydrostaticFactor: 0.052, step: 0.1 },
  { unitSystem: "metric", hydrostaticFactor: 0.00981, step: 10 },
])("properties of a $unitSystem kill mud weight", ({ unitSystem, hydrostaticFactor, step }) => {
  const tvdArbitrary = integer({ min: 300, max: 30_000 });

  test("is never below balance, and less than one step above it", () => {
    const mudWeightArbitrary = createDecimalArbitrary(85 * step, 200 * step, 2);

    assertProperty(
      property(mudWeightArbitrary, integer({ min: 1, max: 10_000 }), tvdArbitrary, (mudWeight, sidpp, tvd) => {
        const kmw = calculateKillMudWeight({ mudWeight, sidpp, tvd, unitSystem });

        const roundingMargin = kmw - (mudWeight + sidpp / (hydrostaticFactor * tvd));
        expect(roundingMargin / step).toBeGreaterThan(-1e-8);
        expect(roundingMargin / step).toBeLessThan(1);
      }),
      2000,
    );
  });

  test("keeps an exact multiple of the step", () => {
    assertProperty(
      property(
        integer({ min: 85, max: 200 }),
        integer({ min: 1, max: 40 }),
        tvdArbitrary,
        (mudSteps, addedSteps, tvd) => {
          const sidpp = addedSteps * step * hydrostaticFactor * tvd;

          const kmw = calculateKillMudWeight({ mudWeight: mudSteps * step, sidpp, tvd, unitSystem });

          expect(kmw).toBe(Number(((mudSteps + addedSteps) * step).toFixed(1)));
        },
      ),
      2000,
    );
  });
});
