import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../components/icon-button";
import { Text } from "../components/text";
import { ContentColumn } from "../layout/content-column";
import { SafeAreaSpacer } from "../layout/safe-area-spacer";
import { DISCARD_CONFIRMATION, useConfirmation } from "./confirmation";
import { useSheetRegistration } from "./sheet-host";

export const IsInSheetContext = createContext(false);

interface SheetProps {
  readonly title: string;
  readonly headerAction?: ReactNode;
  /** Makes closing ask first, and turns off closing by a drag or a tap outside. */
  readonly hasUnsavedChanges?: boolean;
  /** Leaves vertical drags to the content, such as a picker wheel. The handle still moves the sheet. */
  readonly hasDraggableContent?: boolean;
  /** Must unmount the sheet. */
  readonly onClose: () => void;
}

// The library's own background and handle are screen reader stops that do nothing.
function SheetBackground(): ReactElement {
  return <View className="absolute inset-0 rounded-t-sheet bg-card" />;
}

function SheetHandle(): ReactElement {
  return <View className="my-2 h-1 w-9 self-center rounded-full bg-border" />;
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

function BlockingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} pressBehavior="none" />
  );
}

/**
 * A bottom sheet that is open for as long as it is mounted. Mount a new one for each use: calling `dismiss()` on a
 * closed BottomSheetModal blocks every later `present()`.
 */
export function Sheet({
  title,
  headerAction,
  hasUnsavedChanges = false,
  hasDraggableContent = false,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const requestConfirmation = useConfirmation();
  const { isCovered } = useSheetRegistration();

  const modalRef = useRef<BottomSheetModal>(null);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    void requestClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => {
      subscription.remove();
      // The closing keyboard would cancel the library's own closing animation, but cannot cancel this one.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);

  function handleDismiss(): void {
    // The library also reports the end of the closing animation after an unmount, when another sheet can be open.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasUnsavedChanges}
      enableContentPanningGesture={!hasDraggableContent}
      backdropComponent={hasUnsavedChanges ? BlockingBackdrop : ClosingBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          aria-hidden={isCovered}
          collapsable={false}
          onAccessibilityEscape={requestClose}
        >
          <ContentColumn className="gap-3 pb-3">
            <View className="-mr-3 -mb-2 flex-row items-center">
              <Text role="heading" variant="sheetTitle" className="flex-1">
                {title}
              </Text>
              {headerAction}
              <IconButton icon="close" label="Close" color="muted-foreground" onPress={requestClose} />
            </View>
            <IsInSheetContext value>{children}</IsInSheetContext>
          </ContentColumn>
          <SafeAreaSpacer edge="bottom" />
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
