import {
  calculateWellVolumes,
  listGeometryWarnings,
  validateGeometry,
  validatePipeDiameters,
  validateWellDepths,
} from "..";
import { createComponent, createSection, createSubseaWell, createWell } from "../../../test/well-builders";
import { convertQuantity } from "../../units";

const [CASING, OPEN_HOLE] = createWell().holeSections;
const [DRILL_PIPE] = createWell().stringComponents;

describe("dimensions", () => {
  test.each([
    [{ innerDiameter: 5 }, { code: "innerDiameterTooLarge", outerDiameter: 5 }],
    [{ innerDiameter: 0 }, { code: "notPositive", parameter: "innerDiameter", value: 0 }],
    [{ outerDiameter: NaN }, { code: "notPositive", parameter: "outerDiameter", value: NaN }],
    [{ length: -1 }, { code: "notPositive", parameter: "length", value: -1 }],
  ])("refuses a component with %o", (overrides, expectedError) => {
    const well = createWell({ stringComponents: [{ ...DRILL_PIPE, ...overrides }] });

    expect(validateGeometry(well)).toEqual([expectedError]);
  });

  test.each([
    [{ bottomMd: 0 }, { code: "bottomNotBelowTop", topMd: 0 }],
    [{ topMd: -1 }, { code: "negative", parameter: "topMd", value: -1 }],
    [{ innerDiameter: 0 }, { code: "notPositive", parameter: "innerDiameter", value: 0 }],
  ])("refuses a section with %o", (overrides, expectedError) => {
    const well = createWell({ holeSections: [{ ...CASING, ...overrides }, OPEN_HOLE] });

    expect(validateGeometry(well)).toEqual([expectedError]);
  });

  test("refuses an ID that differs from the OD only by conversion error", () => {
    const innerDiameter = convertQuantity(8.5, "diameter", "field", "metric");

    expect(validatePipeDiameters({ outerDiameter: 215.9, innerDiameter })).toMatchObject([
      { code: "innerDiameterTooLarge" },
    ]);
  });
});

describe("incomplete geometry", () => {
  test.each([
    ["a gap", { holeSections: [CASING, { ...OPEN_HOLE, topMd: 6200 }] }, ["gap", 6000, 6200]],
    ["a first section below 0", { holeSections: [{ ...CASING, topMd: 30 }, OPEN_HOLE] }, ["gap", 0, 30]],
    ["a string past the deepest section", { holeSections: [CASING] }, ["stringBelowHole", 6000, 10_000]],
    ["no sections", { holeSections: [] }, ["noSections", 0, 10_000]],
    ["only a riser", { holeSections: [createSection("riser", 19.5, 0, 2000)] }, ["noSections", 2000, 10_000]],
    ["no string", { stringComponents: [] }, ["noString", 0, 10_000]],
  ])("withholds the volumes of a well with %s, and names the depths", (_description, overrides, expectedValues) => {
    const [cause, topMd, bottomMd] = expectedValues;

    expect(calculateWellVolumes(createWell(overrides))).toEqual({
      ok: false,
      errors: [{ code: "geometryIncomplete", cause, topMd, bottomMd }],
    });
  });

  test("ignores a gap within the depth tolerance", () => {
    expect(validateGeometry(createWell({ holeSections: [CASING, { ...OPEN_HOLE, topMd: 6000.005 }] }))).toEqual([]);
  });
});

describe("validateWellDepths", () => {
  test("refuses a TVD that exceeds its MD", () => {
    expect(validateWellDepths(createWell({ tvdBit: 10_001 }))).toEqual([
      { code: "tvdExceedsMd", point: { kind: "bit", md: 10_000, tvd: 10_001 } },
    ]);
  });

  test.each([
    ["increase", { shoeTvd: 5000, tvdBit: 9001 }],
    ["decrease", { shoeTvd: 5000, tvdBit: 999 }],
  ])("refuses a TVD %s that exceeds the MD between two points", (_direction, depths) => {
    expect(validateWellDepths(createWell(depths))).toMatchObject([
      { code: "tvdChangeExceedsMd", previousPoint: { kind: "shoe" }, point: { kind: "bit" } },
    ]);
  });

  test("refuses a survey station at the shoe's MD with another TVD", () => {
    const well = createWell({ tvdBit: 9000, surveyStations: [{ md: 6000, tvd: 5900 }] });

    expect(validateWellDepths(well)).toMatchObject([{ code: "tvdChangeExceedsMd" }]);
  });

  test("accepts a toe-up well", () => {
    const well = createWell({ unitSystem: "metric", shoeMd: 2670, shoeTvd: 2500, mdBit: 5500, tvdBit: 2450 });

    expect(validateWellDepths(well)).toEqual([]);
  });

  test("accepts a bit at the shoe", () => {
    expect(validateWellDepths(createWell({ mdBit: 6000, tvdBit: 6000 }))).toEqual([]);
  });

  test("refuses a shoe whose MD is below the bit", () => {
    expect(validateWellDepths(createWell({ mdBit: 5000, tvdBit: 5000 }))).toEqual([
      { code: "shoeBelowBit", shoeMd: 6000, mdBit: 5000 },
    ]);
  });

  test("refuses a subsea shoe above the seabed", () => {
    expect(validateWellDepths(createSubseaWell({ shoeMd: 1950, shoeTvd: 1950 }))).toEqual([
      { code: "shoeAboveSeabed", seabedDepth: 2000 },
    ]);
  });
});

describe("listGeometryWarnings", () => {
  test.each([9900, 10_100])("warns of a %d ft string with the bit at 10000 ft", (length) => {
    const well = createWell({ stringComponents: [{ ...DRILL_PIPE, length }] });

    expect(listGeometryWarnings(well)).toEqual([{ code: "stringLengthMismatch", stringLength: length, mdBit: 10_000 }]);
  });

  test("ignores floating-point error in the string's length", () => {
    const stringComponents = [createComponent("collar", 6.5, 2.8125, 180.3), { ...DRILL_PIPE, length: 2538.3 }];

    expect(listGeometryWarnings(createWell({ mdBit: 2718.6, stringComponents }))).toEqual([]);
  });

  test("warns of a shoe depth that differs from the deepest casing or liner", () => {
    const liner = createSection("liner", 6.184, 5800, 8000);
    const holeSections = [CASING, liner, { ...OPEN_HOLE, innerDiameter: 6 }];

    expect(listGeometryWarnings(createWell({ holeSections }))).toEqual([
      { code: "shoeDepthMismatch", shoeMd: 6000, section: liner },
    ]);
  });

  test("warns of open hole that is wider than the shoe", () => {
    const openHole = { ...OPEN_HOLE, innerDiameter: 12.25 };

    expect(listGeometryWarnings(createWell({ holeSections: [CASING, openHole] }))).toEqual([
      { code: "holeWiderThanShoe", holeDiameter: 12.25, shoeDiameter: 8.681 },
    ]);
  });

  test("does not warn of the rathole below the shoe", () => {
    const holeSections = [CASING, createSection("openHole", 12.25, 6000, 6030), { ...OPEN_HOLE, topMd: 6030 }];

    expect(listGeometryWarnings(createWell({ holeSections }))).toEqual([]);
  });

  test("has no warning for a well without geometry", () => {
    expect(listGeometryWarnings(createWell({ holeSections: [], stringComponents: [] }))).toEqual([]);
  });
});
