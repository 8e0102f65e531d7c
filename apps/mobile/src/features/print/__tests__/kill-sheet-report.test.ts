import { calculateKillSheet, SYSTEM_UNITS } from "@standpipe/engine";
import { getSample } from "../../../../../../dev/scenarios/sample-records";
import { getReportPageTexts } from "../../../../test/report-text";
import { createKillSheetReport } from "../kill-sheet-report";

function printFirstPage(sampleId, inputOverrides = {}, method = "waitAndWeight") {
  const { name, well, killSheetInput } = getSample(sampleId);
  const input = { ...killSheetInput, ...inputOverrides };
  const routeSheet = {
    well: { name },
    sheet: { snapshot: well, kickTime: "2027-01-09T03:12:00Z" },
    data: { well, input, results: calculateKillSheet(well, input).value },
    changes: [],
  };
  return getReportPageTexts(createKillSheetReport(routeSheet, method, { units: SYSTEM_UNITS.field, decimals: 1 }))[0];
}

test("leads a subsea sheet with both limits", () => {
  expect(printFirstPage("subsea")).toContain("MAASP 1411 psi Shut in Adjusted MAASP 1261 psi Circulating");
});

test("says that a subsea circulation is through the choke line", () => {
  expect(printFirstPage("subsea")).toContain("Full circulation 14055 stk Via choke line");
});

test("says that barite omits the pits without an active pit volume", () => {
  expect(printFirstPage("vertical")).toMatch(/Barite, pits not included .* Sacks of 100 lb, pits not included/);
});

test("does not qualify barite with an active pit volume", () => {
  expect(printFirstPage("vertical", { activePitVolume: 500 })).not.toContain("pits not included");
});

test("marks a negative MAASP after the kill", () => {
  // (10.5 - 11) * 0.052 * 6500
  expect(printFirstPage("vertical", { lotEmw: 10.5 })).toContain("MAASP after kill, no margin -169 psi");
});

test("prints each step with its title", () => {
  expect(printFirstPage("vertical", {}, "drillers")).toContain("4. Once the influx is out. Stop the pump");
});

test("gives the Driller's method a grid for readings", () => {
  expect(printFirstPage("vertical", {}, "drillers")).toContain("Readings Strokes Drill pipe psi Casing psi");
});
