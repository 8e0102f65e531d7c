import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

export function Card({ className = "", ...props }: ViewProps): ReactElement {
  return <View className={`gap-3 rounded-card bg-card p-3 ${className}`} {...props} />;
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card whose children are full-width rows, with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="overflow-hidden rounded-card bg-card">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
