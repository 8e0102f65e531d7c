import { saveKillLog } from "@standpipe/mobile/src/state/kill-logs";
import { combineUpdates, type RecordUpdate } from "@standpipe/mobile/src/state/record-update";
import { addPreparedWell, addSampleKillSheet, backdateUpdate, HOUR_MILLISECONDS } from "./sample-records";

const addEndedLog: RecordUpdate = (records, context) => {
  const timestamp = Date.parse(context.currentTime);
  const event = { stageName: "killCirculation", needsRigCounter: false } as const;
  return saveKillLog({
    id: "vertical",
    wellId: "vertical",
    method: "waitAndWeight",
    events: [
      { ...event, kind: "pumpsOn", isPumping: true, strokes: 0, timestamp: timestamp - 6 * HOUR_MILLISECONDS },
      { ...event, kind: "ended", isPumping: false, strokes: 7200, timestamp: timestamp - 2 * HOUR_MILLISECONDS },
    ],
    readings: [],
  })(records, context);
};

/** Adds the vertical well, still at 10.0 ppg, with a kill to 11.0 ppg that ended 2 hours ago. */
export function addCompletedKill(): RecordUpdate {
  return combineUpdates(
    backdateUpdate(7, combineUpdates(addPreparedWell("vertical"), addSampleKillSheet("vertical"))),
    addEndedLog,
  );
}
