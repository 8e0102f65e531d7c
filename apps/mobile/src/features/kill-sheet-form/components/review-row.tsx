import { ListRow, type ListRowProps } from "@standpipe/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

interface ReviewRowProps extends Pick<ListRowProps, "title" | "description" | "hasWarning" | "value"> {
  readonly isInitiallyOpen?: boolean;
  /** Renders the fields. `wasTapped` is true if the user opened the row. */
  readonly children: (wasTapped: boolean) => ReactNode;
}

/**
 * A prefilled value that a tap turns into its fields. Only typed text can be invalid, and the row stays open once
 * tapped, so an error is never hidden. A form with these rows must therefore have no `findIssue`.
 */
export function ReviewRow({ isInitiallyOpen = false, value, children, ...rowProps }: ReviewRowProps): ReactElement {
  const [wasTapped, setWasTapped] = useState(false);
  if (!isInitiallyOpen && !wasTapped) return <ListRow {...rowProps} value={value} onPress={() => setWasTapped(true)} />;

  return (
    <View>
      <ListRow {...rowProps} />
      <View className="gap-3 px-4 pb-3">{children(wasTapped)}</View>
    </View>
  );
}
