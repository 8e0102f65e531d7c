import { MAXIMUM_FONT_SCALE, useContentWidth } from "@standpipe/ui";
import { useWindowDimensions } from "react-native";

/** The width of a lead figure's digit at the default text size. */
const DIGIT_WIDTH = 34;
const TILE_PADDING = 16;

/** Returns the largest text variant that keeps `valueText` on one line of a full-width tile. */
export function useLeadFigureVariant(valueText = ""): "leadFigure" | "figure" {
  const availableWidth = useContentWidth() - 2 * TILE_PADDING;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE.large);
  return valueText.length * DIGIT_WIDTH * fontScale <= availableWidth ? "leadFigure" : "figure";
}
