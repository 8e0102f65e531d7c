import type { StringComponent } from "@standpipe/engine";
import { Caption, IconButton, Text } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { STRING_COMPONENT_LABELS } from "../../../presentation/labels";
import { uncapitalizeLabel } from "../../../presentation/text-formats";

interface StringPositionControlProps {
  /** The string without the component that moves, from the bit upward. */
  readonly otherComponents: readonly StringComponent[];
  readonly index: number;
  readonly onChange: (index: number) => void;
}

export function StringPositionControl({ otherComponents, index, onChange }: StringPositionControlProps): ReactElement {
  const names = [
    "the bit",
    ...otherComponents.map(({ kind }) => uncapitalizeLabel(STRING_COMPONENT_LABELS[kind])),
    "the rig floor",
  ];
  return (
    <View className="-my-1 -mr-3 flex-row items-center">
      <View accessible aria-live="polite" className="flex-1">
        <Caption>Position</Caption>
        <Text>
          Between {names[index + 1]} and {names[index]}
        </Text>
      </View>
      <IconButton
        icon="arrow-up"
        label="Move up"
        isDisabled={index === otherComponents.length}
        onPress={() => onChange(index + 1)}
      />
      <IconButton icon="arrow-down" label="Move down" isDisabled={index === 0} onPress={() => onChange(index - 1)} />
    </View>
  );
}
