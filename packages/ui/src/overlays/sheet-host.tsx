import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from "react";
import { View } from "react-native";
import { useIsScreenReaderEnabled } from "../use-is-screen-reader-enabled";
import { useRequiredContext } from "../use-required-context";

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);

/** Renders the open sheets above its children, and meanwhile hides the children from a screen reader. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={isScreenReaderEnabled && openSheetCount > 0} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setOpenSheetCount = useRequiredContext(SetOpenSheetCountContext, "SheetHost");
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}
