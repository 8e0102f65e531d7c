import { SYSTEM_CONSTANTS, type DownholePressure } from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "../../../presentation/figures/figure";

export type DownholeFigures = Readonly<Record<"hydrostaticPressure" | "ecd", Figure>>;

const TVD_LABELS = { shoe: "Shoe TVD", bit: "Bit TVD" } as const;

/** `missingInputs` are those that the annular loss lacks. */
export function createDownholeFigures(
  location: keyof typeof TVD_LABELS,
  pressure: DownholePressure,
  mudWeight: Figure,
  missingInputs: readonly string[],
): DownholeFigures {
  const { createInput, createResult } = createFigureFactory(mudWeight.unitSystem);
  const { hydrostaticFactor } = SYSTEM_CONSTANTS[mudWeight.unitSystem];
  const tvd = createInput(TVD_LABELS[location], "length", pressure.tvd);
  const annularLoss = createResult({
    label: `Annulus loss above the ${location}`,
    quantity: "pressure",
    value: pressure.annularLoss,
    missingInputs,
  });
  return {
    hydrostaticPressure: createResult({
      label: `Hydrostatic at ${location}`,
      quantity: "pressure",
      value: pressure.hydrostaticPressure,
      formula: createFormula`${mudWeight} × ${hydrostaticFactor} × ${tvd}`,
    }),
    ecd: createResult({
      label: `ECD at ${location}`,
      quantity: "density",
      // It is read against a limit, so it is never shown lower than calculated.
      rounding: "up",
      value: pressure.ecd,
      formula: createFormula`${mudWeight} + ${annularLoss} ÷ (${hydrostaticFactor} × ${tvd})`,
    }),
  };
}
