import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./text";

const BACKGROUND_CLASSES = {
  primary: "bg-primary-muted",
  warning: "bg-warning-muted",
  destructive: "bg-destructive-muted",
} as const;

interface BadgeProps {
  readonly label: string;
  readonly color?: keyof typeof BACKGROUND_CLASSES;
}

export function Badge({ label, color = "primary" }: BadgeProps): ReactElement {
  return (
    <View className={`rounded-lg px-2 py-0.5 ${BACKGROUND_CLASSES[color]}`}>
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}
