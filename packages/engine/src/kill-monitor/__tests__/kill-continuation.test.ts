import { listCarriedOverEvents, resolveKillContinuation } from "..";
import { createSamplePlan } from "./sample-plan";

const SAME_MUDS = { mudWeight: 10, kmw: 11 };
const PLAN = createSamplePlan("Redbank 14", "waitAndWeight");

/** A kill to 11 ppg whose last event is at 300 strokes. */
function createPreviousKill(kind, stageName = "killCirculation") {
  const event = { kind, stageName, strokes: 300, isPumping: false, needsRigCounter: false, timestamp: 0 };
  return {
    method: stageName === "firstCirculation" ? "drillers" : "waitAndWeight",
    kmw: 11,
    events: [{ ...event, kind: "pumpsOn", strokes: 0 }, event],
  };
}

describe("resolveKillContinuation", () => {
  test("starts a new kill if nothing was pumped", () => {
    expect(resolveKillContinuation({ method: "drillers", kmw: 12, events: [] }, SAME_MUDS)).toEqual({ kind: "new" });
  });

  test.each(["pumpsOff", "ended"])("continues by the same method with the same kill mud after %s", (kind) => {
    expect(resolveKillContinuation(createPreviousKill(kind), SAME_MUDS)).toMatchObject({
      kind: "continued",
      isMethodFixed: true,
    });
  });

  test("reports mixed mud when the kill mud becomes the mud weight before the kill has ended", () => {
    expect(resolveKillContinuation(createPreviousKill("pumpsOff"), { mudWeight: 11, kmw: 12 }).kind).toBe("mixedMud");
  });

  test.each([10.5, 11.6])("reports mixed mud when the kill mud weight becomes %d ppg", (kmw) => {
    expect(resolveKillContinuation(createPreviousKill("pumpsOff"), { mudWeight: 10, kmw })).toEqual({
      kind: "mixedMud",
      pumpedKmw: 11,
    });
  });

  test.each([11, 11.3])("starts a new kill to %d ppg from the kill mud of an ended kill", (kmw) => {
    expect(resolveKillContinuation(createPreviousKill("ended"), { mudWeight: 11, kmw })).toEqual({ kind: "new" });
  });

  test("continues a circulation of original mud with any kill mud weight", () => {
    const previousKill = createPreviousKill("pumpsOff", "firstCirculation");

    expect(resolveKillContinuation(previousKill, { mudWeight: 10, kmw: 11.6 })).toMatchObject({
      kind: "continued",
      isMethodFixed: false,
    });
  });

  test("starts a new kill after an ended circulation of original mud", () => {
    expect(resolveKillContinuation(createPreviousKill("ended", "firstCirculation"), SAME_MUDS)).toEqual({
      kind: "new",
    });
  });
});

describe("listCarriedOverEvents", () => {
  test.each(["pumpsOff", "carriedOver"])("carries the count after %s, which the rig's counter must confirm", (kind) => {
    const continuation = resolveKillContinuation(createPreviousKill(kind), SAME_MUDS);

    expect(listCarriedOverEvents(PLAN, continuation)).toMatchObject([
      { kind: "carriedOver", strokes: 300, needsRigCounter: true },
    ]);
  });

  test("carries nothing from another method", () => {
    const continuation = resolveKillContinuation(createPreviousKill("pumpsOff", "firstCirculation"), SAME_MUDS);

    expect(listCarriedOverEvents(PLAN, continuation)).toEqual([]);
  });
});
