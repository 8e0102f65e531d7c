import type { DepthRange, FormattedQuantity, QuantityFormatter, SurveyStation } from "@standpipe/engine";

export const NO_BREAK_SPACE = "\u00A0";

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** Lowers a label's first letter for use inside a sentence, unless the label starts with an abbreviation. */
export function uncapitalizeLabel(label: string): string {
  return label.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

/** Returns "6500 ft MD · 6400 ft TVD". */
export function formatDepthPair({ md, tvd }: SurveyStation, { formatText }: QuantityFormatter): string {
  return `${formatText(md, "length", "entered")} MD · ${formatText(tvd, "length", "entered")} TVD`;
}

/** Returns "0 – 6500" and its unit. */
export function formatDepthRange(
  { topMd, bottomMd }: DepthRange,
  { formatQuantity }: QuantityFormatter,
): FormattedQuantity {
  const bottom = formatQuantity(bottomMd, "length", "entered");
  return { value: `${formatQuantity(topMd, "length", "entered").value} – ${bottom.value}`, unit: bottom.unit };
}

/** Returns "OD 5 · ID 4.276 in", or "ID 4.276 in" without an outer diameter. */
export function formatDiameters(
  { outerDiameter, innerDiameter }: { readonly outerDiameter?: number; readonly innerDiameter: number },
  { formatQuantity, formatText }: QuantityFormatter,
): string {
  const innerText = `ID ${formatText(innerDiameter, "diameter", "entered")}`;
  return outerDiameter === undefined
    ? innerText
    : `OD ${formatQuantity(outerDiameter, "diameter", "entered").value} · ${innerText}`;
}
