import { isDeeper } from "../geometry";
import { calculateHydrostaticPressure } from "../hydrostatics";
import { SIGNIFICANT_PRESSURE_DIFFERENCE, type InfluxType, type KillMethod, type KillSheetInput } from "../kill-sheet";
import { createFailure, createSuccess, type Result } from "../result";
import { convertQuantity, type UnitSystem } from "../units";
import type { WellModel } from "../well-model";
import { createForecastModel, type ForecastModel, type ForecastModelError } from "./forecast-model";
import { calculateForecastSample, type ForecastSample } from "./forecast-sample";
import { listForecastSamples } from "./forecast-sampling";

export type ForecastError =
  | ForecastModelError
  | { readonly code: "sicpNotExplained"; readonly sicp: number; readonly modelCasingPressure: number };

/** The part of a kill in which the choke is fully open, so that drill pipe pressure rises above the schedule. */
interface OpenChokeWarning {
  readonly startStrokes: number;
  readonly peakExcessPressure: number;
}

export type ShoeOutcome = "belowLeakOff" | "nearLeakOff" | "reachesLeakOff";

/** Values are unrounded, and in the well's unit system. */
export interface CasingPressureForecast {
  /** In ascending order of strokes, from shut-in until kill mud is at surface. */
  readonly forecastSamples: readonly ForecastSample[];
  readonly peakCasingPressure: number;
  readonly peakShoePressure: number;
  readonly peakPitGain: number;
  readonly gasAtShoeStrokes: number;
  readonly gasAtSurfaceStrokes: number;
  /** Undefined without a LOT. */
  readonly leakOffPressure?: number;
  /** `leakOffPressure` less `peakShoePressure`. */
  readonly shoeMargin?: number;
  readonly shoeOutcome?: ShoeOutcome;
  /** 0 on a surface well. */
  readonly chokeLineFriction: number;
  readonly initialGasGradient: number;
  /** Undefined where the readings give no gradient, and `initialGasGradient` is the default. */
  readonly influxType?: InfluxType;
  readonly openChokeWarning?: OpenChokeWarning;
}

/** A smaller excess pressure is below a gauge's resolution. */
const MINIMUM_EXCESS_PRESSURE_PSI = 1;

/** Covers the 50 psi by which the model may start below SICP, and as much again for choke error. */
const NEAR_LEAK_OFF_MARGIN: Readonly<Record<UnitSystem, number>> = { field: 100, metric: 700 };

/** Returns the first sample with the largest value of `name`. */
export function findPeakSample(samples: readonly ForecastSample[], name: keyof ForecastSample): ForecastSample {
  return samples.reduce((peak, sample) => (sample[name] > peak[name] ? sample : peak));
}

function findGasArrivalStrokes(samples: readonly ForecastSample[], md: number): number {
  return samples.find(({ gasTopMd }) => !isDeeper(gasTopMd, md))?.strokes ?? 0;
}

function assessShoeMargin(shoeMargin: number, unitSystem: UnitSystem): ShoeOutcome {
  if (shoeMargin <= 0) return "reachesLeakOff";
  return shoeMargin < NEAR_LEAK_OFF_MARGIN[unitSystem] ? "nearLeakOff" : "belowLeakOff";
}

function findOpenChokeWarning(
  { well }: ForecastModel,
  samples: readonly ForecastSample[],
): OpenChokeWarning | undefined {
  const minimumExcess = convertQuantity(MINIMUM_EXCESS_PRESSURE_PSI, "pressure", "field", well.unitSystem);
  const firstIndex = samples.findIndex(({ excessPressure }) => excessPressure >= minimumExcess);
  if (firstIndex < 0) return undefined;
  return {
    startStrokes: samples[firstIndex - 1]?.strokes ?? 0,
    peakExcessPressure: findPeakSample(samples, "excessPressure").excessPressure,
  };
}

/** Forecasts the circulation of one gas bubble. docs/methods/forecast.md describes the model. */
export function forecastCasingPressure(
  well: WellModel,
  input: KillSheetInput,
  method: KillMethod,
): Result<CasingPressureForecast, ForecastError> {
  const modelResult = createForecastModel(well, input, method);
  if (!modelResult.ok) return modelResult;

  const model = modelResult.value;
  const { unitSystem, shoeTvd } = well;
  const { sicp, lotEmw } = input;
  const modelCasingPressure = calculateForecastSample(model, 0).shutInCasingPressure;
  if (sicp !== undefined && sicp - modelCasingPressure > SIGNIFICANT_PRESSURE_DIFFERENCE[unitSystem])
    return createFailure({ code: "sicpNotExplained", sicp, modelCasingPressure });

  const samples = listForecastSamples(model);
  const peakShoePressure = findPeakSample(samples, "shoePressure").shoePressure;
  const leakOffPressure =
    lotEmw === undefined ? undefined : calculateHydrostaticPressure({ density: lotEmw, tvd: shoeTvd, unitSystem });
  const shoeMargin = leakOffPressure === undefined ? undefined : leakOffPressure - peakShoePressure;
  return createSuccess({
    forecastSamples: samples,
    peakCasingPressure: findPeakSample(samples, "casingPressure").casingPressure,
    peakShoePressure,
    peakPitGain: findPeakSample(samples, "pitGain").pitGain,
    gasAtShoeStrokes: findGasArrivalStrokes(samples, well.shoeMd),
    gasAtSurfaceStrokes: findGasArrivalStrokes(samples, 0),
    leakOffPressure,
    shoeMargin,
    shoeOutcome: shoeMargin === undefined ? undefined : assessShoeMargin(shoeMargin, unitSystem),
    chokeLineFriction: model.chokeLineFriction,
    initialGasGradient: model.initialGasGradient,
    influxType: model.influxType,
    openChokeWarning: findOpenChokeWarning(model, samples),
  });
}
