import { useMemo } from "react";
import type { WellRecord } from "../storage/schemas/well";
import { useAppState, useCollection } from "./app-store-context";
import { assembleWell, type Well } from "./well-assembly";

export function useWellRecord(wellId: string | undefined): WellRecord | undefined {
  return useAppState(({ records }) => records.wells.find(({ id }) => id === wellId));
}

export function useWell(wellId: string | undefined): Well | undefined {
  const record = useWellRecord(wellId);
  const holeSections = useCollection("holeSections");
  const stringComponents = useCollection("stringComponents");
  return useMemo(
    () => record && assembleWell(record, { holeSections, stringComponents }),
    [record, holeSections, stringComponents],
  );
}

/** Returns every well, the most recently edited first. */
export function useWellRecords(): readonly WellRecord[] {
  const wells = useCollection("wells");
  return useMemo(
    () => [...wells].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
    [wells],
  );
}
