import { useRequiredContext } from "@standpipe/ui";
import { useLocalSearchParams } from "expo-router";
import { createContext, type PropsWithChildren, type ReactElement } from "react";
import { useWell } from "../state/use-wells";
import type { Well } from "../state/well-assembly";
import { NotFoundScreen } from "./not-found-screen";

const RouteWellContext = createContext<Well | undefined>(undefined);

/** Provides the well that the route's `wellId` names, or shows the not-found screen. */
export function WellScope({ children }: PropsWithChildren): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const well = useWell(wellId);
  return well ? <RouteWellContext value={well}>{children}</RouteWellContext> : <NotFoundScreen />;
}

export function useRouteWell(): Well {
  return useRequiredContext(RouteWellContext, "WellScope");
}

/** The props of a component that shows a part of one well. */
export interface WellProps {
  readonly well: Well;
}
