import { convertQuantity, type UnitSystem } from "@standpipe/engine";
import type { Pump } from "../storage/schemas/pump";
import { upsertRecord, type RecordUpdate } from "./record-update";

export function savePump(pump: Pump): RecordUpdate {
  return ({ pumps }) => ({ pumps: upsertRecord(pumps, pump) });
}

/** Wells and kill sheets keep the id. A sheet holds its own copy of the pump's name and output. */
export function deletePump(pumpId: string): RecordUpdate {
  return ({ pumps }) => ({ pumps: pumps.filter(({ id }) => id !== pumpId) });
}

export function findPump(pumps: readonly Pump[], pumpId: string | undefined): Pump | undefined {
  return pumps.find(({ id }) => id === pumpId);
}

/** Returns the pump that a well has selected. Until it selects one, that is the only pump, if there is just one. */
export function findWellPump(pumps: readonly Pump[], { pumpId }: { readonly pumpId?: string }): Pump | undefined {
  return pumpId === undefined && pumps.length === 1 ? pumps[0] : findPump(pumps, pumpId);
}

/** Returns the pump's output per stroke in `unitSystem`, which can differ from the pump's own. */
export function getPumpOutput(pump: Pump | undefined, unitSystem: UnitSystem): number | undefined {
  return pump && convertQuantity(pump.outputPerStroke, "pumpOutput", pump.unitSystem, unitSystem);
}
