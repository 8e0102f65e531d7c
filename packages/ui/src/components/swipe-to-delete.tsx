import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, View } from "react-native";
import ReanimatedSwipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "./icon";
import { MAXIMUM_FONT_SCALE, Text } from "./text";

interface SwipeToDeleteProps {
  readonly itemName: string;
  readonly onDelete: () => void;
}

/** Reveals a Delete button on a swipe to the left. The caller also offers deletion without the gesture. */
export function SwipeToDelete({ itemName, onDelete, children }: PropsWithChildren<SwipeToDeleteProps>): ReactElement {
  function renderDeleteButton(swipeable: SwipeableMethods): ReactElement {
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

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
    >
      <View className="bg-card">{children}</View>
    </ReanimatedSwipeable>
  );
}
