import { calculateKillSheet, calculateWellVolumes, createQuantityFormatter, SYSTEM_UNITS } from "..";
import { unwrapResult } from "../../test/assertions";
import { getSampleWell, SAMPLE_WELL_NAMES } from "../../test/sample-wells";
import { calculateSampleSheet } from "../../test/well-builders";

const { formatText } = createQuantityFormatter("field", { units: SYSTEM_UNITS.field, decimals: 1 });

function formatKeyFigures({ kmw, icp, fcp, maasp, strokesToBit, strokesTotal }) {
  return [
    formatText(kmw, "density", "up"),
    formatText(icp, "pressure"),
    formatText(fcp, "pressure"),
    formatText(maasp, "pressure", "down"),
    formatText(strokesToBit, "strokes"),
    formatText(strokesTotal, "strokes"),
  ];
}

test.each(SAMPLE_WELL_NAMES)("%s has no warnings", (wellName) => {
  const { well, killSheetInput } = getSampleWell(wellName);

  expect(calculateKillSheet(well, killSheetInput)).toMatchObject({ ok: true, value: { warnings: [] } });
});

describe("Redbank 14, vertical", () => {
  const sheet = calculateSampleSheet("Redbank 14");

  test("gives its KMW, ICP, FCP, MAASP and strokes", () => {
    expect(formatKeyFigures(sheet)).toEqual(["11.0 ppg", "1120 psi", "660 psi", "1419 psi", "1680 stk", "6376 stk"]);
  });

  test("shows the straight line alone", () => {
    expect(sheet.scheduleCorrection).toBeUndefined();
  });
});

describe("Marlow 3, tapered", () => {
  const { scheduleCorrection } = calculateSampleSheet("Marlow 3");

  test("needs 1050 psi at its crossover, where the straight line gives 912", () => {
    expect(scheduleCorrection.checkpoints[0]).toMatchObject({
      kind: "crossover",
      md: 8500,
      pressure: expect.closeTo(1050, 0),
      straightLinePressure: expect.closeTo(912, 0),
    });
  });

  test("reports a straight line that is 138 psi too low because of the string", () => {
    expect(scheduleCorrection).toMatchObject({ cause: "taperedString", largestDifference: expect.closeTo(-138, 0) });
  });
});

describe("Coulee 7H, horizontal", () => {
  const sheet = calculateSampleSheet("Coulee 7H");

  test("needs 800 psi at the heel", () => {
    const heel = sheet.scheduleCorrection.checkpoints.find(({ md }) => md === 8400);

    expect(heel.pressure).toBeCloseTo(800, 6);
  });

  test("reports a straight line that is 330 psi too high because of the hole angle", () => {
    expect(sheet.scheduleCorrection).toMatchObject({ cause: "holeAngle", largestDifference: expect.closeTo(330, 0) });
  });

  test("has no influx gradient", () => {
    expect(sheet.influxGradient).toBeUndefined();
    expect(sheet.undeterminedInfluxCause).toBe("noVerticalHeight");
  });
});

describe("Petrel Deep A-2, subsea", () => {
  const sheet = calculateSampleSheet("Petrel Deep A-2");

  test("gives its KMW, ICP, FCP, MAASP and strokes through the choke line", () => {
    expect(formatKeyFigures(sheet)).toEqual(["12.2 ppg", "970 psi", "547 psi", "1411 psi", "3166 stk", "14055 stk"]);
  });

  test("gives an adjusted MAASP of 1261 psi", () => {
    expect(formatText(sheet.adjustedMaasp, "pressure", "down")).toBe("1261 psi");
  });

  test("takes 25569 strokes to circulate through the riser", () => {
    const { well, killSheetInput } = getSampleWell("Petrel Deep A-2");

    const { totalVolume } = unwrapResult(calculateWellVolumes(well));

    expect(totalVolume / killSheetInput.outputPerStroke).toBeCloseTo(25_569, 0);
  });
});
