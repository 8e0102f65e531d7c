import { fireEvent, screen } from "@testing-library/react-native";
import { addPreparedWell, addSampleKillSheet, getFigureText, pressControl, renderApp } from "../../../../test";

function openForecast(sampleId, overrides = {}) {
  return renderApp(`/kill-sheets/${sampleId}/forecast`, [
    addPreparedWell(sampleId),
    addSampleKillSheet(sampleId, overrides),
  ]);
}

test("opens from the kill sheet", async () => {
  await renderApp("/kill-sheets/vertical", [addPreparedWell("vertical"), addSampleKillSheet("vertical")]);

  await pressControl(/Forecast/);

  expect(screen.getByText("The shoe is forecast to stay below leak-off with both methods")).toBeOnTheScreen();
});

// Shoe pressure peaks at 9550 psi, and leak-off is 0.052 * LOT * 12500. A risk adds a link beside the key figures.
test.each([
  [14.6, /The shoe may break down/, 2],
  [14.8, /The shoe has little margin/, 2],
  [16.8, /Peak casing and shoe pressure/, 1],
])("with a LOT of %d ppg its link reads %s", async (lotEmw, name, expectedCount) => {
  await renderApp("/kill-sheets/tapered", [addPreparedWell("tapered"), addSampleKillSheet("tapered", { lotEmw })]);

  expect(screen.getAllByRole("button", { name })).toHaveLength(expectedCount);
});

test("shows the peak shoe pressure and its margin to leak-off", async () => {
  await openForecast("tapered");

  // The peak is at shut-in: 1100 + 0.052 * 13 * 12500. Leak-off is 0.052 * 16.8 * 12500.
  expect(getFigureText("Peak shoe pressure, Driller’s")).toBe("9550 psi, 1370 psi");
});

test("warns where shoe pressure reaches leak-off", async () => {
  await openForecast("tapered", { lotEmw: 14.6 });

  expect(screen.getByText("The shoe may break down")).toBeOnTheScreen();
  // 9550 - 0.052 * 14.6 * 12500
  expect(screen.getAllByText("60 psi above leak-off")).toHaveLength(2);
});

test("does not call the shoe safe with a margin of 70 psi", async () => {
  await openForecast("tapered", { lotEmw: 14.8 });

  expect(screen.getByText("The shoe has little margin")).toBeOnTheScreen();
});

test("does not call the shoe safe without a LOT", async () => {
  await openForecast("vertical", { lotEmw: undefined });

  expect(screen.getByText("The shoe cannot be checked")).toBeOnTheScreen();
});

test("warns that a fully open subsea choke raises drill pipe pressure", async () => {
  await openForecast("subsea");

  expect(screen.getByText("Drill pipe pressure will rise up to 150 psi above the schedule")).toBeOnTheScreen();
});

test("is withheld, with the reason, where the model does not explain SICP", async () => {
  await openForecast("horizontal", { sicp: 900 });

  expect(screen.getByText(/would give a SICP of 620 psi, but the reading is 900 psi/)).toBeOnTheScreen();
  expect(screen.queryByText("Peak casing pressure")).toBeNull();
});

test("says which input it needs", async () => {
  await openForecast("vertical", { pitGain: undefined });

  expect(screen.getByText("It needs pit gain.")).toBeOnTheScreen();
});

test("opens the assumptions", async () => {
  await openForecast("horizontal");

  await pressControl(/An estimate for a gas kick/);

  expect(screen.getByText(/0.100 psi\/ft, assumed/)).toBeOnTheScreen();
});

test("moves the fluids with the slider", async () => {
  await openForecast("vertical");

  fireEvent(screen.getByLabelText("Strokes"), "valueChange", 1);

  expect(screen.getByLabelText("Fluids in the well. Shoe: 6500 ft. Kill mud: at surface.")).toBeOnTheScreen();
});

test("moves the fluids without a drag", async () => {
  await openForecast("vertical");

  await pressControl("Increase strokes");

  // 637.6 bbl / 40 steps / 0.017762 bbl/ft
  expect(screen.getByLabelText(/Kill mud: 897 ft/)).toBeOnTheScreen();
});
