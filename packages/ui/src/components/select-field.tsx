import { useRef, useState, type ReactElement } from "react";
import { Keyboard, Pressable, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import { useResolveClassNames } from "uniwind";
import { useContentWidth } from "../layout/content-column";
import { Sheet } from "../overlays/sheet";
import { useThemeColors } from "../theme/theme-colors";
import { useIsScreenReaderEnabled } from "../use-is-screen-reader-enabled";
import { Icon, type IconName } from "./icon";
import type { ChoiceOption } from "./segmented-control";
import { Caption, Text } from "./text";

export interface SelectOption<Value extends string = string> extends ChoiceOption<Value> {
  readonly description?: string;
  /** Marks an option that is a command, such as "Add". */
  readonly icon?: IconName;
}

interface SelectFieldProps<Value extends string> {
  /** Names the control for screen readers. */
  readonly label: string;
  readonly options: readonly SelectOption<Value>[];
  readonly value: Value | undefined;
  readonly placeholder?: string;
  readonly onChange: (value: Value) => void;
}

const HIDDEN_STYLE = { display: "none" } as const;

/** On a screen that it takes for a tablet, the library ignores `mode` and hangs the list below the trigger. */
const LIST_POSITION_STYLE = {
  position: "absolute",
  top: "20%",
  left: "auto",
  alignSelf: "center",
  maxHeight: "65%",
} as const;

function OptionText({ label, description, icon }: Omit<SelectOption, "value">): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1">
      <Text variant="tableStrong" color={icon ? "primary" : "foreground"} className="shrink">
        {label}
      </Text>
      {description !== undefined && <Caption>{description}</Caption>}
    </View>
  );
}

/**
 * A picker with a modal list. Do not use it inside a Sheet. The library's trigger and rows have no accessibility
 * role, so both are rendered here.
 */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  placeholder = "Choose",
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const colors = useThemeColors();
  const width = useContentWidth();
  const listStyle = useResolveClassNames("overflow-hidden rounded-card border-0");
  const dropdownRef = useRef<IDropdownRef>(null);
  // VoiceOver reads the library's list as one element, so a screen reader gets the options in a Sheet.
  const usesSheet = useIsScreenReaderEnabled();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? { label: placeholder };

  function renderTrigger(isOpen?: boolean): ReactElement {
    return (
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={selectedOption.label}
        aria-expanded={isOpen}
        className="min-h-13 flex-1 flex-row items-center gap-1 rounded-input bg-input px-3 py-1 active:opacity-70"
        onPress={() => {
          Keyboard.dismiss();
          if (usesSheet) setIsSheetOpen(true);
          else dropdownRef.current?.open();
        }}
      >
        <OptionText {...selectedOption} />
        <Icon name="chevron-down" />
      </Pressable>
    );
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Pressable
        key={option.value}
        role="menuitem"
        aria-label={option.label}
        aria-selected={isSelected}
        className={`min-h-14 flex-row items-center gap-2 px-4 py-2 active:opacity-70 ${isSelected ? "bg-primary-muted" : ""}`}
        onPress={() => {
          if (usesSheet) setIsSheetOpen(false);
          else dropdownRef.current?.close();
          onChange(option.value);
        }}
      >
        {option.icon && <Icon name={option.icon} color="primary" />}
        <OptionText {...option} />
        {isSelected && <Icon name="check" color="primary" />}
      </Pressable>
    );
  }

  if (usesSheet) {
    return (
      <>
        {renderTrigger(isSheetOpen)}
        {isSheetOpen && (
          <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
            <View>{options.map(renderOption)}</View>
          </Sheet>
        )}
      </>
    );
  }

  return (
    <Dropdown
      ref={dropdownRef}
      mode="modal"
      // The library adds a property to each item.
      data={options.map((option) => ({ ...option }))}
      labelField="label"
      valueField="value"
      placeholder=""
      placeholderStyle={HIDDEN_STYLE}
      autoScroll={false}
      dropdownPosition="bottom"
      backgroundColor={colors.backdrop}
      containerStyle={[listStyle, LIST_POSITION_STYLE, { width, backgroundColor: colors.card }]}
      renderLeftIcon={renderTrigger}
      renderRightIcon={() => null}
      renderItem={renderOption}
      onChange={(option: SelectOption<Value>) => onChange(option.value)}
    />
  );
}
