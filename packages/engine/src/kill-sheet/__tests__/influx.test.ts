import { convertInputToMetric, convertWellToMetric } from "../../../test/well-arbitraries";
import { calculateSheet, createComponent, createSubseaWell, createWell } from "../../../test/well-builders";

const OPEN_HOLE_CAPACITY = (8.5 ** 2 - 5 ** 2) / 1029.4;

/** The pit gain fills 500 ft around 5 in pipe. The mud's gradient is 0.52 psi/ft. */
const INPUT = { sidpp: 500, sicp: 600, pitGain: 500 * OPEN_HOLE_CAPACITY };

function expectUndeterminedGradient({ influxGradient, influxType, undeterminedInfluxCause }, expectedCause) {
  expect({ influxGradient, influxType, undeterminedInfluxCause }).toEqual({ undeterminedInfluxCause: expectedCause });
}

describe("the extent of the influx", () => {
  test("fills the annulus upward from the bit, across intervals", () => {
    const stringComponents = [createComponent("collar", 6.5, 3, 300), createComponent("drillPipe", 5, 4.276, 9700)];
    const pitGain = (300 * (8.5 ** 2 - 6.5 ** 2)) / 1029.4 + 150 * OPEN_HOLE_CAPACITY;

    expect(calculateSheet(createWell({ stringComponents }), { sidpp: 500, pitGain }).influxLength).toBeCloseTo(450, 8);
  });

  test("has half its length as height at 60° of inclination", () => {
    expect(calculateSheet(createWell({ tvdBit: 8000 }), INPUT)).toMatchObject({
      influxLength: expect.closeTo(500, 8),
      influxHeight: expect.closeTo(250, 8),
    });
  });

  test("takes its height from the survey stations", () => {
    const well = createWell({ tvdBit: 9700, surveyStations: [{ md: 9700, tvd: 9700 }] });

    expect(calculateSheet(well, INPUT).influxHeight).toBeCloseTo(200, 8);
  });
});

describe("the gradient of the influx", () => {
  test("divides SICP less SIDPP by the vertical height", () => {
    expect(calculateSheet(createWell({ tvdBit: 8000 }), INPUT).influxGradient).toBeCloseTo(0.52 - 100 / 250, 8);
  });

  describe.each([
    [0.158, "gas"],
    [0.162, "oilOrMixture"],
    [0.358, "oilOrMixture"],
    [0.362, "water"],
  ])("of %d psi/ft", (gradient, expectedType) => {
    const input = { ...INPUT, sicp: 500 + (0.52 - gradient) * 500 };

    test(`is ${expectedType} in a field well`, () => {
      expect(calculateSheet(createWell(), input).influxType).toBe(expectedType);
    });

    test(`is ${expectedType} in a metric well`, () => {
      expect(calculateSheet(convertWellToMetric(createWell()), convertInputToMetric(input)).influxType).toBe(
        expectedType,
      );
    });
  });

  test("is determined for an influx that fills a long lateral and rises 200 ft above its heel", () => {
    const well = createWell({ tvdBit: 6500, surveyStations: [{ md: 6500, tvd: 6500 }] });

    const { influxGradient } = calculateSheet(well, { sidpp: 500, sicp: 580, pitGain: 3700 * OPEN_HOLE_CAPACITY });

    expect(influxGradient).toBeCloseTo(0.52 - 80 / 200, 8);
  });

  test("is determined at 80° of inclination", () => {
    const verticalFraction = Math.cos((80 * Math.PI) / 180);
    const well = createWell({ tvdBit: 6000 + 4000 * verticalFraction });

    const { influxGradient } = calculateSheet(well, { ...INPUT, sicp: 535 });

    expect(influxGradient).toBeCloseTo(0.52 - 35 / (500 * verticalFraction), 8);
  });
});

describe("a gradient that cannot be determined", () => {
  test.each([
    ["noPitGain", { pitGain: 0 }],
    ["exceedsAnnulus", { pitGain: 1000 }],
    ["lighterThanGas", { sicp: 500 + 0.52 * 500 + 1 }],
    ["heavierThanMud", { sicp: 499 }],
  ])("has the cause %s for %o", (expectedCause, overrides) => {
    expectUndeterminedGradient(calculateSheet(createWell(), { ...INPUT, ...overrides }), expectedCause);
  });

  test.each([
    ["a horizontal section", 6000],
    ["a toe-up section", 5900],
    ["a lateral that drops 10 ft in 4000 ft", 6010],
    ["a lateral at 88° of inclination", 6140],
  ])("does not read equal shut-in pressures as water in %s", (_description, tvdBit) => {
    expectUndeterminedGradient(calculateSheet(createWell({ tvdBit }), { ...INPUT, sicp: 500 }), "noVerticalHeight");
  });

  test("still has a length in a horizontal section", () => {
    expect(calculateSheet(createWell({ tvdBit: 6000 }), INPUT)).toMatchObject({
      influxLength: expect.closeTo(500, 8),
      influxHeight: 0,
    });
  });

  test("does not count the riser as room for the influx", () => {
    // The annulus holds 379 bbl below the BOP, and 690 bbl in the riser.
    expectUndeterminedGradient(calculateSheet(createSubseaWell(), { ...INPUT, pitGain: 500 }), "exceedsAnnulus");
  });
});
