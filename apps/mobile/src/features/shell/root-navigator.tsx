import { useThemeColors } from "@standpipe/ui";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, type ReactElement } from "react";
import { Uniwind, useUniwind } from "uniwind";
import { useServices } from "../../services/services";
import { useIsDisclaimerAccepted, useSettings } from "../../state/use-settings";

export function RootNavigator(): ReactElement {
  const { pdf } = useServices();
  const { appearance } = useSettings();
  const isDisclaimerAccepted = useIsDisclaimerAccepted();
  const { background, card, border, primary, foreground } = useThemeColors();
  const isDark = useUniwind().theme === "dark";
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);

  useEffect(() => {
    hideSplashScreen();
    // A shared PDF must outlive the share sheet, so it is removed at launch. After a failure, the next launch retries.
    pdf.deleteCachedFiles().catch(() => undefined);
  }, [pdf]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background, card, border, primary, text: foreground } }}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isDisclaimerAccepted}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isDisclaimerAccepted}>
          <Stack.Screen name="disclaimer" />
        </Stack.Protected>
      </Stack>
      <StatusBar style={isDark ? "light" : "dark"} />
    </ThemeProvider>
  );
}
