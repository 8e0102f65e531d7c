import { convertQuantity, convertUnit, UNIT_SYSTEMS } from "../units";
import { parseSearchTerms, type SearchTerms } from "./search-terms";
import { getNominalDiameter, NOMINAL_WEIGHT_UNITS, type Size, type SizeKind } from "./size";

const KIND_KEYWORDS: Readonly<Record<SizeKind, readonly string[]>> = {
  casing: ["casing", "csg", "liner"],
  drillPipe: ["drillpipe", "pipe", "dp"],
  hwdp: ["hwdp", "heavyweight", "weight", "drillpipe", "pipe"],
  collar: ["collars", "drill", "dc"],
  tubing: ["tubing", "tbg"],
  bit: ["bits", "openhole", "hole"],
};

/** Words that accompany any size, and so exclude none. */
const UNIT_KEYWORDS = ["inches", "mm", "lbs", "ft", "ppf", "kg", "od", "id", "x"];

/** How far a rounded figure is from the table's: 9 5/8 in is 244.475 mm, and is called 244, 244.5 or 245. */
const TOLERANCES = {
  nominalDiameter: { field: 0.0051, metric: 0.6 },
  innerDiameter: { field: 0.0011, metric: 0.051 },
} as const;

/** 47 lb/ft is written as 69.9 or as 69.94 kg/m. */
const WEIGHT_DECIMALS = [1, 2];

/** How a number matches a size. A lower rank is listed first. */
const MATCH_RANKS = { nominalDiameter: 0, otherValue: 1, leadingDigits: 2, none: Infinity } as const;

interface SearchableValue {
  readonly value: number;
  readonly tolerance: number;
  readonly rank: number;
  /** Whether its leading digits find it, while the number is still being typed. */
  readonly matchesLeadingDigits: boolean;
}

function listSearchableValues(size: Size, labelNumbers: readonly number[]): SearchableValue[] {
  const values: SearchableValue[] = labelNumbers.map((value) => ({
    value,
    tolerance: 0,
    rank: MATCH_RANKS.nominalDiameter,
    matchesLeadingDigits: true,
  }));
  for (const unitSystem of UNIT_SYSTEMS) {
    values.push({
      value: convertQuantity(getNominalDiameter(size), "diameter", size.unitSystem, unitSystem),
      tolerance: TOLERANCES.nominalDiameter[unitSystem],
      rank: MATCH_RANKS.nominalDiameter,
      matchesLeadingDigits: true,
    });
    values.push({
      value: convertQuantity(size.innerDiameter, "diameter", size.unitSystem, unitSystem),
      tolerance: TOLERANCES.innerDiameter[unitSystem],
      rank: MATCH_RANKS.otherValue,
      matchesLeadingDigits: false,
    });
    if (size.nominalWeight === undefined) continue;
    const weight = convertUnit(size.nominalWeight, NOMINAL_WEIGHT_UNITS.field, NOMINAL_WEIGHT_UNITS[unitSystem]);
    for (const decimals of WEIGHT_DECIMALS) {
      const value = Math.round(weight * 10 ** decimals) / 10 ** decimals;
      values.push({ value, tolerance: 0, rank: MATCH_RANKS.otherValue, matchesLeadingDigits: true });
    }
  }
  return values;
}

function rankNumber(queryNumber: number, { value, tolerance, rank, matchesLeadingDigits }: SearchableValue): number {
  if (Math.abs(value - queryNumber) <= tolerance) return rank;
  const hasLeadingDigits = matchesLeadingDigits && String(value).startsWith(String(queryNumber));
  return hasLeadingDigits ? MATCH_RANKS.leadingDigits + rank : MATCH_RANKS.none;
}

function rankSize(size: Size, { numbers, words }: SearchTerms): number {
  const labelTerms = size.label === undefined ? undefined : parseSearchTerms(size.label);
  const keywords = [...UNIT_KEYWORDS, ...(size.kind ? KIND_KEYWORDS[size.kind] : []), ...(labelTerms?.words ?? [])];
  if (!words.every((word) => keywords.some((keyword) => keyword.startsWith(word)))) return MATCH_RANKS.none;

  const values = listSearchableValues(size, labelTerms?.numbers ?? []);
  return numbers
    .map((queryNumber) => Math.min(...values.map((value) => rankNumber(queryNumber, value))))
    .reduce((sum, rank) => sum + rank, 0);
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
  const terms = parseSearchTerms(query);
  return sizes
    .map((size) => ({ size, kindRank: size.kind === preferredKind ? 0 : 1, rank: rankSize(size, terms) }))
    .filter(({ rank }) => rank !== MATCH_RANKS.none)
    .sort((first, second) => first.kindRank - second.kindRank || first.rank - second.rank)
    .map(({ size }) => size);
}
