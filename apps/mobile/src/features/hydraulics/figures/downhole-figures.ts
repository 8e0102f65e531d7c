import { SYSTEM_CONSTANTS, type DownholePressure, type WellModel } from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "../../../presentation/figures/figure";

const TVD_LABELS = { shoe: "Shoe TVD", bit: "Bit TVD" } as const;

type DownholeLocation = keyof typeof TVD_LABELS;

export function createHydrostaticFigure(
  location: DownholeLocation,
  pressure: DownholePressure,
  well: WellModel,
): Figure {
  const { createInput, createResult } = createFigureFactory(well.unitSystem);
  const mudWeight = createInput("Mud weight", "density", well.mudWeight);
  const tvd = createInput(TVD_LABELS[location], "length", pressure.tvd);
  return createResult({
    label: `Hydrostatic at ${location}`,
    quantity: "pressure",
    value: pressure.hydrostaticPressure,
    formula: createFormula`${mudWeight} × ${SYSTEM_CONSTANTS[well.unitSystem].hydrostaticFactor} × ${tvd}`,
  });
}

/** `missingInputs` are those that the annular loss lacks. */
export function createEcdFigure(
  location: DownholeLocation,
  pressure: DownholePressure,
  mudWeight: Figure,
  missingInputs: readonly string[],
): Figure {
  const { createInput, createResult } = createFigureFactory(mudWeight.unitSystem);
  const { hydrostaticFactor } = SYSTEM_CONSTANTS[mudWeight.unitSystem];
  const tvd = createInput(TVD_LABELS[location], "length", pressure.tvd);
  const annularLoss = createResult({
    label: `Annulus loss above the ${location}`,
    quantity: "pressure",
    value: pressure.annularLoss,
    missingInputs,
  });
  return createResult({
    label: `ECD at ${location}`,
    quantity: "density",
    // It is read against a limit, so it is never shown lower than calculated.
    rounding: "up",
    value: pressure.ecd,
    formula: createFormula`${mudWeight} + ${annularLoss} ÷ (${hydrostaticFactor} × ${tvd})`,
  });
}
