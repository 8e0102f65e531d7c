import { fitPowerLaws } from "..";
import { unwrapResult } from "../../../test/assertions";

test("fits PV and YP like the readings that they come from", () => {
  expect(
    unwrapResult(
      fitPowerLaws({ kind: "bingham", plasticViscosity: 66 - 40, yieldPoint: 40 - 26, reading3: 8 }, "field"),
    ),
  ).toEqual(unwrapResult(fitPowerLaws({ kind: "readings", reading600: 66, reading300: 40, reading3: 8 }, "field")));
});

test("uses the pipe's power law in the annulus without a 3 rpm reading", () => {
  const { pipe, annulus } = unwrapResult(fitPowerLaws({ kind: "readings", reading600: 66, reading300: 40 }, "field"));

  expect(annulus).toEqual(pipe);
});

test("fits a mud with no yield point as a Newtonian fluid of viscosity PV", () => {
  const { pipe } = unwrapResult(fitPowerLaws({ kind: "bingham", plasticViscosity: 30, yieldPoint: 0 }, "field"));

  // 30 cP is 0.3 poise.
  expect(pipe).toEqual({ flowIndex: expect.closeTo(1, 2), consistencyIndex: expect.closeTo(0.3, 2) });
});

test.each([
  [40, 66, undefined, "reading600TooLow"],
  [40, 40, undefined, "reading600TooLow"],
  [81, 40, undefined, "reading600TooHigh"],
  [66, 40, 40, "reading3TooHigh"],
  [66, 40, 39.999, "reading3TooHigh"],
  [66, 40, 0.3, "reading3TooLow"],
  [66, 40, 0, "notPositive"],
  [NaN, 40, 8, "notPositive"],
])("refuses readings of %d, %d and %s as %s", (reading600, reading300, reading3, code) => {
  expect(fitPowerLaws({ kind: "readings", reading600, reading300, reading3 }, "field")).toMatchObject({
    ok: false,
    errors: [{ code }],
  });
});
