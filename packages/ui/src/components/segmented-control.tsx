import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useCardContentWidth } from "../layout/content-column";
import { Text } from "./text";

export interface ChoiceOption<Value extends string = string> {
  readonly value: Value;
  readonly label: string;
}

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value | undefined;
  /** The least width that the control gets. Defaults to the width inside a full-width Card. */
  readonly minimumWidth?: number;
  readonly onChange: (value: Value) => void;
}

/** An average character of a label at the default text size. */
const CHARACTER_WIDTH = 8;
const SEGMENT_PADDING = 11;

/** The segments have equal widths where the longest label allows it. Those that do not fit wrap to the next line. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  minimumWidth,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cardContentWidth = useCardContentWidth();
  const labelWidth = Math.max(...options.map((option) => option.label.length)) * CHARACTER_WIDTH * fontScale;
  const hasEqualWidths =
    options.length * (labelWidth + 2 * SEGMENT_PADDING) <= Math.min(minimumWidth ?? Infinity, cardContentWidth);

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-xl bg-border">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            className={`min-h-12 max-w-full min-w-12 p-[3px] active:opacity-70 ${hasEqualWidths ? "flex-1" : "grow"}`}
            onPress={() => onChange(option.value)}
          >
            <View className={`grow justify-center rounded-input px-2 ${isSelected ? "bg-card" : ""}`}>
              <Text variant="bodyStrong" color={isSelected ? "foreground" : "muted-foreground"} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
