import { createContext, type PropsWithChildren, type ReactElement } from "react";
import { Pressable, View } from "react-native";
import ReanimatedSwipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Slot, SlotProvider } from "../layout/slot";
import { useRequiredContext } from "../use-required-context";
import { Icon } from "./icon";
import { MAXIMUM_FONT_SCALE, Text } from "./text";

interface SwipeToDeleteProps {
  readonly itemName: string;
  readonly onDelete: () => void;
}

interface DeleteButtonProps {
  readonly swipeable: SwipeableMethods;
}

// The swipeable is slow to render, so nothing that changes with the item is among its props.
const SwipedItemContext = createContext<SwipeToDeleteProps | undefined>(undefined);

function DeleteButton({ swipeable }: DeleteButtonProps): ReactElement {
  const { itemName, onDelete } = useRequiredContext(SwipedItemContext, "SwipeToDelete");
  return (
    <Pressable
      role="button"
      aria-label={`Delete ${itemName}`}
      className="w-24 items-center justify-center gap-1 bg-destructive active:opacity-70"
      onPress={() => {
        swipeable.close();
        onDelete();
      }}
    >
      <Icon name="trash-can-outline" color="primary-foreground" />
      <Text variant="captionStrong" color="primary-foreground" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.large}>
        Delete
      </Text>
    </Pressable>
  );
}

/** Reveals a Delete button on a swipe to the left. The caller also offers deletion without the gesture. */
export function SwipeToDelete({ itemName, onDelete, children }: PropsWithChildren<SwipeToDeleteProps>): ReactElement {
  return (
    <SwipedItemContext value={{ itemName, onDelete }}>
      <SlotProvider content={children}>
        <ReanimatedSwipeable
          overshootRight={false}
          renderRightActions={(_progress, _translation, swipeable) => <DeleteButton swipeable={swipeable} />}
        >
          <View className="bg-card">
            <Slot />
          </View>
        </ReanimatedSwipeable>
      </SlotProvider>
    </SwipedItemContext>
  );
}
