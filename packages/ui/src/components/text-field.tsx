import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from "react";
import { Keyboard, TextInput, View, type TextInputProps } from "react-native";
import { withUniwind } from "uniwind";
import { IsInSheetContext } from "../overlays/sheet";
import { useThemeColors } from "../theme/theme-colors";
import { Icon, type IconName } from "./icon";
import { Caption, MAXIMUM_FONT_SCALE } from "./text";

// BottomSheetTextInput forwards its ref to a TextInput, but declares gesture-handler's wrapper type for it.
const SheetTextInput = withUniwind(BottomSheetTextInput) as unknown as typeof TextInput;

/** A number with more characters uses a smaller font, so that it stays whole in a narrow field. */
const LARGE_FONT_MAXIMUM_LENGTH = 5;

// On Android, a drag that starts on a right-aligned input does not scroll the page.
const NUMERIC_INPUT_CLASSES = "py-0 pr-1 pl-2 text-right android:text-left";

export interface TextFieldHandle {
  readonly focus: () => void;
}

interface TextFieldProps extends Omit<TextInputProps, "onBlur" | "onFocus"> {
  /** Names the input for screen readers. */
  readonly label: string;
  readonly value: string;
  /** Makes the field numeric: with the decimal keypad, and selected on focus. */
  readonly unit?: string;
  readonly icon?: IconName;
  readonly isInvalid?: boolean;
  readonly ref?: Ref<TextFieldHandle>;
  /** Also called when the keyboard closes. */
  readonly onBlur?: () => void;
}

function getBorderClasses(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) return "border-destructive bg-card";
  return isFocused ? "border-primary bg-card" : "border-input bg-input";
}

export function TextField({
  label,
  value,
  unit,
  icon,
  isInvalid = false,
  autoFocus,
  ref,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  // On iOS, native autoFocus does not select the text, so typing would append to a prefilled number.
  const [needsSelection] = useState(autoFocus === true && value !== "");
  useEffect(() => {
    if (needsSelection) inputRef.current?.focus();
  }, [needsSelection]);

  // On Android, Back hides the keyboard and leaves the field focused.
  const handleKeyboardHide = useEffectEvent(() => onBlur?.());
  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener("keyboardDidHide", handleKeyboardHide);
    return () => subscription.remove();
  }, [isFocused]);

  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const isNumeric = unit !== undefined;
  const sizeClass = isNumeric && value.length <= LARGE_FONT_MAXIMUM_LENGTH ? "text-field" : "text-field-compact";

  return (
    <View
      // Android selects the text again when the focused input moves within its native parent, so a digit would be lost.
      collapsable={false}
      className={`flex-row items-center rounded-input border-2 ${icon ? "pl-2" : ""} ${getBorderClasses(isInvalid, isFocused)}`}
    >
      {icon && <Icon name={icon} />}
      <Input
        ref={inputRef}
        aria-label={label}
        accessibilityHint={unit}
        value={value}
        className={`min-h-12 min-w-12 flex-1 font-body-semibold text-foreground ${sizeClass} ${isNumeric ? NUMERIC_INPUT_CLASSES : "px-3 py-2"}`}
        keyboardType={isNumeric ? "decimal-pad" : "default"}
        selectTextOnFocus={isNumeric}
        autoFocus={autoFocus && !needsSelection}
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.large}
        placeholderTextColor={colors["muted-foreground"]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {isNumeric && (
        <Caption
          aria-hidden
          suppressHighlighting
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.large}
          className="py-3 pr-2"
          onPress={() => inputRef.current?.focus()}
        >
          {unit}
        </Caption>
      )}
    </View>
  );
}
