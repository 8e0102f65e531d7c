import { calculateEquivalentDensity } from "../hydrostatics";
import { roundToStep, SYSTEM_CONSTANTS, type UnitSystem } from "../units";
import type { WellModel } from "../well-model";

interface LeakOffPressureInput {
  readonly testPressure: number;
  readonly testMudWeight: number;
  readonly shoeTvd: number;
  readonly unitSystem: UnitSystem;
}

/** A leak-off or formation integrity test, as the crew recorded it. */
export type LeakOffTest =
  | { readonly kind: "density"; readonly lotEmw: number }
  | { readonly kind: "pressure"; readonly testPressure: number; readonly testMudWeight: number };

interface TestedWell extends WellModel {
  readonly leakOffTest?: LeakOffTest;
}

/** Returns testMudWeight + testPressure / (hydrostaticFactor * shoeTvd). Values are in `unitSystem` units. */
export function calculateExactLeakOffDensity({
  testPressure,
  testMudWeight,
  shoeTvd,
  unitSystem,
}: LeakOffPressureInput): number {
  return testMudWeight + calculateEquivalentDensity({ pressure: testPressure, tvd: shoeTvd, unitSystem });
}

/** Returns the leak-off density rounded down to 0.1 ppg or 10 kg/m³. */
export function calculateLeakOffDensity(input: LeakOffPressureInput): number {
  return roundToStep(calculateExactLeakOffDensity(input), SYSTEM_CONSTANTS[input.unitSystem].densityStep, "down");
}

/** Returns the equivalent mud weight of the well's test, if it has one. A density that was entered is not rounded. */
export function resolveLotEmw({ leakOffTest: test, shoeTvd, unitSystem }: TestedWell): number | undefined {
  if (!test) return undefined;
  return test.kind === "density" ? test.lotEmw : calculateLeakOffDensity({ ...test, shoeTvd, unitSystem });
}
