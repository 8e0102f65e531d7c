import {
  Button,
  Caption,
  ContentColumn,
  IconButton,
  MAXIMUM_FONT_SCALE,
  SafeAreaSpacer,
  Text,
  type ButtonProps,
} from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { navigateBack } from "./navigate-back";

interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly action?: Pick<ButtonProps, "label" | "accessibilityLabel" | "onPress">;
}

export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactElement {
  const lineProps = { numberOfLines: 2, maxFontSizeMultiplier: MAXIMUM_FONT_SCALE.large, className: "text-center" };
  return (
    <View className="bg-background">
      <SafeAreaSpacer edge="top" />
      <ContentColumn className="min-h-15 flex-row items-center gap-1 py-1">
        <View className="-ml-3 w-16">
          <IconButton icon="chevron-left" label="Back" size={32} onPress={navigateBack} />
        </View>
        <View className="flex-1">
          <Text role="heading" variant="header" {...lineProps}>
            {title}
          </Text>
          {subtitle !== undefined && <Caption {...lineProps}>{subtitle}</Caption>}
        </View>
        <View className="-mr-2 min-w-15 items-end">{action && <Button variant="link" {...action} />}</View>
      </ContentColumn>
    </View>
  );
}
