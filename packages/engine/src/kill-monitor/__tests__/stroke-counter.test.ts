import {
  advanceMonitorClock,
  calculateElapsedMinutes,
  createKillEvent,
  hasPumpedKillMud,
  isCountExpired,
  readStrokeCounter,
} from "../..";
import { createSamplePlan } from "./sample-plan";

/** At 30 SPM. */
const PLAN = createSamplePlan("Redbank 14", "waitAndWeight");
const PUMPS_ON = { minutes: 0, kind: "pumpsOn" };

function createClock(minutes, hasGap = false) {
  return { timestamp: minutes * 60_000, hasGap };
}

function createEvents(actions, plan = PLAN) {
  return actions.reduce(
    (events, { minutes, hasGap, ...action }) => [
      ...events,
      createKillEvent(plan, events, createClock(minutes, hasGap), action),
    ],
    [],
  );
}

describe("readStrokeCounter", () => {
  test("counts at the kill rate while the pumps are on", () => {
    expect(readStrokeCounter(PLAN, createEvents([PUMPS_ON]), createClock(28)).strokes).toBe(840);
  });

  test("omits the time with the pumps off", () => {
    const events = createEvents([PUMPS_ON, { minutes: 10, kind: "pumpsOff" }, { minutes: 25, kind: "pumpsOn" }]);

    expect(readStrokeCounter(PLAN, events, createClock(30)).strokes).toBe(450);
  });

  test("continues from the rig's counter", () => {
    const position = { stageName: "killCirculation", strokes: 280 };
    const events = createEvents([PUMPS_ON, { minutes: 10, kind: "strokesSet", position }]);

    expect(readStrokeCounter(PLAN, events, createClock(11)).strokes).toBe(310);
  });

  test("does not count backwards with the clock", () => {
    const position = { stageName: "killCirculation", strokes: 280 };
    const events = createEvents([PUMPS_ON, { minutes: 10, kind: "strokesSet", position }]);

    expect(readStrokeCounter(PLAN, events, createClock(-50)).strokes).toBe(280);
  });

  test("is zeroed when the surface line is full", () => {
    const plan = createSamplePlan("Redbank 14", "waitAndWeight", { surfaceLineVolume: 12 });

    const counter = readStrokeCounter(plan, createEvents([PUMPS_ON], plan), createClock(5));

    expect(counter).toMatchObject({ stageName: "killCirculation", strokes: 150 - 120 });
  });

  test("needs the rig's counter after a gap", () => {
    expect(readStrokeCounter(PLAN, createEvents([PUMPS_ON]), createClock(5, true)).needsRigCounter).toBe(true);
  });

  test("still needs the rig's counter after the pumps are stopped and started", () => {
    const events = createEvents([
      PUMPS_ON,
      { minutes: 5, kind: "pumpsOff", hasGap: true },
      { minutes: 6, kind: "pumpsOn" },
    ]);

    expect(readStrokeCounter(PLAN, events, createClock(7)).needsRigCounter).toBe(true);
  });

  test("ignores a gap before the first stroke of a stage", () => {
    const events = createEvents([
      { minutes: 0, kind: "stageStarted", position: { stageName: "killCirculation", strokes: 0 } },
    ]);

    expect(readStrokeCounter(PLAN, events, createClock(90, true)).needsRigCounter).toBe(false);
  });

  test("stops when the kill is ended", () => {
    const events = createEvents([PUMPS_ON, { minutes: 10, kind: "ended" }]);

    expect(readStrokeCounter(PLAN, events, createClock(60))).toMatchObject({ strokes: 300, isPumping: false });
  });
});

describe("hasPumpedKillMud", () => {
  test.each([
    [{ stageName: "firstCirculation", strokes: 1800, isPumping: true }, false],
    [{ stageName: "killCirculation", strokes: 0, isPumping: false }, false],
    [{ stageName: "killCirculation", strokes: 0, isPumping: true }, true],
    [{ stageName: "surfaceLine", strokes: 50, isPumping: false }, true],
    [{ stageName: "riser", strokes: 0, isPumping: false }, true],
  ] as const)("after %j is %s", (event, expected) => {
    expect(hasPumpedKillMud([{ ...event, kind: "strokesSet", timestamp: 0, needsRigCounter: false }])).toBe(expected);
  });
});

describe("isCountExpired", () => {
  test.each([
    [0, false],
    [60_000, false],
    [60_001, true],
    [-1, true],
  ])("at an age of %i ms is %s", (age, expected) => {
    expect(isCountExpired(0, age)).toBe(expected);
  });
});

describe("advanceMonitorClock", () => {
  test.each([
    ["a regular tick", { timestamp: 0, hasGap: false }, 1000, false],
    ["a first tick", undefined, 1000, true],
    ["a tick after more than 30 s", { timestamp: 0, hasGap: false }, 30_001, true],
    ["a clock set backwards", { timestamp: 5000, hasGap: false }, 4000, true],
    ["a regular tick after a gap", { timestamp: 0, hasGap: true }, 1000, true],
  ])("reports whether there is a gap for %s", (_, clock, timestamp, hasGap) => {
    expect(advanceMonitorClock(clock, timestamp)).toEqual({ timestamp, hasGap });
  });
});

describe("calculateElapsedMinutes", () => {
  test("includes a pause", () => {
    const events = createEvents([PUMPS_ON, { minutes: 10, kind: "pumpsOff" }]);

    expect(calculateElapsedMinutes(events, createClock(25).timestamp)).toBe(25);
  });

  test("stops at the end of the kill", () => {
    const events = createEvents([PUMPS_ON, { minutes: 10, kind: "ended" }]);

    expect(calculateElapsedMinutes(events, createClock(25).timestamp)).toBe(10);
  });

  test("omits the interval in which the clock was set backwards", () => {
    const events = createEvents([PUMPS_ON, { minutes: 10, kind: "pumpsOff" }, { minutes: -50, kind: "pumpsOn" }]);

    expect(calculateElapsedMinutes(events, createClock(-45).timestamp)).toBe(15);
  });
});
