import type { Size } from "@standpipe/engine";
import { Button, Caption, IsInSheetContext, ListCard, ListRow } from "@standpipe/ui";
import { use, useState, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { FigureValue } from "../../../components/figures/figure-value";
import { formatFigure } from "../../../presentation/figures/figure-explanation";
import { useDisplaySettings } from "../../../state/use-settings";
import { createSizeFigures } from "../size-figures";
import { describeSize } from "../size-formats";

interface SizeRowProps<Item extends Size> {
  readonly size: Item;
  readonly onPress: (size: Item) => void;
}

function SizeRow<Item extends Size>({ size, onPress }: SizeRowProps<Item>): ReactElement {
  const display = useDisplaySettings();
  const { capacity, displacement } = createSizeFigures(size, size.unitSystem);
  const formattedDisplacement = formatFigure(displacement, display);
  return (
    <ListRow
      {...describeSize(size, display)}
      value={
        <>
          <FigureValue figure={capacity} />
          {formattedDisplacement && <Caption>Displ. {formattedDisplacement.value}</Caption>}
        </>
      }
      onPress={() => onPress(size)}
    />
  );
}

interface SizeListProps<Item extends Size> extends Pick<SizeRowProps<Item>, "onPress"> {
  readonly sizes: readonly Item[];
  /** Bounds the work of a keystroke in a search. A button shows the other rows until the count of `sizes` changes. */
  readonly rowLimit?: number;
}

/** Sizes with their capacity and displacement. Its children are further rows. */
export function SizeList<Item extends Size>({
  sizes,
  rowLimit = Infinity,
  onPress,
  children,
}: PropsWithChildren<SizeListProps<Item>>): ReactElement {
  const [expandedCount, setExpandedCount] = useState(0);
  const isComplete = sizes.length <= rowLimit || sizes.length === expandedCount;
  return (
    <View className={use(IsInSheetContext) ? "rounded-card border border-border" : ""}>
      <ListCard>
        {(isComplete ? sizes : sizes.slice(0, rowLimit)).map((size, index) => (
          // With the index as its key, a row is updated and not mounted again as the matches change.
          <SizeRow key={index} size={size} onPress={onPress} />
        ))}
        {!isComplete && (
          <Button variant="link" label={`Show all ${sizes.length}`} onPress={() => setExpandedCount(sizes.length)} />
        )}
        {children}
      </ListCard>
    </View>
  );
}
