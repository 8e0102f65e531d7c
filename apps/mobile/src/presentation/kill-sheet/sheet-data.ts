import type {
  KillSheetInput,
  KillSheetResults,
  PreKickResults,
  SlowRateExpiryCause,
  WellModel,
} from "@standpipe/engine";

/** A kill sheet, or a pre-kick sheet, which lacks the kick and every figure that depends on it. */
export interface SheetData {
  readonly well: WellModel;
  readonly input: Partial<KillSheetInput>;
  readonly results: PreKickResults & Partial<KillSheetResults>;
  readonly slowRateExpiryCause?: SlowRateExpiryCause;
  /** Another kill mud weight that was pumped on a replaced sheet. */
  readonly pumpedKmw?: number;
}
