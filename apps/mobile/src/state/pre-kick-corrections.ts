import { preKickValuesSchema, type KillSheet, type PreKickValues } from "../storage/schemas/kill-sheet";
import { listPumpRates } from "./pre-kick-data";
import type { Well } from "./well-assembly";

type SheetValues = PreKickValues & Pick<KillSheet, "pumpId" | "scrSpm" | "snapshot" | "wellPreKickValues">;

const PRE_KICK_VALUE_NAMES = preKickValuesSchema.keyof().options;

/** Returns the pressures of the well's rate for the sheet's pump, SPM and mud weight at shut-in, if it has one. */
function selectRatePressures(well: Well, { pumpId, scrSpm, snapshot }: SheetValues): PreKickValues {
  const rate = listPumpRates(well, pumpId).findLast(
    (candidate) => candidate.scrSpm === scrSpm && candidate.mudWeight === snapshot.mudWeight,
  );
  return rate ? { scrPressure: rate.scrPressure, chokeLineFriction: rate.chokeLineFriction } : {};
}

/** Returns the `wellPreKickValues` of a sheet that is calculated on `well`. */
export function selectPreKickValues(well: Well, sheet: SheetValues): PreKickValues {
  const { chokeLineId, chokeLineLength, surfaceLineVolume } = well;
  return { ...selectRatePressures(well, sheet), chokeLineId, chokeLineLength, surfaceLineVolume };
}

/** Returns the `wellPreKickValues` of an edited draft: its earlier ones, except for a newly chosen slow rate. */
export function selectDraftPreKickValues(well: Well, oldSheet: SheetValues, sheet: SheetValues): PreKickValues {
  const oldValues = oldSheet.wellPreKickValues ?? preKickValuesSchema.parse(oldSheet);
  const isSameRate = sheet.pumpId === oldSheet.pumpId && sheet.scrSpm === oldSheet.scrSpm;
  return isSameRate ? oldValues : { ...oldValues, ...selectRatePressures(well, sheet) };
}

/** Returns the values that the well has changed since the sheet was calculated. A removed value is undefined. */
export function findPreKickCorrections(well: Well, sheet: SheetValues): PreKickValues {
  const oldValues = sheet.wellPreKickValues ?? sheet;
  const newValues = { ...oldValues, ...selectPreKickValues(well, sheet) };
  const changedNames = PRE_KICK_VALUE_NAMES.filter((name) => newValues[name] !== oldValues[name]);
  return Object.fromEntries(changedNames.map((name) => [name, newValues[name]]));
}
