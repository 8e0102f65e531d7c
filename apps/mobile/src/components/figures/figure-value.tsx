import { Caption, ValueText, type TextColor, type ValueTextVariant } from "@standpipe/ui";
import type { ReactElement } from "react";
import { describeUnavailableFigure, type Figure } from "../../presentation/figures/figure";
import { formatFigure } from "../../presentation/figures/figure-explanation";
import { useDisplaySettings } from "../../state/use-settings";

export interface FigureValueProps {
  readonly figure: Figure;
  readonly variant?: ValueTextVariant;
  readonly color?: TextColor;
}

/** Shows a figure's number and unit, or why it has none. */
export function FigureValue({ figure, variant, color }: FigureValueProps): ReactElement {
  const formatted = formatFigure(figure, useDisplaySettings());
  if (!formatted) return <Caption className="shrink">{describeUnavailableFigure(figure)}</Caption>;
  return <ValueText value={formatted.value} unit={formatted.unit} variant={variant} color={color} />;
}
