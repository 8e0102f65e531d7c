import {
  calculateBalanceMudWeight,
  calculateKillSheet,
  createQuantityFormatter,
  resolveUnits,
  SELECTABLE_UNITS,
  UNIT_PRESETS,
} from "@standpipe/engine";
import { getSample } from "../../../../../../dev/scenarios/sample-records";
import { evaluateFormulaText } from "../../../../test/formula-evaluation";
import { getReportPageTexts } from "../../../../test/report-text";
import { createPreKickReport } from "../pre-kick-report";

const RECORDED_AT = "2027-01-09T03:00:00Z";

const METRIC_SAMPLE = {
  well: {
    unitSystem: "metric",
    bopType: "surface",
    mdBit: 3000,
    tvdBit: 3000,
    shoeMd: 2000,
    shoeTvd: 2000,
    mudWeight: 1520,
    holeSections: [],
    stringComponents: [],
    surveyStations: [],
  },
  killSheetInput: { sidpp: 2200, scrPressure: 4200, scrSpm: 30, lotEmw: 1800, outputPerStroke: 0.016 },
};

/** Every combination of the units that the formulas use, which includes each preset's. */
const UNIT_SELECTIONS = SELECTABLE_UNITS.pressure.flatMap((pressure) =>
  SELECTABLE_UNITS.density.flatMap((density) =>
    SELECTABLE_UNITS.length.map((length) => ({ ...UNIT_PRESETS.field, pressure, density, length })),
  ),
);

function printFirstPage({ well, killSheetInput }, units = UNIT_PRESETS.field, printedAt = RECORDED_AT) {
  const { outputPerStroke, lotEmw } = killSheetInput;
  const pump = { id: "pump", name: "Pump 1", outputPerStroke, unitSystem: well.unitSystem };
  const preparedWell = {
    ...well,
    name: "Well",
    slowRates: [{ ...well, ...killSheetInput, pumpId: pump.id, recordedAt: RECORDED_AT }],
    leakOffTest: { kind: "density", lotEmw },
  };
  const display = { units: resolveUnits(units), decimals: 1 };
  return getReportPageTexts(createPreKickReport(preparedWell, [pump], Date.parse(printedAt), display))[0];
}

/** Writes `valuesByName` into the formula that is printed after `label`, and evaluates it. */
function completeFormula(pageText, label, valuesByName) {
  const [, formulaText] = pageText.match(new RegExp(`By hand.*? ${label} (.*?) = _____`));
  const names = new RegExp(`\\b(${Object.keys(valuesByName).join("|")})\\b`, "g");
  return evaluateFormulaText(formulaText.replace(names, (name) => `(${valuesByName[name]})`));
}

test("prints North Sea formulas in sg and bar", () => {
  const pageText = printFirstPage(METRIC_SAMPLE, UNIT_PRESETS.northSea);

  expect(pageText).toContain("1.52 + SIDPP ÷ (0.0981 × 3000) = _____ sg");
  expect(pageText).toContain("42 + SIDPP = _____ bar");
});

describe.each([
  ["field", getSample("vertical")],
  ["metric", METRIC_SAMPLE],
])("the formulas of a %s well give the kill sheet's figures", (unitSystem, sample) => {
  const { well, killSheetInput } = sample;
  const { sidpp } = killSheetInput;
  const { kmw, icp, fcp, maaspAfter } = calculateKillSheet(well, killSheetInput).value;

  test.each(UNIT_SELECTIONS)("in $pressure, $density and $length", (units) => {
    const { convertToDisplay } = createQuantityFormatter(unitSystem, { units: resolveUnits(units), decimals: 1 });
    const pageText = printFirstPage(sample, units);
    const writtenValues = {
      SIDPP: convertToDisplay(sidpp, "pressure"),
      "kill mud weight": convertToDisplay(kmw, "density"),
      ICP: convertToDisplay(icp, "pressure"),
      FCP: convertToDisplay(fcp, "pressure"),
    };

    for (const [label, expectedValue, quantity] of [
      ["Kill mud weight , rounded up", calculateBalanceMudWeight({ ...well, sidpp, tvd: well.tvdBit }), "density"],
      ["ICP", icp, "pressure"],
      ["FCP", fcp, "pressure"],
      ["on a straight line", (icp - fcp) / 10, "pressure"],
      ["MAASP after kill , rounded down", maaspAfter, "pressure"],
    ]) {
      const value = completeFormula(pageText, label, writtenValues);
      expect(value / convertToDisplay(expectedValue, quantity)).toBeCloseTo(1, 3);
    }
  });
});

test("names a value that is not recorded", () => {
  const sample = { ...METRIC_SAMPLE, killSheetInput: { ...METRIC_SAMPLE.killSheetInput, lotEmw: undefined } };

  expect(printFirstPage(sample, UNIT_PRESETS.northSea)).toContain("(LOT/FIT − kill mud weight) × 0.0981 × 2000");
});

test("warns of an old slow rate", () => {
  const pageText = printFirstPage(getSample("vertical"), UNIT_PRESETS.field, "2027-01-09T15:00:00Z");

  expect(pageText).toContain("The slow rate is old");
});

test("warns against a straight line in a horizontal well", () => {
  // At the heel, 46.8% of the string's volume holds kill mud and all of SIDPP is gone: 1000 * (1 - 0.468).
  expect(printFirstPage(getSample("horizontal"))).toMatch(/With SIDPP 1000 psi it would be up to 53\d psi too high/);
});

test.each(["horizontal", "tapered"])("the row formula of the %s well gives the corrected schedule", (sampleId) => {
  const sample = getSample(sampleId);
  const { fcp, correctedSchedule } = calculateKillSheet(sample.well, sample.killSheetInput).value;
  const pageText = printFirstPage(sample);

  const pressures = [...pageText.matchAll(/ (\d\.\d{3}) (\d\.\d{3})/g)].map(([, A, B]) =>
    completeFormula(pageText, "Each schedule row", { SIDPP: sample.killSheetInput.sidpp, FCP: fcp, A, B }),
  );

  expect(pressures).toEqual(correctedSchedule.map(({ pressure }) => expect.closeTo(pressure, 0)));
});

test("leads a subsea sheet with both limits", () => {
  expect(printFirstPage(getSample("subsea"))).toContain("MAASP 1411 psi Shut in Adjusted MAASP 1261 psi Circulating");
});
