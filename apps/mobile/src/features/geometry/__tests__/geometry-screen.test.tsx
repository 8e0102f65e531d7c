import { screen } from "@testing-library/react-native";
import { addLargestWell } from "../../../../../../dev/scenarios/large-records";
import { addPreparedWell, fillFields, getField, getSample, pressControl, renderApp } from "../../../../test";

const {
  holeSections: [CASING, OPEN_HOLE],
  stringComponents: [COLLARS, HWDP, DRILL_PIPE],
} = getSample("vertical").well;

async function renderGeometry(overrides) {
  const { store } = await renderApp("/wells/vertical/geometry", [addPreparedWell("vertical", overrides)]);
  return store;
}

function listStoredComponentKinds(store) {
  return store
    .readRecords("stringcomponents")
    .sort((first, second) => first.order - second.order)
    .map(({ kind }) => kind);
}

test("describes the schematic for screen readers", async () => {
  await renderGeometry();

  expect(screen.getByLabelText(/^Well schematic.*Casing shoe, ID 8\.681 in: 6500 ft MD/)).toBeOnTheScreen();
});

describe("hole sections", () => {
  test("prefills open hole from the shoe to the bit", async () => {
    await renderGeometry({ holeSections: [CASING] });

    await pressControl("Add hole section");

    expect(screen.getByRole("radio", { name: "Open hole" })).toBeChecked();
    expect(getField("Top MD")).toHaveDisplayValue("6500");
    expect(getField("Bottom MD")).toHaveDisplayValue("10000");
  });

  test("refuses a hole as small as the collars", async () => {
    const store = await renderGeometry();
    await pressControl(/^Open hole/);

    await fillFields({ ID: "6.5" });
    await pressControl("Save");

    expect(screen.getByText("Pipe larger than hole")).toBeOnTheScreen();
    expect(store.writtenKeys).toEqual([]);
  });

  test("refuses a bottom above the top", async () => {
    await renderGeometry();
    await pressControl(/^Open hole/);

    await fillFields({ "Bottom MD": "6000" });

    expect(screen.getByText("Bottom must be deeper than top")).toBeOnTheScreen();
  });

  test("moves the open hole's top with the casing shoe", async () => {
    const store = await renderGeometry();
    await pressControl(/^Casing/);

    await fillFields({ "Bottom MD": "7000" });
    await pressControl("Save");

    expect(store.readRecords("holesections")).toMatchObject([{ bottomMd: 7000 }, { topMd: 7000 }]);
  });

  test("refuses a section beyond the size limit", async () => {
    await renderApp("/wells/largest/geometry", [addLargestWell()]);

    await pressControl("Add hole section");

    expect(screen.getByText("A well can have at most 30 hole sections")).toBeOnTheScreen();
  });
});

describe("string components", () => {
  test("adds collars below the drill pipe, with the length that remains", async () => {
    const store = await renderGeometry({ stringComponents: [HWDP, DRILL_PIPE] });
    await pressControl("Add string component");

    await fillFields({ OD: "6 1/2", ID: "2 13/16" });
    await pressControl("Save");

    expect(store.readRecords("stringcomponents")[0]).toMatchObject({ ...COLLARS, order: 0 });
  });

  test("refuses an ID that is not smaller than the OD", async () => {
    await renderGeometry();
    await pressControl(/^HWDP/);

    await fillFields({ ID: "5" });

    expect(screen.getByText("ID must be smaller than OD")).toBeOnTheScreen();
  });

  test("reorders a component", async () => {
    const store = await renderGeometry();
    await pressControl(/^HWDP/);

    await pressControl("Move up");
    await pressControl("Save");

    expect(listStoredComponentKinds(store)).toEqual(["collar", "drillPipe", "hwdp"]);
  });

  test("deletes a component after confirmation", async () => {
    const store = await renderGeometry();
    await pressControl(/^HWDP/);

    await pressControl("Delete");
    await pressControl("Delete");

    expect(listStoredComponentKinds(store)).toEqual(["collar", "drillPipe"]);
  });

  test("asks before it closes an edited sheet", async () => {
    await renderGeometry();
    await pressControl(/^HWDP/);
    await fillFields({ Length: "500" });

    await pressControl("Close");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
});

describe("one-tap fixes", () => {
  test.each([
    [
      "Fit top pipe to bit depth",
      { stringComponents: [COLLARS, HWDP, { ...DRILL_PIPE, length: 8000 }] },
      "String length differs from bit depth",
    ],
    [
      "Extend open hole up to 6500 ft",
      { holeSections: [CASING, { ...OPEN_HOLE, topMd: 7000 }] },
      "No hole section covers 6500 ft to 7000 ft.",
    ],
    [
      "Extend casing up to 0 ft",
      { holeSections: [{ ...CASING, topMd: 30 }, OPEN_HOLE] },
      "No hole section covers 0 ft to 30 ft.",
    ],
    [
      "Extend open hole to 10000 ft",
      { holeSections: [CASING, { ...OPEN_HOLE, bottomMd: 9000 }] },
      "Geometry incomplete",
    ],
    ["End casing at 7000 ft", { shoeMd: 7000, shoeTvd: 7000 }, "Shoe depth differs from the casing"],
    ["Set shoe to 6500 ft MD · 6500 ft TVD", { shoeMd: 7000, shoeTvd: 7000 }, "Shoe depth differs from the casing"],
  ])("%s resolves its notice", async (fixLabel, overrides, expectedNotice) => {
    await renderGeometry(overrides);
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();

    await pressControl(fixLabel);

    expect(screen.queryAllByRole("alert")).toEqual([]);
  });
});

test("Update depth moves the bit, the open hole and the top pipe", async () => {
  const store = await renderGeometry();
  await pressControl(/^Update depth/);

  await fillFields({ "Bit MD": "10500", "Bit TVD": "10450" });
  await pressControl("Save");

  expect(store.readRecords("wells")).toMatchObject([{ mdBit: 10500, tvdBit: 10450 }]);
  expect(store.readRecords("holesections").at(-1).bottomMd).toBe(10500);
  expect(store.readRecords("stringcomponents").at(-1).length).toBe(9500);
});

describe("Update depth from the end of build", () => {
  async function enterLateralDepth(surveyStations = []) {
    const store = await renderGeometry({ tvdBit: 9000, surveyStations });
    await pressControl(/^Update depth/);
    await fillFields({ "Bit MD": "14000" });
    return store;
  }

  test("says that it keeps the old depth as a survey station, and does", async () => {
    const store = await enterLateralDepth();
    expect(screen.getByText(/keeps the old bit depth \(10000 ft MD · 9000 ft TVD\)/)).toBeOnTheScreen();

    await pressControl("Save");

    expect(store.readRecords("wells")[0].surveyStations).toEqual([{ md: 10000, tvd: 9000 }]);
  });

  test("adds no station when the depth is corrected", async () => {
    const store = await enterLateralDepth();

    await pressControl("Correct the depth", "radio");
    await pressControl("Save");

    expect(store.readRecords("wells")[0].surveyStations).toEqual([]);
  });

  test("says when the survey has no room for the old depth", async () => {
    await enterLateralDepth(Array.from({ length: 100 }, (_, index) => ({ md: index + 1, tvd: index + 1 })));

    expect(screen.getByText(/at most 100 stations, so it loses the old bit depth/)).toBeOnTheScreen();
  });
});

describe("Update depth to a shallower MD", () => {
  async function enterShallowerDepth() {
    const store = await renderGeometry();
    await pressControl(/^Update depth/);
    await fillFields({ "Bit MD": "9000", "Bit TVD": "9000" });
    return store;
  }

  test("pulls the bit off bottom, and keeps the hole", async () => {
    const store = await enterShallowerDepth();

    await pressControl("Save");

    expect(store.readRecords("wells")).toMatchObject([{ mdBit: 9000 }]);
    expect(store.readRecords("holesections").at(-1).bottomMd).toBe(10000);
  });

  test("shortens the hole when the depth is corrected", async () => {
    const store = await enterShallowerDepth();

    await pressControl("Correct the depth", "radio");
    await pressControl("Save");

    expect(store.readRecords("holesections").at(-1).bottomMd).toBe(9000);
  });
});

describe("survey stations", () => {
  test("adds a kick-off point to the profile", async () => {
    await renderGeometry({ tvdBit: 8800 });
    await pressControl("Add survey station");

    await fillFields({ MD: "7000", TVD: "7000" });
    await pressControl("Save");

    // 3000 ft along the hole and 1800 ft down is 2400 ft out.
    expect(screen.getByLabelText(/^Well profile\. The bit is about 2400 ft out/)).toBeOnTheScreen();
  });

  test("refuses a station that cannot reach the shoe", async () => {
    await renderGeometry();
    await pressControl("Add survey station");

    await fillFields({ MD: "6000", TVD: "5000" });

    expect(screen.getByText("TVD changes by more than MD")).toBeOnTheScreen();
  });
});

test("running back to bottom adds no survey station", async () => {
  const store = await renderGeometry({ mdBit: 9500, tvdBit: 8975 });
  await pressControl(/^Update depth/);
  await fillFields({ "Bit MD": "10000" });

  await pressControl("Save");

  expect(store.readRecords("wells")).toMatchObject([{ mdBit: 10_000, surveyStations: [] }]);
});
