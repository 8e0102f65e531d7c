import { useImperativeHandle, useState } from "react";

// The real bottom sheet crashes under renderRouter, and the library's own mock is always open.
export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from "react-native";

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetModal({ ref, children }) {
  const [isOpen, setIsOpen] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsOpen(true) }));
  return isOpen ? children : null;
}
