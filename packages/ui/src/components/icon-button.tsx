import type { ReactElement } from "react";
import { Pressable } from "react-native";
import type { ColorToken } from "../theme/theme-colors";
import { Icon, type IconName } from "./icon";

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly color?: ColorToken;
  readonly size?: number;
  readonly isDisabled?: boolean;
  readonly onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color = "primary",
  size = 24,
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={`size-12 items-center justify-center rounded-full ${isDisabled ? "opacity-30" : "active:bg-border"}`}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={color} size={size} />
    </Pressable>
  );
}
