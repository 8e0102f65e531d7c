import { convertQuantity } from "@standpipe/engine";
import { expectFormulaToGiveFigure } from "../../../../test/formula-evaluation";
import { CALCULATOR_GROUPS, findCalculator } from "../calculator-groups";
import { convertFormValues } from "../calculator-values";
import { CALCULATOR_EXAMPLES } from "./calculator-examples";
import { evaluateValues, getFigureTexts, listFigures } from "./evaluate-values";

/** 0.052 and 0.00981 differ by 0.07%. */
const CONSTANT_TOLERANCE = 0.001;
/** These round a density to 0.1 ppg or to 10 kg/m³, which is up to 1% of it. */
const TOLERANCES_BY_CALCULATOR_ID = { "kill-mud": 0.01, "leak-off": 0.01 };

function evaluateChangedExample(exampleName, changes) {
  const { id, values } = CALCULATOR_EXAMPLES[exampleName];
  return evaluateValues(id, { ...values, ...changes });
}

describe.each(CALCULATOR_GROUPS.flatMap(({ calculators }) => calculators))("$title", ({ id, fields, fieldGroups }) => {
  test("has an example", () => {
    expect(Object.values(CALCULATOR_EXAMPLES).map((example) => example.id)).toContain(id);
  });

  test("shows every field once, in the order that Next follows", () => {
    expect(fieldGroups.flatMap(({ rows }) => rows.flat())).toEqual(Object.keys(fields));
  });
});

describe.each(Object.entries(CALCULATOR_EXAMPLES))("%s", (_, { id, values, expected }) => {
  const { fields } = findCalculator(id);

  test("shows the figures of a hand calculation", () => {
    expect(getFigureTexts(evaluateValues(id, values))).toMatchObject(expected);
  });

  test.each(["field", "metric"])("shows formulas that give the figures in %s units", (unitSystem) => {
    const results = evaluateValues(id, convertFormValues(fields, values, "field", unitSystem), unitSystem);

    listFigures(results).forEach(expectFormulaToGiveFigure);
  });

  test("agrees in field and metric units", () => {
    // A sack is 100 lb in one system and 50 kg in the other, so counts differ.
    const [fieldFigures, metricFigures] = ["field", "metric"]
      .map((unitSystem) => evaluateValues(id, convertFormValues(fields, values, "field", unitSystem), unitSystem))
      .map((results) => listFigures(results).filter(({ quantity }) => quantity !== "count"));
    const tolerance = TOLERANCES_BY_CALCULATOR_ID[id] ?? CONSTANT_TOLERANCE;

    expect(metricFigures).toHaveLength(fieldFigures.length);
    fieldFigures.forEach(({ value, quantity }, index) => {
      const metricValue = convertQuantity(metricFigures[index].value, quantity, "metric", "field");
      expect(Math.abs(metricValue - value)).toBeLessThanOrEqual(tolerance * value);
    });
  });

  test("names a blank field on each figure that it removes", () => {
    for (const name of Object.keys(values).filter((key) => fields[key].kind === "quantity")) {
      const figures = listFigures(evaluateValues(id, { ...values, [name]: undefined }));

      expect(figures.map(({ label, missingInputs }) => ({ label, missingInputs }))).toEqual(
        figures.map(({ label, value }) => ({
          label,
          missingInputs: Number.isFinite(value) ? [] : [fields[name].label],
        })),
      );
    }
  });
});

test.each([
  ["weight up", { targetMudWeight: 11 }, "The target is lighter than the mud"],
  ["weight up", { targetMudWeight: 22.5, bariteDensity: 22.5 }, "The target must be lighter than barite"],
  ["volumetric", { pipeDiameter: 8.5 }, "Pipe larger than hole"],
  ["lubricate and bleed", { lotEmw: 9 }, "The mud is heavier than the LOT/FIT"],
  ["gas migration", { finalPressure: 700 }, "The pressure has fallen"],
  ["bullheading down the annulus", { wellFluidWeight: 15 }, "The fluid alone would fracture the weak point"],
  ["bullheading down the annulus", { killFluidWeight: 15 }, "The fluid alone would fracture the weak point"],
  ["FIT pressure", { targetEmw: 9 }, "The target is lighter than the mud"],
  ["MAASP", { mudWeight: 15 }, "The mud is heavier than the LOT/FIT"],
  ["kick tolerance", { tvdBit: 6500 }, "The bit must be below the shoe"],
  ["kick tolerance", { influxGradient: 0.52 }, "The influx must be lighter than the mud"],
  ["kick tolerance", { bhaDiameter: 9 }, "Pipe larger than hole"],
  ["tripping", { casingCapacity: 0.03 }, "Pipe larger than casing"],
  ["tripping", { casingCapacity: 0.005, pipeCapacity: undefined }, "Pipe larger than casing"],
  ["slug volume", { slugWeight: 9 }, "The slug must be heavier than the mud"],
  ["slug volume", { slugWeight: 10 }, "The slug must be heavier than the mud"],
  ["surface accumulator", { prechargePressure: 1500 }, "Precharge is above the minimum pressure"],
  ["surface accumulator", { operatingPressure: 1200 }, "Operating pressure must be above the minimum"],
  ["surface accumulator", { bottleCount: 1.5 }, "Enter a whole number of bottles"],
])("%s with %j gives a message and no figure", (exampleName, changes, expectedMessage) => {
  const results = evaluateChangedExample(exampleName, changes);

  expect(results.lead.unavailableReason).toBe(expectedMessage);
  expect(listFigures(results).filter(({ value }) => value !== undefined)).toEqual([]);
  expect(results.chart).toBeUndefined();
});

test.each([
  ["kill mud", { sidpp: 0 }, "No weight-up is needed if this is a true reading"],
  // 720 + 100 + 6 * 100 = 1420 psi, against a MAASP of 1419.6 psi
  ["volumetric", {}, "MAASP is reached in steps 6 to 10"],
  ["volumetric", { lotEmw: undefined }, "Not checked against MAASP"],
  ["volumetric", { sicp: undefined }, "The steps need SICP"],
  ["lubricate and bleed", { sicp: 1350 }, "MAASP is reached in step 1"],
  ["lubricate and bleed", { sicp: 0, safetyMargin: 0 }, "There is no pressure to bleed"],
  ["kick tolerance", { kickIntensity: 3 }, "No tolerance at this kick intensity"],
])("%s with %j gives a notice", (exampleName, changes, expectedTitle) => {
  expect(evaluateChangedExample(exampleName, changes).notices).toMatchObject([{ title: expectedTitle }]);
});

test("names the first of many missing inputs, and counts the others", () => {
  expect(getFigureTexts(evaluateValues("kick-tolerance", {}))["Kick tolerance"]).toBe(
    "Needs kick intensity, influx gradient and 8 more",
  );
});
