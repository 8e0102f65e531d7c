import { resolveUnits } from "@standpipe/engine";
import { useMemo, type PropsWithChildren, type ReactElement } from "react";
import { getUnitSelection } from "./settings";
import { DisplaySettingsContext, useSettings } from "./use-settings";

/** Resolves the display units once for every figure in the app. */
export function DisplaySettingsProvider({ children }: PropsWithChildren): ReactElement {
  const settings = useSettings();
  const display = useMemo(
    () => ({ units: resolveUnits(getUnitSelection(settings)), decimals: settings.decimals }),
    [settings],
  );
  return <DisplaySettingsContext value={display}>{children}</DisplaySettingsContext>;
}
