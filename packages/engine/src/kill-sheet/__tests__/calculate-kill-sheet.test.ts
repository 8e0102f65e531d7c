import { calculateKillSheet, calculatePreKickSheet } from "..";
import { getSampleWell } from "../../../test/sample-wells";
import {
  calculateSampleSheet,
  calculateSheet,
  createComponent,
  createSection,
  createWell,
} from "../../../test/well-builders";

const STRING_VOLUME = (4.276 ** 2 * 10_000) / 1029.4;
const OPEN_HOLE_VOLUME = ((8.5 ** 2 - 5 ** 2) * 4000) / 1029.4;
const CASED_VOLUME = ((8.681 ** 2 - 5 ** 2) * 6000) / 1029.4;
const TOTAL_VOLUME = STRING_VOLUME + OPEN_HOLE_VOLUME + CASED_VOLUME;

/** The balance density is 10.96 ppg, so KMW is 11.0 ppg. */
const INPUT = { sidpp: 500, sicp: 700, pitGain: 20, scrPressure: 600, scrSpm: 30, lotEmw: 14, outputPerStroke: 0.1 };

function listFigureNames(sheet) {
  return Object.keys(sheet)
    .filter((name) => typeof sheet[name] === "number")
    .sort();
}

describe("figures", () => {
  test.each([
    ["formationPressure", 0.052 * 10 * 10_000 + 500],
    ["icp", 600 + 500],
    ["fcp", (600 * 11) / 10],
    ["maasp", (14 - 10) * 0.052 * 6000],
    ["maaspAfter", (14 - 11) * 0.052 * 6000],
    ["maaspMargin", (14 - 10) * 0.052 * 6000 - 700],
    ["strokesToBit", STRING_VOLUME / 0.1],
    ["strokesBitToShoe", OPEN_HOLE_VOLUME / 0.1],
    ["strokesTotal", TOTAL_VOLUME / 0.1],
    ["minutesToBit", STRING_VOLUME / 0.1 / 30],
    ["minutesTotal", TOTAL_VOLUME / 0.1 / 30],
  ])("gives %s unrounded", (name, expectedValue) => {
    expect(calculateSheet(createWell(), INPUT)[name]).toBeCloseTo(expectedValue, 8);
  });

  test("uses the shoe's TVD for MAASP", () => {
    const { maasp } = calculateSheet(createWell({ shoeTvd: 5000, tvdBit: 8000 }), INPUT);

    expect(maasp).toBeCloseTo((14 - 10) * 0.052 * 5000, 8);
  });

  test("uses the metric constants in a metric well", () => {
    const depths = { mdBit: 3000, tvdBit: 3000, shoeMd: 2000, shoeTvd: 2000, holeSections: [], stringComponents: [] };
    const well = createWell({ ...depths, unitSystem: "metric", mudWeight: 1520 });

    expect(calculateSheet(well, { sidpp: 2200, scrPressure: 4200, lotEmw: 1800 })).toMatchObject({
      kmw: 1600,
      icp: 6400,
      fcp: expect.closeTo((4200 * 1600) / 1520, 8),
      maasp: expect.closeTo((1800 - 1520) * 0.00981 * 2000, 8),
    });
  });

  test("counts the surface line apart from the schedule and the total", () => {
    const sheet = calculateSheet(createWell(), { ...INPUT, surfaceLineVolume: 15 });

    const { schedule, strokesTotal } = calculateSheet(createWell(), INPUT);
    expect(sheet).toMatchObject({ schedule, strokesTotal, segments: { surfaceLine: { strokes: 150, minutes: 5 } } });
  });

  test.each([9000, 11_000])("fits a top pipe of %d ft to bit depth", (length) => {
    const well = createWell({ stringComponents: [createComponent("drillPipe", 5, 4.276, length)] });

    expect(calculateSheet(well, INPUT).strokesTotal).toBeCloseTo(TOTAL_VOLUME / 0.1, 8);
  });

  test("does not circulate the hole below the bit", () => {
    const holeSections = [createSection("casing", 8.681, 0, 6000), createSection("openHole", 8.5, 6000, 11_000)];

    expect(calculateSheet(createWell({ holeSections }), INPUT).strokesTotal).toBeCloseTo(TOTAL_VOLUME / 0.1, 8);
  });
});

describe("barite", () => {
  test("weights up the well and the active pits", () => {
    const mudVolume = TOTAL_VOLUME + 400;

    expect(calculateSheet(createWell(), { ...INPUT, activePitVolume: 400 }).weightUp).toMatchObject({
      mudVolume: expect.closeTo(mudVolume, 8),
      bariteMass: expect.closeTo((mudVolume * 42 * 35 * (11 - 10)) / (35 - 11), 6),
      volumeGain: expect.closeTo((mudVolume * (11 - 10)) / (35 - 11), 8),
    });
  });

  test("is withheld if kill mud would be as dense as barite", () => {
    const { kmw, weightUp } = calculateSheet(createWell(), { sidpp: 25 * 520 });

    expect([kmw, weightUp]).toEqual([35, undefined]);
  });
});

describe("missing inputs", () => {
  test("gives kill mud weight and formation pressure from SIDPP alone", () => {
    expect(listFigureNames(calculateSheet(createWell(), { sidpp: 520 }))).toEqual(["formationPressure", "kmw"]);
  });

  test("gives every pressure without geometry", () => {
    const sheet = calculateSheet(createWell({ holeSections: [], stringComponents: [] }), INPUT);

    expect(listFigureNames(sheet)).toEqual([
      "fcp",
      "formationPressure",
      "icp",
      "kmw",
      "maasp",
      "maaspAfter",
      "maaspMargin",
    ]);
  });

  test.each([
    ["sicp", ["influxGradient", "killRateCasingPressure", "maaspMargin"]],
    ["pitGain", ["influxGradient", "influxHeight", "influxLength", "influxTopTvd"]],
    ["scrPressure", ["fcp", "icp"]],
    ["scrSpm", ["minutesToBit", "minutesTotal"]],
    ["lotEmw", ["adjustedMaasp", "adjustedMaaspAfter", "maasp", "maaspAfter", "maaspMargin"]],
    ["outputPerStroke", ["minutesToBit", "minutesTotal", "strokesBitToShoe", "strokesToBit", "strokesTotal"]],
    ["chokeLineFriction", ["adjustedMaasp", "adjustedMaaspAfter", "killRateCasingPressure"]],
    ["chokeLineId", ["minutesTotal", "strokesTotal"]],
    ["chokeLineLength", ["minutesTotal", "strokesTotal"]],
  ])("without %s, a subsea sheet lacks only %j", (inputName, expectedNames) => {
    const allNames = listFigureNames(calculateSampleSheet("Petrel Deep A-2"));

    const sheet = calculateSampleSheet("Petrel Deep A-2", { [inputName]: undefined });

    expect(allNames.filter((name) => sheet[name] === undefined)).toEqual(expectedNames);
  });

  test("gives the same strokes, MAASP and riser margin before a kick", () => {
    const { well, killSheetInput } = getSampleWell("Petrel Deep A-2");
    const preKickInput = { ...killSheetInput, sidpp: undefined, sicp: undefined, pitGain: undefined };

    const { segments, maasp, adjustedMaasp, riserMargin } = calculateSheet(well, killSheetInput);

    expect(calculatePreKickSheet(well, preKickInput)).toMatchObject({ segments, maasp, adjustedMaasp, riserMargin });
  });
});

describe("invalid inputs", () => {
  test.each([
    ["sidpp", -1, "negative"],
    ["sidpp", NaN, "negative"],
    ["sicp", Infinity, "negative"],
    ["pitGain", -1, "negative"],
    ["chokeLineFriction", -1, "negative"],
    ["outputPerStroke", 0, "notPositive"],
    ["lotEmw", 0, "notPositive"],
  ])("refuses %s of %d", (parameter, value, code) => {
    expect(calculateKillSheet(createWell(), { ...INPUT, [parameter]: value }).errors).toEqual([
      { code, parameter, value },
    ]);
  });

  test.each([0.5, 201])("refuses %d SPM", (scrSpm) => {
    expect(calculateKillSheet(createWell(), { ...INPUT, scrSpm }).errors).toEqual([
      { code: "pumpRateOutOfRange", minimum: 1, maximum: 200 },
    ]);
  });

  test.each(["tvdBit", "mudWeight"])("refuses a well whose %s is 0", (parameter) => {
    const { errors } = calculateKillSheet(createWell({ [parameter]: 0 }), INPUT);

    expect(errors).toContainEqual({ code: "notPositive", parameter, value: 0 });
  });

  test("refuses a TVD that exceeds MD", () => {
    expect(calculateKillSheet(createWell({ tvdBit: 10_100 }), INPUT).errors).toMatchObject([{ code: "tvdExceedsMd" }]);
  });
});
