import { createContext, useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { Icon } from "../components/icon";
import type { Message } from "../components/notice";
import { Text } from "../components/text";
import { ContentColumn } from "../layout/content-column";
import { SafeAreaSpacer } from "../layout/safe-area-spacer";
import { useRequiredContext } from "../use-required-context";

interface Toast extends Message {
  readonly severity: "error" | "success";
}

type ShowToast = (toast: Toast) => void;

const DURATION_MILLISECONDS = { error: 8000, success: 3000 } as const;

const ToastContext = createContext<ShowToast | undefined>(undefined);

/** Shows one toast at a time, at the top of the screen, where neither the keyboard nor a sheet covers it. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility([toast.title, toast.detail].filter(Boolean).join(". "));
    const timeout = setTimeout(() => setToast(undefined), DURATION_MILLISECONDS[toast.severity]);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View className="absolute inset-x-0 top-0">
          <SafeAreaSpacer edge="top" minimumHeight={8} />
          <ContentColumn>
            <Pressable
              role="alert"
              accessibilityHint="Dismisses the message"
              className={`min-h-12 flex-row items-center gap-3 rounded-button p-3 ${toast.severity === "error" ? "bg-destructive" : "bg-foreground"}`}
              onPress={() => setToast(undefined)}
            >
              <Icon name={toast.severity === "error" ? "alert-circle" : "check-circle"} color="background" />
              <View className="flex-1">
                <Text variant="bodyStrong" color="background">
                  {toast.title}
                </Text>
                {toast.detail !== undefined && <Text color="background">{toast.detail}</Text>}
              </View>
              <Icon name="close" color="background" />
            </Pressable>
          </ContentColumn>
        </View>
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastProvider");
}
