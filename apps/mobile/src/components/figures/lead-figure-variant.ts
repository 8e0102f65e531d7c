/** A longer number does not fit a 320-point phone as a lead figure. */
const LEAD_FIGURE_MAXIMUM_LENGTH = 7;

/** Returns the largest text variant that keeps `valueText` on one line. */
export function selectLeadFigureVariant(valueText = ""): "leadFigure" | "figure" {
  return valueText.length <= LEAD_FIGURE_MAXIMUM_LENGTH ? "leadFigure" : "figure";
}
