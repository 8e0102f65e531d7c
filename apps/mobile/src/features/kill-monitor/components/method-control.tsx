import { SegmentedControl } from "@standpipe/ui";
import type { ReactNode } from "react";
import { createOptions, KILL_METHOD_LABELS } from "../../../presentation/labels";
import type { KillMethodSelection } from "../use-kill-method";

const METHOD_OPTIONS = createOptions(KILL_METHOD_LABELS);

/** Selects the kill method until it is fixed. */
export function MethodControl({ method, isFixed, selectMethod }: KillMethodSelection): ReactNode {
  return (
    !isFixed && <SegmentedControl label="Kill method" options={METHOD_OPTIONS} value={method} onChange={selectMethod} />
  );
}
