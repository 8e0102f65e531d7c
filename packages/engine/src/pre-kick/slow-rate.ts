import { isDeeper } from "../geometry";
import { MILLISECONDS_PER_MINUTE } from "../strokes";
import { convertQuantity, type UnitSystem } from "../units";

export const MAXIMUM_SLOW_RATES_PER_PUMP = 3;

const MAXIMUM_AGE_MILLISECONDS = 12 * 60 * MILLISECONDS_PER_MINUTE;
const MAXIMUM_DEPTH_CHANGE_FT = 500;

/** What a slow rate pressure depends on, in the well's unit system. */
interface SlowRateConditions {
  /** Milliseconds since the Unix epoch. */
  readonly timestamp: number;
  readonly mdBit: number;
  readonly mudWeight: number;
  readonly outputPerStroke?: number;
}

export const SLOW_RATE_EXPIRY_CAUSES = ["mudWeight", "pumpOutput", "depth", "age"] as const;
export type SlowRateExpiryCause = (typeof SLOW_RATE_EXPIRY_CAUSES)[number];

/** Returns whether a value that changes while drilling is old. Timestamps are in milliseconds. */
export function isValueExpired(recordedTimestamp: number, currentTimestamp: number): boolean {
  return currentTimestamp - recordedTimestamp >= MAXIMUM_AGE_MILLISECONDS;
}

/** Returns why a slow rate taken under `recorded` is old, or undefined if it is current. */
export function findSlowRateExpiryCause(
  recorded: SlowRateConditions,
  current: SlowRateConditions,
  unitSystem: UnitSystem,
): SlowRateExpiryCause | undefined {
  const maximumDepthChange = convertQuantity(MAXIMUM_DEPTH_CHANGE_FT, "length", "field", unitSystem);
  if (recorded.mudWeight !== current.mudWeight) return "mudWeight";
  if (recorded.outputPerStroke !== current.outputPerStroke) return "pumpOutput";
  if (!isDeeper(maximumDepthChange, Math.abs(current.mdBit - recorded.mdBit))) return "depth";
  if (isValueExpired(recorded.timestamp, current.timestamp)) return "age";
  return undefined;
}
