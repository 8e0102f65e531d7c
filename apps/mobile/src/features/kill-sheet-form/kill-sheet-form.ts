import { INPUT_RANGES } from "@standpipe/engine";
import type { FieldDefinitions } from "../../components/form/field-definitions";
import type { AppForm } from "../../components/form/use-app-form";
import { MUD_WEIGHT_FIELD, PRE_KICK_FIELDS } from "../../components/form/well-fields";
import type { KillSheetContent } from "../../state/kill-sheets";
import { selectPreKickData } from "../../state/pre-kick-data";
import { extractWellModel, type Well } from "../../state/well-assembly";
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
