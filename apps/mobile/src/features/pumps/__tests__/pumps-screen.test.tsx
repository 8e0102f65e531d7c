import { fireEvent, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { addPreparedWell, advanceTimers, fillFields, pressControl, renderApp } from "../../../../test";

async function addPump(pumpType, fields) {
  const { store } = await renderApp("/pumps");
  await pressControl("Add pump");
  await pressControl(pumpType, "radio");
  await fillFields(fields);
  await pressControl("Save");
  return store;
}

test.each([
  ["Triplex", { Liner: "7", "Stroke length": "12", Efficiency: "95" }, /0\.1357/],
  ["Duplex", { Liner: "5.5", "Stroke length": "14", Rod: "2", Efficiency: "85" }, /0\.1089/],
  ["Known output", { "Output per stroke": "0.11735" }, /0\.11735/],
])("lists the output of a pump of type %s", async (pumpType, fields, expectedOutput) => {
  await addPump(pumpType, fields);

  expect(screen.getByRole("button", { name: /^Pump 1/ })).toHaveTextContent(expectedOutput);
});

test("refuses an efficiency below 50%", async () => {
  await addPump("Triplex", { Liner: "7", "Stroke length": "12", Efficiency: "49" });

  expect(screen.getByText("Efficiency must be from 50 to 100 %")).toBeOnTheScreen();
});

test("refuses a rod as large as the liner", async () => {
  await addPump("Duplex", { Liner: "5", "Stroke length": "14", Rod: "5", Efficiency: "85" });

  expect(screen.getByText("Rod must be smaller than the liner")).toBeOnTheScreen();
});

test("applies no efficiency to an output that overrides the calculated one", async () => {
  const store = await addPump("Triplex", { Liner: "7", "Stroke length": "12", Efficiency: "95" });

  await pressControl(/^Pump 1/);
  await pressControl("Known output", "radio");
  await fillFields({ "Output per stroke": "0.13" });
  await pressControl("Save");

  expect(store.readRecords("pumps")).toMatchObject([{ outputPerStroke: 0.13 }]);
});

test("shows the empty state after the last pump is deleted", async () => {
  await renderApp("/pumps", [addPreparedWell("vertical")]);
  await pressControl(/^Pump 1/);

  await pressControl("Delete");
  await pressControl("Delete");

  expect(screen.getByText("No pumps yet")).toBeOnTheScreen();
});

describe("with the keyboard open", () => {
  const defaultImplementation = jest.mocked(useKeyboardState).getMockImplementation();
  beforeEach(() => {
    jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue({ isVisible: true }));
  });
  afterEach(() => {
    jest.mocked(useKeyboardState).mockImplementation(defaultImplementation);
  });

  test("saves from the top of the sheet", async () => {
    await renderApp("/pumps");
    await pressControl("Add pump");
    await fillFields({ Liner: "7", "Stroke length": "12", Efficiency: "95" });
    const saveButtons = screen.getAllByRole("button", { name: "Save" });

    fireEvent.press(saveButtons[0]);
    await advanceTimers();

    expect(saveButtons).toHaveLength(2);
    expect(screen.getByRole("button", { name: /^Pump 1/ })).toBeOnTheScreen();
  });
});
