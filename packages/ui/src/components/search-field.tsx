import type { ReactElement } from "react";
import { View } from "react-native";
import { TextField } from "./text-field";

interface SearchFieldProps {
  readonly label: string;
  /** Defaults to `label`. */
  readonly placeholder?: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <View className="rounded-[11px] border border-border">
      <TextField
        label={label}
        placeholder={placeholder ?? label}
        icon="magnify"
        value={value}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={onChangeText}
      />
    </View>
  );
}
