import { createContext, useMemo, type PropsWithChildren, type ReactElement } from "react";
import { useCSSVariable } from "uniwind";
import { useRequiredContext } from "../use-required-context";

/** The names of the colours in theme.css, which holds their values. */
export const COLOR_TOKENS = [
  "background",
  "card",
  "foreground",
  "muted-foreground",
  "border",
  "input",
  "primary",
  "primary-foreground",
  "primary-muted",
  "destructive",
  "destructive-muted",
  "warning",
  "warning-muted",
  "success",
  "original-mud",
  "kill-mud",
  "influx",
  "steel",
  "formation",
  "seawater",
  "backdrop",
] as const;

export type ColorToken = (typeof COLOR_TOKENS)[number];
type ThemeColors = Readonly<Record<ColorToken, string>>;

const COLOR_VARIABLE_NAMES = COLOR_TOKENS.map((token) => `--color-${token}`);

const ThemeColorsContext = createContext<ThemeColors | undefined>(undefined);

export function ThemeColorsProvider({ children }: PropsWithChildren): ReactElement {
  const values = useCSSVariable(COLOR_VARIABLE_NAMES);
  const colors = useMemo(
    () => Object.fromEntries(COLOR_TOKENS.map((token, index) => [token, String(values[index])])) as ThemeColors,
    [values],
  );
  return <ThemeColorsContext value={colors}>{children}</ThemeColorsContext>;
}

/** Returns the current theme's colours, for components that take no class names. */
export function useThemeColors(): ThemeColors {
  return useRequiredContext(ThemeColorsContext, "ThemeColorsProvider");
}
