import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";
import {
  addPreparedWell,
  addUnpreparedWell,
  advanceTimers,
  fillFields,
  getField,
  getFigureText,
  getSample,
  pressControl,
  renderApp,
  restartApp,
  selectOption,
} from "../../../../test";
import { selectUnitPreset } from "../../../state/settings";

const VOLUMES_URL = "/wells/vertical/volumes";

test("shows the strokes and minutes of the well's pump", async () => {
  await renderApp(VOLUMES_URL, [addPreparedWell("vertical")]);

  expect(getFigureText("Surface to bit")).toBe("1680 stk, 28.0 min");
  expect(getFigureText("Bottoms-up")).toBe("4696 stk, 78.3 min");
  expect(getFigureText("Total circulation")).toBe("6376 stk, 106.3 min");
});

test("lists each annular interval", async () => {
  await renderApp(VOLUMES_URL, [addPreparedWell("vertical")]);

  expect(
    screen.getByLabelText("Interval Collars, in open hole, Length 540 ft, Capacity 0.0291 bbl/ft, Volume 15.7 bbl"),
  ).toBeOnTheScreen();
});

test("recalculates the minutes as the rate is typed", async () => {
  await renderApp(VOLUMES_URL, [addPreparedWell("vertical")]);

  await fillFields({ Rate: "120" });

  expect(getFigureText("Surface to bit")).toBe("1680 stk, 14.0 min");
});

test("removes the minutes while the rate is invalid", async () => {
  await renderApp(VOLUMES_URL, [addPreparedWell("vertical")]);

  await fillFields({ Rate: "201" });

  expect(getFigureText("Surface to bit")).toBe("1680 stk");
  expect(screen.getByText("Rate must be from 1 to 200 SPM")).toBeOnTheScreen();
});

test("remembers the pump and the rate after a restart", async () => {
  const services = await renderApp(VOLUMES_URL, [addPreparedWell("vertical"), addPreparedWell("subsea")]);
  await selectOption("Pump", "Pump 2");
  await fillFields({ Rate: "80" });

  await restartApp(services, VOLUMES_URL);

  expect(getField("Rate")).toHaveDisplayValue("80");
  // 168.03 bbl / 0.119 bbl per stroke
  expect(getFigureText("Surface to bit")).toBe("1412 stk, 17.7 min");
});

test("explains an invalid rate when the keyboard closes and the field keeps its focus", async () => {
  await renderApp(VOLUMES_URL, [addPreparedWell("vertical")]);
  fireEvent(getField("Rate"), "focus");
  fireEvent.changeText(getField("Rate"), "201");

  act(() => DeviceEventEmitter.emit("keyboardDidHide"));
  await advanceTimers();

  expect(screen.getByText("Rate must be from 1 to 200 SPM")).toBeOnTheScreen();
});

test("saves a typed rate at once when the app goes to the background", async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { store } = await renderApp(VOLUMES_URL, [addPreparedWell("vertical")]);
  await fillFields({ Rate: "80" });

  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("background")));
  await advanceTimers();

  expect(JSON.parse(await store.get("wells"))).toMatchObject([{ spm: 80 }]);
});

test("says that strokes need a pump", async () => {
  await renderApp(VOLUMES_URL, [addUnpreparedWell("vertical")]);

  expect(getFigureText("Bottoms-up")).toBe("Needs pump output");
});

test("uses a pump that is added from the picker", async () => {
  await renderApp(VOLUMES_URL, [addUnpreparedWell("vertical")]);

  await pressControl("Add pump");
  await fillFields({ Liner: "6", "Stroke length": "12", Efficiency: "97" });
  await pressControl("Save");

  // 168.03 bbl / 0.101827 bbl per stroke
  expect(getFigureText("Surface to bit")).toBe("1650 stk");
});

test("converts a field pump to a metric well", async () => {
  // pi / 4 * (0.3² - 0.1²) m² * 759.105 m = 47.696 m³, which is 300 bbl.
  const depth = 759.105;
  const metricWell = {
    unitSystem: "metric",
    mdBit: depth,
    tvdBit: depth,
    shoeMd: depth,
    shoeTvd: depth,
    mudWeight: 1200,
    holeSections: [{ kind: "casing", innerDiameter: 300, topMd: 0, bottomMd: depth }],
    stringComponents: [{ kind: "drillPipe", outerDiameter: 100, innerDiameter: 80, length: depth }],
  };

  await renderApp(VOLUMES_URL, [selectUnitPreset("metric"), addPreparedWell("vertical", metricWell)]);

  expect(getFigureText("Bottoms-up")).toBe("3000 stk, 50.0 min");
});

test("withholds the volumes while the string passes the deepest section", async () => {
  const holeSections = getSample("vertical").well.holeSections.slice(0, 1);

  await renderApp(VOLUMES_URL, [addPreparedWell("vertical", { holeSections })]);

  expect(screen.getByText("Geometry incomplete")).toBeOnTheScreen();
  expect(screen.getByText("The string reaches 10000 ft, but the deepest section ends at 6500 ft.")).toBeOnTheScreen();
  expect(getFigureText("Bottoms-up")).toBeUndefined();
});

test("shows a figure's formula on a tap", async () => {
  await renderApp(VOLUMES_URL, [addPreparedWell("vertical")]);

  await pressControl(/^Interval Collars/);

  expect(screen.getByText("= (8.5² − 6.5²) ÷ 1029.4 × 540")).toBeOnTheScreen();
});
