import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useContentWidth } from "../layout/content-column";
import { Slot, SlotProvider } from "../layout/slot";
import { ListCard } from "./card";
import { MAXIMUM_FONT_SCALE, Text } from "./text";

export interface TableColumn {
  readonly title: string;
  readonly unit?: string;
  /** `leading` is the column that the reader came for, and `muted` one that is shown for comparison. */
  readonly emphasis?: "leading" | "strong" | "muted";
}

export interface TableRow {
  /** One text per column. */
  readonly cells: readonly string[];
  /** Shown under the first cell. */
  readonly description?: string;
  /** Emphasises the description, for a row that passes a limit. */
  readonly hasWarning?: boolean;
  readonly onPress?: () => void;
}

interface DataTableProps {
  readonly columns: readonly TableColumn[];
  readonly rows: readonly TableRow[];
  /** Gives the first column more width, for names. */
  readonly hasWideFirstColumn?: boolean;
  readonly footer?: string;
}

const ROW_CLASSES = "flex-row items-center gap-1 px-4 py-1.5";

const CELL_VARIANTS = { regular: "table", muted: "table", strong: "tableStrong", leading: "value" } as const;
const COMPACT_CELL_VARIANTS = {
  regular: "caption",
  muted: "caption",
  strong: "captionStrong",
  leading: "bodyStrong",
} as const;

const ROW_PADDING = 16;
/** A digit of a regular cell at the default text size. */
const DIGIT_WIDTH = 8.6;

/** A column with a number of this many characters gets more width. */
const LONG_NUMBER_LENGTH = 8;

/** Returns the character count of each column's longest cell. */
function listColumnLengths(columns: readonly TableColumn[], rows: readonly TableRow[]): number[] {
  return columns.map((_, index) => Math.max(0, ...rows.map(({ cells }) => cells[index]?.length ?? 0)));
}

/** Returns the width that keeps a number one digit apart from its neighbour. */
function calculateMinimumColumnWidth(characterCount: number, fontScale: number): number {
  return (characterCount + 1) * DIGIT_WIDTH * Math.min(fontScale, MAXIMUM_FONT_SCALE.large);
}

function describeRow(columns: readonly TableColumn[], { cells, description }: TableRow): string {
  const cellTexts = columns.map(({ title, unit }, index) => [title, cells[index], unit].filter(Boolean).join(" "));
  return [cellTexts[0], description, ...cellTexts.slice(1)].filter(Boolean).join(", ");
}

interface BodyCellProps extends Pick<TableColumn, "emphasis"> {
  readonly text: string | undefined;
  readonly isCompact: boolean;
  readonly className?: string;
}

type FirstCellProps = BodyCellProps & Pick<TableRow, "description" | "hasWarning">;

// The cells take only primitives, so that an unchanged one is not rendered again.

function HeaderCell({ title, unit, emphasis, className }: TableColumn & { readonly className?: string }): ReactElement {
  return (
    <Text
      variant="badge"
      color={emphasis === "leading" ? "primary" : "muted-foreground"}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.large}
      className={className}
    >
      {unit ? `${title}\n${unit}` : title}
    </Text>
  );
}

function BodyCell({ text, emphasis, isCompact, className }: BodyCellProps): ReactElement {
  const variants = isCompact ? COMPACT_CELL_VARIANTS : CELL_VARIANTS;
  return (
    <SlotProvider content={text}>
      <Text
        variant={variants[emphasis ?? "regular"]}
        color={emphasis === "muted" ? "muted-foreground" : "foreground"}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.large}
        className={className}
      >
        <Slot />
      </Text>
    </SlotProvider>
  );
}

function FirstCell({ text, description, hasWarning, isCompact, className }: FirstCellProps): ReactElement {
  return (
    <View className={className}>
      <BodyCell text={text} isCompact={isCompact} emphasis="strong" />
      {description !== undefined && (
        <Text
          variant={hasWarning ? "captionStrong" : "caption"}
          color={hasWarning ? "destructive" : "muted-foreground"}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.large}
        >
          {description}
        </Text>
      )}
    </View>
  );
}

/** The first column is left-aligned, and the others are right-aligned. Screen readers read a row as one item. */
export function DataTable({ columns, rows, hasWideFirstColumn = false, footer }: DataTableProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnWidth = (useContentWidth() - 2 * ROW_PADDING) / (columns.length + (hasWideFirstColumn ? 0.5 : 0));
  const numberLengths = listColumnLengths(columns, rows).slice(1);
  const isCompact = columnWidth < calculateMinimumColumnWidth(Math.max(...numberLengths), fontScale);
  const columnClasses = [
    hasWideFirstColumn ? "flex-[1.5]" : "flex-1",
    ...numberLengths.map((length) => (length >= LONG_NUMBER_LENGTH ? "flex-[1.25] text-right" : "flex-1 text-right")),
  ];

  function renderCells({ cells, description, hasWarning }: TableRow): ReactElement[] {
    return columns.map(({ title, emphasis }, index) =>
      index === 0 ? (
        <FirstCell
          key={title}
          text={cells[0]}
          isCompact={isCompact}
          description={description}
          hasWarning={hasWarning}
          className={columnClasses[index]}
        />
      ) : (
        <BodyCell
          key={title}
          text={cells[index]}
          isCompact={isCompact}
          emphasis={emphasis}
          className={columnClasses[index]}
        />
      ),
    );
  }

  return (
    <ListCard>
      <View aria-hidden className="flex-row items-end gap-1 px-4 pt-3 pb-1.5">
        {columns.map(({ title, unit, emphasis }, index) => (
          <HeaderCell key={title} title={title} unit={unit} emphasis={emphasis} className={columnClasses[index]} />
        ))}
      </View>
      {rows.map((row, index) =>
        row.onPress ? (
          <Pressable
            key={index}
            role="button"
            aria-label={describeRow(columns, row)}
            className={`${ROW_CLASSES} min-h-12 active:bg-input`}
            onPress={row.onPress}
          >
            {renderCells(row)}
          </Pressable>
        ) : (
          <View
            key={index}
            accessible
            role="row"
            aria-label={describeRow(columns, row)}
            className={`${ROW_CLASSES} min-h-9`}
          >
            {renderCells(row)}
          </View>
        ),
      )}
      {footer !== undefined && (
        <Text variant="bodyStrong" className="px-4 py-3">
          {footer}
        </Text>
      )}
    </ListCard>
  );
}
