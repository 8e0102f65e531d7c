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
/** The end of "9 5" or "9 5/", which is ignored so that the matches stay while a fraction is typed. */
const UNFINISHED_FRACTION = /(\d)[ -]+\d\/?$/;
const ANY_SIZE = { minimum: 0, maximum: 999 };

/** Splits text such as `9-5/8" csg 47#`. A number that cannot be read is NaN, which matches nothing. */
export function parseSearchTerms(text: string): SearchTerms {
  const normalizedText = normalizeCharacters(text).toLowerCase().replace(UNFINISHED_FRACTION, "$1");
  return {
    numbers: [...normalizedText.matchAll(NUMBER)].map(([numberText, wholePart, fraction]) => {
      const result = parseDecimalInput(fraction ? `${wholePart} ${fraction}` : numberText, ANY_SIZE);
      return result.ok ? result.value : Number(numberText);
    }),
    words: normalizedText.match(WORD) ?? [],
  };
}
