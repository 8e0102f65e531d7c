import { screen } from "@testing-library/react-native";
import {
  addPreparedWell,
  addSampleKillSheet,
  addUnpreparedWell,
  createFakeServices,
  fillFields,
  getFigureText,
  getPrintedText,
  launchApp,
  pressControl,
  renderApp,
} from ".";

test("1. a fresh install shows the disclaimer, and then an empty Home", async () => {
  await launchApp(createFakeServices());
  expect(screen.getByText(/Cross-check critical results/)).toBeOnTheScreen();

  await pressControl("I understand");

  expect(screen.getByText("No wells yet")).toBeOnTheScreen();
});

test("2. Quick Volume gives 45.9 bbl for 5 in pipe in 1000 ft of 8.5 in hole", async () => {
  await renderApp("/");
  await pressControl("Quick Volume");

  await fillFields({ "Hole ID": "8.5", "Pipe OD": "5", Length: "1000" });

  expect(getFigureText("Annular volume")).toBe("45.9 bbl");
});

test("3. a saved capacity shows 0.0178 bbl/ft, and deleting it restores the empty state", async () => {
  await renderApp("/");
  await pressControl("Capacities");
  await pressControl("Add capacity");
  await fillFields({ Label: "5in DP", ID: "4.276" });
  await pressControl("Save");
  expect(screen.getByRole("button", { name: /5in DP/ })).toHaveTextContent(/0\.0178 ?bbl\/ft/);

  await pressControl(/5in DP/);
  await pressControl("Delete");
  await pressControl("Delete");

  expect(screen.getByText(/^No .*capacities/)).toBeOnTheScreen();
});

test("4. a 300 bbl annulus takes 3000 strokes and 50 min at 0.1 bbl/stk and 60 SPM", async () => {
  // (9² - 6²) / 1029.4 bbl/ft * 6862.67 ft = 300 bbl
  const depth = 6862.67;
  const well = {
    mdBit: depth,
    tvdBit: depth,
    shoeMd: depth,
    shoeTvd: depth,
    spm: undefined,
    holeSections: [{ kind: "casing", innerDiameter: 9, topMd: 0, bottomMd: depth }],
    stringComponents: [{ kind: "drillPipe", outerDiameter: 6, innerDiameter: 5, length: depth }],
  };
  await renderApp("/wells/vertical/volumes", [addPreparedWell("vertical", well)]);

  await fillFields({ Rate: "60" });

  expect(getFigureText("Bottoms-up")).toBe("3000 stk, 50.0 min");
});

test("5. 520 psi SIDPP on 10 ppg at 10000 ft gives 11.0 ppg", async () => {
  await renderApp("/wells/vertical/kick", [addUnpreparedWell("vertical", { holeSections: [], stringComponents: [] })]);

  await fillFields({ SIDPP: "520" });
  await pressControl("Calculate");

  expect(screen).toHaveSegments(["(main)", "kill-sheets", "[sheetId]"]);
  expect(getFigureText("Kill mud weight")).toBe("11.0 ppg");
});

test("6. a 600 psi slow rate gives ICP 1120, FCP 660 and 11 rows that end at the bit", async () => {
  await renderApp("/wells/vertical/kick", [addPreparedWell("vertical", { slowRates: [] })]);

  await fillFields({ SIDPP: "520", "Slow rate pressure": "600" });
  await pressControl("Calculate");

  const rows = screen.getAllByRole("row");
  expect([getFigureText("ICP"), getFigureText("FCP")]).toEqual(["1120 psi", "660 psi"]);
  expect(rows).toHaveLength(11);
  expect(rows.at(-1)).toHaveAccessibleName("Strokes 1680, Pressure 660 psi");
});

test("7. a 9 in pipe in an 8.5 in hole is not saved", async () => {
  const { store } = await renderApp("/wells/vertical/geometry", [
    addUnpreparedWell("vertical", { stringComponents: [] }),
  ]);
  await pressControl("Add string component");

  await fillFields({ OD: "9", ID: "4" });
  await pressControl("Save");

  expect(screen.getByText("Pipe larger than hole")).toBeOnTheScreen();
  expect(store.readRecords("stringcomponents")).toEqual([]);
});

test("8. a field well's 10 ppg shows as 1198 kg/m³ in metric", async () => {
  await renderApp("/", [addPreparedWell("vertical")]);

  await pressControl("Settings");
  await pressControl("Metric", "radio");
  await pressControl("Back");

  expect(screen.getByText("3048 m MD · 1198 kg/m³")).toBeOnTheScreen();
});

test("9. a subsea result shows 150 psi of choke line friction and the adjusted MAASP", async () => {
  await renderApp("/wells/subsea/kick", [addUnpreparedWell("subsea")]);

  await fillFields({ SIDPP: "450", "Choke line friction": "150", "LOT/FIT mud weight": "13.9" });
  await pressControl("Calculate");

  expect(getFigureText("Choke line friction")).toBe("150 psi");
  // (13.9 - 11.6) * 0.052 * 11800 - 150
  expect(getFigureText("Adjusted MAASP")).toBe("1261 psi");
});

test("10. a well, its volumes and its kill sheet need no network", async () => {
  const networkCall = jest.fn();
  Object.assign(global, { fetch: networkCall, XMLHttpRequest: networkCall, WebSocket: networkCall });
  await renderApp("/");

  await pressControl("New well");
  await fillFields({
    "Well name": "Offline 1",
    "Bit MD": "5000",
    "Bit TVD": "5000",
    "Shoe MD": "5000",
    "Shoe TVD": "5000",
    "Mud weight": "10",
  });
  await pressControl("Save");
  await pressControl("Add hole section");
  await fillFields({ ID: "8.5" });
  await pressControl("Save");
  await pressControl("Add string component");
  await fillFields({ OD: "5", ID: "4.276" });
  await pressControl("Save");
  await pressControl("Volumes", "tab");
  expect(getFigureText("Annulus volume")).toBe("229.5 bbl");

  await pressControl("Kill Sheets", "tab");
  await pressControl("Kick");
  await fillFields({ SIDPP: "260" });
  await pressControl("Calculate");

  expect(getFigureText("Kill mud weight")).toBe("11.0 ppg");
  expect(networkCall).not.toHaveBeenCalled();
});

test("11. a geometry edit makes a calculated sheet a draft with Recalculate", async () => {
  await renderApp("/wells/vertical/geometry", [addPreparedWell("vertical"), addSampleKillSheet("vertical")]);
  await pressControl(/^Open hole/);
  await fillFields({ ID: "8.375" });
  await pressControl("Save");

  await pressControl("Kill Sheets", "tab");
  await pressControl(/Draft/);

  expect(screen.getByText("Draft")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Recalculate" })).toBeOnTheScreen();
});

test("12. Print shares a PDF with the schedule table", async () => {
  const services = await renderApp("/kill-sheets/vertical", [
    addPreparedWell("vertical"),
    addSampleKillSheet("vertical"),
  ]);

  await pressControl("Print");

  expect(services.pdf.shareFile).toHaveBeenCalledWith("file:///cache/Redbank-14-kill-sheet-2027-01-09-0312.pdf");
  expect(getPrintedText(services)).toMatch(
    /Actual psi 0 0\.0 1120 168 5\.6 1074 .* 1680 56\.0 660 Hold FCP to 6376 strokes/,
  );
});
