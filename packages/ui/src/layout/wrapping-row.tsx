import { Children, isValidElement, use, type PropsWithChildren, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { IsInSheetContext } from "../overlays/sheet";
import { useCardContentWidth, useContentWidth } from "./content-column";

interface WrappingRowProps {
  /** At the default text size. It grows with the system text size. */
  readonly minimumItemWidth: number;
  /** Gives most of the spare width to the first child. */
  readonly hasWideFirstItem?: boolean;
}

const ITEM_GAP = 8;
const WIDE_ITEM_STYLE = { flexGrow: 100 };

function useScaledWidth(width: number): number {
  return width * Math.max(useWindowDimensions().fontScale, 1);
}

/** Returns how many items fit on one line of a WrappingRow that fills a Card or a Sheet. */
export function useItemsPerLine(minimumItemWidth: number): number {
  const sheetWidth = useContentWidth();
  const cardWidth = useCardContentWidth();
  const lineWidth = use(IsInSheetContext) ? sheetWidth : cardWidth;
  return Math.max(Math.floor((lineWidth + ITEM_GAP) / (useScaledWidth(minimumItemWidth) + ITEM_GAP)), 1);
}

/** Gives its children equal widths, and wraps those that would be narrower than the minimum. */
export function WrappingRow({
  minimumItemWidth,
  hasWideFirstItem = false,
  children,
}: PropsWithChildren<WrappingRowProps>): ReactElement {
  const itemStyle = { flexGrow: 1, flexShrink: 1, flexBasis: useScaledWidth(minimumItemWidth) };
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[itemStyle, hasWideFirstItem && index === 0 && WIDE_ITEM_STYLE]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
