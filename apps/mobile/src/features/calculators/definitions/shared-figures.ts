import {
  calculateAnnularCapacity,
  calculateGradient,
  calculateHydrostaticPressure,
  calculateMaasp,
  SYSTEM_CONSTANTS,
} from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "../../../presentation/figures/figure";
import { createMaaspFigure } from "../../../presentation/figures/well-control-figures";
import { calculateIfComplete } from "../calculator";

export function calculateMaaspFigure(terms: Readonly<Record<"lotEmw" | "mudWeight" | "shoeTvd", Figure>>): Figure {
  const { lotEmw, mudWeight, shoeTvd } = terms;
  const { unitSystem } = lotEmw;
  const input = { lotEmw: lotEmw.value, mudWeight: mudWeight.value, shoeTvd: shoeTvd.value, unitSystem };
  return createMaaspFigure(calculateIfComplete(calculateMaasp, input), terms);
}

export function calculateHydrostaticFigure(label: string, density: Figure, tvd: Figure): Figure {
  const { unitSystem } = density;
  return createFigureFactory(unitSystem).createResult({
    label,
    quantity: "pressure",
    value: calculateIfComplete(calculateHydrostaticPressure, { density: density.value, tvd: tvd.value, unitSystem }),
    formula: createFormula`${density} × ${SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor} × ${tvd}`,
  });
}

export function calculateGradientFigure(label: string, density: Figure): Figure {
  const { unitSystem } = density;
  return createFigureFactory(unitSystem).createResult({
    label,
    quantity: "gradient",
    value: calculateIfComplete(calculateGradient, { density: density.value, unitSystem }),
    formula: createFormula`${density} × ${SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor}`,
  });
}

/** Returns the pressure and the gradient that the shoe withstands. As limits, both round down. */
export function listShoeStrengthFigures(lotEmw: Figure, shoeTvd: Figure): Figure[] {
  return [
    { ...calculateHydrostaticFigure("Leak-off pressure", lotEmw, shoeTvd), rounding: "down" },
    { ...calculateGradientFigure("Gradient to the shoe", lotEmw), rounding: "down" },
  ];
}

export function calculateAnnularCapacityFigure(label: string, holeDiameter: Figure, outerDiameter: Figure): Figure {
  const { unitSystem } = holeDiameter;
  const input = { holeDiameter: holeDiameter.value, outerDiameter: outerDiameter.value, unitSystem };
  return createFigureFactory(unitSystem).createResult({
    label,
    quantity: "capacity",
    value: calculateIfComplete(calculateAnnularCapacity, input),
    formula: createFormula`(${holeDiameter}² − ${outerDiameter}²) ÷ ${SYSTEM_CONSTANTS[unitSystem].capacityDivisor}`,
  });
}
