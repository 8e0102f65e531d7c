import { forecastCasingPressure, interpolateForecastSample } from "../..";
import { unwrapResult } from "../../../test/assertions";
import { getSampleWell, SAMPLE_WELL_NAMES } from "../../../test/sample-wells";
import { convertInputToMetric, convertWellToMetric } from "../../../test/well-arbitraries";

const KILOPASCALS_PER_PSI = 6.894757;

function forecastSampleWell(wellName, method, inputOverrides = {}, wellOverrides = {}) {
  const { well, killSheetInput } = getSampleWell(wellName);
  return forecastCasingPressure({ ...well, ...wellOverrides }, { ...killSheetInput, ...inputOverrides }, method);
}

test("starts from the shut-in shoe pressure", () => {
  const { forecastSamples } = unwrapResult(forecastSampleWell("Redbank 14", "drillers"));

  expect(forecastSamples[0].shoePressure).toBeCloseTo(720 + 0.052 * 10 * 6500, 6);
});

test("compares the peak shoe pressure with the leak-off pressure", () => {
  const { shoeMargin } = unwrapResult(forecastSampleWell("Marlow 3", "drillers"));

  // The gas shortens as it leaves the collars, so the peak is at shut-in: (16.8 - 13) * 0.052 * 12500 - 1100.
  expect(shoeMargin).toBeCloseTo(1370, 6);
});

// The peak is 9550 psi, and each 0.1 ppg of LOT is 65 psi: margins of -60, 70 and 135 psi.
test.each([
  [14.6, "reachesLeakOff"],
  [14.8, "nearLeakOff"],
  [14.9, "belowLeakOff"],
])("with a LOT of %d ppg the outcome at the shoe is %s", (lotEmw, expectedOutcome) => {
  expect(unwrapResult(forecastSampleWell("Marlow 3", "drillers", { lotEmw })).shoeOutcome).toBe(expectedOutcome);
});

test("has no shoe margin without a LOT", () => {
  const forecast = unwrapResult(forecastSampleWell("Redbank 14", "drillers", { lotEmw: undefined }));

  expect(forecast.shoeMargin).toBeUndefined();
});

test("gas reaches surface when the pumped volume and the pit gain fill the annulus", () => {
  const { gasAtSurfaceStrokes, peakPitGain } = unwrapResult(forecastSampleWell("Redbank 14", "drillers"));

  expect(gasAtSurfaceStrokes * 0.1 + peakPitGain).toBeCloseTo(469.6, 1);
});

test("gas that is above the shoe at shut-in reaches it at 0 strokes", () => {
  const forecast = unwrapResult(forecastSampleWell("Marlow 3", "drillers", { pitGain: 40, sicp: undefined }));

  expect(forecast.gasAtShoeStrokes).toBe(0);
});

test("gas does not expand in a horizontal section", () => {
  const { forecastSamples } = unwrapResult(forecastSampleWell("Coulee 7H", "drillers"));

  expect(interpolateForecastSample(forecastSamples, 3000).pitGain).toBeCloseTo(20, 6);
});

test("gas is compressed on its way down a toe-up section", () => {
  const forecast = unwrapResult(forecastSampleWell("Coulee 7H", "drillers", { sicp: 620 }, { tvdBit: 7800 }));

  expect(interpolateForecastSample(forecast.forecastSamples, 3000).pitGain).toBeLessThan(20);
});

test("assumes 0.1 psi/ft where the readings give no gradient", () => {
  const forecast = unwrapResult(forecastSampleWell("Coulee 7H", "drillers"));

  expect(forecast).toMatchObject({ initialGasGradient: 0.1, influxType: undefined });
});

test("subtracts choke line friction from casing pressure", () => {
  const { forecastSamples } = unwrapResult(forecastSampleWell("Petrel Deep A-2", "drillers"));

  expect(forecastSamples[0].casingPressure).toBeCloseTo(610 - 150, 6);
});

test("adds choke line friction above SICP to the shoe and bottomhole pressures", () => {
  const forecast = unwrapResult(forecastSampleWell("Petrel Deep A-2", "drillers", { chokeLineFriction: 700 }));

  expect(forecast.forecastSamples[0]).toMatchObject({
    casingPressure: 0,
    shoePressure: expect.closeTo(0.052 * 11.6 * 11_800 + 700, 6),
    bottomholePressure: expect.closeTo(0.052 * 11.6 * 15_200 + 450 + 90, 6),
  });
});

test("warns that the choke is fully open where choke line friction exceeds the back pressure", () => {
  const forecast = unwrapResult(forecastSampleWell("Petrel Deep A-2", "drillers", { chokeLineFriction: 700 }));

  expect(forecast.openChokeWarning).toEqual({ startStrokes: 0, peakExcessPressure: expect.closeTo(700, 6) });
});

test("gives a surface well no open choke warning", () => {
  expect(unwrapResult(forecastSampleWell("Redbank 14", "waitAndWeight")).openChokeWarning).toBeUndefined();
});

test.each(SAMPLE_WELL_NAMES)("gives %s the same Driller's peak in metric units, within 0.5%%", (wellName) => {
  const { well, killSheetInput } = getSampleWell(wellName);
  const fieldPeak = unwrapResult(forecastCasingPressure(well, killSheetInput, "drillers")).peakCasingPressure;

  const metricPeak = unwrapResult(
    forecastCasingPressure(convertWellToMetric(well), convertInputToMetric(killSheetInput), "drillers"),
  ).peakCasingPressure;

  expect(metricPeak / KILOPASCALS_PER_PSI / fieldPeak).toBeCloseTo(1, 2);
});

test("is withheld where the model is more than 50 psi below SICP", () => {
  // Gas in the horizontal section has no height, so the model's casing pressure is SIDPP.
  expect(forecastSampleWell("Coulee 7H", "drillers", { sicp: 671 })).toEqual({
    ok: false,
    errors: [{ code: "sicpNotExplained", sicp: 671, modelCasingPressure: expect.closeTo(620, 6) }],
  });
});

test("is given where the model is less than 50 psi below SICP", () => {
  expect(forecastSampleWell("Coulee 7H", "drillers", { sicp: 669 }).ok).toBe(true);
});

test.each([
  [{ pitGain: undefined }, { code: "missingInput", input: "pitGain" }],
  [{ outputPerStroke: undefined }, { code: "missingInput", input: "outputPerStroke" }],
  [{ scrPressure: undefined }, { code: "missingInput", input: "scrPressure" }],
  [{ chokeLineFriction: undefined }, { code: "missingInput", input: "chokeLineFriction" }],
  [{ chokeLineId: undefined }, { code: "missingInput", input: "chokeLineId" }],
  [{ pitGain: 0 }, { code: "noPitGain" }],
  [{ pitGain: 2000 }, { code: "pitGainExceedsAnnulus" }],
  [{ sidpp: -1 }, { code: "negative", parameter: "sidpp", value: -1 }],
])("fails for the input %p", (inputOverrides, expectedError) => {
  expect(forecastSampleWell("Petrel Deep A-2", "drillers", inputOverrides)).toEqual({
    ok: false,
    errors: [expectedError],
  });
});

test("needs the geometry", () => {
  expect(forecastSampleWell("Redbank 14", "drillers", {}, { holeSections: [] })).toEqual({
    ok: false,
    errors: [{ code: "missingInput", input: "geometry" }],
  });
});
