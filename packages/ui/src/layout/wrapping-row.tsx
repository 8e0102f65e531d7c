import { Children, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

interface WrappingRowProps {
  /** At the default text size. It grows with the system text size. */
  readonly minimumItemWidth: number;
  /** Gives most of the spare width to the first child. */
  readonly hasWideFirstItem?: boolean;
}

const WIDE_ITEM_STYLE = { flexGrow: 100 };

/** Gives its children equal widths, and wraps those that would be narrower than the minimum. */
export function WrappingRow({
  minimumItemWidth,
  hasWideFirstItem = false,
  children,
}: PropsWithChildren<WrappingRowProps>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const itemStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minimumItemWidth * Math.max(fontScale, 1) };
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
