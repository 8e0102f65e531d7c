import { screen } from "@testing-library/react-native";
import { Uniwind } from "uniwind";
import packageManifest from "../../../../package.json";
import {
  addPreparedWell,
  addSampleKillSheet,
  createSeededServices,
  getFigureText,
  launchApp,
  navigateTo,
  pressControl,
  renderApp,
  restartApp,
} from "../../../../test";

const SETTINGS_URL = "/settings";
const VOLUMES_URL = "/wells/vertical/volumes";

function listCheckedLabels() {
  return screen.getAllByRole("radio", { checked: true }).map(({ props }) => props.accessibilityLabel);
}

async function pressRadios(...labels) {
  for (const label of labels) await pressControl(label, "radio");
}

async function deleteAllData() {
  await pressControl("Delete all data");
  await pressControl("Delete");
}

describe("units", () => {
  test.each([
    ["Field", ["ft", "in", "ppg", "psi", "bbl"]],
    ["Metric", ["m", "mm", "kg/m³", "kPa", "m³"]],
    ["North Sea", ["m", "in", "sg", "bar", "L"]],
  ])("the %s preset replaces every unit", async (presetLabel, expectedSymbols) => {
    await renderApp(SETTINGS_URL);
    await pressRadios("kPa", "L");

    await pressRadios(presetLabel);

    expect(listCheckedLabels().slice(0, 6)).toEqual([presetLabel, ...expectedSymbols]);
  });

  test("shows a well in a unit that is selected on top of the preset", async () => {
    await renderApp(SETTINGS_URL, [addPreparedWell("vertical")]);

    await pressRadios("m³");
    await navigateTo(VOLUMES_URL);

    // 168.03 bbl * 0.158987 m³ per bbl
    expect(getFigureText("String volume")).toBe("26.7 m³");
  });

  test("keeps a mix of units after a restart, with no preset checked", async () => {
    const services = await renderApp(SETTINGS_URL);
    await pressRadios("bar", "sg");

    await restartApp(services, SETTINGS_URL);

    expect(listCheckedLabels().slice(0, 5)).toEqual(["ft", "in", "sg", "bar", "bbl"]);
  });

  test("takes a preset's system when its units are selected one by one", async () => {
    const { store } = await renderApp(SETTINGS_URL);

    await pressRadios("m", "sg", "bar", "L");

    expect(store.readRecords("settings")).toMatchObject([{ unitSystem: "metric" }]);
  });

  test("keeps the units and shows an error when the write fails", async () => {
    const { store } = await renderApp(SETTINGS_URL);
    store.failNextWrite();

    await pressRadios("Metric");

    expect(screen.getByText("Could not save")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Field" })).toBeChecked();
  });
});

describe("display and print", () => {
  test("applies the decimal places to volumes", async () => {
    await renderApp(SETTINGS_URL, [addPreparedWell("vertical")]);

    await pressRadios("2");
    await navigateTo(VOLUMES_URL);

    // (4.276² * 9000 + 3² * 460 + 2.8125² * 540) / 1029.4
    expect(getFigureText("String volume")).toBe("168.03 bbl");
  });

  test("applies the dark appearance", async () => {
    await renderApp(SETTINGS_URL);

    await pressRadios("Dark");

    expect(Uniwind.currentTheme).toBe("dark");
  });

  test("prints on the selected paper size", async () => {
    const { pdf } = await renderApp(SETTINGS_URL, [addPreparedWell("vertical"), addSampleKillSheet("vertical")]);

    await pressRadios("Letter");
    await navigateTo("/kill-sheets/vertical");
    await pressControl(/^Print/);

    expect(pdf.createFile.mock.lastCall[0].page).toMatchObject({ width: 8.5 * 72, height: 11 * 72 });
  });
});

describe("links and About", () => {
  test("opens the pumps", async () => {
    await renderApp(SETTINGS_URL);

    await pressControl(/^Pumps/);

    expect(screen.getByText("No pumps yet")).toBeOnTheScreen();
  });

  test("shows the disclaimer again and returns to Settings", async () => {
    await renderApp(SETTINGS_URL);

    await pressControl(/^Disclaimer/);
    expect(screen.getByText("Cross-check before you act")).toBeOnTheScreen();
    await pressControl("I understand");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  test("shows the version", async () => {
    await renderApp(SETTINGS_URL);

    expect(screen.getByText(`Version ${packageManifest.version}`)).toBeOnTheScreen();
  });

  test("says that a phone backup does not restore wells", async () => {
    await renderApp(SETTINGS_URL);

    expect(screen.getByText(/A phone backup will not restore your wells/)).toBeOnTheScreen();
  });
});

describe("Delete all data", () => {
  test("removes every key and returns to the disclaimer", async () => {
    const { store } = await renderApp(SETTINGS_URL, [addPreparedWell("vertical")]);

    await deleteAllData();

    expect([...store.values.keys()]).toEqual([]);
    expect(screen.getByText("Cross-check before you act")).toBeOnTheScreen();
  });

  test("leads to an empty Home once the disclaimer is accepted again", async () => {
    await renderApp(SETTINGS_URL, [addPreparedWell("vertical")]);
    await deleteAllData();

    await pressControl("I understand");

    expect(screen.getByText("No wells yet")).toBeOnTheScreen();
  });

  test("deletes nothing when it is cancelled", async () => {
    const { store } = await renderApp(SETTINGS_URL, [addPreparedWell("vertical")]);

    await pressControl("Delete all data");
    await pressControl("Cancel");

    expect(store.readRecords("wells")).toHaveLength(1);
  });

  test("works while saving is suspended", async () => {
    const services = createSeededServices([addPreparedWell("vertical")]);
    services.store.failNextRead("wells");
    await launchApp(services, SETTINGS_URL);
    expect(screen.getByText("Saving is paused")).toBeOnTheScreen();

    await deleteAllData();

    expect([...services.store.values.keys()]).toEqual([]);
  });

  test("shows an error and stays in Settings when it fails", async () => {
    const { store } = await renderApp(SETTINGS_URL, [addPreparedWell("vertical")]);
    jest.spyOn(store, "clear").mockRejectedValueOnce(new Error("Removal of the keys failed"));

    await deleteAllData();

    expect(screen.getByText("Could not delete all data")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });
});
