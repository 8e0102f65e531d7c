import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from "react";
import { View } from "react-native";
import { useIsScreenReaderEnabled } from "../use-is-screen-reader-enabled";
import { useRequiredContext } from "../use-required-context";

interface SheetStack {
  /** The only sheet that a screen reader can reach. Undefined without a screen reader, or without an open sheet. */
  readonly accessibleSheetId: string | undefined;
  readonly setSheetIds: Dispatch<SetStateAction<readonly string[]>>;
}

const SheetStackContext = createContext<SheetStack | undefined>(undefined);

/** Renders the open sheets above its children, and meanwhile hides the children from a screen reader. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  const accessibleSheetId = useIsScreenReaderEnabled() ? sheetIds.at(-1) : undefined;
  return (
    <SheetStackContext value={{ accessibleSheetId, setSheetIds }}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={accessibleSheetId !== undefined} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Registers the calling component as an open sheet. Returns whether a later sheet hides it from a screen reader. */
export function useSheetRegistration(): { readonly isCovered: boolean } {
  const { accessibleSheetId, setSheetIds } = useRequiredContext(SheetStackContext, "SheetHost");
  const sheetId = useId();
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [setSheetIds, sheetId]);
  return { isCovered: accessibleSheetId !== undefined && accessibleSheetId !== sheetId };
}
