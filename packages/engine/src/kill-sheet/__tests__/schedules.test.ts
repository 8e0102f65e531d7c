import { calculatePreKickCorrection, listIntervalFractions } from "..";
import { convertWellToMetric } from "../../../test/well-arbitraries";
import { calculateSheet, createComponent, createWell } from "../../../test/well-builders";
import { interpolateCurve } from "../../curve";

const INPUT = { sidpp: 520, scrPressure: 600, outputPerStroke: 0.1 };
const STRAIGHT_LINE_PRESSURES = [1120, 1074, 1028, 982, 936, 890, 844, 798, 752, 706, 660];

/** Vertical to 5000 ft, then horizontal. At the heel, the straight line is too high by half of SIDPP. */
const HORIZONTAL_WELL = createWell({ shoeTvd: 5000, tvdBit: 5000, surveyStations: [{ md: 5000, tvd: 5000 }] });

/** The upper half of the string holds 80% of its volume. */
const TAPERED_STRING = [createComponent("drillPipe", 3.5, 2, 5000), createComponent("drillPipe", 5, 4, 5000)];

function expectColumn(rows, columnName, expectedValues) {
  expect(rows.map((row) => row[columnName])).toEqual(expectedValues.map((value) => expect.closeTo(value, 8)));
}

describe("the straight-line schedule", () => {
  test("falls from ICP to FCP in 10 equal steps", () => {
    expectColumn(calculateSheet(createWell(), INPUT).schedule, "pressure", STRAIGHT_LINE_PRESSURES);
  });

  test("has a row at each tenth of the strokes to bit", () => {
    const strokesToBit = (4.276 ** 2 * 10_000) / 1029.4 / 0.1;
    const expectedStrokes = Array.from({ length: 11 }, (_, index) => (strokesToBit * index) / 10);

    expectColumn(calculateSheet(createWell(), INPUT).schedule, "strokes", expectedStrokes);
  });

  test("gives its pressures against fractions without geometry or a pump", () => {
    const { schedule } = calculateSheet(createWell({ stringComponents: [] }), { sidpp: 520, scrPressure: 600 });

    expect(schedule).toEqual(
      STRAIGHT_LINE_PRESSURES.map((pressure, index) => ({
        fraction: index / 10,
        pressure: expect.closeTo(pressure, 8),
      })),
    );
  });

  test("stays at the slow rate pressure for a SIDPP of 0", () => {
    const { schedule } = calculateSheet(createWell({ mudWeight: 10.25 }), { ...INPUT, sidpp: 0 });

    expectColumn(schedule, "pressure", Array(11).fill(600));
  });
});

describe("the corrected schedule", () => {
  test("loses all of SIDPP by the heel of a horizontal well, then gains friction", () => {
    const { correctedSchedule } = calculateSheet(HORIZONTAL_WELL, INPUT);

    // KMW is 12.0 ppg and FCP 720 psi. Each row gains 12 psi of friction, and 104 psi of hydrostatic down to the heel.
    expectColumn(correctedSchedule, "pressure", [1120, 1028, 936, 844, 752, 660, 672, 684, 696, 708, 720]);
  });

  test("follows the depth of the kill mud in a tapered string", () => {
    const { correctedSchedule } = calculateSheet(createWell({ stringComponents: TAPERED_STRING }), INPUT);

    // Half of the 460 psi drop takes 8 rows, and the other half takes 2.
    const expectedPressures = [1120, 1091.25, 1062.5, 1033.75, 1005, 976.25, 947.5, 918.75, 890, 775, 660];
    expectColumn(correctedSchedule, "pressure", expectedPressures);
  });

  test("subtracts the hydrostatic pressure of a heel that is deeper than the bit", () => {
    const well = createWell({ shoeTvd: 5500, tvdBit: 5000 });

    const [shoe] = calculateSheet(well, INPUT).scheduleCorrection.checkpoints;

    expect(shoe.pressure).toBeCloseTo(600 + (720 - 600) * 0.6 + 520 * (1 - 5500 / 5000), 8);
  });

  test("is withheld without geometry", () => {
    expect(calculateSheet({ ...HORIZONTAL_WELL, holeSections: [] }, INPUT).correctedSchedule).toBeUndefined();
  });

  test("lists each crossover, survey station and deviated shoe once, in order of depth", () => {
    const stringComponents = [
      createComponent("collar", 6.5, 2, 500),
      createComponent("drillPipe", 3.5, 2.764, 4500),
      createComponent("drillPipe", 5, 4.276, 5000),
    ];

    expect(
      calculateSheet({ ...HORIZONTAL_WELL, stringComponents }, INPUT).scheduleCorrection.checkpoints,
    ).toMatchObject([
      { kind: "surveyStation", md: 5000 },
      { kind: "shoe", md: 6000 },
      { kind: "crossover", md: 9500 },
    ]);
  });

  test("ignores a survey station below the bit", () => {
    const surveyStations = [...HORIZONTAL_WELL.surveyStations, { md: 12_000, tvd: 5100 }];

    const { scheduleCorrection } = calculateSheet({ ...HORIZONTAL_WELL, surveyStations }, INPUT);

    expect(scheduleCorrection).toEqual(calculateSheet(HORIZONTAL_WELL, INPUT).scheduleCorrection);
  });
});

describe("the leading schedule", () => {
  test.each([
    ["50 psi", HORIZONTAL_WELL, 50],
    ["350 kPa", convertWellToMetric(HORIZONTAL_WELL), 350],
  ])("is corrected only where the straight line is off by more than %s", (_description, well, threshold) => {
    const findCorrection = (difference) => calculateSheet(well, { ...INPUT, sidpp: 2 * difference }).scheduleCorrection;

    expect(findCorrection(threshold - 0.1)).toBeUndefined();
    expect(findCorrection(threshold + 0.1).largestDifference).toBeCloseTo(threshold + 0.1, 8);
  });

  test("is corrected for a difference that peaks between two rows", () => {
    const well = createWell({ shoeTvd: 500, tvdBit: 500, surveyStations: [{ md: 500, tvd: 500 }] });

    // The difference is 95% of SIDPP at the station, and 90% (48.6 psi) at the first row.
    expect(calculateSheet(well, { ...INPUT, sidpp: 54 }).scheduleCorrection.largestDifference).toBeCloseTo(51.3, 8);
  });

  test.each([
    ["corrected pressure where the correction leads", 520, 660],
    ["straight line where the correction is small", 52, (652 + 612) / 2],
  ])("gives the %s", (_description, sidpp, expectedHeelPressure) => {
    const { leadingPressureCurve } = calculateSheet(HORIZONTAL_WELL, { ...INPUT, sidpp });

    expect(interpolateCurve(leadingPressureCurve, 0.5)).toBeCloseTo(expectedHeelPressure, 8);
  });

  test.each([
    ["holeAngle", HORIZONTAL_WELL],
    ["taperedString", createWell({ stringComponents: TAPERED_STRING })],
    ["holeAngleAndTaperedString", { ...HORIZONTAL_WELL, stringComponents: TAPERED_STRING }],
  ])("gives %s as the cause of a correction", (expectedCause, well) => {
    expect(calculateSheet(well, INPUT).scheduleCorrection.cause).toBe(expectedCause);
  });
});

describe("listIntervalFractions", () => {
  test("has a row every 100 strokes and a last row at the bit", () => {
    expect(listIntervalFractions(250, 100)).toEqual([0, 0.4, 0.8, 1]);
  });

  test.each([200, 200.4])("does not show 200 strokes twice with %d strokes to bit", (strokesToBit) => {
    expect(listIntervalFractions(strokesToBit, 100)).toEqual([0, 100 / strokesToBit, 1]);
  });
});

describe("before a kick", () => {
  test("a uniform vertical well needs no correction", () => {
    expect(calculatePreKickCorrection(createWell(), INPUT)).toBeUndefined();
  });

  test("the heel of a horizontal well has half of the added friction and none of SIDPP", () => {
    const { rowFactors } = calculatePreKickCorrection(HORIZONTAL_WELL, INPUT);

    expect(rowFactors[5]).toEqual({ frictionFactor: expect.closeTo(0.5), sidppFactor: expect.closeTo(0) });
  });

  test("a horizontal well is assessed without a slow rate", () => {
    expect(calculatePreKickCorrection(HORIZONTAL_WELL, {})).toMatchObject({
      referenceSidpp: 1000,
      largestDifference: expect.closeTo(500),
    });
  });
});
