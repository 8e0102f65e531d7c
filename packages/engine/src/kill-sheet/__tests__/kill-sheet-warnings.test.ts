import { calculateSheet, createComponent, createSubseaWell, createWell } from "../../../test/well-builders";

/** KMW is 11.0 ppg, and MAASP is (14 - 10) * 0.052 * 6000 = 1248 psi. */
const INPUT = { sidpp: 520, sicp: 700, lotEmw: 14 };
const [CASING, OPEN_HOLE] = createWell().holeSections;

function listReadingWarnings(overrides, well = createWell()) {
  return calculateSheet(well, { ...INPUT, ...overrides }).warnings;
}

function listWellWarnings(overrides) {
  return calculateSheet(createWell(overrides), INPUT).warnings;
}

describe("warnings about the readings", () => {
  test("warns of a SIDPP of 0", () => {
    expect(listReadingWarnings({ sidpp: 0 })).toEqual([{ code: "zeroSidpp" }]);
  });

  test("warns when SICP reaches MAASP", () => {
    expect(listReadingWarnings({ sicp: 1247 })).toEqual([]);
    expect(listReadingWarnings({ sicp: 1248 })).toEqual([
      { code: "sicpAboveMaasp", sicp: 1248, maasp: expect.closeTo(1248, 8) },
    ]);
  });

  test("warns when MAASP exceeds SICP only by floating-point error", () => {
    const well = createWell({ shoeTvd: 5000, tvdBit: 9000 });

    // (13.3 - 10) * 0.052 * 5000 = 858
    expect(listReadingWarnings({ lotEmw: 13.3, sicp: 858 }, well)[0].code).toBe("sicpAboveMaasp");
  });

  test("warns when KMW reaches the leak-off density", () => {
    expect(listReadingWarnings({ lotEmw: 11.1, sicp: undefined })).toEqual([]);
    expect(listReadingWarnings({ lotEmw: 11, sicp: undefined })).toEqual([
      { code: "kmwAboveLot", kmw: 11, lotEmw: 11 },
    ]);
  });

  test("warns when SICP is below SIDPP", () => {
    expect(listReadingWarnings({ sicp: 520 })).toEqual([]);
    expect(listReadingWarnings({ sicp: 519 })).toEqual([{ code: "sicpBelowSidpp" }]);
  });

  test("takes a SICP of 0 as a reading", () => {
    expect(listReadingWarnings({ sicp: 0 })).toEqual([{ code: "sicpBelowSidpp" }]);
  });

  test("warns when choke line friction exceeds SICP", () => {
    expect(listReadingWarnings({ chokeLineFriction: 700 }, createSubseaWell())).toEqual([]);
    expect(listReadingWarnings({ chokeLineFriction: 701 }, createSubseaWell())).toEqual([
      { code: "chokeLineFrictionAboveSicp", chokeLineFriction: 701, sicp: 700 },
    ]);
  });

  test("ignores choke line friction on a surface well", () => {
    expect(listReadingWarnings({ chokeLineFriction: 701 })).toEqual([]);
  });

  test("lists the warnings about the shoe first", () => {
    const warnings = listReadingWarnings({ sicp: 400, lotEmw: 10.5 }, createWell({ holeSections: [] }));

    expect(warnings.map(({ code }) => code)).toEqual([
      "sicpAboveMaasp",
      "kmwAboveLot",
      "sicpBelowSidpp",
      "geometryIncomplete",
    ]);
  });
});

describe("warnings about the well", () => {
  test("warns of a bit that is off bottom", () => {
    expect(listWellWarnings({ holeSections: [CASING, { ...OPEN_HOLE, bottomMd: 10_300 }] })).toEqual([
      { code: "bitOffBottom", distance: 300 },
    ]);
  });

  test("asks for a survey when MD exceeds TVD by over 5%", () => {
    // 10000 / 1.05 = 9523.8
    expect(listWellWarnings({ tvdBit: 9524 })).toEqual([]);
    expect(listWellWarnings({ tvdBit: 9523 })).toEqual([{ code: "surveyMissing" }]);
  });

  test("does not ask for a survey in a well that has a station", () => {
    expect(listWellWarnings({ tvdBit: 9000, surveyStations: [{ md: 7000, tvd: 7000 }] })).toEqual([]);
  });

  test("asks for the kick-off when the first station is already deviated", () => {
    expect(listWellWarnings({ tvdBit: 8000, surveyStations: [{ md: 9000, tvd: 8000 }] })).toEqual([
      { code: "surveyMissing" },
    ]);
  });

  test("warns of open hole that is wider than the shoe", () => {
    expect(listWellWarnings({ holeSections: [CASING, { ...OPEN_HOLE, innerDiameter: 12.25 }] })).toEqual([
      { code: "holeWiderThanShoe", holeDiameter: 12.25, shoeDiameter: 8.681 },
    ]);
  });

  test("warns of a choke line that does not reach the BOP", () => {
    expect(listReadingWarnings({ chokeLineLength: 1999 }, createSubseaWell())).toEqual([
      { code: "chokeLineTooShort", chokeLineLength: 1999, bopDepth: 2000 },
    ]);
  });

  test("accepts a choke line as long as the BOP is deep", () => {
    expect(listReadingWarnings({ chokeLineLength: 2000 }, createSubseaWell())).toEqual([]);
  });

  test("reports a top pipe that was fitted to bit depth", () => {
    expect(listWellWarnings({ stringComponents: [createComponent("drillPipe", 5, 4.276, 9700)] })).toEqual([
      { code: "topPipeFitted", stringLength: 9700, mdBit: 10_000 },
    ]);
  });

  test.each([
    ["a gap", { holeSections: [CASING, { ...OPEN_HOLE, topMd: 6500 }] }],
    ["a short string without a top pipe", { stringComponents: [createComponent("collar", 6.5, 3, 500)] }],
    ["a pipe larger than the hole", { stringComponents: [createComponent("drillPipe", 9, 4, 10_000)] }],
  ])("reports incomplete geometry for %s", (_description, overrides) => {
    expect(listWellWarnings(overrides)).toEqual([{ code: "geometryIncomplete" }]);
  });

  test("warns of a shoe that differs from the casing's bottom", () => {
    expect(listWellWarnings({ shoeMd: 6500, shoeTvd: 6500 })).toEqual([
      { code: "shoeDepthMismatch", shoeMd: 6500, casingBottomMd: 6000 },
    ]);
  });
});
