import { property, shuffledSubarray } from "fast-check";
import { addStringComponent, removeStringComponent, replaceStringComponent, suggestStringComponent } from "..";
import { assertProperty } from "../../../test/assertions";
import { createComponent, createWell } from "../../../test/well-builders";

const BHA = createComponent("bha", 6.75, 3, 100);
const COLLARS = createComponent("collar", 6.5, 2.8125, 400);
const HWDP = createComponent("hwdp", 5, 3, 500);
const SMALL_PIPE = createComponent("drillPipe", 3.5, 2.764, 3000);
const LARGE_PIPE = createComponent("drillPipe", 5, 4.276, 6000);

describe("editing the string", () => {
  test("gives the same string whatever order the components are added in", () => {
    const expectedComponents = [BHA, COLLARS, HWDP, SMALL_PIPE, LARGE_PIPE];

    assertProperty(
      property(shuffledSubarray(expectedComponents, { minLength: expectedComponents.length }), (components) => {
        const well = components.reduce(addStringComponent, createWell({ stringComponents: [] }));

        expect(well.stringComponents).toEqual(expectedComponents);
      }),
    );
  });

  test("keeps an order that the user chose when a component is added", () => {
    const well = createWell({ stringComponents: [LARGE_PIPE, HWDP] });

    expect(addStringComponent(well, BHA).stringComponents).toEqual([BHA, LARGE_PIPE, HWDP]);
  });

  test("replaces a component at its index", () => {
    const well = createWell({ stringComponents: [COLLARS, HWDP, LARGE_PIPE] });

    expect(replaceStringComponent(well, SMALL_PIPE, 1, 1).stringComponents).toEqual([COLLARS, SMALL_PIPE, LARGE_PIPE]);
  });

  test.each([
    [0, [HWDP, COLLARS, LARGE_PIPE]],
    [2, [COLLARS, LARGE_PIPE, HWDP]],
  ])("moves a component to index %d", (targetIndex, expectedComponents) => {
    const well = createWell({ stringComponents: [COLLARS, HWDP, LARGE_PIPE] });

    expect(replaceStringComponent(well, HWDP, 1, targetIndex).stringComponents).toEqual(expectedComponents);
  });

  test("removes a component", () => {
    const well = createWell({ stringComponents: [COLLARS, LARGE_PIPE] });

    expect(removeStringComponent(well, 0).stringComponents).toEqual([LARGE_PIPE]);
  });
});

describe("suggestStringComponent", () => {
  test("suggests drill pipe for the length that remains to the bit", () => {
    expect(suggestStringComponent(createWell({ stringComponents: [COLLARS] }))).toEqual({
      kind: "drillPipe",
      length: 9600,
    });
  });

  test("suggests a missing kind without a length once the string reaches the bit", () => {
    expect(suggestStringComponent(createWell())).toEqual({ kind: "collar" });
  });
});
