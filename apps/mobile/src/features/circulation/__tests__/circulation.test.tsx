import { screen } from "@testing-library/react-native";
import {
  addPreparedWell,
  addSampleKillSheet,
  addSampleWells,
  fillFields,
  getField,
  getFigureText,
  navigateTo,
  pressControl,
  renderApp,
  selectOption,
} from "../../../../test";
import { deletePump } from "../../../state/pumps";

/** 0.119 bbl/stk at 50 SPM is 5.95 bbl/min, beside the vertical well's 6 bbl/min. */
const SECOND_PUMP = { pumpId: "pump-2", spm: 50, destination: "string" } as const;

function renderVolumes(wellId, overrides = {}, ...updates) {
  return renderApp(`/wells/${wellId}/volumes`, [addSampleWells(), addPreparedWell(wellId, overrides), ...updates]);
}

async function saveOption(rowName, textsByLabel) {
  await pressControl(rowName);
  await fillFields(textsByLabel);
  await pressControl("Save");
}

test("keeps a rate typed on Hydraulics in step on Volumes", async () => {
  await renderVolumes("vertical");
  await pressControl("Hydraulics", "tab");

  await fillFields({ Rate: "120" });
  await pressControl("Volumes", "tab");

  expect(getField("Rate")).toHaveDisplayValue("120");
  expect(getFigureText("Surface to bit")).toBe("1680 stk, 14.0 min");
});

test("withholds the figures on Hydraulics after an invalid rate on Volumes", async () => {
  await renderVolumes("vertical");
  await pressControl("Hydraulics", "tab");
  await pressControl("Volumes", "tab");

  await fillFields({ Rate: "201" });
  await pressControl("Hydraulics", "tab");

  expect(getFigureText("Flow rate")).toBe("Needs rate");
});

test("totals the strokes of a second pump", async () => {
  await renderVolumes("vertical");

  await pressControl(/^Lag options/);
  await saveOption(/^Another pump/, { Rate: "50" });

  // 469.59 bbl / 11.95 bbl/min, at 110 SPM
  expect(getFigureText("Bottoms-up")).toBe("4323 stk, 39.3 min");
  expect(screen.getByText(/^Strokes are the total of the 2 pumps/)).toBeOnTheScreen();
});

test("uses every running pump on Hydraulics", async () => {
  await renderVolumes("vertical", { extraPumps: [SECOND_PUMP] });

  await pressControl("Hydraulics", "tab");

  // 11.95 bbl/min * 42
  expect(getFigureText("Flow rate")).toBe("502 gpm");
});

test("keeps the only pump selected when a second one is created for the well", async () => {
  await renderApp("/wells/vertical/hydraulics", [addPreparedWell("vertical", { pumpId: undefined })]);
  await pressControl(/^More pumps/);
  await pressControl(/^Another pump/);

  await saveOption("Add pump", { Liner: "6", "Stroke length": "12", Efficiency: "97" });
  await fillFields({ Rate: "50" });
  await pressControl("Save");

  // (6 + 0.101827 * 50) bbl/min * 42
  expect(getFigureText("Flow rate")).toBe("466 gpm");
});

test("returns to one pump when the second is taken off", async () => {
  await renderVolumes("vertical", { extraPumps: [SECOND_PUMP] });

  await pressControl(/Also running/);
  await pressControl("Delete");
  await pressControl("Delete");

  expect(getFigureText("Bottoms-up")).toBe("4696 stk, 78.3 min");
});

test("warns about a pump that is listed twice", async () => {
  await renderVolumes("vertical", { extraPumps: [SECOND_PUMP] });

  await selectOption("Pump", "Pump 2");

  expect(screen.getByText("Also running, counted a second time")).toBeOnTheScreen();
});

test("withholds lag while a running pump is deleted", async () => {
  await renderVolumes("vertical", { extraPumps: [SECOND_PUMP] }, deletePump("pump-2"));

  expect(getFigureText("Bottoms-up")).toBe("Needs deleted pump output");
});

test("withholds hydraulics while the booster is deleted", async () => {
  await renderVolumes(
    "subsea",
    { extraPumps: [{ pumpId: "pump-1", spm: 60, destination: "riser" }] },
    deletePump("pump-1"),
  );

  await pressControl("Hydraulics", "tab");

  expect(getFigureText("Flow rate")).toBe("Needs deleted pump output");
});

test("shortens bottoms-up by a riser booster", async () => {
  await renderVolumes("subsea");

  await pressControl(/^Lag options/);
  await saveOption(/^Riser booster/, { Rate: "60" });

  // 1228.50 bbl / 7.14 bbl/min + 1437.48 bbl / 13.14 bbl/min, at 60 SPM
  expect(getFigureText("Bottoms-up")).toBe("16887 stk, 281.5 min");
});

test("has no booster on a surface well, even if one is stored", async () => {
  await renderVolumes("vertical", { extraPumps: [{ ...SECOND_PUMP, destination: "riser" }] });

  await pressControl(/^Lag options/);

  expect(screen.queryByText(/booster/)).toBeNull();
});

test("lengthens bottoms-up by a washout, and says so", async () => {
  await renderVolumes("vertical");

  await pressControl(/^Lag options/);
  await saveOption(/^Open hole washout/, { "Extra hole volume": "20" });

  // 469.59 bbl + 0.2 * 8.5² / 1029.4 * 3500 ft
  expect(getFigureText("Bottoms-up")).toBe("5187 stk, 86.5 min");
  expect(screen.getByText(/allow for the washout/)).toBeOnTheScreen();
});

test("leaves a kill sheet calculated and unchanged by every option", async () => {
  await renderVolumes("subsea", {}, addSampleKillSheet("subsea"));

  await pressControl(/^Lag options/);
  await saveOption(/^Riser booster/, { Rate: "60" });
  await saveOption(/^Open hole washout/, { "Extra hole volume": "20" });
  await pressControl(/^Another pump/);
  await pressControl("Pump 2", "radio");
  await fillFields({ Rate: "40" });
  await pressControl("Save");
  await navigateTo("/kill-sheets/subsea");

  expect(getFigureText("Full circulation")).toMatch(/^14055 stk/);
  expect(screen.queryByText(/Draft|Recalculate/)).toBeNull();
});
