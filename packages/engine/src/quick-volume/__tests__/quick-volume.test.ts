import { double, property, record } from "fast-check";
import { assertProperty, unwrapResult } from "../../../test/assertions";
import { calculateWellVolumes } from "../../geometry";
import { calculateQuickVolume } from "../quick-volume";

const INPUT = {
  holeDiameter: 8.5,
  outerDiameter: 5,
  innerDiameter: 4.276,
  length: 1000,
  outputPerStroke: 0.1,
  spm: 60,
};

function calculateResults(input, unitSystem = "field") {
  return unwrapResult(calculateQuickVolume(input, unitSystem));
}

function listDefinedNames(results) {
  return Object.keys(results).filter((name) => results[name] !== undefined);
}

test("calculates the volumes in field units", () => {
  const { annulus, pipe, total, metalVolume } = calculateResults(INPUT);

  // (8.5² - 5²), 4.276² and (5² - 4.276²), each / 1029.4 * 1000 ft
  expect(annulus.volume).toBeCloseTo(45.9005, 3);
  expect(pipe.volume).toBeCloseTo(17.762, 3);
  expect(metalVolume).toBeCloseTo(6.524, 3);
  expect(total.volume).toBeCloseTo(45.9005 + 17.762, 3);
});

test("calculates the annular volume in metric units", () => {
  const { annulus } = calculateResults({ holeDiameter: 300, outerDiameter: 100, length: 1000 }, "metric");

  expect(annulus.volume).toBeCloseTo((Math.PI / 4) * (0.3 ** 2 - 0.1 ** 2) * 1000, 9);
});

test("calculates the strokes and minutes of a volume", () => {
  const { strokes, minutes } = calculateResults(INPUT).annulus;

  expect(strokes).toBeCloseTo(45.9005 / 0.1, 2);
  expect(minutes).toBeCloseTo(459.005 / 60, 3);
});

test.each([
  ["holeDiameter", ["pipeCapacity", "metalDisplacement", "pipe", "metalVolume"]],
  ["outerDiameter", ["pipeCapacity", "pipe"]],
  ["innerDiameter", ["annularCapacity", "annulus"]],
  ["length", ["annularCapacity", "pipeCapacity", "metalDisplacement"]],
])("gives the results that do not need %s", (inputName, expectedNames) => {
  expect(listDefinedNames(calculateResults({ ...INPUT, [inputName]: undefined }))).toEqual(expectedNames);
});

test.each([
  ["outputPerStroke", ["volume"]],
  ["spm", ["volume", "strokes"]],
])("gives the pumping figures that do not need %s", (inputName, expectedNames) => {
  expect(listDefinedNames(calculateResults({ ...INPUT, [inputName]: undefined }).annulus)).toEqual(expectedNames);
});

test.each([
  [{ outerDiameter: 9 }, { code: "outerDiameterTooLarge", holeDiameter: 8.5 }],
  [{ outerDiameter: 8.5 }, { code: "outerDiameterTooLarge", holeDiameter: 8.5 }],
  [{ outerDiameter: 8.499999999999998 }, { code: "outerDiameterTooLarge", holeDiameter: 8.5 }],
  [{ innerDiameter: 6 }, { code: "innerDiameterTooLarge", outerDiameter: 5 }],
  [{ innerDiameter: 5 }, { code: "innerDiameterTooLarge", outerDiameter: 5 }],
  [{ outputPerStroke: 0 }, { code: "notPositive", parameter: "outputPerStroke", value: 0 }],
])("rejects %j", (changes, expectedError) => {
  expect(calculateQuickVolume({ ...INPUT, ...changes }, "field")).toEqual({ ok: false, errors: [expectedError] });
});

test("rejects a bore that is larger than the hole while the OD is missing", () => {
  const result = calculateQuickVolume({ holeDiameter: 8.5, innerDiameter: 8.681 }, "field");

  expect(result).toEqual({ ok: false, errors: [{ code: "outerDiameterTooLarge", holeDiameter: 8.5 }] });
});

test("agrees with a well of one section and one pipe", () => {
  const createNumberArbitrary = (min, max) => double({ min, max, noNaN: true });
  const inputArbitrary = record({
    holeDiameter: createNumberArbitrary(7, 36),
    outerDiameter: createNumberArbitrary(3.5, 6.9),
    innerDiameter: createNumberArbitrary(1, 3.4),
    length: createNumberArbitrary(1, 30_000),
  });

  assertProperty(
    property(inputArbitrary, (input) => {
      const { holeDiameter, length, ...diameters } = input;
      const well = {
        unitSystem: "field",
        bopType: "surface",
        mdBit: length,
        holeSections: [{ kind: "casing", innerDiameter: holeDiameter, topMd: 0, bottomMd: length }],
        stringComponents: [{ kind: "drillPipe", ...diameters, length }],
      };

      expect(calculateResults(input).total.volume).toBeCloseTo(unwrapResult(calculateWellVolumes(well)).totalVolume, 6);
    }),
  );
});
