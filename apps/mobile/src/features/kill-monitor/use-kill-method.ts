import {
  createKillPlan,
  getFirstStageName,
  hasPumpingBegun,
  KILL_METHODS,
  type KillMethod,
  type KillPlan,
} from "@standpipe/engine";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useRouteKillSheet, type RouteKillSheet } from "../../components/kill-sheet-scope";
import { useAppStore } from "../../state/app-store-context";
import { commitKillLog } from "../../state/unsaved-records";
import type { KillLog } from "../../storage/schemas/kill-log";

export interface KillMethodSelection {
  readonly method: KillMethod;
  /** The first pump or stroke event fixes the method, and so does kill mud in a kill that this sheet continues. */
  readonly isFixed: boolean;
  readonly selectMethod: (method: KillMethod) => void;
}

/** Entries from before pumping belong to the first stage, which depends on the method. */
function moveLogToPlan(log: KillLog, plan: KillPlan): KillLog {
  const stageName = getFirstStageName(plan);
  return {
    ...log,
    method: plan.method,
    events: log.events.map((event) => ({ ...event, stageName })),
    readings: log.readings.map((reading) => ({ ...reading, stageName })),
  };
}

function findFixedMethod({ log, continuation }: RouteKillSheet): KillMethod | undefined {
  if (log && hasPumpingBegun(log.events)) return log.method;
  return continuation.kind === "continued" && continuation.isMethodFixed ? continuation.method : undefined;
}

/** The method of the route's sheet: the fixed one, its log's, the selected one, the route's or the replaced sheet's. */
export function useKillMethod(): KillMethodSelection {
  const routeSheet = useRouteKillSheet();
  const { sheet, results, log, previousMethod } = routeSheet;
  const parameters = useLocalSearchParams<{ method?: string }>();
  const appStore = useAppStore();
  // A screen stays mounted when a replacement takes over its route.
  const [methodsBySheetId, setMethodsBySheetId] = useState<Readonly<Record<string, KillMethod>>>({});
  const routeMethod = KILL_METHODS.find((name) => name === parameters.method);
  const fixedMethod = findFixedMethod(routeSheet);

  function selectMethod(method: KillMethod): void {
    setMethodsBySheetId({ [sheet.id]: method });
    if (!log || log.method === method) return;
    const planResult = createKillPlan(sheet.snapshot, sheet, results, method);
    if (planResult.ok) void commitKillLog(appStore, moveLogToPlan(log, planResult.value));
  }

  return {
    method:
      fixedMethod ?? log?.method ?? methodsBySheetId[sheet.id] ?? routeMethod ?? previousMethod ?? "waitAndWeight",
    isFixed: fixedMethod !== undefined,
    selectMethod,
  };
}
