import { hasReachedMaasp } from "@standpipe/engine";
import type { Figure } from "../figures/figure";
import type { SheetData } from "./sheet-data";

/** Qualifies a subsea well's full circulation. */
export const CHOKE_LINE_NOTE = "Via choke line";

/** Returns a note for a MAASP that allows no casing pressure at all. */
export function getMaaspNote({ value }: Figure): string | undefined {
  return value !== undefined && hasReachedMaasp(0, value) ? "No margin" : undefined;
}

/** Returns a note for barite figures that cover only the mud in the well. */
export function getBariteNote({ input }: SheetData): string | undefined {
  return input.activePitVolume === undefined ? "Pits not included" : undefined;
}
