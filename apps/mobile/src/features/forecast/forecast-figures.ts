import { findPeakSample, SYSTEM_CONSTANTS, type KillMethod } from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "../../presentation/figures/figure";
import type { InputFigures } from "../../presentation/kill-sheet/input-figures";
import { KILL_METHOD_LABELS } from "../../presentation/labels";
import type { MethodForecasts } from "./method-forecasts";

type ForecastFigures = Readonly<Record<"peakCasingPressure" | "peakShoePressure" | "shoeMargin", Figure>>;

/** Each peak is explained as the pressure balance at the strokes where it occurs. */
export function createForecastFigures(
  forecasts: MethodForecasts,
  method: KillMethod,
  { lotEmw, shoeTvd }: InputFigures,
): ForecastFigures {
  const { unitSystem } = shoeTvd;
  const { createResult } = createFigureFactory(unitSystem);
  const createPressure = (label: string, value: number): Figure => createResult({ label, quantity: "pressure", value });
  const forecast = forecasts[method];
  const casingPeak = findPeakSample(forecast.forecastSamples, "casingPressure");
  const shoePeak = findPeakSample(forecast.forecastSamples, "shoePressure");

  const casingBalance = createFormula`${createPressure("Bottomhole pressure", casingPeak.bottomholePressure)} − ${createPressure("Hydrostatic pressure, bit to choke", casingPeak.returnsHydrostaticPressure)}`;
  const peakShoePressure = {
    ...createPressure(`Peak shoe pressure, ${KILL_METHOD_LABELS[method]}`, forecast.peakShoePressure),
    formula: createFormula`${createPressure("Bottomhole pressure", shoePeak.bottomholePressure)} − ${createPressure("Hydrostatic pressure, bit to shoe", shoePeak.openHoleHydrostaticPressure)}`,
  };

  return {
    peakCasingPressure: {
      ...createPressure(`Peak casing pressure, ${KILL_METHOD_LABELS[method]}`, forecast.peakCasingPressure),
      formula:
        forecast.chokeLineFriction > 0
          ? createFormula`${casingBalance} − ${createPressure("Choke line friction", forecast.chokeLineFriction)}`
          : casingBalance,
    },
    peakShoePressure,
    shoeMargin: createResult({
      label: "Margin to leak-off",
      quantity: "pressure",
      rounding: "down",
      value: forecast.shoeMargin,
      formula: createFormula`${lotEmw} × ${SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor} × ${shoeTvd} − ${{ ...peakShoePressure, label: "Peak shoe pressure" }}`,
    }),
  };
}
