import { combineUpdates, type RecordUpdate } from "@standpipe/mobile/src/state/record-update";
import { createLargestWell } from "./largest-well";
import { addPreparedWell, addSampleKillSheet, SAMPLES } from "./sample-records";

const WELL_COUNT = 100;
const KILL_SHEETS_PER_WELL = 3;

/** Adds the well at the size limits and its kill sheet, both with the id "largest". */
export function addLargestWell(): RecordUpdate {
  const well = createLargestWell();
  const id = "largest";
  return combineUpdates(
    addPreparedWell("vertical", { ...well, id, name: "Size limits" }),
    addSampleKillSheet("vertical", { id, wellId: id, snapshot: well, sicp: 600 }),
  );
}

/** Adds 100 wells and 300 kill sheets, with ids as long as real ones. */
export const addManyWells: RecordUpdate = (records, context) => {
  const samples = Array.from({ length: WELL_COUNT / SAMPLES.length }, () => SAMPLES).flat();
  const updates = samples.flatMap(({ name, description }, index) => {
    const wellId = context.generateId();
    return [
      addPreparedWell(description, { id: wellId, name: `${name}-${index + 1}` }),
      ...Array.from({ length: KILL_SHEETS_PER_WELL }, () =>
        addSampleKillSheet(description, { id: context.generateId(), wellId }),
      ),
    ];
  });
  return combineUpdates(...updates)(records, context);
};
