import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Caption } from "./text";

interface LabeledControlProps {
  readonly label: string;
}

/** Shows a label above a control that carries the same label for screen readers. */
export function LabeledControl({ label, children }: PropsWithChildren<LabeledControlProps>): ReactElement {
  return (
    <View className="grow justify-end gap-1">
      <Caption aria-hidden>{label}</Caption>
      {children}
    </View>
  );
}
