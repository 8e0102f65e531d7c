import { calculatePreKickSheet, type PreKickResults } from "@standpipe/engine";
import type { Message } from "@standpipe/ui";
import { describeSlowRateAge } from "../../presentation/kill-sheet/slow-rate-messages";
import { findExpiryCause, selectPreKickData, type PreKickSelection } from "../../state/pre-kick-data";
import type { Well } from "../../state/well-assembly";
import type { Pump } from "../../storage/schemas/pump";

/** What a new kill sheet of the well would start from. It holds no kick readings. */
export interface WellData extends PreKickSelection, PreKickResults {
  readonly well: Well;
  /** Set if `slowRate` is old. */
  readonly slowRateWarning: Message | undefined;
}

export function createWellData(well: Well, pumps: readonly Pump[], timestamp: number): WellData {
  const selection = selectPreKickData(well, pumps, timestamp);
  const { slowRate, input } = selection;
  const expiryCause = slowRate && findExpiryCause(slowRate, well, pumps, timestamp);
  return {
    ...selection,
    ...calculatePreKickSheet(well, input),
    well,
    slowRateWarning: expiryCause && {
      title: "Check the well’s slow rate",
      detail: `${describeSlowRateAge(slowRate, expiryCause, timestamp)}.`,
    },
  };
}
