import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

/** Runs the timers that are due within `milliseconds`, and the promises that are pending. */
export async function advanceTimers(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Presses the topmost control with this role and name: a sheet or a dialog is rendered last. */
export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTimers();
}

export function getField(label) {
  return screen
    .getAllByLabelText(label)
    .filter(({ type }) => type === "TextInput")
    .at(-1);
}

/** Replaces the text of each field by label, in property order, and leaves the field. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getField(label), text);
    await advanceTimers();
    fireEvent(getField(label), "blur");
    await advanceTimers();
  }
}

export async function selectOption(fieldLabel, optionLabel) {
  await pressControl(fieldLabel, "combobox");
  await pressControl(optionLabel, "menuitem");
}

export async function navigateTo(url) {
  act(() => router.navigate(url));
  await advanceTimers();
}

/** Returns what a screen reader says after a figure's label: "1120 psi" or "1680 stk, 56.0 min". */
export function getFigureText(label) {
  const prefix = `${label}, `;
  const labels = screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);
  return labels.findLast((text) => text?.startsWith(prefix))?.slice(prefix.length);
}

/** Returns the text of the last document that was printed. */
export function getPrintedText({ pdf }) {
  const [{ html }] = pdf.createFile.mock.lastCall;
  return html.replace(/<style>[^]*<\/style>|<[^>]+>/g, " ").replace(/\s+/g, " ");
}
