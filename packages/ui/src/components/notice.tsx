import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Icon } from "./icon";
import { Caption, Text } from "./text";

const SEVERITIES = {
  info: { icon: "information-outline", color: "primary", backgroundClass: "bg-primary-muted" },
  success: { icon: "check-circle", color: "success", backgroundClass: "bg-card" },
  warning: { icon: "alert-outline", color: "warning", backgroundClass: "bg-warning-muted" },
  error: { icon: "alert-circle", color: "destructive", backgroundClass: "bg-destructive-muted" },
} as const;

export type Severity = keyof typeof SEVERITIES;

export interface Message {
  readonly title: string;
  readonly detail?: string;
}

interface NoticeProps extends Message {
  readonly severity: Severity;
}

/** A message on its own coloured card. Its children are the buttons that resolve it. */
export function Notice({ severity, title, detail, children }: PropsWithChildren<NoticeProps>): ReactElement {
  const { icon, color, backgroundClass } = SEVERITIES[severity];
  return (
    <View className={`gap-3 rounded-button p-3 ${backgroundClass}`}>
      <View className="flex-row gap-2">
        <Icon name={icon} color={color} />
        <View accessible role="alert" className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          {detail !== undefined && <Text>{detail}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A message without a background, under a field or inside a card. */
export function InlineNotice({ severity, title, detail }: NoticeProps): ReactElement {
  const { icon, color } = SEVERITIES[severity];

  // iOS has no live regions.
  useEffect(() => {
    if (severity === "error") AccessibilityInfo.announceForAccessibility(title);
  }, [severity, title]);

  return (
    <View className="flex-row gap-2">
      <Icon name={icon} color={color} size={20} />
      <View accessible role={severity === "error" ? "alert" : undefined} className="flex-1">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </View>
    </View>
  );
}
