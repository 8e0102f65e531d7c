import { integer, property } from "fast-check";
import { calculateLeakOffDensity, resolveLotEmw } from "..";
import { assertProperty } from "../../../test/assertions";
import { createDecimalArbitrary } from "../../../test/well-arbitraries";
import { createWell } from "../../../test/well-builders";

describe("calculateLeakOffDensity", () => {
  test("is at most 0.1 ppg below the tested density, and never above it", () => {
    assertProperty(
      property(
        createDecimalArbitrary(8.4, 18, 2),
        integer({ min: 1, max: 4000 }),
        integer({ min: 500, max: 20_000 }),
        (testMudWeight, testPressure, shoeTvd) => {
          const lotEmw = calculateLeakOffDensity({ testMudWeight, testPressure, shoeTvd, unitSystem: "field" });

          const roundingMargin = testMudWeight + testPressure / (0.052 * shoeTvd) - lotEmw;
          expect(roundingMargin).toBeGreaterThan(-1e-9);
          expect(roundingMargin).toBeLessThan(0.1);
        },
      ),
    );
  });

  test("keeps an exact multiple of 0.1 ppg", () => {
    assertProperty(
      property(integer({ min: 84, max: 180 }), integer({ min: 1, max: 60 }), (mudWeightSteps, pressureSteps) => {
        // At 5000 ft, 26 psi is 0.1 ppg.
        const leakOffTest = { testMudWeight: mudWeightSteps / 10, testPressure: 26 * pressureSteps, shoeTvd: 5000 };

        const lotEmw = calculateLeakOffDensity({ ...leakOffTest, unitSystem: "field" });

        expect(lotEmw).toBe((mudWeightSteps + pressureSteps) / 10);
      }),
    );
  });
});

describe("resolveLotEmw", () => {
  test("does not round an entered density", () => {
    expect(resolveLotEmw({ ...createWell(), leakOffTest: { kind: "density", lotEmw: 14.27 } })).toBe(14.27);
  });

  test("converts a test pressure at the shoe's TVD, not its MD", () => {
    const well = createWell({ shoeMd: 6000, shoeTvd: 5000, tvdBit: 8000 });

    // 10 + 1040 / (0.052 * 5000)
    expect(resolveLotEmw({ ...well, leakOffTest: { kind: "pressure", testPressure: 1040, testMudWeight: 10 } })).toBe(
      14,
    );
  });
});
