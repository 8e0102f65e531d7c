import { findUnitPresetName, type DisplaySettings, type WellModel } from "@standpipe/engine";
import { isSameDay } from "date-fns/isSameDay";
import { BOP_TYPE_LABELS, UNIT_SYSTEM_LABELS } from "./labels";
import { formatClockTime, formatDateTime } from "./time-formats";

const DISPLAY_NAMES = { field: "field", metric: "metric", northSea: "North Sea units", custom: "your units" } as const;

/** Returns "Surface · Field units", and adds "shown in metric" where the display units differ from the well's. */
export function formatWellSubtitle({ bopType, unitSystem }: WellModel, { units }: DisplaySettings): string {
  const presetName = findUnitPresetName(units) ?? "custom";
  const suffix = presetName === unitSystem ? "" : `, shown in ${DISPLAY_NAMES[presetName]}`;
  return `${BOP_TYPE_LABELS[bopType]} · ${UNIT_SYSTEM_LABELS[unitSystem]} units${suffix}`;
}

const MAXIMUM_SUBTITLE_NAME_LENGTH = 28;

/** Shortens a long name, so that the text after it stays visible in a header. */
export function truncateWellName(wellName: string): string {
  const characters = [...wellName];
  return characters.length > MAXIMUM_SUBTITLE_NAME_LENGTH
    ? `${characters.slice(0, MAXIMUM_SUBTITLE_NAME_LENGTH - 1).join("")}…`
    : wellName;
}

/** Returns "Redbank 14 · Kick at 03:12", and adds the date of a kick on another day. */
export function formatKickSubtitle(wellName: string, kickTime: string, currentTimestamp: number): string {
  const timeText = isSameDay(kickTime, currentTimestamp) ? `at ${formatClockTime(kickTime)}` : formatDateTime(kickTime);
  return `${truncateWellName(wellName)} · Kick ${timeText}`;
}
