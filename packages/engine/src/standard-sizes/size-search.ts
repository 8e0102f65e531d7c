import { getSearchEntry, type SearchableValue } from "./search-entry";
import { parseSearchTerms, type SearchTerms } from "./search-terms";
import type { Size, SizeKind } from "./size";

const NO_MATCH = Infinity;

/** A lower rank is listed first. Leading digits find a size while its number is still being typed. */
const MATCH_RANKS = {
  label: { whole: 0, leadingDigits: 2 },
  nominalDiameter: { whole: 0, leadingDigits: 2 },
  nominalWeight: { whole: 1, leadingDigits: 3 },
  innerDiameter: { whole: 1, leadingDigits: NO_MATCH },
} as const;

/** The end of "9 5" or "9 5/", which is ignored so that the matches stay while a fraction is typed. */
const UNFINISHED_FRACTION = /(\d)[ -]+\d\/?$/;

function rankNumber(queryNumber: number, values: readonly SearchableValue[]): number {
  const queryText = String(queryNumber);
  return values.reduce((bestRank, { property, value, text, tolerance }) => {
    if (Math.abs(value - queryNumber) <= tolerance) return Math.min(bestRank, MATCH_RANKS[property].whole);
    return text.startsWith(queryText) ? Math.min(bestRank, MATCH_RANKS[property].leadingDigits) : bestRank;
  }, NO_MATCH);
}

function rankSize(size: Size, { numbers, words }: SearchTerms): number {
  const { keywords, values } = getSearchEntry(size);
  if (!words.every((word) => keywords.some((keyword) => keyword.startsWith(word)))) return NO_MATCH;
  return numbers.reduce((rankSum, queryNumber) => rankSum + rankNumber(queryNumber, values), 0);
}

/**
 * Returns the sizes that match every number and word of `query`: those of `preferredKind` first, then the best
 * matches. A number is a diameter or a weight in either unit system, and a word is a kind or part of a label.
 */
export function searchSizes<Item extends Size>(
  sizes: readonly Item[],
  query: string,
  preferredKind?: SizeKind,
): Item[] {
  const terms = parseSearchTerms(query.replace(UNFINISHED_FRACTION, "$1"));
  return sizes
    .map((size) => ({ size, kindRank: size.kind === preferredKind ? 0 : 1, rank: rankSize(size, terms) }))
    .filter(({ rank }) => rank !== NO_MATCH)
    .sort((first, second) => first.kindRank - second.kindRank || first.rank - second.rank)
    .map(({ size }) => size);
}
