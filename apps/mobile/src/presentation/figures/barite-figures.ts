import { BARITE_CONSTANTS, calculateSackCount, SYSTEM_UNITS, type WeightUp } from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "./figure";

export type BariteFigures = Readonly<Record<"mass" | "sacks" | "volumeGain", Figure>>;

type BariteTerms = Readonly<Record<"mudVolume" | "mudWeight" | "targetMudWeight" | "bariteDensity", Figure>>;

export function createBariteFigures(
  weightUp: WeightUp | undefined,
  { mudVolume, mudWeight, targetMudWeight, bariteDensity }: BariteTerms,
): BariteFigures {
  const { unitSystem } = mudVolume;
  const { createResult } = createFigureFactory(unitSystem);
  const { massFactor, sackMass } = BARITE_CONSTANTS[unitSystem];
  const volumeGain = createResult({
    label: "Volume gain",
    quantity: "volume",
    value: weightUp?.volumeGain,
    formula: createFormula`${mudVolume} × (${targetMudWeight} − ${mudWeight}) ÷ (${bariteDensity} − ${targetMudWeight})`,
  });
  const massFormula = createFormula`${volumeGain} × ${bariteDensity}`;
  const mass = createResult({
    label: "Barite",
    quantity: "mass",
    value: weightUp?.bariteMass,
    formula: massFactor === 1 ? massFormula : createFormula`${massFormula} × ${massFactor}`,
  });
  const sacks = createResult({
    label: `Sacks of ${sackMass} ${SYSTEM_UNITS[unitSystem].mass.symbol}`,
    quantity: "count",
    rounding: "up",
    value: weightUp && calculateSackCount(weightUp.bariteMass, unitSystem),
    formula: createFormula`${mass} ÷ ${sackMass}`,
  });
  return { mass, sacks, volumeGain };
}
