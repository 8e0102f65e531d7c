import { calculateKillSheet, KILL_METHODS, resolveUnits, UNIT_PRESETS } from "@standpipe/engine";
import { getSample } from "../../../../../../dev/scenarios/sample-records";
import { unwrapResult } from "../../../../../../packages/engine/test/assertions";
import { listKillSteps } from "../kill-steps";
import { createSheetFigures } from "../sheet-figures";

const DISPLAY = { units: resolveUnits(UNIT_PRESETS.field), decimals: 1 };

function listStepDetails(sampleId, method, overrides = {}) {
  const { well, killSheetInput } = getSample(sampleId);
  const input = { ...killSheetInput, ...overrides };
  const data = { well, input, results: unwrapResult(calculateKillSheet(well, input)) };
  return listKillSteps(method, data, createSheetFigures(data), DISPLAY).map(({ detail }) => detail.replace(/\s/g, " "));
}

test("zeroes the counter for each of the Driller's two circulations", () => {
  const details = listStepDetails("vertical", "drillers");

  expect(details.filter((detail) => detail.startsWith("Zero the counter"))).toHaveLength(2);
});

test.each([
  ["vertical", {}, "casing pressure constant, near SIDPP (520 psi)"],
  // 450 - 150
  ["subsea", {}, "casing pressure constant, near SIDPP less choke line friction (300 psi)"],
  ["subsea", { chokeLineFriction: 500 }, "casing pressure constant, near SIDPP less choke line friction (0 psi)"],
  ["subsea", { chokeLineFriction: undefined }, "casing pressure constant, near SIDPP less choke line friction."],
])("gives the casing pressure to hold with kill mud on the %s well with %p", (sampleId, overrides, expectedText) => {
  expect(listStepDetails(sampleId, "drillers", overrides)).toContainEqual(expect.stringContaining(expectedText));
});

test.each(["ICP (1120 psi)", "FCP (660 psi)"])("names the gauge on which %s is held", (pressureText) => {
  expect(listStepDetails("vertical", "drillers")).toContainEqual(
    expect.stringContaining(`Hold drill pipe pressure at ${pressureText}`),
  );
});

test.each(KILL_METHODS)("omits the weight-up from %s when KMW equals the mud weight", (method) => {
  expect(listStepDetails("vertical", method, { sidpp: 0 })).not.toContainEqual(expect.stringContaining("kill weight"));
});
