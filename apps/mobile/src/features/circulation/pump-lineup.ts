import { MAXIMUM_RUNNING_PUMPS, type RunningPump } from "@standpipe/engine";
import { findPump, findWellPump, getPumpOutput } from "../../state/pumps";
import type { RecordUpdate } from "../../state/record-update";
import type { Well } from "../../state/well-assembly";
import { updateWell } from "../../state/wells";
import type { ExtraPump, PumpDestination } from "../../storage/schemas/circulation";
import type { Pump } from "../../storage/schemas/pump";

export interface LineupPump extends RunningPump {
  /** Undefined for the well's own pump. */
  readonly name?: string;
}

/** The running pumps by destination, in the well's unit system. */
export type PumpLineup = Readonly<Record<PumpDestination, readonly LineupPump[]>>;

export function getPumpName(pump: Pump | undefined): string {
  return pump?.name ?? "Deleted pump";
}

/** A well that was changed to a surface BOP has no riser to boost. */
export function listExtraPumps({ extraPumps = [], bopType }: Well): ExtraPump[] {
  return extraPumps.filter(({ destination }) => destination === "string" || bopType === "subsea");
}

/** Returns the id of the well's own pump, and then those of its extra pumps. */
export function listRunningPumpIds(well: Well, pumps: readonly Pump[]): (string | undefined)[] {
  return [findWellPump(pumps, well)?.id, ...listExtraPumps(well).map(({ pumpId }) => pumpId)];
}

/** Returns the destinations that can take a further pump. */
export function listOpenDestinations(well: Well): PumpDestination[] {
  const extraPumps = listExtraPumps(well);
  const stringPumpCount = 1 + extraPumps.filter(({ destination }) => destination === "string").length;
  const destinations: PumpDestination[] = stringPumpCount < MAXIMUM_RUNNING_PUMPS ? ["string"] : [];
  if (well.bopType === "subsea" && extraPumps.every(({ destination }) => destination !== "riser"))
    destinations.push("riser");
  return destinations;
}

export function selectWellPump(wellId: string, pumpId: string): RecordUpdate {
  return updateWell(wellId, (well) => ({ ...well, pumpId }));
}

/** Sets the extra pump at `pumpIndex`, which can be one past the last. Undefined removes it. */
export function setExtraPump(wellId: string, pumpIndex: number, extraPump: ExtraPump | undefined): RecordUpdate {
  return updateWell(wellId, (well) => {
    const extraPumps = listExtraPumps(well);
    if (extraPump) extraPumps.splice(pumpIndex, 1, extraPump);
    else extraPumps.splice(pumpIndex, 1);
    return { ...well, extraPumps };
  });
}

/** A deleted pump stays in the lineup without an output, so that the figures are withheld until it is resolved. */
export function createPumpLineup(well: Well, pumps: readonly Pump[], spm: number | undefined): PumpLineup {
  const { unitSystem } = well;
  const lineup: Record<PumpDestination, LineupPump[]> = {
    string: [{ outputPerStroke: getPumpOutput(findWellPump(pumps, well), unitSystem), spm }],
    riser: [],
  };
  for (const extraPump of listExtraPumps(well)) {
    const pump = findPump(pumps, extraPump.pumpId);
    const outputPerStroke = getPumpOutput(pump, unitSystem);
    lineup[extraPump.destination].push({ name: getPumpName(pump), outputPerStroke, spm: extraPump.spm });
  }
  return lineup;
}
