import { interpolateCurve } from "../curve";
import { sumVolumes } from "../geometry";
import { calculateGradient } from "../hydrostatics";
import {
  calculateKillSheet,
  type InfluxType,
  type KillMethod,
  type KillSheetError,
  type KillSheetInput,
} from "../kill-sheet";
import { createFailure, createSuccess, type Result } from "../result";
import { convertQuantity } from "../units";
import type { WellModel } from "../well-model";
import {
  createKillCirculation,
  listMissingKillInputs,
  type KillCirculation,
  type MissingKillInputError,
} from "./kill-circulation";

const DEFAULT_GAS_GRADIENT_PSI_PER_FT = 0.1;

export type ForecastModelError =
  KillSheetError | MissingKillInputError | { readonly code: "noPitGain" } | { readonly code: "pitGainExceedsAnnulus" };

/** The constants of one forecast, in the well's unit system. */
export interface ForecastModel extends KillCirculation {
  readonly well: WellModel;
  readonly method: KillMethod;
  readonly formationPressure: number;
  readonly mudGradient: number;
  readonly killMudGradient: number;
  /** Undefined where the readings give no gradient, and the default stands in. */
  readonly influxType: InfluxType | undefined;
  readonly initialGasGradient: number;
  readonly initialGasVolume: number;
  /** At the top of the gas. */
  readonly initialGasPressure: number;
  /** The annular volume from the bit to the shoe. */
  readonly openHoleVolume: number;
  /** The volumes pumped since shut-in when kill mud reaches each point. */
  readonly killMudArrival: { readonly rigFloor: number; readonly bit: number; readonly surface: number };
}

export function createForecastModel(
  well: WellModel,
  input: KillSheetInput,
  method: KillMethod,
): Result<ForecastModel, ForecastModelError> {
  const sheetResult = calculateKillSheet(well, input);
  if (!sheetResult.ok) return sheetResult;

  const results = sheetResult.value;
  const { pitGain } = input;
  const circulation = createKillCirculation(well, input, results);
  if (!circulation || pitGain === undefined)
    return createFailure(...listMissingKillInputs(well, input, results, ["pitGain"]));
  if (pitGain === 0) return createFailure({ code: "noPitGain" });
  if (pitGain >= sumVolumes(circulation.path.returnIntervals)) return createFailure({ code: "pitGainExceedsAnnulus" });

  const { unitSystem, mudWeight, tvdBit } = well;
  const { string, returns } = circulation.flowPath;
  const { formationPressure, kmw, influxGradient, influxType } = results;
  const initialGasGradient =
    influxGradient ?? convertQuantity(DEFAULT_GAS_GRADIENT_PSI_PER_FT, "gradient", "field", unitSystem);
  const initialGasHeight = tvdBit - interpolateCurve(returns.tvdCurve, pitGain);
  const rigFloor = (method === "drillers" ? returns.volume : 0) + circulation.surfaceLineVolume;

  return createSuccess({
    ...circulation,
    well,
    method,
    formationPressure,
    mudGradient: calculateGradient({ density: mudWeight, unitSystem }),
    killMudGradient: calculateGradient({ density: kmw, unitSystem }),
    influxType,
    initialGasGradient,
    initialGasVolume: pitGain,
    initialGasPressure: formationPressure - initialGasGradient * initialGasHeight,
    openHoleVolume: sumVolumes(circulation.path.openHoleIntervals),
    killMudArrival: { rigFloor, bit: rigFloor + string.volume, surface: rigFloor + string.volume + returns.volume },
  });
}
