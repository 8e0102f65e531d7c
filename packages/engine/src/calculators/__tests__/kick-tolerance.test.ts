import { double, property } from "fast-check";
import { assertProperty } from "../../../test/assertions";
import { getSampleWell } from "../../../test/sample-wells";
import {
  calculateKickTolerance,
  createKickToleranceCurve,
  createKillPath,
  createOpenHole,
  findOpenHoleSizes,
} from "../..";

const DEPTHS = { shoeTvd: 5000, tvdBit: 10_000 };

/** MAASP is 2 * 0.052 * 5000 = 520 psi, so the tallest influx is 520 / (0.52 - 0.12) = 1300 ft. */
const INPUT = {
  ...DEPTHS,
  unitSystem: "field",
  mudWeight: 10,
  lotEmw: 12,
  influxGradient: 0.12,
  kickIntensity: 0,
  openHole: createOpenHole(DEPTHS),
  pipeAnnularCapacity: 0.1,
  bhaAnnularCapacity: 0.05,
  bhaLength: 300,
};

/** Vertical to 7000 ft, then at 60 degrees. */
const DEVIATED_WELL = { ...DEPTHS, shoeMd: 5000, mdBit: 13_000, surveyStations: [{ md: 7000, tvd: 7000 }] };

function calculateWellTolerance(well, overrides = {}) {
  return calculateKickTolerance({ ...INPUT, ...well, openHole: createOpenHole(well, well), ...overrides });
}

test("is the circulating limit where that is smaller", () => {
  expect(calculateKickTolerance(INPUT).volume).toBeCloseTo((1300 * 0.1 * 3120) / 5200);
});

test("is the shut-in limit where that is smaller", () => {
  expect(calculateKickTolerance({ ...INPUT, bhaLength: 2000 }).volume).toBeCloseTo(1300 * 0.05);
});

test("lets the kick intensity use up MAASP and raise formation pressure", () => {
  // 0.5 ppg is 260 psi, which leaves 260 / 0.4 = 650 ft.
  expect(calculateKickTolerance({ ...INPUT, kickIntensity: 0.5 }).volume).toBeCloseTo((650 * 0.1 * 3120) / 5460);
});

test.each([1, 1.5])("is 0 at a kick intensity of %s ppg, which is not below the maximum", (kickIntensity) => {
  expect(calculateKickTolerance({ ...INPUT, kickIntensity })).toMatchObject({
    volume: 0,
    influxHeight: 0,
    heightLimit: "kickIntensity",
  });
});

test("limits the influx to the open hole", () => {
  const depths = { shoeTvd: 5000, tvdBit: 5500 };

  const { influxHeight, atBit, atShoe } = calculateKickTolerance({
    ...INPUT,
    ...depths,
    openHole: createOpenHole(depths),
  });

  expect(influxHeight).toBe(500);
  expect(atBit.volume).toBeCloseTo(300 * 0.05 + 200 * 0.1);
  expect(atShoe).toEqual(atBit);
});

test("measures the influx along a deviated hole at the bit and at the shoe separately", () => {
  const { atBit, atShoe } = calculateWellTolerance(DEVIATED_WELL);

  expect(atBit.volume).toBeCloseTo(300 * 0.05 + (2600 - 300) * 0.1);
  expect(atShoe.volume).toBeCloseTo(1300 * 0.1);
});

test.each([
  ["horizontal", 5000],
  ["toe-up", 4950],
])("lets the influx fill a %s open hole", (_, tvdBit) => {
  const well = { shoeMd: 6000, shoeTvd: 5000, mdBit: 9000, tvdBit, surveyStations: [] };

  const { influxHeight, atBit } = calculateWellTolerance(well);

  expect(influxHeight).toBe(0);
  expect(atBit.volume).toBeCloseTo(300 * 0.05 + 2700 * 0.1);
});

test("is 0 in a horizontal open hole at the maximum kick intensity", () => {
  const well = { shoeMd: 6000, shoeTvd: 5000, mdBit: 9000, tvdBit: 5000, surveyStations: [] };

  expect(calculateWellTolerance(well, { kickIntensity: 2 }).volume).toBe(0);
});

test("takes the hole as vertical once a depth differs from the well's", () => {
  expect(createOpenHole({ shoeTvd: 5000, tvdBit: 11_000 }, DEVIATED_WELL).length).toBe(6000);
});

test("never grows with the kick intensity", () => {
  const intensity = double({ min: 0, max: 1.2, noNaN: true });
  assertProperty(
    property(intensity, intensity, (kickIntensity, increase) => {
      const { volume } = calculateWellTolerance(DEVIATED_WELL, { kickIntensity });

      expect(
        calculateWellTolerance(DEVIATED_WELL, { kickIntensity: kickIntensity + increase }).volume,
      ).toBeLessThanOrEqual(volume + 1e-9);
    }),
  );
});

test("draws the curve from a swabbed kick to the maximum intensity", () => {
  const curve = createKickToleranceCurve(INPUT);

  expect(curve[0]).toEqual({ x: 0, y: expect.closeTo(78) });
  expect(curve.at(-1)).toEqual({ x: expect.closeTo(1), y: 0 });
});

test("reads the open hole's sizes from a tapered well", () => {
  const { openHoleIntervals } = createKillPath(getSampleWell("Marlow 3").well);

  expect(findOpenHoleSizes(openHoleIntervals)).toEqual({
    holeDiameter: 6,
    pipeDiameter: 3.5,
    bhaDiameter: 4.75,
    bhaLength: 600,
  });
});

test("gives a BHA of several sizes its largest diameter over its whole length", () => {
  const stringComponents = [
    { kind: "bha", outerDiameter: 7, innerDiameter: 3, length: 100 },
    { kind: "collar", outerDiameter: 6.5, innerDiameter: 3, length: 400 },
    { kind: "drillPipe", outerDiameter: 5, innerDiameter: 4.276, length: 9500 },
  ];
  const { openHoleIntervals } = createKillPath({ ...getSampleWell("Redbank 14").well, stringComponents });

  expect(findOpenHoleSizes(openHoleIntervals)).toMatchObject({ bhaDiameter: 7, bhaLength: 500 });
});
