import { Slot, SlotProvider } from "../layout/slot";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Caption, Text, type TextColor } from "./text";

export type ValueTextVariant = "displayFigure" | "leadFigure" | "largeFigure" | "figure" | "smallFigure" | "value";

interface ValueTextProps {
  readonly value: string;
  readonly unit: string;
  readonly variant?: ValueTextVariant;
  readonly color?: TextColor;
}

/** The characters that fit a half-width tile at the `figure` size. */
const FIGURE_MAXIMUM_LENGTH = 6;

/** A number, followed by its smaller and muted unit. Where space is short the unit wraps, never the number. */
export function ValueText({ value, unit, variant = "value", color }: ValueTextProps): ReactElement {
  const hasLargeUnit = variant === "displayFigure" || variant === "leadFigure";
  const textVariant = variant === "figure" && value.length > FIGURE_MAXIMUM_LENGTH ? "smallFigure" : variant;
  return (
    <SlotProvider content={value}>
      <View className="flex-row flex-wrap items-baseline">
        {/* Padding, not a gap: with a gap, a rounding error in Yoga can wrap a row that fits. */}
        <Text variant={textVariant} color={color} className={unit === "" ? "" : "pr-1"}>
          <Slot />
        </Text>
        {unit !== "" && <Caption variant={hasLargeUnit ? "largeUnit" : "caption"}>{unit}</Caption>}
      </View>
    </SlotProvider>
  );
}
