import { calculatePumpOutput } from "..";
import { unwrapResult } from "../../../test/assertions";
import { calculatePumpingMinutes, calculateStrokes } from "../../strokes";
import { convertQuantity } from "../../units";

const FIELD_PUMP = { linerDiameter: 6, strokeLength: 12, rodDiameter: 2, efficiencyPct: 90, unitSystem: "field" };
const METRIC_PUMP = { linerDiameter: 150, strokeLength: 300, rodDiameter: 50, efficiencyPct: 90, unitSystem: "metric" };

describe("calculatePumpOutput", () => {
  test.each([
    ["field", "triplex", FIELD_PUMP, 0.000243 * 6 ** 2 * 12 * 0.9],
    ["field", "duplex", FIELD_PUMP, 0.000162 * 12 * (2 * 6 ** 2 - 2 ** 2) * 0.9],
    ["metric", "triplex", METRIC_PUMP, 3 * (Math.PI / 4) * 0.15 ** 2 * 0.3 * 0.9],
    ["metric", "duplex", METRIC_PUMP, 2 * (Math.PI / 4) * (2 * 0.15 ** 2 - 0.05 ** 2) * 0.3 * 0.9],
  ])("gives the output of a %s %s pump", (_unitSystem, pumpType, pump, expectedOutput) => {
    expect(unwrapResult(calculatePumpOutput({ ...pump, pumpType }))).toBeCloseTo(expectedOutput, 12);
  });

  test("refuses a duplex rod that is as large as the liner", () => {
    const result = calculatePumpOutput({ ...FIELD_PUMP, pumpType: "duplex", rodDiameter: 6 });

    expect(result.errors).toEqual([{ code: "rodLargerThanLiner", linerDiameter: 6 }]);
  });

  test("does not check the rod of a triplex pump", () => {
    expect(calculatePumpOutput({ ...FIELD_PUMP, pumpType: "triplex", rodDiameter: 6 }).ok).toBe(true);
  });
});

describe("strokes and minutes", () => {
  test("pumps 300 bbl in 3000 strokes at 0.1 bbl per stroke", () => {
    expect(calculateStrokes({ volume: 300, outputPerStroke: 0.1 })).toBe(3000);
  });

  test("pumps 3000 strokes in 50 minutes at 60 SPM", () => {
    expect(calculatePumpingMinutes({ strokes: 3000, spm: 60 })).toBe(50);
  });

  test("pumps 47.696 m³ in 3000 strokes of a pump saved as 0.1 bbl per stroke", () => {
    const outputPerStroke = convertQuantity(0.1, "pumpOutput", "field", "metric");

    expect(calculateStrokes({ volume: 47.696, outputPerStroke })).toBeCloseTo(3000, 1);
  });
});
