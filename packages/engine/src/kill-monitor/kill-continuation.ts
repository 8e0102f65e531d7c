import type { KillMethod } from "../kill-sheet";
import type { KillPlan } from "./kill-plan";
import { hasKillEnded, hasPumpedKillMud, hasPumpingBegun, type KillEvent } from "./stroke-counter";

/** The log and the kill mud weight of a sheet that another replaces. */
export interface PreviousKill {
  readonly method: KillMethod;
  readonly events: readonly KillEvent[];
  readonly kmw: number;
}

/**
 * - `new`: nothing was pumped, or the replacement starts from the kill mud of an ended kill.
 * - `continued`: the previous count applies, with the same method.
 * - `mixedMud`: the well holds a kill mud that the replacement does not model, so its schedule does not apply.
 */
export type KillContinuation =
  | { readonly kind: "new" }
  | ({ readonly kind: "continued"; readonly isMethodFixed: boolean } & PreviousKill)
  | { readonly kind: "mixedMud"; readonly pumpedKmw: number };

/** Returns how a replacement sheet with `mudWeight` and `kmw` relates to what was pumped before it. */
export function resolveKillContinuation(
  previousKill: PreviousKill | undefined,
  { mudWeight, kmw }: Readonly<Record<"mudWeight" | "kmw", number>>,
): KillContinuation {
  if (!previousKill || !hasPumpingBegun(previousKill.events)) return { kind: "new" };

  const hasEnded = hasKillEnded(previousKill.events);
  if (!hasPumpedKillMud(previousKill.events))
    return hasEnded ? { kind: "new" } : { ...previousKill, kind: "continued", isMethodFixed: false };
  if (hasEnded && mudWeight >= previousKill.kmw) return { kind: "new" };
  if (kmw === previousKill.kmw) return { ...previousKill, kind: "continued", isMethodFixed: true };
  return { kind: "mixedMud", pumpedKmw: previousKill.kmw };
}

/**
 * Returns the events with which a replacement sheet's log starts: the last state of the replaced sheet's counter,
 * which the rig's counter must confirm. The count of another method does not apply to `plan`.
 */
export function listCarriedOverEvents(plan: KillPlan, continuation: KillContinuation): KillEvent[] {
  if (continuation.kind !== "continued" || continuation.method !== plan.method) return [];
  return continuation.events.slice(-1).map((event) => ({
    ...event,
    kind: "carriedOver",
    stageName: plan.stages.find(({ name }) => name === event.stageName)?.name ?? "killCirculation",
    needsRigCounter: true,
  }));
}
