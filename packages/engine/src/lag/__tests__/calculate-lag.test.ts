import { array, integer, property, record } from "fast-check";
import { calculateFlowRate, calculateLag, calculateWashoutDiameter, combinePumps } from "..";
import { assertProperty, unwrapResult } from "../../../test/assertions";
import { getSampleWell } from "../../../test/sample-wells";
import { convertWellToMetric, createDecimalArbitrary, wellArbitrary } from "../../../test/well-arbitraries";
import { calculateWellVolumes } from "../../geometry";
import { convertQuantity } from "../../units";

const VERTICAL_WELL = getSampleWell("Redbank 14").well;
const SUBSEA_WELL = getSampleWell("Petrel Deep A-2").well;
/** 6 bbl/min. */
const FIRST_PUMP = { outputPerStroke: 0.1, spm: 60 };
/** 6 bbl/min. */
const SECOND_PUMP = { outputPerStroke: 0.15, spm: 40 };

function calculateVolumes(well) {
  return unwrapResult(calculateWellVolumes(well));
}

function calculateWellLag(well, input = {}) {
  return calculateLag(calculateVolumes(well), { unitSystem: well.unitSystem, pumps: [FIRST_PUMP], ...input });
}

test("sums the flow rates of several pumps", () => {
  expect(calculateFlowRate(combinePumps([FIRST_PUMP, SECOND_PUMP]), "field")).toBeCloseTo(12 * 42, 9);
});

test("totals the strokes that several pumps make during the lag time", () => {
  const expectedMinutes = calculateVolumes(VERTICAL_WELL).annularVolume / 12;

  expect(calculateWellLag(VERTICAL_WELL, { pumps: [FIRST_PUMP, SECOND_PUMP] }).bottomsUp).toMatchObject({
    minutes: expect.closeTo(expectedMinutes, 9),
    strokes: expect.closeTo(expectedMinutes * (60 + 40), 9),
  });
});

test("withholds the strokes of several pumps while one rate is unknown", () => {
  const { surfaceToBit } = calculateWellLag(VERTICAL_WELL, { pumps: [{ outputPerStroke: 0.1 }, SECOND_PUMP] });

  expect(surfaceToBit.strokes).toBeUndefined();
});

test("passes the riser at the combined flow of the pump and the booster", () => {
  const riserVolume = ((19.5 ** 2 - 5.875 ** 2) / 1029.4) * 4280;
  const expectedMinutes = (calculateVolumes(SUBSEA_WELL).annularVolume - riserVolume) / 6 + riserVolume / (6 + 3);

  expect(calculateWellLag(SUBSEA_WELL, { booster: { outputPerStroke: 0.1, spm: 30 } }).bottomsUp).toMatchObject({
    minutes: expect.closeTo(expectedMinutes, 6),
    strokes: expect.closeTo(expectedMinutes * 60, 6),
  });
});

test("withholds bottoms-up while the booster's output is unknown", () => {
  expect(calculateWellLag(SUBSEA_WELL, { booster: { spm: 30 } }).bottomsUp).toBeUndefined();
});

test("leaves surface to bit unchanged by a booster and a washout", () => {
  expect(calculateWellLag(SUBSEA_WELL, { booster: SECOND_PUMP, washoutPct: 30 }).surfaceToBit).toEqual(
    calculateWellLag(SUBSEA_WELL).surfaceToBit,
  );
});

test("takes the washout from the open hole above the bit, with no pipe in it", () => {
  const well = { ...VERTICAL_WELL, stringComponents: VERTICAL_WELL.stringComponents.slice(2) };

  expect(calculateWellLag(well, { washoutPct: 20 }).washoutVolume).toBeCloseTo(
    0.2 * (8.5 ** 2 / 1029.4) * (9000 - 6500),
    9,
  );
});

const washoutArbitrary = integer({ min: 0, max: 300 });
const pumpArbitrary = record({
  outputPerStroke: createDecimalArbitrary(0.002, 1, 4),
  spm: integer({ min: 1, max: 200 }),
});

test("gives a washout the lag of a hole at the washout diameter", () => {
  assertProperty(
    property(wellArbitrary, washoutArbitrary, ({ well }, washoutPct) => {
      const holeSections = well.holeSections.map((section) =>
        section.kind === "openHole"
          ? { ...section, innerDiameter: calculateWashoutDiameter(section.innerDiameter, washoutPct) }
          : section,
      );

      expect(calculateWellLag(well, { washoutPct }).bottomsUp?.volume).toBeCloseTo(
        calculateVolumes({ ...well, holeSections }).annularVolume,
        6,
      );
    }),
  );
});

test("agrees between field and metric units", () => {
  const convertPump = ({ outputPerStroke, spm }) => ({
    outputPerStroke: convertQuantity(outputPerStroke, "pumpOutput", "field", "metric"),
    spm,
  });
  const pumpsArbitrary = array(pumpArbitrary, { minLength: 1, maxLength: 4 });
  assertProperty(
    property(wellArbitrary, pumpsArbitrary, pumpArbitrary, washoutArbitrary, ({ well }, pumps, booster, washoutPct) => {
      const fieldLag = calculateWellLag(well, { pumps, booster, washoutPct });
      const metricLag = calculateWellLag(convertWellToMetric(well), {
        pumps: pumps.map(convertPump),
        booster: convertPump(booster),
        washoutPct,
      });

      expect(Number(metricLag.total?.minutes) / Number(fieldLag.total?.minutes)).toBeCloseTo(1, 4);
    }),
  );
});
