import { constantFrom, integer, option, pre, property, record } from "fast-check";
import { calculateHydraulics, fitPowerLaws, SURFACE_CASES } from "..";
import { assertProperty, unwrapResult } from "../../../test/assertions";
import { getSampleWell } from "../../../test/sample-wells";
import { convertWellToMetric, createDecimalArbitrary, wellArbitrary } from "../../../test/well-arbitraries";
import { convertQuantity } from "../../units";

const VERTICAL_WELL = getSampleWell("Redbank 14").well;

const FULL_INPUT = {
  flowRate: 420,
  rheology: { kind: "bingham", plasticViscosity: 18, yieldPoint: 16, reading3: 6 },
  nozzles: [{ count: 3, size: 14 }],
  surfaceCase: "case4",
  lotEmw: 14.2,
};

function calculateFigures(well, input) {
  return unwrapResult(calculateHydraulics(well, input));
}

test("gives hydrostatic pressures with no input", () => {
  const { atShoe, atBit } = calculateFigures(VERTICAL_WELL, {});

  expect(atShoe).toEqual({ tvd: 6500, hydrostaticPressure: expect.closeTo(10 * 0.052 * 6500) });
  expect(atBit).toEqual({ tvd: 10_000, hydrostaticPressure: expect.closeTo(10 * 0.052 * 10_000) });
});

test.each(["flowRate", "rheology", "nozzles"])("withholds standpipe pressure without %s", (inputName) => {
  expect(calculateFigures(VERTICAL_WELL, { ...FULL_INPUT, [inputName]: undefined }).standpipePressure).toBeUndefined();
});

test("sums every loss to standpipe pressure", () => {
  const { standpipePressure, surfaceLoss, stringFlows, bit, annularFlows } = calculateFigures(
    VERTICAL_WELL,
    FULL_INPUT,
  );

  expect(standpipePressure).toBeCloseTo(
    [...stringFlows, bit, ...annularFlows].reduce((total, { pressureLoss }) => total + pressureLoss, surfaceLoss),
  );
});

test("takes ECD at the shoe from the friction above the shoe and its TVD", () => {
  const { atShoe, annularFlows } = calculateFigures(getSampleWell("Coulee 7H").well, FULL_INPUT);

  expect(atShoe.ecd).toBeCloseTo(10.5 + annularFlows[0].pressureLoss / (0.052 * 8000), 9);
});

test("splits the friction of an interval that spans the shoe", () => {
  const { atShoe, annularFlows } = calculateFigures({ ...VERTICAL_WELL, shoeMd: 3250, shoeTvd: 3250 }, FULL_INPUT);

  expect(atShoe.annularLoss).toBeCloseTo(annularFlows[0].pressureLoss / 2, 9);
});

test("puts the bit at the end of a string that is shorter than bit depth", () => {
  const well = { ...VERTICAL_WELL, stringComponents: VERTICAL_WELL.stringComponents.slice(2) };

  expect(calculateFigures(well, FULL_INPUT).atBit.tvd).toBe(9000);
});

test("compares the leak-off density with ECD at the bit where that is higher", () => {
  const { leakOff, atBit } = calculateFigures(getSampleWell("Coulee 7H").well, FULL_INPUT);

  expect(leakOff).toMatchObject({ location: "bit", margin: 14.2 - atBit.ecd });
});

test("compares the leak-off density with ECD at the shoe above an enlarged hole", () => {
  const [casing, openHole] = VERTICAL_WELL.holeSections;
  const { leakOff, atShoe } = calculateFigures(
    { ...VERTICAL_WELL, holeSections: [casing, { ...openHole, innerDiameter: 12.25 }] },
    FULL_INPUT,
  );

  expect(leakOff).toMatchObject({ location: "shoe", margin: 14.2 - atShoe.ecd });
});

test("adds the booster's flow in the riser alone", () => {
  const { annularFlows, stringFlows } = calculateFigures(getSampleWell("Petrel Deep A-2").well, {
    flowRate: 800,
    boosterFlowRate: 300,
  });

  expect([...annularFlows, ...stringFlows].map(({ flowRate }) => flowRate)).toEqual([1100, ...Array(7).fill(800)]);
});

test.each([
  [{ flowRate: 0 }, "notPositive"],
  [{ boosterFlowRate: -1 }, "negative"],
  [{ nozzles: [{ count: 2.5, size: 12 }] }, "fractionalNozzleCount"],
  [{ nozzles: [{ count: 3, size: 0 }] }, "notPositive"],
  [{ rheology: { kind: "readings", reading600: 40, reading300: 66 } }, "reading600TooLow"],
])("refuses %j as %s", (overrides, code) => {
  expect(calculateHydraulics(VERTICAL_WELL, { ...FULL_INPUT, ...overrides })).toMatchObject({
    ok: false,
    errors: [{ code }],
  });
});

test("refuses a well whose geometry is incomplete", () => {
  expect(calculateHydraulics({ ...VERTICAL_WELL, stringComponents: [] }, FULL_INPUT)).toMatchObject({
    ok: false,
    errors: [{ code: "geometryIncomplete" }],
  });
});

/** Spans the whole range of each field. */
const inputArbitrary = record({
  flowRate: createDecimalArbitrary(0.1, 8400, 1),
  boosterFlowRate: integer({ min: 0, max: 1000 }),
  rheology: record({
    kind: constantFrom("bingham"),
    plasticViscosity: createDecimalArbitrary(0.5, 200, 1),
    yieldPoint: createDecimalArbitrary(0, 200, 1),
    reading3: option(createDecimalArbitrary(0.1, 100, 1), { nil: undefined }),
  }),
  nozzles: record({ count: integer({ min: 1, max: 20 }), size: integer({ min: 5, max: 48 }) }).map((group) => [group]),
  surfaceCase: constantFrom(...SURFACE_CASES),
});

function listFigures({ atShoe, atBit, bit, stringFlows, annularFlows, surfaceLoss, standpipePressure, flowArea }) {
  const flows = [...stringFlows, ...annularFlows];
  const pressures = [atShoe.hydrostaticPressure, atBit.hydrostaticPressure, surfaceLoss, standpipePressure];
  return [
    ...[...pressures, ...[bit, ...flows].map(({ pressureLoss }) => pressureLoss)].map((value) => [value, "pressure"]),
    ...flows.map(({ velocity }) => [velocity, "annularVelocity"]),
    [atShoe.ecd, "density"],
    [atBit.ecd, "density"],
    [flowArea, "area"],
    [bit.jetVelocity, "jetVelocity"],
    [bit.power, "power"],
    [bit.impactForce, "force"],
  ];
}

test("gives finite positive figures for every accepted input", () => {
  assertProperty(
    property(wellArbitrary, inputArbitrary, ({ well }, input) => {
      pre(fitPowerLaws(input.rheology, "field").ok);

      const figures = listFigures(calculateFigures(well, input));

      expect(figures.filter(([value]) => !(Number.isFinite(value) && value > 0))).toEqual([]);
    }),
  );
});

test("agrees between field and metric units within the 0.07% by which their hydrostatic constants differ", () => {
  const convertToMetric = (value, quantity) => convertQuantity(value, quantity, "field", "metric");
  assertProperty(
    property(wellArbitrary, inputArbitrary, ({ well }, input) => {
      pre(fitPowerLaws(input.rheology, "field").ok);
      const metricInput = {
        ...input,
        flowRate: convertToMetric(input.flowRate, "flowRate"),
        boosterFlowRate: convertToMetric(input.boosterFlowRate, "flowRate"),
        rheology: { ...input.rheology, yieldPoint: convertToMetric(input.rheology.yieldPoint, "yieldPoint") },
      };

      const metricValues = listFigures(calculateFigures(convertWellToMetric(well), metricInput)).map(
        ([value]) => value,
      );
      const relativeDifferences = listFigures(calculateFigures(well, input)).map(([value, quantity], index) =>
        Math.abs(metricValues[index] / convertToMetric(value, quantity) - 1),
      );

      expect(Math.max(...relativeDifferences)).toBeLessThan(0.0007);
    }),
  );
});
