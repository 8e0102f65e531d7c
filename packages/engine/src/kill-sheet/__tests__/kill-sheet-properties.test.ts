import { constantFrom, property, record } from "fast-check";
import { assertProperty } from "../../../test/assertions";
import {
  convertInputToMetric,
  convertWellToMetric,
  deviatedWellArbitrary,
  subseaWellArbitrary,
  surfaceWellArbitrary,
  taperedWellArbitrary,
  uniformWellArbitrary,
  wellArbitrary,
} from "../../../test/well-arbitraries";
import { calculateSheet } from "../../../test/well-builders";
import { interpolateCurve } from "../../curve";
import { createTvdCurve } from "../../geometry";
import { INPUT_RANGES } from "../../input";

const KILOPASCALS_PER_PSI = 6.894757293168;
const KILOGRAMS_PER_CUBIC_METRE_PER_PPG = 119.826427317;

/** 0.00981 in field units, over 0.052: a metric hydrostatic pressure is 0.07% lower. */
const HYDROSTATIC_FACTOR_RATIO = (0.00981 * KILOGRAMS_PER_CUBIC_METRE_PER_PPG * 0.3048) / KILOPASCALS_PER_PSI / 0.052;

function assertSheetProperty(arbitrary, checkSheet) {
  assertProperty(
    property(arbitrary, ({ well, killSheetInput }) => {
      checkSheet(calculateSheet(well, killSheetInput), well, killSheetInput);
    }),
  );
}

function listNumbers(value) {
  if (typeof value === "number") return [value];
  return typeof value === "object" ? Object.values(value).flatMap(listNumbers) : [];
}

/** Fills the string of a field well from the rig floor with `volume`, and returns the depths that it reaches. */
function findKillMudFront(well, volume) {
  let md = 0;
  let remainingVolume = volume;
  for (const { innerDiameter, length } of [...well.stringComponents].reverse()) {
    const capacity = innerDiameter ** 2 / 1029.4;
    const filledLength = Math.min(length, remainingVolume / capacity);
    md += filledLength;
    remainingVolume -= filledLength * capacity;
  }
  return { md, tvd: interpolateCurve(createTvdCurve(well), md) };
}

describe("every sheet", () => {
  test("has only finite numbers", () => {
    assertSheetProperty(wellArbitrary, (sheet) => {
      expect(listNumbers(sheet).filter((value) => !Number.isFinite(value))).toEqual([]);
    });
  });

  test("has only finite numbers with each input missing or at a limit of its range", () => {
    const createLimitArbitrary = (name) => constantFrom(INPUT_RANGES[name].minimum, INPUT_RANGES[name].maximum);
    const inputArbitrary = record(
      {
        sidpp: createLimitArbitrary("pressure"),
        sicp: createLimitArbitrary("pressure"),
        pitGain: createLimitArbitrary("pitGain"),
        scrPressure: createLimitArbitrary("pumpPressure"),
        scrSpm: createLimitArbitrary("pumpRate"),
        lotEmw: createLimitArbitrary("mudWeight"),
        outputPerStroke: createLimitArbitrary("pumpOutput"),
        chokeLineFriction: createLimitArbitrary("pressure"),
        chokeLineId: createLimitArbitrary("chokeLineDiameter"),
        chokeLineLength: createLimitArbitrary("length"),
        surfaceLineVolume: createLimitArbitrary("surfaceLineVolume"),
        activePitVolume: createLimitArbitrary("volume"),
      },
      { requiredKeys: ["sidpp"] },
    );

    assertProperty(
      property(wellArbitrary, inputArbitrary, ({ well }, input) => {
        expect(listNumbers(calculateSheet(well, input)).filter((value) => !Number.isFinite(value))).toEqual([]);
      }),
    );
  });
});

describe("the same well in field and metric units", () => {
  function calculateMetricSheet(well, input) {
    return calculateSheet(convertWellToMetric(well), convertInputToMetric(input));
  }

  // 1029.4 is 0.0014% below the exact divisor.
  test.each(["strokesToBit", "strokesBitToShoe", "strokesTotal", "minutesTotal"])(
    "agrees on %s within 0.005%%",
    (name) => {
      assertSheetProperty(wellArbitrary, (sheet, well, input) => {
        expect(calculateMetricSheet(well, input)[name] / sheet[name]).toBeCloseTo(1, 4);
      });
    },
  );

  test("agrees on the influx's length within 0.005%", () => {
    assertSheetProperty(wellArbitrary, ({ influxLength }, well, input) => {
      expect(calculateMetricSheet(well, input).influxLength / 0.3048 / influxLength).toBeCloseTo(1, 4);
    });
  });

  test("differs in MAASP only by the ratio of the hydrostatic constants", () => {
    assertSheetProperty(wellArbitrary, ({ maasp }, well, input) => {
      const metricMaasp = calculateMetricSheet(well, input).maasp / KILOPASCALS_PER_PSI;

      expect(metricMaasp / maasp).toBeCloseTo(HYDROSTATIC_FACTOR_RATIO, 9);
    });
  });

  test("differs in KMW by no more than the rounding step and the constants' difference", () => {
    assertSheetProperty(wellArbitrary, ({ kmw }, well, input) => {
      const metricKmw = calculateMetricSheet(well, input).kmw / KILOGRAMS_PER_CUBIC_METRE_PER_PPG;

      const constantsDifference = (kmw - well.mudWeight) * (1 / HYDROSTATIC_FACTOR_RATIO - 1);
      expect(Math.abs(metricKmw - kmw)).toBeLessThan(0.1 + constantsDifference);
    });
  });
});

describe("the corrected schedule", () => {
  test("equals the straight line on a uniform vertical well", () => {
    assertSheetProperty(uniformWellArbitrary, ({ schedule, correctedSchedule }) => {
      expect(correctedSchedule).toEqual(schedule.map((row) => ({ ...row, pressure: expect.closeTo(row.pressure, 8) })));
    });
  });

  test.each([
    ["tapered", taperedWellArbitrary],
    ["deviated", deviatedWellArbitrary],
  ])("follows its formula at the kill mud front of each row in a %s well", (_description, arbitrary) => {
    assertSheetProperty(arbitrary, ({ correctedSchedule, fcp }, well, { sidpp, scrPressure, outputPerStroke }) => {
      for (const { strokes, pressure } of correctedSchedule) {
        const { md, tvd } = findKillMudFront(well, strokes * outputPerStroke);
        const friction = scrPressure + ((fcp - scrPressure) * md) / well.mdBit;

        expect(pressure).toBeCloseTo(friction + sidpp * (1 - tvd / well.tvdBit), 2);
      }
    });
  });

  test("is within 50 psi of the leading schedule at every row", () => {
    assertSheetProperty(wellArbitrary, ({ correctedSchedule, leadingPressureCurve }) => {
      for (const { fraction, pressure } of correctedSchedule) {
        expect(Math.abs(interpolateCurve(leadingPressureCurve, fraction) - pressure)).toBeLessThanOrEqual(50);
      }
    });
  });
});

describe("the flow path", () => {
  test("of a surface well holds the total well volume", () => {
    assertSheetProperty(surfaceWellArbitrary, ({ segments, path }) => {
      expect(segments.total.volume).toBeCloseTo(path.wellVolumes.totalVolume, 8);
    });
  });

  test("of a subsea well has the choke line instead of the riser", () => {
    assertSheetProperty(subseaWellArbitrary, ({ segments: { total, riser, chokeLine }, path }) => {
      expect(total.volume).toBeCloseTo(path.wellVolumes.totalVolume - riser.volume + chokeLine.volume, 8);
    });
  });
});

test("choke line friction changes no drill pipe pressure", () => {
  assertSheetProperty(subseaWellArbitrary, ({ icp, fcp, schedule, correctedSchedule }, well, input) => {
    const frictionlessSheet = calculateSheet(well, { ...input, chokeLineFriction: 0 });

    expect(frictionlessSheet).toMatchObject({ icp, fcp, schedule, correctedSchedule });
  });
});
