import {
  createQuantityFormatter,
  findUnitPresetName,
  resolveUnits,
  UNIT_PRESETS,
  type DisplaySettings,
  type QuantityFormatter,
  type UnitPresetName,
  type UnitSelection,
  type UnitSystem,
} from "@standpipe/engine";
import { useMemo } from "react";
import type { Records } from "../storage/collections";
import { DEFAULT_SETTINGS, type Settings } from "../storage/schemas/settings";
import { useAppState } from "./app-store-context";
import type { RecordUpdate } from "./record-update";

type UnitSettings = Pick<Settings, "unitSystem" | "unitOverrides">;

function getSettings({ settings }: Records): Settings {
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

export function useSettings(): Settings {
  return useAppState(({ records }) => getSettings(records));
}

export function useIsDisclaimerAccepted(): boolean {
  return useAppState(
    ({ records, isDisclaimerDismissed }) =>
      isDisclaimerDismissed || getSettings(records).disclaimerAcceptedAt !== undefined,
  );
}

export function useDisplaySettings(): DisplaySettings {
  const settings = useSettings();
  return useMemo(() => ({ units: resolveUnits(getUnitSelection(settings)), decimals: settings.decimals }), [settings]);
}

/** Returns the formatter that shows values of `unitSystem` in the user's display units. */
export function useQuantityFormatter(unitSystem: UnitSystem): QuantityFormatter {
  const display = useDisplaySettings();
  return useMemo(() => createQuantityFormatter(unitSystem, display), [unitSystem, display]);
}
