import { screen } from "@testing-library/react-native";
import { addCompletedKill } from "../../../../../../dev/scenarios/completed-kill";
import {
  addPreparedWell,
  addUnpreparedWell,
  fillFields,
  getFigureText,
  getPrintedText,
  navigateTo,
  pressControl,
  renderApp,
} from "../../../../test";
import { updateWell } from "../../../state/wells";

const TAB_URL = "/wells/vertical/kill-sheets";

async function addSlowRate(spm) {
  await pressControl("Add slow rate");
  await fillFields({ "Slow rate pressure": "900", "Slow rate": spm });
  await pressControl("Save");
}

test("lists what a subsea well still lacks", async () => {
  await renderApp("/wells/subsea/kill-sheets", [addUnpreparedWell("subsea")]);

  expect(
    screen.getByText(
      "A full kill sheet needs a pump, a slow rate, choke line friction, the LOT/FIT and the choke line.",
    ),
  ).toBeOnTheScreen();
});

test.each([
  ["a choke line that reaches the BOP", { waterDepth: 7000 }],
  ["a shoe depth that matches the casing", { shoeMd: 12_500, shoeTvd: 12_500 }],
])("is not ready without %s", async (expectedText, overrides) => {
  await renderApp("/wells/subsea/kill-sheets", [addPreparedWell("subsea", overrides)]);

  expect(screen.getByText(`A full kill sheet needs ${expectedText}.`)).toBeOnTheScreen();
});

describe("after a kill to 11.0 ppg", () => {
  test("warns on the pre-kick sheet while the well has its old mud weight", async () => {
    const services = await renderApp(TAB_URL, [addCompletedKill()]);

    await pressControl("Print pre-kick sheet");

    expect(getPrintedText(services)).toContain("Kill mud of 11.0 ppg was pumped");
  });

  test("is not ready while the well has its old mud weight", async () => {
    await renderApp(TAB_URL, [addCompletedKill()]);

    expect(screen.getByText("Which mud is in the well?")).toBeOnTheScreen();
    expect(screen.queryByText("Ready for a kick")).toBeNull();
  });

  test.each([
    ["Keep 10.0 ppg", "Ready for a kick"],
    ["Use 11.0 ppg", "A full kill sheet needs a current slow rate."],
  ])("%s settles the mud weight", async (label, expectedText) => {
    await renderApp(TAB_URL, [addCompletedKill()]);

    await pressControl(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("a slow rate that is corrected after the kick", () => {
  async function openRecalculation() {
    const { store } = await renderApp("/wells/subsea/kick", [addPreparedWell("subsea", { slowRates: [] })]);
    await fillFields({ SIDPP: "450", "Slow rate pressure": "250", "Slow rate": "35", "Choke line friction": "50" });
    await pressControl("Calculate");
    await navigateTo("/wells/subsea/kill-sheets");
    await pressControl(/^Pump 2/);
    await fillFields({ "Slow rate pressure": "520", "Choke line friction": "150" });
    await pressControl("Save as taken now");
    await navigateTo(`/kill-sheets/${store.readRecords("killsheets")[0].id}`);
    await pressControl("Recalculate");
  }

  test("is listed by Recalculate", async () => {
    await openRecalculation();

    expect(screen.getByText("250 psi → 520 psi")).toBeOnTheScreen();
    expect(screen.getByText("50 psi → 150 psi")).toBeOnTheScreen();
  });

  test("gives a current sheet with the corrected ICP", async () => {
    await openRecalculation();

    await pressControl("Recalculate");

    expect(getFigureText("ICP")).toBe("970 psi");
    expect(screen.queryByText("Draft")).toBeNull();
  });
});

test("refuses a fourth slow rate for one pump", async () => {
  const { store } = await renderApp(TAB_URL, [addPreparedWell("vertical")]);

  for (const spm of ["40", "50", "60"]) await addSlowRate(spm);

  expect(screen.getByText("This pump already has 3 slow rates")).toBeOnTheScreen();
  expect(store.readRecords("wells")[0].slowRates.map(({ scrSpm }) => scrSpm)).toEqual([30, 40, 50]);
});

test.each([
  [{ mudWeight: 10.2 }, /^Old: .*mud weight has changed/],
  [{ mdBit: 10_600 }, /^Old: .*depth has changed/],
])("marks a slow rate as old after %j", async (changes, expectedText) => {
  await renderApp(TAB_URL, [addPreparedWell("vertical"), updateWell("vertical", (well) => ({ ...well, ...changes }))]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("makes a retaken slow rate current", async () => {
  await renderApp("/wells/horizontal/kill-sheets", [addPreparedWell("horizontal")]);
  await pressControl(/^Pump 1/);

  await pressControl("Save as taken now");

  expect(screen.getByText("Taken just now")).toBeOnTheScreen();
});

test("derives the leak-off density from a test pressure, rounded down", async () => {
  await renderApp(TAB_URL, [addUnpreparedWell("vertical")]);
  await pressControl(/^LOT\/FIT/);
  await pressControl("Test pressure", "radio");

  await fillFields({ "Surface pressure": "1450", "Test mud weight": "10" });
  await pressControl("Save");

  // 10 + 1450 / (0.052 * 6500) = 14.29
  expect(screen.getByRole("button", { name: /^LOT\/FIT/ })).toHaveTextContent(/14\.2ppg/);
});

test("carries the surface line volume into a kill sheet", async () => {
  await renderApp(TAB_URL, [addPreparedWell("vertical")]);
  await pressControl(/^Surface volumes/);
  await fillFields({ "Surface line volume": "15" });
  await pressControl("Save");

  await pressControl("Kick");
  await fillFields({ SIDPP: "520" });
  await pressControl("Calculate");

  expect(getFigureText("Surface line")).toBe("150 stk, 5.0 min");
});

test("prints a pre-kick sheet with what is known and blanks for the rest", async () => {
  const services = await renderApp(TAB_URL, [addPreparedWell("vertical")]);

  await pressControl("Print pre-kick sheet");

  expect(getPrintedText(services)).toContain("FCP _____ psi MAASP 1419 psi Surface to bit 1680 stk");
});
