import type { PropsWithChildren, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

/** Keeps lines readable on a tablet. */
const MAXIMUM_CONTENT_WIDTH = 600;
const PAGE_MARGIN = 16;
const CARD_PADDING = 12;

/** Returns the width between the page margins. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width - 2 * PAGE_MARGIN, MAXIMUM_CONTENT_WIDTH);
}

/** Returns the width inside a full-width Card, so that a drawing has its size on the first render. */
export function useCardContentWidth(): number {
  return useContentWidth() - 2 * CARD_PADDING;
}

interface ContentColumnProps {
  readonly className?: string;
}

/** Centres its children between the page margins. */
export function ContentColumn({ className, children }: PropsWithChildren<ContentColumnProps>): ReactElement {
  const width = useContentWidth();
  return (
    <View style={{ width, alignSelf: "center" }}>
      <View className={className}>{children}</View>
    </View>
  );
}
