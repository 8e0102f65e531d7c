import { convertQuantity, type UnitSystem } from "../units";
import type { FieldFlow } from "./field-flow";

/** The standard sets of standpipe, hose, swivel and kelly, from the narrowest. */
export const SURFACE_CASES = ["case1", "case2", "case3", "case4"] as const;
export type SurfaceCase = (typeof SURFACE_CASES)[number];

/** From API RP 13D, quoted second-hand. */
export const SURFACE_COEFFICIENTS: Readonly<Record<SurfaceCase, number>> = {
  case1: 1,
  case2: 0.36,
  case3: 0.22,
  case4: 0.15,
};

export const SURFACE_LOSS_EXPONENT = 1.86;

/** Returns coefficient * mudWeight * (flowRate / 100) ** 1.86 psi, in `unitSystem` units. */
export function calculateSurfaceLoss(
  surfaceCase: SurfaceCase,
  { flowRate, mudWeight }: FieldFlow,
  unitSystem: UnitSystem,
): number {
  const loss = SURFACE_COEFFICIENTS[surfaceCase] * mudWeight * (flowRate / 100) ** SURFACE_LOSS_EXPONENT;
  return convertQuantity(loss, "pressure", "field", unitSystem);
}
