import { readFileSync } from "node:fs";
import path from "node:path";

const THEME_PATH = path.join(__dirname, "../../../packages/ui/src/theme/theme.css");

/** Reads a colour from the theme's CSS, for the icons and the splash screens. */
export function readThemeColor(token: string, theme: "light" | "dark"): string {
  const [, color] =
    new RegExp(`@variant ${theme} {[^}]*--color-${token}: (#\\w+)`).exec(readFileSync(THEME_PATH, "utf8")) ?? [];
  if (!color) throw new Error(`token must name a colour of the ${theme} theme, received ${token}`);
  return color;
}
