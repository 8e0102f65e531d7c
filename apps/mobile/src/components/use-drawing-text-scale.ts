import { MAXIMUM_FONT_SCALE } from "@standpipe/ui";
import { useWindowDimensions } from "react-native";

/** Returns the system text size for a drawing's labels, from 1 up to `fittingScale`, the largest that fits. */
export function useDrawingTextScale(fittingScale: number): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(Math.min(fontScale, MAXIMUM_FONT_SCALE.large, fittingScale), 1);
}
