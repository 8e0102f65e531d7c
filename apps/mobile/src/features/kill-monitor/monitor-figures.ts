import { selectMaaspName, type KillProgress, type PumpState } from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure, type Formula } from "../../presentation/figures/figure";
import type { SheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import type { KillMonitor } from "./use-kill-monitor";

function createPressureFormula(figures: SheetFigures, progress: KillProgress, strokes: number): Formula | undefined {
  const { inputs, pressures, subsea } = figures;
  const { phase, pressureCurve: [start, end] = [] } = progress.step;
  if (phase === "holdFcp" || phase === "flowCheck") return pressures.fcp.formula;
  if (phase === "holdCasingPressure") {
    // The choke cannot take off more than SIDPP.
    const friction =
      progress.scheduledPressure === 0
        ? { ...inputs.sidpp, label: "Choke line friction, up to SIDPP" }
        : inputs.chokeLineFriction;
    return subsea ? createFormula`${inputs.sidpp} − ${friction}` : createFormula`${inputs.sidpp}`;
  }
  if (!start || !end) return pressures.icp.formula;

  const { createInput } = createFigureFactory(inputs.sidpp.unitSystem);
  const startPressure = createInput("Last step", "pressure", start.y);
  const endPressure = createInput("Next step", "pressure", end.y);
  const pumpedStrokes = createInput("Strokes since last step", "strokes", strokes - start.x);
  const stepStrokes = createInput("Strokes between steps", "strokes", end.x - start.x);
  return createFormula`${startPressure} + (${endPressure} − ${startPressure}) × ${pumpedStrokes} ÷ ${stepStrokes}`;
}

export function createScheduledPressureFigure(figures: SheetFigures, progress: KillProgress, strokes: number): Figure {
  return createFigureFactory(figures.inputs.sidpp.unitSystem).createResult({
    label: progress.step.phase === "holdCasingPressure" ? "Hold casing pressure" : "Scheduled drill pipe pressure",
    quantity: "pressure",
    value: progress.scheduledPressure,
    formula: createPressureFormula(figures, progress, strokes),
  });
}

export function selectMaaspFigure({ plan, figures }: KillMonitor, pumpState: PumpState): Figure {
  const { pressures, subsea } = figures;
  return { ...pressures, ...subsea }[selectMaaspName(plan, pumpState)] ?? pressures.maasp;
}
