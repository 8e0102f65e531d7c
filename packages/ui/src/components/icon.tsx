import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { useThemeColors, type ColorToken } from "../theme/theme-colors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly color?: ColorToken;
  readonly size?: number;
}

/** A decorative icon. The control or the text beside it carries the label. */
export function Icon({ name, color = "muted-foreground", size = 22 }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
