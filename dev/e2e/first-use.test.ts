import assert from "node:assert/strict";
import { test } from "node:test";
import { fillFields, printPdf, selectOption, submitSheet, tapControl } from "../browser/page-actions";
import { extractPageTexts } from "./pdf-text";
import { setUpPreview } from "./preview-fixture";

const openScreen = setUpPreview();

async function openNewWellForm() {
  const page = await openScreen({ path: "/" });
  await tapControl(page, "I understand");
  await tapControl(page, "New well");
  return page;
}

/** Each section's kind and depths are prefilled, as is the length of the last component. */
async function enterGeometry(page, holeDiameters, componentsByKind) {
  for (const ID of holeDiameters) {
    await tapControl(page, "Add hole section");
    await fillFields(page, { ID });
    await submitSheet(page);
  }
  for (const [kind, fields] of Object.entries(componentsByKind)) {
    await tapControl(page, "Add string component");
    await tapControl(page, kind, "radio");
    await fillFields(page, fields);
    await submitSheet(page);
  }
}

async function printKillSheet(page, outputPerStroke, fields) {
  await tapControl(page, "Kill Sheets", "tab");
  await tapControl(page, "Kick");
  await fillFields(page, fields);
  await tapControl(page, "Add pump");
  await tapControl(page, "Known output", "radio");
  await fillFields(page, { "Output per stroke": outputPerStroke });
  await submitSheet(page);
  await tapControl(page, "Calculate");
  return extractPageTexts(await printPdf(page, "Print"))[0];
}

test("a new user enters a vertical well and prints its kill sheet", async () => {
  const page = await openNewWellForm();
  await fillFields(page, {
    "Well name": "Redbank 14",
    "Bit MD": "10000",
    "Bit TVD": "10000",
    "Shoe MD": "6500",
    "Shoe TVD": "6500",
    "Mud weight": "10",
  });
  await tapControl(page, "Save");
  await enterGeometry(page, ["8.681", "8 1/2"], {
    Collars: { OD: "6.5", ID: "2 13/16", Length: "540" },
    HWDP: { OD: "5", ID: "3", Length: "460" },
    "Drill pipe": { OD: "5", ID: "4,276" },
  });

  const pageText = await printKillSheet(page, "0.1", {
    SIDPP: "520",
    SICP: "720",
    "Pit gain": "15",
    "Slow rate pressure": "600",
    "Slow rate": "30",
    "LOT/FIT mud weight": "14.2",
  });

  assert.match(pageText, /11\.0 ppg 1120 psi 660 psi 1419 psi 1680 stk 6376 stk/);
});

test("a new user enters a subsea well and prints its kill sheet", async () => {
  const page = await openNewWellForm();
  await selectOption(page, "BOP type", "Subsea");
  await fillFields(page, {
    "Well name": "Petrel Deep A-2",
    "Water depth": "4200",
    "Air gap": "80",
    "Riser ID": "19.5",
  });
  await fillFields(page, {
    "Bit MD": "15200",
    "Bit TVD": "15200",
    "Shoe MD": "11800",
    "Shoe TVD": "11800",
    "Mud weight": "11.6",
  });
  await tapControl(page, "Save");
  await enterGeometry(page, ["12.347", "12.25"], {
    Collars: { OD: "8.25", ID: "3", Length: "450" },
    HWDP: { OD: "5.875", ID: "4", Length: "750" },
    "Drill pipe": { OD: "5.875", ID: "5.153" },
  });

  const pageText = await printKillSheet(page, "0.119", {
    SIDPP: "450",
    SICP: "610",
    "Pit gain": "24",
    "Slow rate pressure": "520",
    "Slow rate": "35",
    "Choke line friction": "150",
    "LOT/FIT mud weight": "13.9",
    "Choke line ID": "4",
    "Choke line length": "4330",
  });

  assert.match(pageText, /12\.2 ppg 970 psi 547 psi 1411 psi 1261 psi 3166 stk 14055 stk/);
});
