import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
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
  readonly onChange: (value: Value) => void;
}

/** Segments that do not fit on one line wrap to the next. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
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
            className="min-h-12 max-w-full min-w-12 grow p-[3px] active:opacity-70"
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
