import { MAXIMUM_FONT_SCALE } from "@standpipe/ui";
import { Dimensions } from "react-native";

const TEXT_SIZE_VARIABLE = /--text-[\w-]+/g;

/**
 * Stands in for a large system text size, which a browser does not have. It uses the largest factor that applies to
 * all text alike, because a browser does not know each text's own limit.
 */
export function enlargeText(): void {
  const fontScale = MAXIMUM_FONT_SCALE.large;
  const root = document.documentElement;
  const cssText = [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules].map((rule) => rule.cssText)).join();
  for (const name of new Set(cssText.match(TEXT_SIZE_VARIABLE))) {
    root.style.setProperty(name, `calc(${getComputedStyle(root).getPropertyValue(name)} * ${fontScale})`);
  }

  const applyFontScale = (): void => void Object.assign(Dimensions.get("window"), { fontScale });
  applyFontScale();
  Dimensions.addEventListener("change", applyFontScale);
}
