import {
  calculateKillSheet,
  resolveKillContinuation,
  type KillContinuation,
  type KillMethod,
  type KillSheetResults,
  type SnapshotChange,
} from "@standpipe/engine";
import { useRequiredContext } from "@standpipe/ui";
import { useLocalSearchParams } from "expo-router";
import { createContext, useMemo, type PropsWithChildren, type ReactElement } from "react";
import type { SheetData } from "../presentation/kill-sheet/sheet-data";
import { useCollection } from "../state/app-store-context";
import { findReplacementId, listKillSheetChanges, type KillSheetEntry } from "../state/kill-sheets";
import { useKillLog, usePreviousKill } from "../state/use-kill-logs";
import { useKillSheetEntries } from "../state/use-kill-sheet-entries";
import { useWell } from "../state/use-wells";
import type { Well } from "../state/well-assembly";
import type { KillLog } from "../storage/schemas/kill-log";
import type { KillSheet } from "../storage/schemas/kill-sheet";
import { NotFoundScreen } from "./not-found-screen";

export interface RouteKillSheet extends KillSheetEntry {
  /** The well as it is now. The sheet's figures come from `sheet.snapshot`. */
  readonly well: Well;
  readonly results: KillSheetResults;
  /** What the figures, tables and warnings are made from. */
  readonly data: SheetData;
  /** Not empty for a draft. */
  readonly changes: readonly SnapshotChange[];
  /** A sheet with a log is a record, and is never rewritten. */
  readonly log?: KillLog;
  /** The method of the sheet that this one replaces. */
  readonly previousMethod?: KillMethod;
  readonly continuation: KillContinuation;
  /** The id of the newest sheet that replaces this one. */
  readonly replacementId?: string;
}

const RouteKillSheetContext = createContext<RouteKillSheet | undefined>(undefined);

function useKillSheetResults(sheet: KillSheet | undefined): KillSheetResults | undefined {
  const result = useMemo(() => sheet && calculateKillSheet(sheet.snapshot, sheet), [sheet]);
  return result?.ok ? result.value : undefined;
}

function createSheetData(sheet: KillSheet, results: KillSheetResults, continuation: KillContinuation): SheetData {
  const pumpedKmw = continuation.kind === "mixedMud" ? continuation.pumpedKmw : undefined;
  return { well: sheet.snapshot, input: sheet, results, slowRateExpiryCause: sheet.slowRateExpiryCause, pumpedKmw };
}

/** Provides the kill sheet that the route's `sheetId` names, or shows the not-found screen. */
export function KillSheetScope({ children }: PropsWithChildren): ReactElement {
  const { sheetId } = useLocalSearchParams<{ sheetId: string }>();
  const entries = useKillSheetEntries();
  const entry = entries.find(({ sheet }) => sheet.id === sheetId);
  const sheet = entry?.sheet;
  const well = useWell(sheet?.wellId);
  const pumps = useCollection("pumps");
  const results = useKillSheetResults(sheet);
  const log = useKillLog(sheetId);
  const previousKill = usePreviousKill(sheet);
  if (!entry || !well || !results) return <NotFoundScreen />;

  const continuation = resolveKillContinuation(previousKill, {
    mudWeight: entry.sheet.snapshot.mudWeight,
    kmw: results.kmw,
  });
  const value = {
    ...entry,
    well,
    results,
    data: createSheetData(entry.sheet, results, continuation),
    changes: listKillSheetChanges(entry, well, pumps),
    log,
    continuation,
    previousMethod: previousKill?.method,
    replacementId: findReplacementId(entries, sheetId),
  };
  return <RouteKillSheetContext value={value}>{children}</RouteKillSheetContext>;
}

export function useRouteKillSheet(): RouteKillSheet {
  return useRequiredContext(RouteKillSheetContext, "KillSheetScope");
}
