import { fireEvent, screen } from "@testing-library/react-native";
import { addManyWells } from "../../../../../../dev/scenarios/large-records";
import {
  addPreparedWell,
  addSampleKillSheet,
  addSampleWells,
  advanceTimers,
  createFakeServices,
  fillFields,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
} from "../../../../test";

test("lists the wells from the most recently edited", async () => {
  await renderApp("/", [addSampleWells()]);

  const ages = screen.getAllByText(/^Edited/).map(({ children }) => children.join(""));

  expect(ages).toEqual(["Edited 2 hours ago", "Edited 9 hours ago", "Edited 4 days ago", "Edited 10 days ago"]);
});

test("opens a well's overview", async () => {
  await renderApp("/", [addSampleWells()]);

  await pressControl(/^Marlow 3/);

  expect(screen).toHavePathname("/wells/tapered/geometry");
});

test("deletes a well with its geometry and kill sheets after confirmation", async () => {
  const { store } = await renderApp("/", [addPreparedWell("vertical"), addSampleKillSheet("vertical")]);

  await pressControl("Delete Redbank 14");
  await pressControl("Delete");

  expect(["wells", "holesections", "stringcomponents", "killsheets"].flatMap(store.readRecords)).toEqual([]);
});

test("keeps a well whose deletion is cancelled", async () => {
  const { store } = await renderApp("/", [addPreparedWell("vertical")]);

  await pressControl("Delete Redbank 14");
  await pressControl("Cancel");

  expect(store.writtenKeys).toEqual([]);
});

test("offers deletion to a screen reader without the swipe", async () => {
  await renderApp("/", [addPreparedWell("vertical")]);

  fireEvent(screen.getByRole("button", { name: /^Redbank 14/ }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await advanceTimers();

  expect(screen.getByText("Delete Redbank 14?")).toBeOnTheScreen();
});

test("has no search field for a short list", async () => {
  await renderApp("/", [addSampleWells()]);

  expect(screen.queryByLabelText("Search wells")).toBeNull();
});

test("finds a well in a long list, whatever the case and punctuation", async () => {
  await renderApp("/", [addManyWells]);

  await fillFields({ "Search wells": "coulee7h 99" });

  expect(screen.getAllByText(/^Edited/)).toHaveLength(1);
  expect(screen.getByText("Coulee 7H-99")).toBeOnTheScreen();
});

test("shows 20 further wells on request", async () => {
  await renderApp("/", [addManyWells]);

  await pressControl("Show more wells (95)");

  expect(screen.getAllByText(/^Edited/)).toHaveLength(25);
});

test("opens on Home once the disclaimer has been accepted", async () => {
  const services = await launchApp(createFakeServices());
  await pressControl("I understand");

  await restartApp(services);

  expect(screen.getByText("No wells yet")).toBeOnTheScreen();
});

test("shows the disclaimer before a linked screen", async () => {
  await launchApp(createFakeServices(), "/pumps");

  expect(screen).toHavePathname("/disclaimer");
});

test.each(["/wells/deleted/volumes", "/kill-sheets/deleted", "/unknown"])(
  "leads from the stale link %s to Home",
  async (url) => {
    await renderApp(url);

    await pressControl("Go to Home");

    expect(screen.getByText("No wells yet")).toBeOnTheScreen();
  },
);
