import { fireEvent, screen } from "@testing-library/react-native";
import {
  addPreparedWell,
  addSampleKillSheet,
  advanceTimers,
  createFakeServices,
  createSeededServices,
  fillFields,
  getField,
  getFigureText,
  getPrintedText,
  launchApp,
  navigateTo,
  pressControl,
  renderApp,
  restartApp,
} from ".";
import { MAXIMUM_VALUE_BYTES } from "../src/storage/record-writer";

const THREE_WELLS = [addPreparedWell("vertical"), addPreparedWell("tapered"), addPreparedWell("subsea")];
const NEW_WELL = {
  "Well name": "Fourth",
  "Bit MD": "9000",
  "Bit TVD": "9000",
  "Shoe MD": "4000",
  "Shoe TVD": "4000",
  "Mud weight": "10",
};

function getWellRowCount() {
  return screen.queryAllByText(/^Edited/).length;
}

async function saveNewWell() {
  await pressControl("New well");
  await fillFields(NEW_WELL);
  await pressControl("Save");
}

async function calculateKick() {
  await fillFields({ SIDPP: "520" });
  await pressControl("Calculate");
}

async function pressTwice(name) {
  const button = screen.getAllByRole("button", { name }).at(-1);
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTimers();
}

describe("continuing without saving after the wells could not be read", () => {
  async function enterWellInMemory() {
    const services = createSeededServices(THREE_WELLS);
    services.store.failNextRead("wells");
    await launchApp(services);
    await pressControl("Continue without saving");
    await saveNewWell();
    return services;
  }

  test("prints a kill sheet for a newly entered well, marked as not saved", async () => {
    const services = await enterWellInMemory();
    await pressControl("Kill Sheets", "tab");
    await pressControl(/^Kick/);

    await calculateKick();
    await pressControl("Print");

    // 10 + 520 / (0.052 * 9000) = 11.11 ppg
    expect(getPrintedText(services)).toMatch(/Not saved.*Kill mud weight 11\.2 ppg/);
  });

  test("keeps the LOT that is typed on the kick form for the next sheet", async () => {
    await enterWellInMemory();
    await pressControl("Kill Sheets", "tab");
    await pressControl(/^Kick/);
    await fillFields({ "LOT/FIT mud weight": "13" });

    await calculateKick();
    await pressControl("Back");

    expect(screen.getByRole("button", { name: /^LOT/ })).toHaveTextContent(/13\.0/);
  });

  test("leaves the stored wells as they were", async () => {
    const services = await enterWellInMemory();

    await restartApp(services);

    expect(getWellRowCount()).toBe(3);
  });
});

describe("a read that fails", () => {
  test("cannot lead to a save that replaces the stored wells", async () => {
    const services = createSeededServices(THREE_WELLS);
    services.store.failNextRead("wells");
    await launchApp(services);
    await saveNewWell();
    expect(screen.getByText("Saving is paused")).toBeOnTheScreen();
    expect(getField("Well name")).toHaveDisplayValue("Fourth");

    await restartApp(services);

    expect(getWellRowCount()).toBe(3);
  });

  test("still lets the crew calculate and print", async () => {
    const services = createSeededServices(THREE_WELLS);
    services.store.failNextRead("killsheets");
    await launchApp(services, "/wells/vertical/kick");

    await calculateKick();
    await pressControl("Print");

    expect(getPrintedText(services)).toMatch(/Not saved.*Kill mud weight 11\.0 ppg/);
  });
});

describe("damaged data", () => {
  test("opens a key with bad JSON as empty, and says so", async () => {
    const services = createSeededServices(THREE_WELLS);
    services.store.values.set("wells", '[{"id":');

    await launchApp(services);

    expect(screen.getByText("No wells yet")).toBeOnTheScreen();
    expect(screen.getByText(/Some wells could not be opened/)).toBeOnTheScreen();
  });

  test("shows the other wells beside an invalid one", async () => {
    const services = createSeededServices([...THREE_WELLS, addPreparedWell("horizontal", { mudWeight: "heavy" })]);

    await launchApp(services);

    expect(getWellRowCount()).toBe(3);
    expect(screen.getByText("Some saved data is damaged")).toBeOnTheScreen();
  });
});

describe("a write that fails", () => {
  test("shows a toast and keeps the form", async () => {
    const { store } = await renderApp("/");
    store.failNextWrite();

    await saveNewWell();

    expect(screen.getByText("Could not save")).toBeOnTheScreen();
    expect(getField("Bit MD")).toHaveDisplayValue("9000");
  });

  test("adds a component once when Save is repeated", async () => {
    const { store } = await renderApp("/wells/vertical/geometry", [
      addPreparedWell("vertical", { stringComponents: [] }),
    ]);
    await pressControl("Add string component");
    await fillFields({ OD: "5", ID: "4.276" });
    store.failNextWrite(1);
    await pressControl("Save");

    await pressControl("Save");

    expect(store.readRecords("stringcomponents")).toHaveLength(1);
  });

  test("keeps a well whose deletion stopped halfway", async () => {
    const services = await renderApp("/wells/vertical/edit", [
      addPreparedWell("vertical"),
      addSampleKillSheet("vertical"),
    ]);
    services.store.failNextWrite(2);
    await pressControl("Delete well");
    await pressControl("Delete");
    expect(screen.getByText("Could not delete")).toBeOnTheScreen();

    await restartApp(services, "/kill-sheets/vertical");

    expect(getFigureText("Kill mud weight")).toBe("11.0 ppg");
  });

  test("does not keep the crew at the disclaimer", async () => {
    const services = createFakeServices();
    services.store.failAllWrites();
    await launchApp(services);

    await pressControl("I understand");

    expect(screen.getByText("No wells yet")).toBeOnTheScreen();
  });

  test("calculates a kill sheet from the typed mud weight, marked as not saved", async () => {
    const { store } = await renderApp("/wells/vertical/kick", THREE_WELLS);
    store.failAllWrites();
    await pressControl(/^Mud weight/);
    await fillFields({ "Mud weight": "10.5" });

    await calculateKick();

    expect(getFigureText("Kill mud weight")).toBe("11.5 ppg");
    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    expect(screen.queryByText("Draft")).toBeNull();
  });

  test("stores the kill sheet and the well's new mud weight when Save then works", async () => {
    const { store } = await renderApp("/wells/vertical/kick", [addPreparedWell("vertical")]);
    store.failAllWrites();
    await pressControl(/^Mud weight/);
    await fillFields({ "Mud weight": "10.5" });
    await calculateKick();
    store.allowWrites();

    await pressControl("Save");

    expect(store.readRecords("killsheets")).toMatchObject([{ results: { kmw: 11.5 } }]);
    expect(store.readRecords("wells")).toMatchObject([{ mudWeight: 10.5 }]);
  });

  test("keeps an unsaved kill sheet in the well's list", async () => {
    const { store } = await renderApp("/wells/vertical/kick", THREE_WELLS);
    store.failAllWrites();
    await calculateKick();

    await navigateTo("/wells/vertical/kill-sheets");

    expect(screen.getByRole("button", { name: /Not saved/ })).toHaveTextContent(/SIDPP 520 psi/);
  });
});

test("a write that never finishes does not delay the result", async () => {
  const { store } = await renderApp("/wells/vertical/kick", THREE_WELLS);
  store.set = () => new Promise(() => undefined);

  await calculateKick();

  expect(getFigureText("ICP")).toBe("1120 psi");
});

describe("a double tap", () => {
  test("on Save stores one well", async () => {
    const { store } = await renderApp("/wells/new");
    await fillFields(NEW_WELL);

    await pressTwice("Save");

    expect(store.readRecords("wells")).toHaveLength(1);
  });

  test("on Save stores one pump", async () => {
    const { store } = await renderApp("/pumps");
    await pressControl("Add pump");
    await fillFields({ Liner: "6", "Stroke length": "12", Efficiency: "97" });

    await pressTwice("Save");

    expect(store.readRecords("pumps")).toHaveLength(1);
  });

  test("on Calculate stores one kill sheet", async () => {
    const { store } = await renderApp("/wells/vertical/kick", THREE_WELLS);
    await fillFields({ SIDPP: "520" });

    await pressTwice("Calculate");

    expect(store.readRecords("killsheets")).toHaveLength(1);
  });
});

test("a value past the size limit is refused with what to delete, and the form is kept", async () => {
  const services = createSeededServices([addPreparedWell("vertical")]);
  const [well] = services.store.readRecords("wells");
  const paddingLength = MAXIMUM_VALUE_BYTES - JSON.stringify([well]).length;
  const fullValue = JSON.stringify([{ ...well, pumpId: well.pumpId + "x".repeat(paddingLength) }]);
  services.store.values.set("wells", fullValue);
  await launchApp(services);

  await saveNewWell();

  expect(screen.getByText(/no room for more wells\. Delete wells/)).toBeOnTheScreen();
  expect(getField("Well name")).toHaveDisplayValue("Fourth");
  expect(services.store.writtenKeys).toEqual([]);
});

test("a rendering error shows the error screen, and Try again returns to the stored wells", async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  const services = createSeededServices(THREE_WELLS);
  const { timestamp } = services.clock;
  services.clock.timestamp = Number.NaN;
  await launchApp(services);
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  consoleError.mockRestore();

  services.clock.timestamp = timestamp;
  await pressControl("Try again");

  expect(getWellRowCount()).toBe(3);
});
