import { ProgressBar } from "@standpipe/ui";
import type { ReactElement } from "react";

/** The fraction of a limit above which the bar warns. */
const WARNING_FRACTION = 0.8;

interface LimitBarProps {
  /** 1 or more if the limit is reached. */
  readonly fraction: number;
}

/** Shows how much of a limit is used. */
export function LimitBar({ fraction }: LimitBarProps): ReactElement {
  const belowLimitColor = fraction > WARNING_FRACTION ? "warning" : "success";
  return <ProgressBar fraction={fraction} color={fraction >= 1 ? "destructive" : belowLimitColor} />;
}
