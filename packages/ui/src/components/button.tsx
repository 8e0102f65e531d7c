import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const FILLED_CLASSES = "min-h-13 gap-2 rounded-button px-3 py-2";

const VARIANTS = {
  primary: { classes: `${FILLED_CLASSES} bg-primary`, color: "primary-foreground" },
  secondary: { classes: `${FILLED_CLASSES} bg-primary-muted`, color: "primary" },
  /** For use on a coloured Notice. */
  raised: { classes: `${FILLED_CLASSES} bg-card`, color: "primary" },
  destructive: { classes: `${FILLED_CLASSES} bg-destructive`, color: "primary-foreground" },
  destructiveSecondary: { classes: `${FILLED_CLASSES} bg-destructive-muted`, color: "destructive" },
  link: { classes: "min-h-12 min-w-12 gap-1", color: "primary" },
} as const;

export interface ButtonProps {
  readonly label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  readonly accessibilityLabel?: string;
  readonly icon?: IconName;
  readonly variant?: keyof typeof VARIANTS;
  readonly isDisabled?: boolean;
  readonly className?: string;
  readonly onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = "primary",
  isDisabled = false,
  className = "",
  onPress,
}: ButtonProps): ReactElement {
  const { classes, color: enabledColor } = VARIANTS[isDisabled && variant !== "link" ? "secondary" : variant];
  const color = isDisabled ? "muted-foreground" : enabledColor;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      className={`flex-row items-center justify-center active:opacity-70 ${classes} ${className}`}
      onPress={() => onPress()}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant={variant === "link" ? "tableStrong" : "button"} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
