import { screen } from "@testing-library/react-native";
import { addPreparedWell, fillFields, getFigureText, pressControl, renderApp, restartApp } from "../../../../test";
import { CROSS_CHECK_NOTICE } from "../../../presentation/labels";
import { selectUnitPreset } from "../../../state/settings";

const HYDRAULICS_URL = "/wells/vertical/hydraulics";

/**
 * A Newtonian mud of 200 cP, which is laminar in the annulus at 252 gpm. The loss in the casing is
 * viscosity * velocity * length / (998 * gap²) = 200 * 2.0416 * 6500 / (998 * 3.681²) = 196 psi.
 */
const NEWTONIAN_MUD = { kind: "bingham", plasticViscosity: 200, yieldPoint: 0, reading3: 2 } as const;
const NOZZLES = [{ count: 3, size: 12 }];

function renderHydraulics(overrides = {}) {
  return renderApp(HYDRAULICS_URL, [addPreparedWell("vertical", overrides)]);
}

async function saveSheet(rowName, textsByLabel) {
  await pressControl(rowName);
  await fillFields(textsByLabel);
  await pressControl("Save");
}

test("shows flow rate, hydrostatic pressures and annular velocities from a pump and its rate", async () => {
  await renderHydraulics();

  expect(getFigureText("Flow rate")).toBe("252 gpm");
  expect(getFigureText("Hydrostatic at shoe")).toBe("3380 psi");
  expect(getFigureText("Hydrostatic at bit")).toBe("5200 psi");
  // 24.5 * 252 / (8.5² - 6.5²)
  expect(getFigureText("Interval Collars")).toBe("in open hole\n9460 – 10000 ft, Velocity 206 ft/min");
});

test("shows the cross-check notice", async () => {
  await renderHydraulics();

  expect(screen.getByText(CROSS_CHECK_NOTICE)).toBeOnTheScreen();
});

test("says what standpipe pressure and ECD need", async () => {
  await renderHydraulics();

  expect(getFigureText("Standpipe pressure")).toBe("Needs mud rheology and nozzles");
  expect(getFigureText("ECD at shoe")).toBe("Needs mud rheology");
});

test("stores the rheology on the well, and shows regime, loss and ECD from it", async () => {
  const services = await renderHydraulics();

  await saveSheet(/^Mud rheology/, { PV: "200", YP: "0", "3 rpm reading": "2" });
  await restartApp(services, HYDRAULICS_URL);

  expect(getFigureText("Interval Drill pipe, in casing")).toBe(
    "laminar\n0 – 6500 ft, Velocity 123 ft/min, Loss 196 psi",
  );
  // 10 + 196.3 / (0.052 * 6500) = 10.581, rounded up.
  expect(getFigureText("ECD at shoe")).toBe("10.59 ppg");
});

test("shows the flow inside the string on request", async () => {
  await renderHydraulics({ rheology: NEWTONIAN_MUD });

  await pressControl("String", "radio");

  // Hagen-Poiseuille: 200 cP * 5.623 ft/s * 9000 ft / (1498 * 4.276²) = 369.5 psi.
  expect(getFigureText("Interval Drill pipe")).toBe(
    "ID 4.276 in, laminar\n0 – 9000 ft, Velocity 338 ft/min, Loss 370 psi",
  );
});

test("refuses a 3 rpm reading above the 300 rpm reading", async () => {
  await renderHydraulics();

  await saveSheet(/^Mud rheology/, { PV: "18", YP: "16", "3 rpm reading": "60" });

  expect(screen.getByText("It must be well below the 300 rpm reading (34, from PV and YP).")).toBeOnTheScreen();
  expect(screen.getByLabelText("ECD at bit, Needs mud rheology", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("refuses swapped 600 and 300 rpm readings", async () => {
  await renderHydraulics({ rheology: { kind: "readings", reading600: 66, reading300: 40 } });

  await saveSheet(/^Mud rheology/, { "600 rpm reading": "40", "300 rpm reading": "66" });

  expect(screen.getByText("600 rpm reading is too low")).toBeOnTheScreen();
});

test("warns that ECD is understated without the 3 rpm reading", async () => {
  await renderHydraulics({ rheology: { ...NEWTONIAN_MUD, reading3: undefined } });

  expect(screen.getByText("ECD is understated")).toBeOnTheScreen();
});

test("warns when ECD is above the leak-off density", async () => {
  const leakOffTest = { kind: "density", lotEmw: 10.5, recordedAt: "2027-01-01T00:00:00Z" };

  await renderHydraulics({ rheology: NEWTONIAN_MUD, leakOffTest });

  expect(screen.getByText(/^ECD at the bit is [\d.]+ ppg above LOT\/FIT 10.5 ppg$/)).toBeOnTheScreen();
});

test("stores nozzles of two sizes, and shows the bit's figures", async () => {
  await renderHydraulics();

  await pressControl(/^Nozzles/);
  await saveSheet("Add another size", { "Count 1": "2", "Size 1": "12", "Count 2": "1", "Size 2": "14" });
  await pressControl("Bit", "radio");

  // The squared sizes sum to 484: 484 / 1303.8, and 156.5 * 252² * 10 / 484².
  expect(getFigureText("Total flow area")).toBe("0.371 in²");
  expect(getFigureText("Bit pressure loss")).toBe("424 psi");
});

test.each([
  [{ "Count 1": "3" }, "Enter size 1"],
  [{ "Count 1": "2.5", "Size 1": "12" }, "Count 1 must be a whole number"],
  [{ "Count 1": "12", "Size 1": "3" }, "Size 1 must be from 5 to 48 /32"],
  [{}, "Enter a count and a size"],
])("refuses the nozzles %j", async (texts, expectedMessage) => {
  await renderHydraulics();

  await saveSheet(/^Nozzles/, texts);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("includes the surface lines once their case is chosen", async () => {
  await renderHydraulics({ rheology: NEWTONIAN_MUD, nozzles: NOZZLES });
  expect(getFigureText("Surface line loss")).toBe("Not included");

  await pressControl(/^Surface lines/);
  await pressControl(/^Case 1/, "radio");

  // 1 * 10 * 2.52 ** 1.86
  expect(getFigureText("Surface line loss")).toBe("56 psi");
});

test("removes every figure that depends on the rate while it is invalid", async () => {
  await renderHydraulics({ rheology: NEWTONIAN_MUD, nozzles: NOZZLES });

  await fillFields({ Rate: "201" });

  expect(["Flow rate", "Standpipe pressure", "ECD at bit"].map(getFigureText)).toEqual(Array(3).fill("Needs rate"));
  expect(getFigureText("Interval Collars")).toBeUndefined();
});

test("shows a field well in metric units", async () => {
  await renderApp(HYDRAULICS_URL, [selectUnitPreset("metric"), addPreparedWell("vertical")]);

  // 6 bbl/min * 0.158987 m³/bbl
  expect(getFigureText("Flow rate")).toBe("0.954 m³/min");
});

test("lists the intervals of a long string on request", async () => {
  const pipe = { kind: "drillPipe", outerDiameter: 5, innerDiameter: 4.276, length: 1000 };
  await renderHydraulics({ stringComponents: [{ ...pipe, kind: "bha" }, ...Array(9).fill(pipe)] });

  await pressControl("Show all 11 intervals");

  // 24.5 * 252 / (8.5² - 5²)
  expect(getFigureText("Interval BHA")).toBe("in open hole\n9000 – 10000 ft, Velocity 131 ft/min");
});

test("withholds the figures while the geometry is incomplete", async () => {
  await renderHydraulics({ stringComponents: [] });

  expect(screen.getByRole("button", { name: "Open Geometry" })).toBeOnTheScreen();
  expect(getFigureText("Flow rate")).toBeUndefined();
});
