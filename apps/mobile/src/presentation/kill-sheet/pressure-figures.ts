import { SEAWATER_DENSITY, SYSTEM_CONSTANTS } from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "../figures/figure";
import { createFcpFigure, createIcpFigure, createKmwFigure, createMaaspFigure } from "../figures/well-control-figures";
import type { InputFigures } from "./input-figures";
import type { SheetData } from "./sheet-data";

export type PressureFigures = Readonly<
  Record<"kmw" | "icp" | "fcp" | "maasp" | "maaspAfter" | "maaspMargin" | "formationPressure", Figure>
>;

export type SubseaFigures = Readonly<
  Record<"adjustedMaasp" | "adjustedMaaspAfter" | "killRateCasingPressure" | "riserMargin", Figure>
>;

export function createPressureFigures({ well, results }: SheetData, inputs: InputFigures): PressureFigures {
  const { createResult } = createFigureFactory(well.unitSystem);
  const { mudWeight, tvdBit, sidpp, sicp } = inputs;
  const kmw = createKmwFigure(results.kmw, inputs);
  const maasp = createMaaspFigure(results.maasp, inputs);
  return {
    kmw,
    icp: createIcpFigure(results.icp, inputs),
    fcp: createFcpFigure(results.fcp, { ...inputs, kmw }),
    maasp,
    maaspAfter: { ...createMaaspFigure(results.maaspAfter, { ...inputs, mudWeight: kmw }), label: "MAASP after kill" },
    maaspMargin: createResult({
      label: "Margin to MAASP",
      quantity: "pressure",
      rounding: "down",
      value: results.maaspMargin,
      formula: createFormula`${maasp} − ${sicp}`,
    }),
    formationPressure: createResult({
      label: "Formation pressure",
      quantity: "pressure",
      value: results.formationPressure,
      formula: createFormula`${mudWeight} × ${SYSTEM_CONSTANTS[well.unitSystem].hydrostaticFactor} × ${tvdBit} + ${sidpp}`,
    }),
  };
}

export function createSubseaFigures(
  { well, results }: SheetData,
  inputs: InputFigures,
  { kmw, maasp, maaspAfter }: PressureFigures,
): SubseaFigures {
  const { createInput, createResult } = createFigureFactory(well.unitSystem);
  const { chokeLineFriction, mudWeight, sicp, airGap, waterDepth, tvdBit } = inputs;
  const seawater = createInput("Seawater density", "density", SEAWATER_DENSITY[well.unitSystem]);
  // The choke cannot take off more than SICP.
  const compensatedFriction =
    results.killRateCasingPressure === 0 ? { ...sicp, label: "Choke line friction, up to SICP" } : chokeLineFriction;
  return {
    adjustedMaasp: createResult({
      label: "Adjusted MAASP",
      quantity: "pressure",
      rounding: "down",
      value: results.adjustedMaasp,
      formula: createFormula`${maasp} − ${chokeLineFriction}`,
    }),
    adjustedMaaspAfter: createResult({
      label: "Adjusted MAASP after kill",
      quantity: "pressure",
      rounding: "down",
      value: results.adjustedMaaspAfter,
      formula: createFormula`${maaspAfter} − ${chokeLineFriction} × ${kmw} ÷ ${mudWeight}`,
    }),
    killRateCasingPressure: createResult({
      label: "Casing pressure at kill rate",
      quantity: "pressure",
      value: results.killRateCasingPressure,
      formula: createFormula`${sicp} − ${compensatedFriction}`,
    }),
    riserMargin: createResult({
      label: "Riser margin",
      quantity: "density",
      rounding: "up",
      value: results.riserMargin,
      formula: createFormula`((${airGap} + ${waterDepth}) × ${mudWeight} − ${waterDepth} × ${seawater}) ÷ (${tvdBit} − ${airGap} − ${waterDepth})`,
    }),
  };
}
