import { property } from "fast-check";
import { findExtensibleSection, listGeometryWarnings, updateBitDepth, validateGeometry } from "..";
import { assertProperty, unwrapResult } from "../../../test/assertions";
import { getSampleWell } from "../../../test/sample-wells";
import { createDecimalArbitrary, wellArbitrary } from "../../../test/well-arbitraries";
import { createComponent, createSection, createWell } from "../../../test/well-builders";
import { WELL_SIZE_LIMITS } from "../../well-model";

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

  test("does not give the new hole the size of the rathole below the liner", () => {
    const holeSections = [CASING, { ...liner, bottomMd: 9980 }, { ...OPEN_HOLE, topMd: 9980 }];

    expect(moveBit(createWell({ holeSections }), 10_500).holeSections).toEqual(holeSections);
  });

  test("offers to extend a short wide hole below the shoe, which can be underreamed", () => {
    const holeSections = [CASING, { ...liner, bottomMd: 9980 }, { ...OPEN_HOLE, topMd: 9980 }];

    expect(findExtensibleSection(createWell({ holeSections }), { topMd: 10_000, bottomMd: 10_500 })).toBe(
      holeSections[2],
    );
  });

  test("does not deepen the old hole below a shoe whose liner is not entered yet", () => {
    const well = moveBit(createWell({ shoeMd: 10_000, shoeTvd: 10_000 }), 10_500);

    expect(well.holeSections).toEqual([CASING, OPEN_HOLE]);
  });

  test("deepens an underreamed hole", () => {
    const well = moveBit(createWell({ holeSections: [CASING, { ...OPEN_HOLE, innerDiameter: 9.875 }] }), 10_500);

    expect(well.holeSections.at(-1)).toMatchObject({ innerDiameter: 9.875, bottomMd: 10_500 });
  });

  test("deepens an open hole whose size passes the liner", () => {
    const well = moveBit(createWell({ holeSections: [CASING, liner, { ...OPEN_HOLE, innerDiameter: 6 }] }), 10_500);

    expect(well.holeSections.at(-1)).toMatchObject({ innerDiameter: 6, bottomMd: 10_500 });
  });
});

describe("drilling ahead from the end of build", () => {
  const kickOff = { md: 7000, tvd: 7000 };
  const landedWell = createWell({ tvdBit: 9000, surveyStations: [kickOff] });
  const lateralDepth = { mdBit: 13_000, tvdBit: 9000 };

  function listStations(well, depth, cause) {
    return unwrapResult(updateBitDepth(well, depth, cause)).surveyStations;
  }

  test("keeps the old bit depth as a survey station", () => {
    expect(listStations(landedWell, lateralDepth)).toEqual([kickOff, { md: 10_000, tvd: 9000 }]);
  });

  test("adds no station when the old depth is corrected", () => {
    expect(listStations(landedWell, lateralDepth, "depthCorrected")).toEqual([kickOff]);
  });

  // The old bit is halfway from the kick-off to the new one, so the line passes it at (7000 + tvdBit) / 2.
  test.each([
    [10_982, 1],
    [10_978, 2],
  ])("adds a station only beyond 10 ft from the new line: a TVD of %d ft leaves %d", (tvdBit, expectedCount) => {
    expect(listStations(landedWell, { mdBit: 13_000, tvdBit })).toHaveLength(expectedCount);
  });

  test("adds no station from which the new depth cannot be reached", () => {
    expect(listStations(landedWell, { mdBit: 10_100, tvdBit: 9900 })).toEqual([kickOff]);
  });

  test("adds no station beyond the size limit", () => {
    const surveyStations = Array.from({ length: WELL_SIZE_LIMITS.surveyStations }, (_, index) => ({
      md: 6901 + index,
      tvd: 6901 + index,
    }));

    expect(listStations({ ...landedWell, surveyStations }, lateralDepth)).toEqual(surveyStations);
  });
});
