import { calculatePreKickSheet } from "@standpipe/engine";
import { findExpiryCause, selectPreKickData } from "../../state/pre-kick-data";
import type { Well } from "../../state/well-assembly";
import type { Pump } from "../../storage/schemas/pump";

/** Returns what a complete kill sheet would still need, besides the kick readings, in the crew's words. */
export function listMissingPreKickData(well: Well, pumps: readonly Pump[], timestamp: number): string[] {
  const { pump, slowRate, input } = selectPreKickData(well, pumps, timestamp);
  const { path, warnings } = calculatePreKickSheet(well, input);
  const warningCodes = warnings.map(({ code }) => code);
  const isSubsea = well.bopType === "subsea";
  const checks: [string, boolean][] = [
    ["complete geometry", !path],
    ["a shoe depth that matches the casing", warningCodes.includes("shoeDepthMismatch")],
    ["a pump", !pump],
    ["a slow rate", !slowRate],
    ["a current slow rate", slowRate !== undefined && findExpiryCause(slowRate, well, pumps, timestamp) !== undefined],
    ["choke line friction", isSubsea && input.chokeLineFriction === undefined],
    ["the LOT/FIT", input.lotEmw === undefined],
    ["the choke line", isSubsea && (input.chokeLineId === undefined || input.chokeLineLength === undefined)],
    ["a choke line that reaches the BOP", warningCodes.includes("chokeLineTooShort")],
  ];
  return checks.filter(([, isMissing]) => isMissing).map(([name]) => name);
}
