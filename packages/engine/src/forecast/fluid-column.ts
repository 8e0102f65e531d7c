import { interpolateCurve } from "../curve";
import type { ForecastModel } from "./forecast-model";

/** The returns from the bit upward: kill mud, original mud, gas, and original mud again. */
interface FluidColumn {
  /** What the schedule holds. */
  readonly bottomholePressure: number;
  /** Each boundary is the volume of the returns below it. */
  readonly killMudTop: number;
  readonly gasBottom: number;
  readonly gasTop: number;
  readonly gasGradient: number;
}

/** Returns the scheduled drill pipe pressure, less the string's friction, plus the string's hydrostatic pressure. */
function calculateBottomholePressure(model: ForecastModel, pumpedVolume: number): number {
  const { well, flowPath, killMudArrival, mudGradient, killMudGradient, scrPressure, fcp } = model;
  if (pumpedVolume >= killMudArrival.bit) return killMudGradient * well.tvdBit;
  if (model.method === "drillers") return model.formationPressure;

  const killMudVolume = pumpedVolume - killMudArrival.rigFloor;
  const md = interpolateCurve(flowPath.string.mdCurve, killMudVolume);
  const tvd = interpolateCurve(flowPath.string.tvdCurve, killMudVolume);
  const drillPipePressure = interpolateCurve(model.leadingPressureCurve, killMudVolume / flowPath.string.volume);
  const friction = scrPressure + ((fcp - scrPressure) * md) / well.mdBit;
  return drillPipePressure - friction + killMudGradient * tvd + mudGradient * (well.tvdBit - tvd);
}

/**
 * Solves Boyle's law, with the pressure at the top of the gas, for the top's position:
 * bottomPressure * volume = initialGasVolume * (initialGasPressure + initialGasGradient * height).
 * Height is linear in volume between two points of the returns, so the root is exact. Without one, gas is venting.
 */
function findGasTop(model: ForecastModel, gasBottom: number, bottomTvd: number, bottomPressure: number): number {
  const { flowPath, initialGasVolume, initialGasPressure, initialGasGradient } = model;
  let lowerPosition = gasBottom;
  let lowerResidual = -initialGasVolume * initialGasPressure;
  for (const { x: position, y: tvd } of flowPath.returns.tvdCurve) {
    if (position <= gasBottom) continue;
    const residual =
      bottomPressure * (position - gasBottom) -
      initialGasVolume * (initialGasPressure + initialGasGradient * (bottomTvd - tvd));
    if (residual >= 0) return lowerPosition + ((position - lowerPosition) * lowerResidual) / (lowerResidual - residual);
    lowerPosition = position;
    lowerResidual = residual;
  }
  return flowPath.returns.volume;
}

export function calculateFluidColumn(model: ForecastModel, pumpedVolume: number): FluidColumn {
  const { well, mudGradient, killMudGradient, initialGasGradient, initialGasPressure } = model;
  const { returns } = model.flowPath;
  const bottomholePressure = calculateBottomholePressure(model, pumpedVolume);
  const gasBottom = Math.min(pumpedVolume, returns.volume);
  const killMudTop = Math.min(Math.max(pumpedVolume - model.killMudArrival.bit, 0), returns.volume);

  const killMudTvd = interpolateCurve(returns.tvdCurve, killMudTop);
  const bottomTvd = interpolateCurve(returns.tvdCurve, gasBottom);
  const bottomPressure =
    bottomholePressure - killMudGradient * (well.tvdBit - killMudTvd) - mudGradient * (killMudTvd - bottomTvd);
  const gasTop = findGasTop(model, gasBottom, bottomTvd, bottomPressure);

  // The gradient is proportional to the pressure at the top, which is bottomPressure - gasGradient * gasHeight.
  const gasHeight = bottomTvd - interpolateCurve(returns.tvdCurve, gasTop);
  const gasGradient = (initialGasGradient * bottomPressure) / (initialGasPressure + initialGasGradient * gasHeight);
  return { bottomholePressure, killMudTop, gasBottom, gasTop, gasGradient };
}

/** Returns the hydrostatic pressure from the bit up to the point at `tvd` that has the volume `position` below it. */
export function calculateColumnPressure(
  { well, flowPath, mudGradient, killMudGradient }: ForecastModel,
  { killMudTop, gasBottom, gasTop, gasGradient }: FluidColumn,
  position: number,
  tvd: number,
): number {
  const getTvd = (boundary: number): number =>
    interpolateCurve(flowPath.returns.tvdCurve, Math.min(boundary, position));
  const killMudHeight = well.tvdBit - getTvd(killMudTop);
  const gasHeight = getTvd(gasBottom) - getTvd(gasTop);
  const mudHeight = well.tvdBit - tvd - killMudHeight - gasHeight;
  return killMudGradient * killMudHeight + gasGradient * gasHeight + mudGradient * mudHeight;
}
