import { INPUT_RANGES, resolveLotEmw } from "@standpipe/engine";
import type { FieldDefinitions } from "../../components/form/field-definitions";
import type { AppForm } from "../../components/form/use-app-form";
import { MUD_WEIGHT_FIELD, PRE_KICK_FIELDS } from "../../components/form/well-fields";
import type { KillSheetContent } from "../../state/kill-sheets";
import { recordSlowRate, selectPreKickData } from "../../state/pre-kick-data";
import type { RecordUpdate } from "../../state/record-update";
import { extractWellModel, type Well } from "../../state/well-assembly";
import { updateWell } from "../../state/wells";
import type { SlowRate } from "../../storage/schemas/pre-kick";
import type { Pump } from "../../storage/schemas/pump";

export const KILL_SHEET_FIELDS = {
  sidpp: { kind: "quantity", label: "SIDPP", range: INPUT_RANGES.pressure, isRequired: true },
  sicp: { kind: "quantity", label: "SICP", range: INPUT_RANGES.pressure },
  pitGain: { kind: "quantity", label: "Pit gain", range: INPUT_RANGES.pitGain },
  mudWeight: MUD_WEIGHT_FIELD,
  ...PRE_KICK_FIELDS,
} as const satisfies FieldDefinitions;

export type KillSheetForm = AppForm<typeof KILL_SHEET_FIELDS>;

/** What the form opens with: a stored sheet, or a new one, which has no kick readings yet. */
export type InitialSheet = Omit<KillSheetContent, "sidpp"> & { readonly sidpp?: number };

export type FieldGroupName = "slowRate" | "leakOff" | "chokeLine";

export function createInitialSheet(id: string, well: Well, pumps: readonly Pump[], timestamp: number): InitialSheet {
  const { pump, input } = selectPreKickData(well, pumps, timestamp);
  return {
    ...input,
    id,
    wellId: well.id,
    pumpId: pump?.id,
    pumpName: pump?.name,
    kickTime: new Date(timestamp).toISOString(),
    snapshot: extractWellModel(well),
    wellMudWeight: well.mudWeight,
  };
}

/** Returns the groups that lack a value, whose fields the form shows from the start. */
export function listIncompleteGroups(sheet: InitialSheet): FieldGroupName[] {
  const isSubsea = sheet.snapshot.bopType === "subsea";
  const groupValues: [FieldGroupName, (number | undefined)[]][] = [
    [
      "slowRate",
      [sheet.outputPerStroke, sheet.scrPressure, sheet.scrSpm, ...(isSubsea ? [sheet.chokeLineFriction] : [])],
    ],
    ["leakOff", [sheet.lotEmw]],
    ["chokeLine", isSubsea ? [sheet.chokeLineId, sheet.chokeLineLength] : []],
  ];
  return groupValues.filter(([, values]) => values.includes(undefined)).map(([name]) => name);
}

/** Returns the recorded rate that has these readings. One that was recorded without a pump matches any pump. */
export function findRecordedSlowRate(
  { slowRates }: Well,
  reading: Pick<InitialSheet, "pumpId" | "scrPressure" | "scrSpm" | "chokeLineFriction">,
): SlowRate | undefined {
  return slowRates.find(
    ({ pumpId = reading.pumpId, scrPressure, scrSpm, chokeLineFriction }) =>
      pumpId === reading.pumpId &&
      scrPressure === reading.scrPressure &&
      scrSpm === reading.scrSpm &&
      chokeLineFriction === reading.chokeLineFriction,
  );
}

/** Returns the well with the depth, mud weight and pre-recorded data of a new sheet. Unchanged values keep their age. */
export function rememberSheetInputs(well: Well, sheet: KillSheetContent, recordedAt: string): Well {
  const {
    snapshot,
    pumpId,
    lotEmw,
    scrPressure,
    scrSpm,
    chokeLineId,
    chokeLineLength,
    surfaceLineVolume,
    activePitVolume,
  } = sheet;
  const isNewLeakOffTest =
    lotEmw !== undefined && (!well.leakOffTest || resolveLotEmw(well.leakOffTest, well) !== lotEmw);
  const updatedWell: Well = {
    ...well,
    ...snapshot,
    pumpId: well.pumpId ?? pumpId,
    leakOffTest: isNewLeakOffTest ? { kind: "density", lotEmw, recordedAt } : well.leakOffTest,
    chokeLineId: chokeLineId ?? well.chokeLineId,
    chokeLineLength: chokeLineLength ?? well.chokeLineLength,
    surfaceLineVolume: surfaceLineVolume ?? well.surfaceLineVolume,
    activePitVolume: activePitVolume ?? well.activePitVolume,
  };
  if (scrPressure === undefined || scrSpm === undefined || findRecordedSlowRate(well, sheet)) return updatedWell;
  return recordSlowRate(updatedWell, { ...sheet, scrPressure, scrSpm }, recordedAt);
}

/** A failed save can be retried much later. By then, the form's values must not replace a newer edit of the well. */
export function updateWellIfUnchanged(
  { id, updatedAt }: Well,
  editWell: (well: Well, currentTime: string) => Well,
): RecordUpdate {
  return (records, context) =>
    records.wells.some((well) => well.id === id && well.updatedAt === updatedAt)
      ? updateWell(id, (well) => editWell(well, context.currentTime))(records, context)
      : {};
}
