import { nat, property } from "fast-check";
import { calculateWellVolumes, clipIntervals } from "..";
import { assertProperty, unwrapResult } from "../../../test/assertions";
import { getSampleWell } from "../../../test/sample-wells";
import {
  convertWellToMetric,
  createDecimalArbitrary,
  createWellArbitrary,
  linerWellArbitrary,
  wellArbitrary,
} from "../../../test/well-arbitraries";
import { createComponent, createSection, createSubseaWell, createWell } from "../../../test/well-builders";

const VOLUME_NAMES = ["annularVolume", "stringVolume", "metalDisplacement", "totalVolume"];

function calculateVolumes(well) {
  return unwrapResult(calculateWellVolumes(well));
}

function listIntervalDimensions(well) {
  return calculateVolumes(well).annularIntervals.map(({ topMd, bottomMd, section, component }) => [
    topMd,
    bottomMd,
    section.innerDiameter,
    component.outerDiameter,
  ]);
}

function expectSameVolumes(actualWell, expectedWell) {
  const [actual, expected] = [actualWell, expectedWell].map(calculateVolumes);
  for (const name of VOLUME_NAMES) expect(actual[name]).toBeCloseTo(expected[name], 8);
}

describe("calculateWellVolumes", () => {
  test("sums capacity times length for the string, the annulus and the metal", () => {
    expect(calculateVolumes(createWell())).toMatchObject({
      stringVolume: expect.closeTo((4.276 ** 2 * 10_000) / 1029.4, 9),
      annularVolume: expect.closeTo(((8.681 ** 2 - 25) * 6000 + (8.5 ** 2 - 25) * 4000) / 1029.4, 9),
      metalDisplacement: expect.closeTo(((25 - 4.276 ** 2) * 10_000) / 1029.4, 9),
    });
  });

  test("splits the annulus at every boundary, with the liner as the wall of its lap", () => {
    expect(listIntervalDimensions(getSampleWell("Marlow 3").well)).toEqual([
      [0, 8500, 8.535, 5],
      [8500, 9000, 8.535, 3.5],
      [9000, 9500, 6.184, 3.5],
      [9500, 12_500, 6.184, 3.5],
      [12_500, 13_400, 6, 3.5],
      [13_400, 14_000, 6, 4.75],
    ]);
  });

  test("takes casing as the wall where a narrower open hole overlaps it", () => {
    const holeSections = [createSection("openHole", 8.5, 0, 10_000), createSection("casing", 8.681, 0, 6000)];

    expectSameVolumes(createWell({ holeSections }), createWell());
  });

  test("takes the riser as the wall where casing is entered from the rig floor", () => {
    const [riser, casing, openHole] = createSubseaWell().holeSections;
    const well = createSubseaWell({ holeSections: [{ ...casing, topMd: 0 }, riser, openHole] });

    expect(listIntervalDimensions(well)[0]).toEqual([0, 2000, 19.5, 5]);
  });

  test("creates no interval from floating-point error in the string's length", () => {
    const well = createWell({
      mdBit: 2718.6,
      holeSections: [createSection("openHole", 8.5, 0, 2718.6)],
      stringComponents: [createComponent("collar", 6.5, 2.8125, 180.3), createComponent("drillPipe", 5, 4.276, 2538.3)],
    });

    const { annularIntervals, belowBitIntervals } = calculateVolumes(well);

    expect([...annularIntervals, ...belowBitIntervals]).toHaveLength(2);
  });
});

describe("a string that ends above the bottom of the hole", () => {
  const volumes = calculateVolumes(createWell({ stringComponents: [createComponent("drillPipe", 5, 4.276, 9000)] }));

  test("hangs from the rig floor, and has no annulus below it", () => {
    expect(volumes.annularIntervals).toMatchObject([{ topMd: 0 }, { bottomMd: 9000 }]);
  });

  test("has the hole below it in the total volume", () => {
    const belowBitVolume = (8.5 ** 2 * 1000) / 1029.4;

    expect(volumes.totalVolume).toBeCloseTo(volumes.stringVolume + volumes.annularVolume + belowBitVolume, 9);
  });
});

test("clipIntervals keeps the part of each interval that is inside the range", () => {
  const intervals = [
    { topMd: 0, bottomMd: 100, length: 100, capacity: 2, volume: 200 },
    { topMd: 100, bottomMd: 200, length: 100, capacity: 1, volume: 100 },
  ];

  expect(clipIntervals(intervals, { topMd: 60, bottomMd: 100 })).toEqual([
    { topMd: 60, bottomMd: 100, length: 40, capacity: 2, volume: 80 },
  ]);
});

describe("properties of the volumes", () => {
  const fractionArbitrary = createDecimalArbitrary(0.05, 0.95, 2);

  test("splitting a hole section changes no volume", () => {
    assertProperty(
      property(wellArbitrary, nat(), fractionArbitrary, ({ well }, index, fraction) => {
        const splitSection = well.holeSections[index % well.holeSections.length];
        const splitMd = splitSection.topMd + (splitSection.bottomMd - splitSection.topMd) * fraction;
        const parts = [
          { ...splitSection, bottomMd: splitMd },
          { ...splitSection, topMd: splitMd },
        ];
        const holeSections = well.holeSections.flatMap((section) => (section === splitSection ? parts : section));

        expectSameVolumes({ ...well, holeSections }, well);
      }),
    );
  });

  test("splitting every string component changes no volume", () => {
    assertProperty(
      property(wellArbitrary, fractionArbitrary, ({ well }, fraction) => {
        const stringComponents = well.stringComponents.flatMap((component) =>
          [fraction, 1 - fraction].map((share) => ({ ...component, length: component.length * share })),
        );

        expectSameVolumes({ ...well, stringComponents }, well);
      }),
    );
  });

  test("the order of overlapping sections changes no volume", () => {
    assertProperty(
      property(linerWellArbitrary, ({ well }) => {
        expectSameVolumes({ ...well, holeSections: [...well.holeSections].reverse() }, well);
      }),
    );
  });

  test("the fluid and the metal together fill the hole", () => {
    assertProperty(
      property(createWellArbitrary({ hasLiner: false }), ({ well }) => {
        const holeVolume = well.holeSections.reduce(
          (total, { innerDiameter, topMd, bottomMd }) => total + (innerDiameter ** 2 * (bottomMd - topMd)) / 1029.4,
          0,
        );

        const { totalVolume, metalDisplacement } = calculateVolumes(well);

        expect(totalVolume + metalDisplacement).toBeCloseTo(holeVolume, 8);
      }),
    );
  });

  test("field and metric volumes differ only by the rounding of 1029.4", () => {
    const exactDivisor = (42 * 231) / (12 * (Math.PI / 4));

    assertProperty(
      property(wellArbitrary, ({ well }) => {
        const [fieldVolumes, metricVolumes] = [well, convertWellToMetric(well)].map(calculateVolumes);

        for (const name of VOLUME_NAMES) {
          expect(metricVolumes[name] / 0.158987294928 / fieldVolumes[name]).toBeCloseTo(1029.4 / exactDivisor, 9);
        }
      }),
    );
  });
});
