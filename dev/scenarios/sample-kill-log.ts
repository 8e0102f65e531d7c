import { MILLISECONDS_PER_MINUTE, type KillMethod, type KillPosition } from "@standpipe/engine";
import { saveKillLog } from "@standpipe/mobile/src/state/kill-logs";
import type { RecordUpdate } from "@standpipe/mobile/src/state/record-update";
import type { KillReading } from "@standpipe/mobile/src/storage/schemas/kill-log";
import { getSample, type SampleId } from "./sample-records";

type SampleReading = Pick<KillReading, "strokes" | "drillPipePressure" | "casingPressure" | "pitGain" | "note">;

/** Adds the log of a sample sheet whose pumps have run without a pause, and have now reached `position`. */
export function addSampleKillLog(
  sampleId: SampleId,
  method: KillMethod,
  position: KillPosition,
  readings: readonly SampleReading[] = [],
): RecordUpdate {
  const strokeMilliseconds = MILLISECONDS_PER_MINUTE / getSample(sampleId).killSheetInput.scrSpm;
  const pumpState = { stageName: position.stageName, isPumping: true };

  return (records, context) => {
    const getTimestamp = (strokes: number): number =>
      Date.parse(context.currentTime) - Math.ceil((position.strokes - strokes) * strokeMilliseconds);
    return saveKillLog({
      id: sampleId,
      wellId: sampleId,
      method,
      events: [{ ...pumpState, kind: "pumpsOn", strokes: 0, timestamp: getTimestamp(0), needsRigCounter: false }],
      readings: readings.map((reading) => ({
        ...pumpState,
        ...reading,
        id: context.generateId(),
        timestamp: getTimestamp(reading.strokes),
        eventCount: 1,
      })),
    })(records, context);
  };
}
