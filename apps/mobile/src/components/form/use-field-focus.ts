import type { TextFieldHandle } from "@standpipe/ui";
import { useRef } from "react";
import { Keyboard } from "react-native";

export interface FieldFocus {
  readonly registerInput: (name: string, input: TextFieldHandle | null) => void;
  /** Focuses the next field that is on screen. After the last one, it closes the keyboard. */
  readonly focusNextField: (name: string) => void;
}

export function useFieldFocus(fieldNames: readonly string[]): FieldFocus {
  const inputsRef = useRef(new Map<string, TextFieldHandle | null>());
  return {
    registerInput: (name, input) => {
      inputsRef.current.set(name, input);
    },
    focusNextField: (name) => {
      const followingNames = fieldNames.slice(fieldNames.indexOf(name) + 1);
      const nextInput = followingNames.map((followingName) => inputsRef.current.get(followingName)).find(Boolean);
      if (nextInput) nextInput.focus();
      else Keyboard.dismiss();
    },
  };
}
