import assert from "node:assert/strict";
import { test } from "node:test";
import { fillFields, submitSheet, swipeLeft, tapControl, waitForAnimations } from "../browser/page-actions";
import { setUpPreview } from "./preview-fixture";

const openScreen = setUpPreview();

const HOME = { path: "/", scenario: "sample-wells" };
const GEOMETRY = { path: "/wells/vertical/geometry", scenario: "sample-wells" };

test("a swipe and a confirmation delete a well", async () => {
  const page = await openScreen(HOME);

  await swipeLeft(page, page.getByRole("button", { name: /^Coulee 7H/ }));
  await tapControl(page, "Delete Coulee 7H");
  await tapControl(page, "Delete");
  await waitForAnimations(page);

  assert.equal(await page.getByText("Coulee 7H").count(), 0);
});

test("the kick readings are typed with Next alone, without a tap on a field", async () => {
  const page = await openScreen(HOME);

  await tapControl(page, "Kick");
  await page.getByRole("textbox", { name: "SIDPP" }).waitFor();
  await page.keyboard.type("520\n720\n15", { delay: 150 });
  await tapControl(page, "Calculate");

  assert.equal(await page.getByText(/below MAASP/).innerText(), "SICP 720 psi is 699 psi below MAASP");
});

test("a bottom sheet opens again after a tap outside has closed it", async () => {
  const page = await openScreen(GEOMETRY);
  await tapControl(page, /^Casing/);
  await waitForAnimations(page);
  await page.touchscreen.tap(200, 120);
  await page.getByRole("dialog").waitFor({ state: "detached" });

  await tapControl(page, /^Open hole/);

  assert.equal(await page.getByRole("textbox", { name: "ID" }).inputValue(), "8.5");
});

test("a tap outside an edited bottom sheet keeps what was typed", async () => {
  const page = await openScreen(GEOMETRY);
  await tapControl(page, /^Casing/);
  await fillFields(page, { ID: "8.835" });
  await waitForAnimations(page);

  await page.touchscreen.tap(200, 120);
  await waitForAnimations(page);

  assert.equal(await page.getByRole("textbox", { name: "ID" }).inputValue(), "8.835");
});

test("a saved pump is still there after a reload", async () => {
  const page = await openScreen({ path: "/" });
  await tapControl(page, "I understand");
  await tapControl(page, "Pumps");
  await tapControl(page, "Add pump");
  await fillFields(page, { Liner: "6", "Stroke length": "12", Efficiency: "97" });
  await submitSheet(page);

  await page.reload();

  assert.match(await page.getByRole("button", { name: /^Pump 1/ }).innerText(), /0\.1018/);
});

test("the appearance setting overrides the system theme", async () => {
  const page = await openScreen({ path: "/settings", scenario: "empty", theme: "light" });

  await tapControl(page, "Dark", "radio");
  await waitForAnimations(page);

  const titleColor = await page
    .getByRole("heading", { name: "Settings" })
    .evaluate((title) => getComputedStyle(title).color);
  assert.equal(titleColor, "rgb(245, 246, 247)");
});

test("on a narrow phone, a field's error comes before the next line of fields", async () => {
  const page = await openScreen({ ...GEOMETRY, width: 320 });
  await tapControl(page, /^Collars/);
  await fillFields(page, { OD: "9" });

  await tapControl(page, "Save");
  await waitForAnimations(page);

  const errorBox = await page.getByText("Pipe larger than hole").boundingBox();
  const lengthBox = await page.getByRole("textbox", { name: "Length" }).boundingBox();
  assert.ok(errorBox.y < lengthBox.y);
});
