import { IconBadge, Section, Text, WrappingRow, type IconName } from "@standpipe/ui";
import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

interface Tool {
  readonly label: string;
  readonly icon: IconName;
  readonly href: Href;
}

const TOOLS: readonly Tool[] = [
  { label: "Quick Volume", icon: "beaker-outline", href: "/quick-volume" },
  { label: "Capacities", icon: "pipe", href: "/capacities" },
  { label: "Unit Converter", icon: "swap-horizontal", href: "/converter" },
  { label: "Calculators", icon: "calculator-variant-outline", href: "/calculators" },
  { label: "Pumps", icon: "pump", href: "/pumps" },
  { label: "Settings", icon: "cog-outline", href: "/settings" },
];

export function ToolTiles(): ReactElement {
  return (
    <Section title="Tools">
      <WrappingRow minimumItemWidth={160}>
        {TOOLS.map(({ label, icon, href }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            className="min-h-16 grow flex-row items-center gap-2 rounded-card bg-card py-3 pr-2 pl-3 active:opacity-70"
            onPress={() => router.navigate(href)}
          >
            <IconBadge name={icon} />
            <Text variant="rowTitle" className="flex-1">
              {label}
            </Text>
          </Pressable>
        ))}
      </WrappingRow>
    </Section>
  );
}
