import { property } from "fast-check";
import {
  calculateKillProgress,
  calculateKillSheet,
  createKillPlan,
  forecastCasingPressure,
  locateKillFluids,
  selectMaaspName,
} from "../..";
import { assertProperty, unwrapResult } from "../../../test/assertions";
import { getSampleWell } from "../../../test/sample-wells";
import { wellArbitrary } from "../../../test/well-arbitraries";
import { createSamplePlan, createSamplePlanResult } from "./sample-plan";

/** ICP 1120 psi, FCP 660 psi, 1680 strokes to bit, 4696 from bit to surface, 30 SPM. */
const WAIT_AND_WEIGHT_PLAN = createSamplePlan("Redbank 14", "waitAndWeight");
const DRILLERS_PLAN = createSamplePlan("Redbank 14", "drillers");
const SUBSEA_PLAN = createSamplePlan("Petrel Deep A-2", "drillers");

function createCounter(strokes, overrides = {}) {
  return { stageName: "killCirculation", strokes, isPumping: true, needsRigCounter: false, ...overrides } as const;
}

describe("createKillPlan", () => {
  test("orders the stages of a subsea Driller's kill with a surface line", () => {
    const { stages } = createSamplePlan("Petrel Deep A-2", "drillers", { surfaceLineVolume: 12 });

    expect(stages.map(({ name }) => name)).toEqual(["firstCirculation", "surfaceLine", "killCirculation", "riser"]);
  });

  test("needs the kill rate", () => {
    expect(createSamplePlanResult("Redbank 14", "drillers", { scrSpm: undefined })).toEqual({
      ok: false,
      errors: [{ code: "missingInput", input: "scrSpm" }],
    });
  });
});

describe("calculateKillProgress", () => {
  test.each([
    [0, 1120],
    [84, 1097],
    [840, 890],
    [1680, 660],
    [9000, 660],
  ])("at %i strokes Wait and Weight holds %i psi", (strokes, expectedPressure) => {
    const { scheduledPressure } = calculateKillProgress(WAIT_AND_WEIGHT_PLAN, createCounter(strokes));

    expect(scheduledPressure).toBeCloseTo(expectedPressure, 6);
  });

  test("gives each row of the leading schedule at the row's printed strokes", () => {
    assertProperty(
      property(wellArbitrary, ({ well, killSheetInput }) => {
        const results = unwrapResult(calculateKillSheet(well, killSheetInput));
        const plan = unwrapResult(createKillPlan(well, killSheetInput, results, "waitAndWeight"));

        for (const { strokes, pressure } of results.scheduleCorrection ? results.correctedSchedule : results.schedule) {
          const { scheduledPressure } = calculateKillProgress(plan, createCounter(Math.round(strokes)));
          expect(scheduledPressure).toBeCloseTo(pressure, 6);
        }
      }),
    );
  });

  test("gives the next row and the time to it", () => {
    const { nextStep } = calculateKillProgress(WAIT_AND_WEIGHT_PLAN, createCounter(840));

    expect(nextStep).toMatchObject({ startStrokes: 1008, startPressure: 844, remainingMinutes: 168 / 30 });
  });

  test.each([{ isPumping: false }, { needsRigCounter: true }])("gives no pressure with %p", (overrides) => {
    const { scheduledPressure } = calculateKillProgress(WAIT_AND_WEIGHT_PLAN, createCounter(840, overrides));

    expect(scheduledPressure).toBeUndefined();
  });

  test.each([840, 4696, 9000])("holds ICP at %i strokes of the Driller's first circulation", (strokes) => {
    const counter = createCounter(strokes, { stageName: "firstCirculation" });

    expect(calculateKillProgress(DRILLERS_PLAN, counter).scheduledPressure).toBe(1120);
  });

  test.each([
    [1679, "holdCasingPressure", 520],
    [1680, "holdFcp", 660],
  ])("at %i strokes the Driller's second circulation is in %s at %i psi", (strokes, phase, scheduledPressure) => {
    expect(calculateKillProgress(DRILLERS_PLAN, createCounter(strokes))).toMatchObject({
      step: { phase },
      scheduledPressure,
    });
  });

  test.each([
    [150, 450 - 150],
    [500, 0],
  ])("with choke line friction %i psi the casing pressure to hold is %i psi", (chokeLineFriction, expected) => {
    const plan = createSamplePlan("Petrel Deep A-2", "drillers", { chokeLineFriction });

    expect(calculateKillProgress(plan, createCounter(100)).scheduledPressure).toBe(expected);
  });

  test("gives no pressure while the riser is displaced", () => {
    const counter = createCounter(100, { stageName: "riser" });

    expect(calculateKillProgress(SUBSEA_PLAN, counter).scheduledPressure).toBeUndefined();
  });

  test("counts the later stages in the remaining time", () => {
    const counter = createCounter(696, { stageName: "firstCirculation" });

    expect(calculateKillProgress(DRILLERS_PLAN, counter).remainingMinutes).toBe((4000 + 6376) / 30);
  });
});

describe("locateKillFluids", () => {
  const { well, killSheetInput } = getSampleWell("Redbank 14");
  const { forecastSamples } = unwrapResult(forecastCasingPressure(well, killSheetInput, "drillers"));

  test("locates kill mud without a forecast", () => {
    const { stringKillMudMd } = locateKillFluids(WAIT_AND_WEIGHT_PLAN, createCounter(840), undefined);

    expect(stringKillMudMd).toBeCloseTo(84 / (4.276 ** 2 / 1029.4), 6);
  });

  test("has no kill mud in a first circulation that runs past bit to surface", () => {
    const position = createCounter(6000, { stageName: "firstCirculation" });

    expect(locateKillFluids(DRILLERS_PLAN, position, forecastSamples).stringKillMudMd).toBe(0);
  });

  test("has no gas from the start of the second circulation", () => {
    expect(locateKillFluids(DRILLERS_PLAN, createCounter(0), forecastSamples).gasBottomMd).toBe(0);
  });

  test("fills the riser from the BOP upward in the riser stage", () => {
    const { riserKillMudMd } = locateKillFluids(SUBSEA_PLAN, createCounter(1000, { stageName: "riser" }), undefined);

    expect(riserKillMudMd).toBeCloseTo(4280 - 119 / ((19.5 ** 2 - 5.875 ** 2) / 1029.4), 6);
  });
});

describe("selectMaaspName", () => {
  test.each([
    [createCounter(100), "adjustedMaasp"],
    [createCounter(100, { isPumping: false }), "maasp"],
    [createCounter(10_000, { stageName: "firstCirculation" }), "adjustedMaasp"],
    [createCounter(10_000), "adjustedMaaspAfter"],
    [createCounter(10_000, { isPumping: false }), "maaspAfter"],
    [createCounter(100, { stageName: "riser" }), "maaspAfter"],
  ])("on a subsea well %j gives %s", (counter, expectedName) => {
    expect(selectMaaspName(SUBSEA_PLAN, counter)).toBe(expectedName);
  });

  // Kill mud reaches the shoe after 168.03 bbl in the string and 151.60 bbl in the open hole.
  test.each([
    [3195, "maasp"],
    [3196, "maaspAfter"],
  ])("on a surface well %i strokes give %s", (strokes, expectedName) => {
    expect(selectMaaspName(WAIT_AND_WEIGHT_PLAN, createCounter(strokes))).toBe(expectedName);
  });
});
