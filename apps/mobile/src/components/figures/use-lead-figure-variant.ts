import { MAXIMUM_FONT_SCALE, useContentWidth } from "@standpipe/ui";
import { useWindowDimensions } from "react-native";

/** The width of a digit at the default text size. */
const DIGIT_WIDTHS = { leadFigure: 34, largeFigure: 24 } as const;
const TILE_PADDING = 16;

/** Returns the largest text variant that keeps `valueText` on one line of a full-width tile. */
export function useLeadFigureVariant(valueText = ""): "leadFigure" | "largeFigure" | "figure" {
  const availableWidth = useContentWidth() - 2 * TILE_PADDING;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE.large);
  const digitWidth = availableWidth / (valueText.length * fontScale);
  if (digitWidth >= DIGIT_WIDTHS.leadFigure) return "leadFigure";
  return digitWidth >= DIGIT_WIDTHS.largeFigure ? "largeFigure" : "figure";
}
