import { convertDiameters, SIZE_KINDS } from "../size";
import { listStandardSizes } from "../standard-sizes";

const ALL_SIZES = listStandardSizes(SIZE_KINDS);

/** In lb/ft: steel of 0.2833 lb/in³ over 12 in. */
function calculatePlainEndWeight({ outerDiameter, innerDiameter }) {
  return (Math.PI / 4) * (outerDiameter ** 2 - innerDiameter ** 2) * 12 * 0.2833;
}

describe("the table", () => {
  // A nominal weight also counts couplings or upsets, and that of HWDP its tool joints.
  test.each([
    ["casing", 0.06],
    ["tubing", 0.07],
    ["drillPipe", 0.15],
    ["hwdp", 0.22],
    ["collar", 0.01],
  ])("each %s weight agrees with its wall thickness within a fraction of %d", (kind, tolerance) => {
    const deviations = listStandardSizes([kind]).map((size) =>
      Math.abs(size.nominalWeight / calculatePlainEndWeight(size) - 1),
    );

    expect(Math.max(...deviations)).toBeLessThan(tolerance);
  });

  test("has no size twice", () => {
    const keys = ALL_SIZES.map((size) =>
      [size.kind, size.outerDiameter ?? size.innerDiameter, size.nominalWeight].join(),
    );

    expect(keys).toEqual([...new Set(keys)]);
  });

  test("lists the requested kinds in the requested order", () => {
    const kinds = listStandardSizes(["collar", "casing"]).map(({ kind }) => kind);

    expect([...new Set(kinds)]).toEqual(["collar", "casing"]);
  });
});

describe("convertDiameters", () => {
  test("multiplies inches by exactly 25.4", () => {
    const diameters = convertDiameters({ unitSystem: "field", outerDiameter: 9.625, innerDiameter: 8.681 }, "metric");

    expect(diameters).toEqual({ outerDiameter: 244.475, innerDiameter: 220.4974 });
  });

  test("leaves a missing OD undefined", () => {
    expect(convertDiameters({ unitSystem: "metric", innerDiameter: 215.9 }, "field")).toStrictEqual({
      outerDiameter: undefined,
      innerDiameter: 8.5,
    });
  });

  test("leaves no floating-point residue on any standard size", () => {
    const diameters = ALL_SIZES.flatMap((size) => Object.values(convertDiameters(size, "metric")));

    // Four decimal places of an inch times 25.4 have at most five.
    expect(diameters.filter((diameter) => /\.\d{6}/.test(String(diameter)))).toEqual([]);
  });

  test("returns every standard size from metric units exactly", () => {
    const returnedDiameters = ALL_SIZES.map((size) =>
      convertDiameters({ ...convertDiameters(size, "metric"), unitSystem: "metric" }, "field"),
    );

    expect(returnedDiameters).toEqual(
      ALL_SIZES.map(({ outerDiameter, innerDiameter }) => ({ outerDiameter, innerDiameter })),
    );
  });
});
