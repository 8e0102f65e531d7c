import { Caption, SegmentedControl, Text, type ChoiceOption } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

interface ChoiceRowProps<Value extends string> {
  readonly label: string;
  readonly note?: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** At the default text size. Where the two do not fit side by side, the segments wrap below the label. */
const MINIMUM_WIDTHS = { label: 100, segments: 200 } as const;

/** A setting with a few values, as a row of a ListCard. */
export function ChoiceRow<Value extends string>({ note, ...controlProps }: ChoiceRowProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="gap-1 px-3 py-2">
      <View className="flex-row flex-wrap items-center gap-1">
        <View style={{ flexGrow: 1, flexBasis: MINIMUM_WIDTHS.label * fontScale }}>
          <Text variant="rowTitle">{controlProps.label}</Text>
        </View>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MINIMUM_WIDTHS.segments * fontScale }}>
          <SegmentedControl {...controlProps} minimumWidth={MINIMUM_WIDTHS.segments * fontScale} />
        </View>
      </View>
      {note !== undefined && <Caption>{note}</Caption>}
    </View>
  );
}
