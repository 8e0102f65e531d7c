import { joinValueAndUnit, type FormattedQuantity } from "@standpipe/engine";
import { Caption, ValueText, type TextColor } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

/** A value with more characters uses a smaller font, so that it stays whole in a narrow tile. */
const LARGE_FONT_MAXIMUM_LENGTH = 7;

interface ValueTileProps {
  readonly label: string;
  readonly quantity: FormattedQuantity | undefined;
  readonly color?: TextColor;
  readonly note?: string;
}

/** A tile for a value that has no formula, such as a reading or a time. */
export function ValueTile({ label, quantity, color, note }: ValueTileProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, quantity && joinValueAndUnit(quantity), note].filter(Boolean).join(", ")}
      className="grow rounded-card bg-card px-4 py-3"
    >
      <Caption>{label}</Caption>
      {quantity && (
        <ValueText
          value={quantity.value}
          unit={quantity.unit}
          variant={quantity.value.length <= LARGE_FONT_MAXIMUM_LENGTH ? "figure" : "smallFigure"}
          color={color}
        />
      )}
      {note !== undefined && <Caption>{note}</Caption>}
    </View>
  );
}
