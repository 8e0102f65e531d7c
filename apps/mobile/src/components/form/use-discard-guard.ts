import { DISCARD_CONFIRMATION, useConfirmation } from "@standpipe/ui";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

/** Asks before a screen with an edited form is left. Returns a function that turns the guard off, after a save. */
export function useDiscardGuard(isEdited: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(isEdited, async ({ data }) => {
    if (isDisabledRef.current || (await requestConfirmation(DISCARD_CONFIRMATION))) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
