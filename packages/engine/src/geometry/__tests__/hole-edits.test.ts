import { addHoleSection, removeHoleSection, replaceHoleSection, suggestHoleSection, synchronizeRiser } from "..";
import { createSection, createSubseaWell, createWell } from "../../../test/well-builders";

const [CASING, OPEN_HOLE] = createWell().holeSections;
const [RISER, SUBSEA_CASING] = createSubseaWell().holeSections;
const LINER = createSection("liner", 6.184, 5800, 8000);

describe("editing hole sections", () => {
  test("keeps the sections in order of depth", () => {
    expect(addHoleSection(createWell({ holeSections: [OPEN_HOLE] }), CASING).holeSections).toEqual([CASING, OPEN_HOLE]);
  });

  test.each([5500, 6500])("moves the open hole's top with a shoe that moves to %d ft", (bottomMd) => {
    const { holeSections } = replaceHoleSection(createWell(), { ...CASING, bottomMd }, 0);

    expect(holeSections[1]).toEqual({ ...OPEN_HOLE, topMd: bottomMd });
  });

  test("moves the open hole's top to the shoe of a new liner", () => {
    expect(addHoleSection(createWell(), LINER).holeSections).toEqual([CASING, LINER, { ...OPEN_HOLE, topMd: 8000 }]);
  });

  test("leaves an open hole that a new liner covers to its bottom", () => {
    expect(addHoleSection(createWell(), { ...LINER, bottomMd: 10_000 }).holeSections).toContainEqual(OPEN_HOLE);
  });

  test("does not move the open hole over a liner that is changed to open hole", () => {
    const lowerHole = createSection("openHole", 6, 8000, 10_000);
    const upperHole = createSection("openHole", 8.5, 6000, 8000);

    const { holeSections } = replaceHoleSection(createWell({ holeSections: [CASING, LINER, lowerHole] }), upperHole, 1);

    expect(holeSections).toEqual([CASING, upperHole, lowerHole]);
  });

  test("removes a section without changing the others", () => {
    expect(removeHoleSection(createWell(), 0).holeSections).toEqual([OPEN_HOLE]);
  });

  test("does not modify the original well", () => {
    const well = createWell();

    addHoleSection(well, LINER);

    expect(well).toEqual(createWell());
  });
});

describe("synchronizeRiser", () => {
  test("adds a riser to air gap plus water depth, and hangs the casing there", () => {
    const well = createWell({ bopType: "subsea", airGap: 100, waterDepth: 1900, riserId: 19.5 });

    expect(synchronizeRiser(well).holeSections).toEqual([RISER, SUBSEA_CASING, OPEN_HOLE]);
  });

  test("ends the riser at water depth without an air gap", () => {
    expect(synchronizeRiser(createSubseaWell({ airGap: undefined })).holeSections[0].bottomMd).toBe(1900);
  });

  test("follows a change of water depth and riser ID", () => {
    expect(synchronizeRiser(createSubseaWell({ waterDepth: 1400, riserId: 19 })).holeSections).toEqual([
      createSection("riser", 19, 0, 1500),
      { ...SUBSEA_CASING, topMd: 1500 },
      OPEN_HOLE,
    ]);
  });

  test("removes the riser of a well that becomes a surface well", () => {
    expect(synchronizeRiser(createSubseaWell({ bopType: "surface" })).holeSections).toEqual([CASING, OPEN_HOLE]);
  });

  test("does not change a well whose riser is current", () => {
    expect(synchronizeRiser(createSubseaWell())).toEqual(createSubseaWell());
  });
});

describe("suggestHoleSection", () => {
  test.each([
    ["casing to the shoe in an empty well", [], { kind: "casing", topMd: 0, bottomMd: 6000 }],
    ["casing below a riser", [RISER], { kind: "casing", topMd: 2000, bottomMd: 6000 }],
    ["a liner below shallower casing", [{ ...CASING, bottomMd: 4000 }], { kind: "liner", topMd: 4000, bottomMd: 6000 }],
    ["open hole from the shoe to the bit", [CASING], { kind: "openHole", topMd: 6000, bottomMd: 10_000 }],
    ["no bottom in a complete well", [CASING, OPEN_HOLE], { kind: "openHole", topMd: 10_000 }],
  ])("suggests %s", (_description, holeSections, expectedSection) => {
    expect(suggestHoleSection(createWell({ holeSections }))).toEqual(expectedSection);
  });
});
