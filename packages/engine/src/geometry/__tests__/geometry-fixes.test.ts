import { findExtensibleSection, fitCasingToShoe, fitShoeToCasing, fitTopPipe, validateGeometry } from "..";
import { createComponent, createSection, createSubseaWell, createWell } from "../../../test/well-builders";

const [CASING, OPEN_HOLE] = createWell().holeSections;
const [RISER] = createSubseaWell().holeSections;
const COLLARS = createComponent("collar", 6.5, 2.8125, 500);
const DRILL_PIPE = createComponent("drillPipe", 5, 4.276, 9500);

describe("fitTopPipe", () => {
  test.each([9000, 9800])("changes a top pipe of %d ft so that the string ends at the bit", (length) => {
    const well = createWell({ stringComponents: [COLLARS, { ...DRILL_PIPE, length }] });

    expect(fitTopPipe(well).stringComponents).toEqual([COLLARS, DRILL_PIPE]);
  });

  test("returns the same well if the string already ends at the bit", () => {
    const well = createWell();

    expect(fitTopPipe(well)).toBe(well);
  });

  test.each([
    ["there is no string", []],
    ["the top component is collars", [COLLARS]],
    ["the lower components already reach the bit", [{ ...COLLARS, length: 10_000 }, DRILL_PIPE]],
  ])("offers no fix if %s", (_description, stringComponents) => {
    expect(fitTopPipe(createWell({ stringComponents }))).toBeUndefined();
  });
});

describe("fitCasingToShoe", () => {
  test("moves the casing's bottom and the open hole's top to the shoe", () => {
    expect(fitCasingToShoe(createWell({ shoeMd: 6500, shoeTvd: 6500 })).holeSections).toEqual([
      { ...CASING, bottomMd: 6500 },
      { ...OPEN_HOLE, topMd: 6500 },
    ]);
  });

  test("offers no fix if the shoe is not below the liner's top", () => {
    const holeSections = [CASING, createSection("liner", 6.184, 6000, 8000)];

    expect(fitCasingToShoe(createWell({ holeSections }))).toBeUndefined();
  });
});

describe("fitShoeToCasing", () => {
  test("moves the shoe to the casing's bottom, at the TVD of that MD", () => {
    const well = createWell({ tvdBit: 8000, holeSections: [{ ...CASING, bottomMd: 7000 }] });

    // Below 6000 ft, TVD increases by 2000 ft in 4000 ft of hole.
    expect(fitShoeToCasing(well)).toMatchObject({ shoeMd: 7000, shoeTvd: 6500 });
  });

  test.each([5900, 6100])("moves the open hole's top with the shoe to %d ft", (bottomMd) => {
    const well = createWell({ holeSections: [{ ...CASING, bottomMd }, OPEN_HOLE] });

    expect(fitShoeToCasing(well).holeSections[1]).toEqual({ ...OPEN_HOLE, topMd: bottomMd });
  });

  test("keeps a shoe at the end of build as a survey station", () => {
    const well = createWell({ shoeTvd: 5500, tvdBit: 5500, holeSections: [{ ...CASING, bottomMd: 8000 }] });

    expect(fitShoeToCasing(well).surveyStations).toEqual([{ md: 6000, tvd: 5500 }]);
  });

  test("offers no fix if the casing ends below the bit", () => {
    expect(fitShoeToCasing(createWell({ holeSections: [{ ...CASING, bottomMd: 10_500 }] }))).toBeUndefined();
  });
});

describe("findExtensibleSection", () => {
  function findSectionForGap(well) {
    const [uncoveredRange] = validateGeometry(well);
    return findExtensibleSection(well, uncoveredRange);
  }

  test("extends open hole up to the casing's shoe", () => {
    const openHole = { ...OPEN_HOLE, topMd: 6200 };

    expect(findSectionForGap(createWell({ holeSections: [CASING, openHole] }))).toBe(openHole);
  });

  test("extends casing up to the rig floor", () => {
    const casing = { ...CASING, topMd: 30 };

    expect(findSectionForGap(createWell({ holeSections: [casing, OPEN_HOLE] }))).toBe(casing);
  });

  test("extends casing up to a subsea BOP", () => {
    const casing = { ...CASING, topMd: 2100 };

    expect(findSectionForGap(createSubseaWell({ holeSections: [RISER, casing, OPEN_HOLE] }))).toBe(casing);
  });

  test("extends open hole down to the end of the string", () => {
    const openHole = { ...OPEN_HOLE, bottomMd: 9500 };

    expect(findSectionForGap(createWell({ holeSections: [CASING, openHole] }))).toBe(openHole);
  });

  test("does not extend casing downward", () => {
    expect(findSectionForGap(createWell({ holeSections: [CASING] }))).toBeUndefined();
  });

  test("does not extend open hole up to the rig floor", () => {
    expect(findSectionForGap(createWell({ holeSections: [OPEN_HOLE] }))).toBeUndefined();
  });

  test("does not extend open hole up to a subsea BOP", () => {
    expect(findSectionForGap(createSubseaWell({ holeSections: [RISER, OPEN_HOLE] }))).toBeUndefined();
  });

  test("does not extend the hole that a liner was set in below that liner", () => {
    const holeSections = [CASING, createSection("liner", 6.184, 5800, 9000), { ...OPEN_HOLE, bottomMd: 9000 }];

    expect(findSectionForGap(createWell({ holeSections }))).toBeUndefined();
  });
});
