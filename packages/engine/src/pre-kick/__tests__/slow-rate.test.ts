import { findSlowRateExpiryCause } from "..";

const HOUR_MILLISECONDS = 3_600_000;
const RECORDED = { timestamp: 0, mdBit: 3000, mudWeight: 10, outputPerStroke: 0.1 };

function findCause(changes, unitSystem = "field") {
  return findSlowRateExpiryCause(RECORDED, { ...RECORDED, ...changes }, unitSystem);
}

describe("findSlowRateExpiryCause", () => {
  test("keeps a rate whose conditions are unchanged", () => {
    expect(findCause({})).toBeUndefined();
  });

  test("expires a rate at 12 hours", () => {
    expect(findCause({ timestamp: 12 * HOUR_MILLISECONDS - 1 })).toBeUndefined();
    expect(findCause({ timestamp: 12 * HOUR_MILLISECONDS })).toBe("age");
  });

  test("expires a rate at 500 ft of new hole", () => {
    expect(findCause({ mdBit: 3499 })).toBeUndefined();
    expect(findCause({ mdBit: 3500 })).toBe("depth");
  });

  test("expires a metric well's rate at 152.4 m of new hole", () => {
    expect(findCause({ mdBit: 3152.3 }, "metric")).toBeUndefined();
    expect(findCause({ mdBit: 3152.4 }, "metric")).toBe("depth");
  });

  test("expires a rate when the bit is 500 ft shallower", () => {
    expect(findCause({ mdBit: 2500 })).toBe("depth");
  });

  test("expires a rate on any change of mud weight", () => {
    expect(findCause({ mudWeight: 10.05 })).toBe("mudWeight");
  });

  test("expires a rate on any change of pump output", () => {
    expect(findCause({ outputPerStroke: 0.101 })).toBe("pumpOutput");
  });

  test("reports a change of mud weight ahead of depth and age", () => {
    expect(findCause({ mudWeight: 11, mdBit: 4000, timestamp: 24 * HOUR_MILLISECONDS })).toBe("mudWeight");
  });
});
