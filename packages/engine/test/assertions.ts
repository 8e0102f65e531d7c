import { assert } from "fast-check";

const PROPERTY_SEED = 20_270_109;

/** Runs a fast-check property with a fixed seed, so that a failure repeats. */
export function assertProperty(property, runCount = 200) {
  assert(property, { seed: PROPERTY_SEED, numRuns: runCount });
}

/** Returns the value of a successful Result, and throws for a failed one. */
export function unwrapResult(result) {
  if (!result.ok) throw new Error(`result must be successful, received ${JSON.stringify(result.errors)}`);
  return result.value;
}
