import { property } from "fast-check";
import { listGeometryWarnings, updateBitDepth, validateGeometry } from "..";
import { assertProperty, unwrapResult } from "../../../test/assertions";
import { getSampleWell } from "../../../test/sample-wells";
import { createDecimalArbitrary, wellArbitrary } from "../../../test/well-arbitraries";
import { createComponent, createSection, createWell } from "../../../test/well-builders";

const [CASING, OPEN_HOLE] = createWell().holeSections;

function moveBit(well, depth) {
  return unwrapResult(updateBitDepth(well, { mdBit: depth, tvdBit: depth }));
}

describe("updateBitDepth", () => {
  test.each([10_450, 9800])("moves the bit, the open hole and the top pipe together to %d ft", (depth) => {
    expect(moveBit(getSampleWell("Redbank 14").well, depth)).toMatchObject({
      mdBit: depth,
      tvdBit: depth,
      holeSections: [{ bottomMd: 6500 }, { topMd: 6500, bottomMd: depth }],
      stringComponents: [{ length: 540 }, { length: 460 }, { length: depth - 1000 }],
    });
  });

  test("keeps the bottom of the hole while an off-bottom bit stays above it", () => {
    expect(moveBit(createWell({ mdBit: 9000, tvdBit: 9000 }), 9500).holeSections).toEqual([CASING, OPEN_HOLE]);
  });

  test("deepens the hole when an off-bottom bit passes its bottom", () => {
    expect(moveBit(createWell({ mdBit: 9000, tvdBit: 9000 }), 10_200).holeSections[1].bottomMd).toBe(10_200);
  });

  test("updates the depths of a well without geometry", () => {
    const well = createWell({ holeSections: [], stringComponents: [] });

    expect(moveBit(well, 10_500)).toEqual({ ...well, mdBit: 10_500, tvdBit: 10_500 });
  });

  test("refuses a TVD that exceeds the new MD", () => {
    expect(updateBitDepth(createWell(), { mdBit: 10_100, tvdBit: 10_200 }).errors).toMatchObject([
      { code: "tvdExceedsMd" },
    ]);
  });

  test("refuses a depth that takes the top pipe into a smaller liner", () => {
    const stringComponents = [
      createComponent("drillPipe", 3.5, 2.764, 5500),
      createComponent("drillPipe", 6.625, 5.965, 8500),
    ];
    const well = { ...getSampleWell("Marlow 3").well, stringComponents };

    expect(updateBitDepth(well, { mdBit: 14_600, tvdBit: 14_600 }).errors).toMatchObject([
      { code: "pipeLargerThanHole", section: { kind: "liner" } },
    ]);
  });

  test("leaves any valid well complete and without warnings after drilling ahead", () => {
    assertProperty(
      property(wellArbitrary, createDecimalArbitrary(0.1, 2000, 1), ({ well }, drilledLength) => {
        const bitDepth = { mdBit: well.mdBit + drilledLength, tvdBit: well.tvdBit + drilledLength / 2 };

        const updatedWell = unwrapResult(updateBitDepth(well, bitDepth));

        expect([...validateGeometry(updatedWell), ...listGeometryWarnings(updatedWell)]).toEqual([]);
      }),
    );
  });
});

describe("drilling out of a liner that was set on bottom", () => {
  const liner = createSection("liner", 6.184, 5800, 10_000);

  test("does not give the new hole the size of the hole behind the liner", () => {
    const well = moveBit(createWell({ holeSections: [CASING, liner, OPEN_HOLE] }), 10_500);

    expect(validateGeometry(well)).toEqual([
      { code: "geometryIncomplete", cause: "stringBelowHole", topMd: 10_000, bottomMd: 10_500 },
    ]);
  });

  test("deepens an open hole whose size passes the liner", () => {
    const well = moveBit(createWell({ holeSections: [CASING, liner, { ...OPEN_HOLE, innerDiameter: 6 }] }), 10_500);

    expect(well.holeSections.at(-1)).toMatchObject({ innerDiameter: 6, bottomMd: 10_500 });
  });
});
