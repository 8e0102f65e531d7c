import type { ReactElement } from "react";
import { View } from "react-native";
import { useThemeColors, type ColorToken } from "../theme/theme-colors";

interface ProgressBarProps {
  /** Clamped to 0 to 1. */
  readonly fraction: number;
  readonly color?: ColorToken;
}

/** A decorative bar. The text beside it carries the value. */
export function ProgressBar({ fraction, color = "primary" }: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-border">
      <View style={{ width: `${percentage}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
