import { SIZE_KINDS } from "../size";
import { searchSizes } from "../size-search";
import { listStandardSizes } from "../standard-sizes";

const ALL_SIZES = listStandardSizes(SIZE_KINDS);

/** Returns each match as "casing 9.625 47". */
function searchStandardSizes(query, preferredKind) {
  return searchSizes(ALL_SIZES, query, preferredKind).map(({ kind, outerDiameter, innerDiameter, nominalWeight }) =>
    [kind, outerDiameter ?? innerDiameter, nominalWeight].join(" ").trim(),
  );
}

describe("standard sizes", () => {
  test.each([
    ...["9 5/8", "9-5/8", "9⅝", "9 ⅝", "9.5/8", "95/8", "9,625", "9.625", " 9.625 ", "9.63", "٩٫٦٢٥"],
    ...["244.5", "244,5", "244.48", "244.475", "245", "244.5mm"],
    ...['9 5/8"', "9 5/8”", "9-5/8''", "9 5/8 in", "9.625 inch", "9 5/8 casing", "CSG 9.625", "OD 9⅝"],
  ])("%s finds every weight of 9 5/8 in casing and nothing else", (query) => {
    const expectedSizes = [36, 40, 43.5, 47, 53.5, 58.4, 61.1].map((weight) => `casing 9.625 ${weight}`);

    expect(searchStandardSizes(query)).toEqual(expectedSizes);
  });

  test.each([
    ["9 5/8 47", "casing 9.625 47"],
    ['9-5/8" 47# casing', "casing 9.625 47"],
    ["47 lb/ft 9 5/8", "casing 9.625 47"],
    ["9.625/47", "casing 9.625 47"],
    ["244,5 mm 69,9 kg/m", "casing 9.625 47"],
    ["ID 8.681", "casing 9.625 47"],
    ["5in DP 19.5ppf", "drillPipe 5 19.5"],
    ["5 9/16", "drillPipe 5.5625 22.2"],
    ["heavy weight 4 1/2", "hwdp 4.5 41"],
    ["6 1/2 x 2 13/16 DC", "collar 6.5 91.6"],
    ["12¼ bit", "bit 12.25"],
    ["311 hole", "bit 12.25"],
  ])("%s finds only %s", (query, expectedSize) => {
    expect(searchStandardSizes(query)).toEqual([expectedSize]);
  });

  test.each(["9 5/8 in casing 47 lb/ft", "9.625 47", "244.5 mm 69.9"])(
    "keeps the size among the matches after each keystroke of %s",
    (query) => {
      const partialQueries = [...query].map((_, index) => query.slice(0, index + 1));

      expect(partialQueries.filter((text) => !searchStandardSizes(text).includes("casing 9.625 47"))).toEqual([]);
    },
  );

  test.each(["13 5/8", "9 9/8", "9 5/8 tubing", "9 5/8 99", "packer"])("%s finds nothing", (query) => {
    expect(searchStandardSizes(query)).toEqual([]);
  });

  test("lists a match of the ID after those of the OD", () => {
    expect(searchStandardSizes("7 5/8").slice(-2)).toEqual(["casing 7.625 39", "casing 8.625 44"]);
  });

  test.each(["drillPipe", "hwdp", "collar", "casing", "tubing"])("lists %s first when it is preferred", (kind) => {
    expect(searchSizes(ALL_SIZES, "4 1/2", kind)[0]).toMatchObject({ kind, outerDiameter: 4.5 });
  });
});

describe("saved capacities", () => {
  const CAPACITIES = [
    { label: "5in DP", unitSystem: "field", innerDiameter: 4.276 },
    { label: "Føringsrør", unitSystem: "metric", outerDiameter: 244.5, innerDiameter: 220.5 },
    { label: "13-3/8 (surface)", unitSystem: "field", innerDiameter: 12.415 },
  ];

  test.each([
    ["dp", "5in DP"],
    ['5"', "5in DP"],
    ["108.6", "5in DP"],
    ["FØR", "Føringsrør"],
    ["9 5/8", "Føringsrør"],
    ["13.375 surf", "13-3/8 (surface)"],
  ])("%s finds only %s", (query, expectedLabel) => {
    expect(searchSizes(CAPACITIES, query).map(({ label }) => label)).toEqual([expectedLabel]);
  });

  test("a blank query keeps every size in its order", () => {
    expect(searchSizes(CAPACITIES, " ")).toEqual(CAPACITIES);
  });
});
