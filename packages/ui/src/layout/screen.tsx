import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ContentColumn } from "./content-column";
import { SafeAreaSpacer } from "./safe-area-spacer";

interface ScreenProps {
  /** Stays at the top, and covers the top safe area. */
  readonly header?: ReactNode;
  /** Stays at the bottom, above the keyboard and the safe area. */
  readonly footer?: ReactNode;
  /** The content scrolls to its top when this value changes. */
  readonly scrollResetKey?: number;
}

/** Space kept under the focused field, for its error. */
const FOCUSED_FIELD_MARGIN = 56;

export function Screen({ header, footer, scrollResetKey, children }: PropsWithChildren<ScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  useEffect(() => {
    if (scrollResetKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View className="flex-1 bg-background">
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <ContentColumn className="gap-2 pt-1 pb-4">{children}</ContentColumn>
        {!footer && <SafeAreaSpacer edge="bottom" />}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="border-t border-border bg-card"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - insets.bottom)}
          >
            <ContentColumn className="gap-2 py-2">{footer}</ContentColumn>
            <SafeAreaSpacer edge="bottom" />
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
