import { validateTrajectory, type TrajectoryError } from "../geometry";
import { INPUT_RANGES } from "../input";
import { validateNonNegative, validatePositive, type InvalidValueError } from "../value-validation";
import type { WellModel } from "../well-model";

/** The kick and the pre-recorded data, in the well's unit system. */
export interface KillSheetInput {
  readonly sidpp: number;
  readonly sicp?: number;
  readonly pitGain?: number;
  /** On a subsea well, measured with returns up the riser. */
  readonly scrPressure?: number;
  readonly scrSpm?: number;
  readonly lotEmw?: number;
  readonly outputPerStroke?: number;
  readonly chokeLineFriction?: number;
  /** Inner diameter of the choke line. */
  readonly chokeLineId?: number;
  readonly chokeLineLength?: number;
  readonly surfaceLineVolume?: number;
  readonly activePitVolume?: number;
}

/** The part of the input that is known before a kick. */
export type PreKickInput = Omit<KillSheetInput, "sidpp" | "sicp" | "pitGain">;

export type KillSheetError =
  | InvalidValueError
  | TrajectoryError
  | { readonly code: "pumpRateOutOfRange"; readonly minimum: number; readonly maximum: number };

export function validateKillSheetInput(well: WellModel, input: KillSheetInput): KillSheetError[] {
  const { mdBit, tvdBit, mudWeight, shoeMd, shoeTvd } = well;
  const { sidpp, sicp, pitGain, scrPressure, scrSpm, lotEmw, outputPerStroke } = input;
  const { chokeLineFriction, chokeLineId, chokeLineLength, surfaceLineVolume, activePitVolume } = input;
  const errors: KillSheetError[] = [
    ...validatePositive({ mdBit, tvdBit, mudWeight, scrSpm, lotEmw, outputPerStroke, chokeLineId, chokeLineLength }),
    ...validateNonNegative({ shoeMd, shoeTvd, sidpp, sicp, pitGain, scrPressure }),
    ...validateNonNegative({ chokeLineFriction, surfaceLineVolume, activePitVolume }),
    ...validateTrajectory(well),
  ];
  const { minimum, maximum } = INPUT_RANGES.pumpRate;
  if (scrSpm !== undefined && (scrSpm < minimum || scrSpm > maximum))
    errors.push({ code: "pumpRateOutOfRange", minimum, maximum });
  return errors;
}
