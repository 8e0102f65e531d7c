import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../components/text";

interface SectionProps {
  readonly title: string;
  /** A link button or a figure at the end of the title line. */
  readonly accessory?: ReactNode;
}

export function Section({ title, accessory, children }: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <View>
      <View className={`flex-row items-center justify-between gap-2 px-1 ${accessory ? "min-h-12" : "py-2"}`}>
        <Text role="heading" variant="sectionTitle" color="muted-foreground" className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
      <View className="gap-2">{children}</View>
    </View>
  );
}
