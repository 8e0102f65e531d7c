import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const VARIANT_CLASSES = {
  displayFigure: "font-heading-bold text-display-figure tracking-tighter tabular-nums",
  leadFigure: "font-heading-bold text-lead-figure tracking-tighter tabular-nums",
  largeFigure: "font-heading-bold text-large-figure tracking-tight tabular-nums",
  pageTitle: "font-heading-bold text-page-title tracking-tight",
  figure: "font-heading-bold text-figure tracking-tight tabular-nums",
  smallFigure: "font-heading-bold text-sheet-title tracking-tight tabular-nums",
  sheetTitle: "font-heading-bold text-sheet-title",
  header: "font-heading text-header",
  button: "font-heading text-button",
  rowTitle: "font-heading text-row-title",
  sectionTitle: "font-heading text-section-title",
  value: "font-body-semibold text-value",
  largeUnit: "font-body text-value tracking-normal",
  table: "font-body text-table",
  tableStrong: "font-body-semibold text-table",
  body: "font-body text-body",
  bodyStrong: "font-body-semibold text-body",
  caption: "font-body text-caption tracking-normal",
  captionStrong: "font-body-semibold text-caption",
  badge: "font-body-semibold text-badge",
} as const;

const COLOR_CLASSES = {
  foreground: "text-foreground",
  "muted-foreground": "text-muted-foreground",
  background: "text-background",
  primary: "text-primary",
  "primary-foreground": "text-primary-foreground",
  destructive: "text-destructive",
  warning: "text-warning",
  success: "text-success",
} as const;

type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

const LARGE_VARIANTS: readonly TextVariant[] = ["leadFigure", "largeFigure", "pageTitle", "figure", "sheetTitle"];

/** Limits of the system text size. Text that is already large grows less, so that a figure stays on one line. */
export const MAXIMUM_FONT_SCALE = { large: 1.3, regular: 2 } as const;

function getMaximumFontScale(variant: TextVariant): number {
  if (variant === "displayFigure") return 1;
  return LARGE_VARIANTS.includes(variant) ? MAXIMUM_FONT_SCALE.large : MAXIMUM_FONT_SCALE.regular;
}

interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: TextColor;
}

export function Text({ variant = "body", color = "foreground", className = "", ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      maxFontSizeMultiplier={getMaximumFontScale(variant)}
      {...props}
    />
  );
}

/** Secondary text: a label, a unit or a note. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="muted-foreground" {...props} />;
}
