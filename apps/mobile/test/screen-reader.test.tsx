import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { addPreparedWell, fillFields, getField, pressControl, renderApp, selectOption } from ".";

AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);

test("a dropdown's options open in a sheet", async () => {
  await renderApp("/wells/new");

  await pressControl("BOP type", "combobox");

  expect(screen.getByRole("heading", { name: "BOP type" })).toBeOnTheScreen();
});

test("an option chosen in that sheet takes effect", async () => {
  await renderApp("/wells/new");

  await selectOption("BOP type", "Subsea");

  expect(getField("Water depth")).toBeOnTheScreen();
});

test("an open sheet hides the screen behind it", async () => {
  await renderApp("/pumps");

  await pressControl("Add pump");

  expect(screen.queryByText("No pumps yet")).toBeNull();
});

test("a second sheet hides the sheet below it", async () => {
  await renderApp("/wells/vertical/geometry", [addPreparedWell("vertical")]);
  await pressControl(/^Collars/);

  await pressControl(/^Pick/);

  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("a figure's note is read with it", async () => {
  await renderApp("/quick-volume");

  await fillFields({ "Hole ID": "8.5", Length: "1000", "Pipe OD": "5", "Pipe ID": "4.276" });

  expect(screen.getByRole("button", { name: /^Total volume/ })).toHaveAccessibilityValue({ text: "Annulus and pipe" });
});

test("a field's error is announced", async () => {
  await renderApp("/wells/new");

  await fillFields({ "Mud weight": "1200" });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Mud weight must be from 4 to 30 ppg");
});
