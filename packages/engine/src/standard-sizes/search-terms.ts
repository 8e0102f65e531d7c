import { normalizeCharacters, parseDecimalInput } from "../input";

export interface SearchTerms {
  readonly numbers: readonly number[];
  /** In lower case. */
  readonly words: readonly string[];
}

/** A whole number with a fraction of an inch, both captured ("9 5/8", "9-5/8", "9.5/8", "95/8"), or a decimal. */
const NUMBER = /(\d+)[ .-]*(\d+\/(?:2|4|8|16|32))(?!\d)|\d+(?:[.,]\d+)?/g;
/** Anything between digits, spaces and punctuation, so that labels in every script have words. */
const WORD = /[^\d\s.,;:/()#"'“”‘’″′×·-]+/g;
/** Below 1000, so that the mark in "9,625" is a decimal mark. */
const NUMBER_RANGE = { minimum: 0, maximum: 999 };

/** Splits text such as `9-5/8" csg 47#`. */
export function parseSearchTerms(text: string): SearchTerms {
  const normalizedText = normalizeCharacters(text).toLowerCase();
  return {
    numbers: [...normalizedText.matchAll(NUMBER)].map(([numberText, wholePart, fraction]) => {
      const result = parseDecimalInput(fraction ? `${wholePart} ${fraction}` : numberText, NUMBER_RANGE);
      // A label can hold a larger number. An improper fraction gives NaN, which matches nothing.
      return result.ok ? result.value : Number(numberText);
    }),
    words: normalizedText.match(WORD) ?? [],
  };
}
