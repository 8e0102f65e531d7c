import { interpolateCurve } from "../curve";
import { locateKillMud, type KillMudBoundaries } from "./flow-path";
import { calculateColumnPressure, calculateFluidColumn } from "./fluid-column";
import type { ForecastModel } from "./forecast-model";

/** Original mud fills the rest. On a subsea well, a depth of the returns above the BOP is in the choke line. */
export interface FluidBoundaries extends KillMudBoundaries {
  /** Both are 0 once the gas is out. */
  readonly gasTopMd: number;
  readonly gasBottomMd: number;
}

export interface ForecastSample extends FluidBoundaries {
  /** Counted from shut-in, through the surface line and both of the Driller's circulations. */
  readonly strokes: number;
  /** At kill rate. */
  readonly casingPressure: number;
  /** What holds the scheduled bottomhole pressure without choke line friction. */
  readonly shutInCasingPressure: number;
  /** What a fully open choke cannot take off. `shoePressure` and `bottomholePressure` include it. */
  readonly excessPressure: number;
  readonly shoePressure: number;
  readonly bottomholePressure: number;
  readonly returnsHydrostaticPressure: number;
  readonly openHoleHydrostaticPressure: number;
  readonly pitGain: number;
}

export function calculateForecastSample(model: ForecastModel, pumpedVolume: number): ForecastSample {
  const { well, flowPath, chokeLineFriction } = model;
  const column = calculateFluidColumn(model, pumpedVolume);
  const returnsHydrostaticPressure = calculateColumnPressure(model, column, flowPath.returns.volume, 0);
  const openHoleHydrostaticPressure = calculateColumnPressure(model, column, model.openHoleVolume, well.shoeTvd);
  const backPressure = column.bottomholePressure - returnsHydrostaticPressure;
  const excessPressure = Math.max(chokeLineFriction - backPressure, 0);
  const bottomholePressure = column.bottomholePressure + excessPressure;
  const { stringKillMudMd, returnsKillMudMd } = locateKillMud(flowPath, pumpedVolume - model.killMudArrival.rigFloor);

  return {
    strokes: pumpedVolume / model.outputPerStroke,
    casingPressure: Math.max(backPressure - chokeLineFriction, 0),
    shutInCasingPressure: Math.max(backPressure, 0),
    excessPressure,
    shoePressure: bottomholePressure - openHoleHydrostaticPressure,
    bottomholePressure,
    returnsHydrostaticPressure,
    openHoleHydrostaticPressure,
    pitGain: column.gasTop - column.gasBottom,
    stringKillMudMd,
    returnsKillMudMd,
    gasTopMd: interpolateCurve(flowPath.returns.mdCurve, column.gasTop),
    gasBottomMd: interpolateCurve(flowPath.returns.mdCurve, column.gasBottom),
  };
}

/** Returns the state at `strokes`, between two samples. Outside the samples it is that of the nearer end. */
export function interpolateForecastSample(samples: readonly ForecastSample[], strokes: number): ForecastSample {
  const endIndex = samples.findIndex((sample) => sample.strokes >= strokes);
  const adjacentSamples = endIndex < 0 ? samples.slice(-1) : samples.slice(Math.max(endIndex - 1, 0), endIndex + 1);
  const interpolateValue = (name: keyof ForecastSample): number =>
    interpolateCurve(
      adjacentSamples.map((sample) => ({ x: sample.strokes, y: sample[name] })),
      strokes,
    );

  return {
    strokes: interpolateValue("strokes"),
    casingPressure: interpolateValue("casingPressure"),
    shutInCasingPressure: interpolateValue("shutInCasingPressure"),
    excessPressure: interpolateValue("excessPressure"),
    shoePressure: interpolateValue("shoePressure"),
    bottomholePressure: interpolateValue("bottomholePressure"),
    returnsHydrostaticPressure: interpolateValue("returnsHydrostaticPressure"),
    openHoleHydrostaticPressure: interpolateValue("openHoleHydrostaticPressure"),
    pitGain: interpolateValue("pitGain"),
    stringKillMudMd: interpolateValue("stringKillMudMd"),
    returnsKillMudMd: interpolateValue("returnsKillMudMd"),
    gasTopMd: interpolateValue("gasTopMd"),
    gasBottomMd: interpolateValue("gasBottomMd"),
  };
}
