import { boolean, constantFrom, integer, pre, property, record } from "fast-check";
import {
  calculateKillSheet,
  clipIntervals,
  forecastCasingPressure,
  getBopDepth,
  interpolateForecastSample,
  KILL_METHODS,
  sumVolumes,
} from "../..";
import { assertProperty, unwrapResult } from "../../../test/assertions";
import { getSampleWell } from "../../../test/sample-wells";
import {
  convertInputToMetric,
  convertWellToMetric,
  createDecimalArbitrary,
  wellArbitrary,
} from "../../../test/well-arbitraries";
import { createForecastModel } from "../forecast-model";
import { calculateForecastSample } from "../forecast-sample";

const methodArbitrary = constantFrom(...KILL_METHODS);

/** Field units, with the SICP that a gas of the generated gradient gives. */
const fieldKickArbitrary = record({
  generatedWell: wellArbitrary,
  gasGradient: createDecimalArbitrary(0.02, 0.2, 3),
  surfaceLineVolume: constantFrom(undefined, 12),
}).map(({ generatedWell: { well, killSheetInput }, gasGradient, surfaceLineVolume }) => {
  const { influxHeight } = unwrapResult(calculateKillSheet(well, killSheetInput));
  const sicp = killSheetInput.sidpp + (0.052 * well.mudWeight - gasGradient) * influxHeight;
  return { well, input: { ...killSheetInput, sicp, surfaceLineVolume } };
});

const kickArbitrary = record({ kick: fieldKickArbitrary, isMetric: boolean() }).map(({ kick, isMetric }) =>
  isMetric ? { well: convertWellToMetric(kick.well), input: convertInputToMetric(kick.input) } : kick,
);

function createForecast({ well, input }, method) {
  return unwrapResult(forecastCasingPressure(well, input, method));
}

function calculateResults({ well, input }) {
  return unwrapResult(calculateKillSheet(well, input));
}

/** Returns the volume of the returns below `md`, from the kill sheet's own intervals. */
function measureReturnVolume(well, { path, segments }, md) {
  const annularVolume = sumVolumes(clipIntervals(path.returnIntervals, { topMd: md, bottomMd: Infinity }));
  const bopDepth = getBopDepth(well);
  return annularVolume + (md < bopDepth ? segments.chokeLine.volume * (1 - md / bopDepth) : 0);
}

/** Returns the largest value on a grid of 2000 steps, refined three times around the best point. */
function searchPeak(model, name) {
  let best = { volume: 0, value: -Infinity };
  let range = { start: 0, end: model.killMudArrival.surface };
  for (const stepCount of [2000, 40, 40, 40]) {
    const step = (range.end - range.start) / stepCount;
    for (let index = 0; index <= stepCount; index += 1) {
      const volume = range.start + index * step;
      const value = calculateForecastSample(model, volume)[name];
      if (value > best.value) best = { volume, value };
    }
    range = { start: Math.max(best.volume - step, 0), end: best.volume + step };
  }
  return best.value;
}

test("the shut-in casing pressure at 0 strokes equals SICP", () => {
  assertProperty(
    property(kickArbitrary, methodArbitrary, (kick, method) => {
      pre(calculateResults(kick).influxGradient !== undefined);

      const [firstSample] = createForecast(kick, method).forecastSamples;

      expect(firstSample.strokes).toBe(0);
      expect(firstSample.shutInCasingPressure).toBeCloseTo(kick.input.sicp, 4);
    }),
  );
});

test("the Driller's peak in a uniform vertical annulus is within 2% of the closed form", () => {
  const { well: sampleWell, killSheetInput } = getSampleWell("Redbank 14");
  const caseArbitrary = record({
    depth: integer({ min: 6000, max: 20_000 }),
    mudWeight: createDecimalArbitrary(9, 17, 1),
    sidpp: integer({ min: 100, max: 1500 }),
    pitGain: integer({ min: 5, max: 50 }),
  });

  assertProperty(
    property(caseArbitrary, ({ depth, mudWeight, sidpp, pitGain }) => {
      const well = {
        ...sampleWell,
        mudWeight,
        mdBit: depth,
        tvdBit: depth,
        shoeMd: 4000,
        shoeTvd: 4000,
        holeSections: [
          { kind: "casing", innerDiameter: 8.5, topMd: 0, bottomMd: 4000 },
          { kind: "openHole", innerDiameter: 8.5, topMd: 4000, bottomMd: depth },
        ],
        stringComponents: [{ kind: "drillPipe", outerDiameter: 5, innerDiameter: 4.276, length: depth }],
      };
      const input = { ...killSheetInput, sidpp, pitGain, sicp: undefined };
      const capacity = (8.5 ** 2 - 5 ** 2) / 1029.4;
      const formationPressure = 0.052 * mudWeight * depth + sidpp;
      const halfUnderbalance = (sidpp - (0.1 * pitGain) / capacity) / 2;
      const expectedPeak =
        halfUnderbalance +
        Math.sqrt(halfUnderbalance ** 2 + (formationPressure * pitGain * 0.052 * mudWeight) / capacity);

      const { peakCasingPressure } = createForecast({ well, input }, "drillers");

      expect(Math.abs(peakCasingPressure / expectedPeak - 1)).toBeLessThan(0.02);
    }),
  );
});

test("the shut-in casing pressure after the Driller's first circulation equals SIDPP", () => {
  assertProperty(
    property(kickArbitrary, (kick) => {
      const { forecastSamples } = createForecast(kick, "drillers");

      const sample = interpolateForecastSample(forecastSamples, calculateResults(kick).segments.bitToSurface.strokes);

      expect(sample.shutInCasingPressure).toBeCloseTo(kick.input.sidpp, 4);
    }),
  );
});

test("the shut-in casing pressure is 0 with kill mud at surface", () => {
  assertProperty(
    property(kickArbitrary, methodArbitrary, (kick, method) => {
      const lastSample = createForecast(kick, method).forecastSamples.at(-1);

      expect(lastSample.returnsKillMudMd).toBeCloseTo(0, 4);
      expect(lastSample.shutInCasingPressure).toBeCloseTo(0, 4);
      // Casing pressure is clamped at 0, so an overbalance would show here.
      expect(lastSample.excessPressure).toBeCloseTo(kick.input.chokeLineFriction ?? 0, 4);
    }),
  );
});

test("Wait and Weight does not peak above the Driller's method at the same bottomhole pressure", () => {
  assertProperty(
    property(wellArbitrary, integer({ min: 1, max: 15 }), ({ well, killSheetInput }, densityStepCount) => {
      // Kill mud of an exact multiple of 0.1 ppg has no round-up margin.
      const sidpp = 0.052 * (densityStepCount / 10) * well.tvdBit;
      const kick = { well, input: { ...killSheetInput, sidpp, sicp: undefined } };
      const { formationPressure } = calculateResults(kick);
      const { forecastSamples, peakCasingPressure } = createForecast(kick, "waitAndWeight");
      // A straight-line schedule can hold up to 50 psi more.
      pre(
        forecastSamples.every((sample) => sample.bottomholePressure - sample.excessPressure < formationPressure + 0.01),
      );

      expect(peakCasingPressure).toBeLessThanOrEqual(createForecast(kick, "drillers").peakCasingPressure + 0.5);
    }),
  );
});

test("the fluid volumes add up at every sample", () => {
  assertProperty(
    property(kickArbitrary, methodArbitrary, (kick, method) => {
      const results = calculateResults(kick);
      const { outputPerStroke, surfaceLineVolume = 0 } = kick.input;
      const returnVolume = results.segments.bitToSurface.volume;
      const originalMudVolume = (method === "drillers" ? returnVolume : 0) + surfaceLineVolume;
      const measureVolume = (md) => measureReturnVolume(kick.well, results, md);

      const volumeErrors = createForecast(kick, method).forecastSamples.flatMap((sample) => {
        const pumpedVolume = sample.strokes * outputPerStroke;
        const stringRange = { topMd: 0, bottomMd: sample.stringKillMudMd };
        const stringKillMud = sumVolumes(clipIntervals(results.path.wellVolumes.stringIntervals, stringRange));
        return [
          stringKillMud + measureVolume(sample.returnsKillMudMd) - Math.max(pumpedVolume - originalMudVolume, 0),
          measureVolume(sample.gasBottomMd) - Math.min(pumpedVolume, returnVolume),
          measureVolume(sample.gasTopMd) - measureVolume(sample.gasBottomMd) - sample.pitGain,
        ];
      });

      // clipIntervals omits a length under 0.01.
      expect(Math.max(...volumeErrors.map(Math.abs))).toBeLessThan(0.005);
    }),
  );
});

test.each([
  ["peakCasingPressure", "casingPressure"],
  ["peakShoePressure", "shoePressure"],
])("%s is within 1 psi of a dense search", (peakName, sampleName) => {
  assertProperty(
    property(fieldKickArbitrary, methodArbitrary, (kick, method) => {
      const expectedPeak = searchPeak(unwrapResult(createForecastModel(kick.well, kick.input, method)), sampleName);

      expect(Math.abs(createForecast(kick, method)[peakName] - expectedPeak)).toBeLessThan(1);
    }),
    60,
  );
});
