import { addStringComponent, findIntroducedClearanceError, replaceHoleSection, validateGeometry } from "..";
import { getSampleWell } from "../../../test/sample-wells";
import { createComponent, createSection, createWell } from "../../../test/well-builders";
import { convertQuantity } from "../../units";

const [CASING, OPEN_HOLE] = createWell().holeSections;
const LARGE_CASING = { ...CASING, innerDiameter: 12.347 };

function createString(collarOuterDiameter) {
  return [createComponent("collar", collarOuterDiameter, 3, 500), createComponent("drillPipe", 5, 4.276, 9500)];
}

describe("pipe larger than hole", () => {
  test.each([9, 8.5])("refuses %d in collars in 8.5 in hole", (outerDiameter) => {
    const well = createWell({ holeSections: [LARGE_CASING, OPEN_HOLE], stringComponents: createString(outerDiameter) });

    expect(validateGeometry(well)).toEqual([
      {
        code: "pipeLargerThanHole",
        component: well.stringComponents[0],
        section: OPEN_HOLE,
        topMd: 6000,
        bottomMd: 10_000,
      },
    ]);
  });

  test("refuses a pipe that differs from the hole only by conversion error", () => {
    const well = createWell({
      unitSystem: "metric",
      holeSections: [createSection("openHole", 215.9, 0, 10_000)],
      stringComponents: [
        createComponent("drillPipe", convertQuantity(8.5, "diameter", "field", "metric"), 100, 10_000),
      ],
    });

    expect(validateGeometry(well)).toMatchObject([{ code: "pipeLargerThanHole" }]);
  });

  test("refuses collars that cannot pass the casing above their hole", () => {
    const holeSections = [
      { ...CASING, innerDiameter: 8.535 },
      { ...OPEN_HOLE, innerDiameter: 12.25 },
    ];

    expect(validateGeometry(createWell({ holeSections, stringComponents: createString(9.5) }))).toMatchObject([
      { code: "pipeLargerThanHole", section: { kind: "casing" } },
    ]);
  });

  test("reports only the shallowest restriction of a component", () => {
    expect(validateGeometry(createWell({ stringComponents: createString(9.5) }))).toMatchObject([{ section: CASING }]);
  });

  test("checks the lowest component down to bit depth while the string is short", () => {
    const well = createWell({
      holeSections: [LARGE_CASING, OPEN_HOLE],
      stringComponents: [createComponent("drillPipe", 9, 4, 100)],
    });

    expect(validateGeometry(well)).toMatchObject([{ code: "pipeLargerThanHole", section: OPEN_HOLE }]);
  });

  test("accepts a pipe that is larger than the liner and ends at its top", () => {
    const stringComponents = [
      createComponent("drillPipe", 3.5, 2.764, 5000),
      createComponent("drillPipe", 6.625, 5.965, 9000),
    ];

    expect(validateGeometry({ ...getSampleWell("Marlow 3").well, stringComponents })).toEqual([]);
  });
});

describe("findIntroducedClearanceError", () => {
  test("blocks a component that is too large for the hole", () => {
    const well = createWell();
    const component = createComponent("collar", 9, 3, 300);

    expect(findIntroducedClearanceError(well, addStringComponent(well, component))).toMatchObject({ component });
  });

  test("blocks a section that is too small for the string", () => {
    const well = createWell();
    const section = { ...OPEN_HOLE, innerDiameter: 4.75 };

    expect(findIntroducedClearanceError(well, replaceHoleSection(well, section, 1))).toMatchObject({ section });
  });

  test("blocks a new restriction below an existing one", () => {
    const well = createWell({
      holeSections: [CASING, { ...OPEN_HOLE, innerDiameter: 12.25 }],
      stringComponents: createString(9.5),
    });

    const editedWell = replaceHoleSection(well, OPEN_HOLE, 1);

    expect(findIntroducedClearanceError(well, editedWell)).toMatchObject({ section: OPEN_HOLE });
  });

  test.each([0, 1])("allows section %d to be corrected while the other is still too small", (sectionIndex) => {
    const well = createWell({ stringComponents: createString(9.5) });
    const section = { ...well.holeSections[sectionIndex], innerDiameter: 12.25 };

    expect(findIntroducedClearanceError(well, replaceHoleSection(well, section, sectionIndex))).toBeUndefined();
  });
});
