import {
  createSuccess,
  forecastCasingPressure,
  type CasingPressureForecast,
  type ForecastError,
  type KillMethod,
  type KillSheetInput,
  type Result,
  type WellModel,
} from "@standpipe/engine";
import type { KillSheet } from "../../storage/schemas/kill-sheet";

export type MethodForecasts = Readonly<Record<KillMethod, CasingPressureForecast>>;

export interface ForecastViewProps {
  readonly sheet: KillSheet;
  readonly forecasts: MethodForecasts;
}

export function forecastBothMethods(well: WellModel, input: KillSheetInput): Result<MethodForecasts, ForecastError> {
  const waitAndWeight = forecastCasingPressure(well, input, "waitAndWeight");
  if (!waitAndWeight.ok) return waitAndWeight;
  const drillers = forecastCasingPressure(well, input, "drillers");
  return drillers.ok ? createSuccess({ waitAndWeight: waitAndWeight.value, drillers: drillers.value }) : drillers;
}
