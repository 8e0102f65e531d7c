import { createFailure, createSuccess, type Result } from "../result";

export type DecimalInputError =
  | { readonly code: "blank" }
  | { readonly code: "notANumber" }
  | { readonly code: "improperFraction" }
  | { readonly code: "ambiguousSeparator"; readonly decimalValue: number; readonly groupedValue: number }
  | { readonly code: "outOfRange"; readonly minimum: number; readonly maximum: number };

interface DecimalInputOptions {
  readonly minimum: number;
  readonly maximum: number;
  /**
   * Set for quantities that people write in thousands, such as depths. "70,000" is then refused even where only
   * 70 is in range, because nobody pads such a value to three decimal places.
   */
  readonly isGroupingCommon?: boolean;
}

const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** One mark before three digits, which is either a decimal mark or a thousands separator. */
const AMBIGUOUS_NUMBER = /^[+-]?0*[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the integer part, its thousands separator, and the digits after a different mark. */
const GROUPED_NUMBER = /^([+-]?[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** "12.250," is as likely 12.25 with a stray mark as 12250. */
const TRAILING_SECOND_MARK = /[.,]\d+[.,]$/;
/** Captures the whole part, the numerator and the denominator. */
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;

export function normalizeCharacters(text: string): string {
  return (
    text
      // Arabic-Indic, Persian and full-width digits: each block starts at a multiple of 16.
      .replace(/[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKD")} `)
      .replace(/\u2044/g, "/") // Fraction slash.
      .replace(/[\u066B\uFF0E]/g, ".") // Arabic and full-width decimal marks.
      .replace(/[\u060C\uFF0C]/g, ",") // Arabic and full-width commas.
      .replace(/[\u2010-\u2013\u2212]/g, "-")
      .replace(/[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, "") // Invisible marks in pasted text.
      .replace(/[\s\u066C]+/g, " ") // Spaces and the Arabic thousands separator.
      .trim()
  );
}

function parseNumber(text: string): Result<number, DecimalInputError> {
  if (PLAIN_NUMBER.test(text)) return createSuccess(Number(text.replace(",", ".")));
  if (TRAILING_SECOND_MARK.test(text)) return createFailure({ code: "notANumber" });

  const [, integerPart, separator, decimalDigits = ""] = GROUPED_NUMBER.exec(text) ?? [];
  if (integerPart && separator)
    return createSuccess(Number(`${integerPart.replaceAll(separator, "")}.${decimalDigits}`));

  const [, wholePart = "0", numerator, denominator] = FRACTION.exec(text) ?? [];
  if (!numerator || !denominator) return createFailure({ code: "notANumber" });
  // "81/2" is more likely 8 1/2 without its space than 40.5.
  if (Number(numerator) >= Number(denominator)) return createFailure({ code: "improperFraction" });
  return createSuccess(Number(wholePart) + Number(numerator) / Number(denominator));
}

function isInRange(value: number, { minimum, maximum }: DecimalInputOptions): boolean {
  return value >= minimum && value <= maximum;
}

function parseAmbiguousNumber(text: string, options: DecimalInputOptions): Result<number, DecimalInputError> {
  const decimalValue = Number(text.replace(",", "."));
  const groupedValue = Number(text.replace(/[.,]/, ""));
  if (!isInRange(decimalValue, options)) return createSuccess(groupedValue);

  const isGroupingPlausible = isInRange(groupedValue, options) || (options.isGroupingCommon && text.endsWith("0"));
  return isGroupingPlausible
    ? createFailure({ code: "ambiguousSeparator", decimalValue, groupedValue })
    : createSuccess(decimalValue);
}

/** Parses a number as crews type it: with either decimal mark, grouping, a fraction or Arabic-Indic digits. */
export function parseDecimalInput(text: string, options: DecimalInputOptions): Result<number, DecimalInputError> {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === "") return createFailure({ code: "blank" });

  const result = AMBIGUOUS_NUMBER.test(normalizedText)
    ? parseAmbiguousNumber(normalizedText, options)
    : parseNumber(normalizedText);
  if (!result.ok) return result;
  if (!isInRange(result.value, options)) {
    return createFailure({ code: "outOfRange", minimum: options.minimum, maximum: options.maximum });
  }
  // Adding 0 turns -0 into 0.
  return createSuccess(result.value + 0);
}
