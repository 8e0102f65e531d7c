import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface SafeAreaSpacerProps {
  readonly edge: "top" | "bottom";
  readonly minimumHeight?: number;
}

export function SafeAreaSpacer({ edge, minimumHeight = 0 }: SafeAreaSpacerProps): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={{ height: Math.max(insets[edge], minimumHeight) }} />;
}
