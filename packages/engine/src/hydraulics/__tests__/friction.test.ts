import { calculateFriction } from "..";
import { UNITS } from "../../units";

const PIPE = { boreDiameter: 4, coreDiameter: 0 };
const ANNULUS = { boreDiameter: 8.5, coreDiameter: 5 };
const SLOW_FLOW = { flowRate: 20, mudWeight: 10 };
const SI_FLOW_RATE = SLOW_FLOW.flowRate * UNITS.gallonPerMinute.siFactor;
const INCH = UNITS.inch.siFactor;
/** 0.5 poise, which is 0.05 Pa·s. */
const NEWTONIAN_FLUID = { flowIndex: 1, consistencyIndex: 0.5 };
/** 20 dyn·sⁿ/cm², which is 2 Pa·sⁿ. */
const THINNING_FLUID = { flowIndex: 0.4, consistencyIndex: 20 };

/** The published constants have three or four digits, which is within the 0.5% that this allows. */
function expectSiGradient({ gradient }, expectedGradient) {
  expect((gradient * UNITS.psi.siFactor) / UNITS.foot.siFactor / expectedGradient).toBeCloseTo(1, 2);
}

test("gives Hagen-Poiseuille flow for a Newtonian fluid in a pipe", () => {
  const expectedGradient = (128 * 0.05 * SI_FLOW_RATE) / (Math.PI * (4 * INCH) ** 4);

  expectSiGradient(calculateFriction(PIPE, SLOW_FLOW, NEWTONIAN_FLUID), expectedGradient);
});

test("gives the exact laminar flow of a Newtonian fluid in a concentric annulus", () => {
  const [outerRadius, innerRadius] = [4.25 * INCH, 2.5 * INCH];
  const shapeFactor =
    outerRadius ** 4 -
    innerRadius ** 4 -
    (outerRadius ** 2 - innerRadius ** 2) ** 2 / Math.log(outerRadius / innerRadius);

  expectSiGradient(
    calculateFriction(ANNULUS, SLOW_FLOW, NEWTONIAN_FLUID),
    (8 * 0.05 * SI_FLOW_RATE) / (Math.PI * shapeFactor),
  );
});

test("gives the exact laminar flow of a power law fluid in a pipe", () => {
  const radius = 2 * INCH;
  const wallShearRate = ((3 + 1 / 0.4) * SI_FLOW_RATE) / (Math.PI * radius ** 3);
  const wallStress = 2 * wallShearRate ** 0.4;

  expectSiGradient(calculateFriction(PIPE, SLOW_FLOW, THINNING_FLUID), (2 * wallStress) / radius);
});

test("gives the exact laminar flow of a power law fluid in the slot that approximates an annulus", () => {
  const [slotHeight, slotWidth] = [1.75 * INCH, Math.PI * 6.75 * INCH];
  const wallShearRate = (2 * (2 + 1 / 0.4) * SI_FLOW_RATE) / (slotWidth * slotHeight ** 2);
  const wallStress = 2 * wallShearRate ** 0.4;

  expectSiGradient(calculateFriction(ANNULUS, SLOW_FLOW, THINNING_FLUID), (2 * wallStress) / slotHeight);
});

test.each([PIPE, ANNULUS])(
  "is within 1% of the Blasius friction factor in turbulent Newtonian flow: %j",
  (crossSection) => {
    const { frictionFactor, reynoldsNumber } = calculateFriction(
      crossSection,
      { flowRate: 1500, mudWeight: 10 },
      NEWTONIAN_FLUID,
    );

    expect(Math.abs(frictionFactor / (0.0791 / reynoldsNumber ** 0.25) - 1)).toBeLessThan(0.01);
  },
);

/** Re = 928 * (0.408 * flowRate / 4²) * 4 in * 10 ppg / 50 cP. */
function calculatePipeFriction(reynoldsNumber) {
  const flowRate = (reynoldsNumber * 50 * 4) / (928 * 0.408 * 10);
  return calculateFriction(PIPE, { flowRate, mudWeight: 10 }, NEWTONIAN_FLUID);
}

test.each([
  [2099, "laminar"],
  [2101, "transitional"],
  [2899, "transitional"],
  [2901, "turbulent"],
])("classifies Newtonian flow at Re %d as %s", (reynoldsNumber, expectedRegime) => {
  expect(calculatePipeFriction(reynoldsNumber).regime).toBe(expectedRegime);
});

test.each([2100, 2900])("has a continuous friction factor at the regime limit of Re %d", (limit) => {
  expect(calculatePipeFriction(limit - 0.01).frictionFactor).toBeCloseTo(
    calculatePipeFriction(limit + 0.01).frictionFactor,
    6,
  );
});
