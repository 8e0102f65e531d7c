import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "../components/icon";
import { Text } from "../components/text";
import { SafeAreaSpacer } from "./safe-area-spacer";

export interface TabBarItem {
  readonly name: string;
  readonly label: string;
  readonly icon: IconName;
}

interface TabBarProps {
  readonly items: readonly TabBarItem[];
  readonly selectedName: string | undefined;
  readonly onSelect: (name: string) => void;
}

/** Four labels must fit side by side on a narrow phone. */
const MAXIMUM_LABEL_SCALE = 1.2;

export function TabBar({ items, selectedName, onSelect }: TabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-card">
      <View role="tablist" className="flex-row justify-center">
        {items.map(({ name, label, icon }) => {
          const color = name === selectedName ? "primary" : "muted-foreground";
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={name === selectedName}
              className="min-h-14 max-w-40 flex-1 items-center active:opacity-70"
              onPress={() => onSelect(name)}
            >
              <View className={`mb-1 h-0.5 w-8 rounded-full ${name === selectedName ? "bg-primary" : ""}`} />
              <Icon name={icon} color={color} size={26} />
              <Text variant="badge" color={color} maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <SafeAreaSpacer edge="bottom" />
    </View>
  );
}
