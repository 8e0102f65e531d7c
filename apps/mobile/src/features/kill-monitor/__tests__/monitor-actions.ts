import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import {
  addPreparedWell,
  addSampleKillSheet,
  advanceTimers,
  fillFields,
  getFigureText,
  pressControl,
  renderApp,
} from "../../../../test";

const TICK_MILLISECONDS = 1000;
/** The longest time between two ticks that is not a gap. */
const CLOCK_STEP_MILLISECONDS = 30_000;

/** The vertical sample has ICP 1120 psi, FCP 660 psi, 1680 strokes to bit and 6376 in all, at 30 SPM. */
export async function openMonitor({ sampleId = "vertical", methodLabel = "Wait and Weight", overrides = {} } = {}) {
  const services = await renderApp(`/kill-sheets/${sampleId}/monitor`, [
    addPreparedWell(sampleId),
    addSampleKillSheet(sampleId, overrides),
  ]);
  await pressControl(methodLabel, "radio");
  return services;
}

export async function startKill(options = {}) {
  const services = await openMonitor(options);
  await pressControl("Pumps on");
  return services;
}

/** Advances the clock while the monitor ticks. */
export async function runClock({ clock }, minutes) {
  const endTimestamp = clock.timestamp + Math.round(minutes * 60_000);
  await act(async () => {
    while (clock.timestamp < endTimestamp) {
      clock.timestamp = Math.min(clock.timestamp + CLOCK_STEP_MILLISECONDS, endTimestamp);
      jest.advanceTimersByTime(TICK_MILLISECONDS);
    }
  });
}

/** Moves the clock between two ticks. */
export async function shiftClock({ clock }, minutes) {
  clock.timestamp += minutes * 60_000;
  await advanceTimers(TICK_MILLISECONDS);
}

/** Calls every AppState listener that was added since the mock was last cleared. */
export function moveAppToBackground() {
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("background")));
}

export async function endKill() {
  await pressControl("End");
  await pressControl("End kill");
}

export async function setStrokes(text) {
  await pressControl("Set strokes");
  await fillFields({ "Rig counter": text });
  await pressControl("Set");
}

export async function logReading(textsByLabel) {
  await pressControl("Log reading");
  await fillFields(textsByLabel);
  await pressControl("Save");
}

export function getScheduledPressure() {
  return getFigureText("Scheduled drill pipe pressure");
}

/** Returns "840 of 1680 to bit". */
export function getStrokesText() {
  return screen
    .getByLabelText(/^Strokes, estimated/)
    .props["aria-label"].split(", ")
    .at(-1);
}

export function getStoredLog({ store }) {
  return store.readRecords("killlogs")[0];
}
