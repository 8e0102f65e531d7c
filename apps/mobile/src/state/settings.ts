import {
  findUnitPresetName,
  resolveUnits,
  UNIT_PRESETS,
  type UnitPresetName,
  type UnitSelection,
} from "@standpipe/engine";
import type { Records } from "../storage/collections";
import { DEFAULT_SETTINGS, type Settings } from "../storage/schemas/settings";
import type { RecordUpdate } from "./record-update";

type UnitSettings = Pick<Settings, "unitSystem" | "unitOverrides">;

export function getSettings({ settings }: Records): Settings {
  return settings[0] ?? DEFAULT_SETTINGS;
}

export function getUnitSelection({ unitSystem, unitOverrides }: UnitSettings): UnitSelection {
  return { ...UNIT_PRESETS[unitSystem], ...unitOverrides };
}

export function updateSettings(getChanges: (settings: Settings) => Partial<Settings>): RecordUpdate {
  return (records) => {
    const settings = getSettings(records);
    return { settings: [{ ...settings, ...getChanges(settings) }] };
  };
}

/** Records stay field or metric: North Sea units are shown on metric records. */
function getPresetSettings(presetName: UnitPresetName): UnitSettings {
  return presetName === "northSea"
    ? { unitSystem: "metric", unitOverrides: UNIT_PRESETS.northSea }
    : { unitSystem: presetName, unitOverrides: {} };
}

/** Sets every display unit, and the system of new records. */
export function selectUnitPreset(presetName: UnitPresetName): RecordUpdate {
  return updateSettings(() => getPresetSettings(presetName));
}

/** Sets the display units in `changes`. A selection that then equals a preset also takes that preset's system. */
export function selectUnits(changes: Partial<UnitSelection>): RecordUpdate {
  return updateSettings(({ unitSystem, unitOverrides }) => {
    const unitSettings = { unitSystem, unitOverrides: { ...unitOverrides, ...changes } };
    const presetName = findUnitPresetName(resolveUnits(getUnitSelection(unitSettings)));
    return presetName ? getPresetSettings(presetName) : unitSettings;
  });
}

export function acceptDisclaimer(): RecordUpdate {
  return (records, { currentTime }) => ({ settings: [{ ...getSettings(records), disclaimerAcceptedAt: currentTime }] });
}
