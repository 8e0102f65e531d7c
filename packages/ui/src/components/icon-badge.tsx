import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";

interface IconBadgeProps {
  readonly name: IconName;
  readonly isLarge?: boolean;
}

export function IconBadge({ name, isLarge = false }: IconBadgeProps): ReactElement {
  return (
    <View
      className={`items-center justify-center bg-primary-muted ${isLarge ? "size-18 rounded-sheet" : "size-10 rounded-xl"}`}
    >
      <Icon name={name} color="primary" size={isLarge ? 38 : 22} />
    </View>
  );
}
