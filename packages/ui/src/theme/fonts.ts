import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";

const FONT_ASSETS = { Montserrat_600SemiBold, Montserrat_700Bold, SourceSans3_400Regular, SourceSans3_600SemiBold };

/** The body families, for text in drawings. */
export const BODY_FONT_FAMILIES = {
  regular: "SourceSans3_400Regular",
  semibold: "SourceSans3_600SemiBold",
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Loads the bundled fonts, and returns whether loading has ended. After a failure, text uses the system font. */
export function useThemeFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  return isLoaded || error !== null;
}
