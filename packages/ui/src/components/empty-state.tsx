import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { Text } from "./text";

interface EmptyStateProps {
  readonly illustration: ReactElement;
  readonly title: string;
  readonly description: string;
}

/** Its children are the buttons that lead on. */
export function EmptyState({
  illustration,
  title,
  description,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <View className="gap-4 rounded-card bg-card p-6">
      <View className="items-center">{illustration}</View>
      <View className="gap-2">
        <Text role="heading" variant="sheetTitle" className="text-center">
          {title}
        </Text>
        <Text color="muted-foreground" className="text-center">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}
