import { Portal } from "@gorhom/portal";
import { useImperativeHandle, useState } from "react";

// The real bottom sheet crashes under renderRouter, and the library's own mock is always open.
export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from "react-native";

export { PortalProvider as BottomSheetModalProvider } from "@gorhom/portal";

export function BottomSheetModal({ ref, children }) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsOpen(true), dismiss: () => setIsOpen(false) }));
  return isOpen ? <Portal>{children}</Portal> : null;
}
