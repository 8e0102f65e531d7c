import {
  createQuantityFormatter,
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

function getSettings({ settings }: Records): Settings {
  return settings[0] ?? DEFAULT_SETTINGS;
}

export function getUnitSelection({
  unitSystem,
  unitOverrides,
}: Pick<Settings, "unitSystem" | "unitOverrides">): UnitSelection {
  return { ...UNIT_PRESETS[unitSystem], ...unitOverrides };
}

export function updateSettings(getChanges: (settings: Settings) => Partial<Settings>): RecordUpdate {
  return (records) => {
    const settings = getSettings(records);
    return { settings: [{ ...settings, ...getChanges(settings) }] };
  };
}

/** Sets every display unit. Records stay field or metric: North Sea units are shown on metric records. */
export function selectUnitPreset(presetName: UnitPresetName): RecordUpdate {
  return updateSettings(() =>
    presetName === "northSea"
      ? { unitSystem: "metric", unitOverrides: UNIT_PRESETS.northSea }
      : { unitSystem: presetName, unitOverrides: {} },
  );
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
