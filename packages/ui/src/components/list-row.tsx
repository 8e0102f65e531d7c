import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Slot, SlotProvider } from "../layout/slot";
import { Icon, type IconName } from "./icon";
import { IconBadge } from "./icon-badge";
import { Caption, Text, type TextColor } from "./text";

export interface ListRowProps {
  readonly title: string;
  readonly titleColor?: TextColor;
  readonly description?: string;
  /** Emphasises the description, for a value that is old or missing. */
  readonly hasWarning?: boolean;
  readonly icon?: IconName;
  /** Shown at the end of the row, or below the title where both do not fit. */
  readonly value?: ReactNode;
  /** Set on a row that shows and hides the content below it. */
  readonly isExpanded?: boolean;
  readonly onPress?: () => void;
}

const ROW_CLASSES = "min-h-14 flex-row items-center gap-3 px-4 py-2";

/** Holds the longest word of a title, at the default text size. */
const MINIMUM_TITLE_WIDTH = 108;

/** The title's share of a wrapping row. A value that leaves it less moves to the next line. */
export function RowTitleColumn({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  // No flexShrink: Yoga ignores the basis of the only child that both grows and shrinks.
  return <View style={{ flexGrow: 1, flexBasis: MINIMUM_TITLE_WIDTH * fontScale }}>{children}</View>;
}

interface RowLayoutProps extends Omit<ListRowProps, "value"> {
  readonly hasValue: boolean;
}

function RowLayout({
  title,
  titleColor,
  description,
  hasWarning = false,
  icon,
  hasValue,
  isExpanded,
  onPress,
}: RowLayoutProps): ReactElement {
  const content = (
    <>
      {icon && <IconBadge name={icon} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
        <RowTitleColumn>
          <Text variant="rowTitle" color={titleColor}>
            {title}
          </Text>
          {description !== undefined &&
            (hasWarning ? (
              <Text variant="captionStrong" color="warning">
                {description}
              </Text>
            ) : (
              <Caption>{description}</Caption>
            ))}
        </RowTitleColumn>
        {hasValue && (
          <View className="max-w-full items-end">
            <Slot />
          </View>
        )}
      </View>
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      className={`${ROW_CLASSES} active:bg-input`}
      onPress={() => onPress()}
    >
      {content}
      <View className="-mx-1">
        <Icon name={isExpanded ? "chevron-down" : "chevron-right"} />
      </View>
    </Pressable>
  );
}

export function ListRow({ value, ...layoutProps }: ListRowProps): ReactElement {
  return (
    <SlotProvider content={value}>
      <RowLayout {...layoutProps} hasValue={value !== undefined} />
    </SlotProvider>
  );
}
