import { Text, useContentWidth, type ChoiceOption } from "@standpipe/ui";
import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

interface ChoiceGridProps<Value extends string> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value;
  /** At the default text size. */
  readonly minimumColumnWidth: number;
  readonly onChange: (value: Value) => void;
}

/** A full-width choice among more options than a SegmentedControl holds, in rows that are as even as possible. */
export function ChoiceGrid<Value extends string>(props: ChoiceGridProps<Value>): ReactElement {
  const { label, options, value, minimumColumnWidth, onChange } = props;
  const { fontScale } = useWindowDimensions();
  const maximumColumnCount = Math.max(1, Math.floor(useContentWidth() / (minimumColumnWidth * Math.max(fontScale, 1))));
  const rowCount = Math.ceil(options.length / maximumColumnCount);
  const columnCount = Math.ceil(options.length / rowCount);

  return (
    <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.value} style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
            <Pressable
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              className={`m-0.5 min-h-12 grow justify-center rounded-input active:opacity-70 ${isSelected ? "border-2 border-primary bg-primary-muted" : "border border-border bg-card"}`}
              onPress={() => onChange(option.value)}
            >
              <Text variant="bodyStrong" color={isSelected ? "primary" : "foreground"} className="text-center">
                {option.label}
              </Text>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}
