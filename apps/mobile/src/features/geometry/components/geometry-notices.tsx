import { Button, Notice } from "@standpipe/ui";
import type { ReactNode } from "react";
import type { WellProps } from "../../../components/well-scope";
import { describeWellIssue, type WellIssue } from "../../../presentation/geometry-messages";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { useQuantityFormatter } from "../../../state/use-settings";
import { saveWellModel } from "../../../state/wells";
import { listGeometryFixes } from "../geometry-fixes";

const WARNING_CODES: readonly WellIssue["code"][] = ["stringLengthMismatch", "shoeDepthMismatch", "holeWiderThanShoe"];

interface GeometryNoticesProps extends WellProps {
  readonly issues: readonly WellIssue[];
}

/** Shows each issue with its one-tap fixes. */
export function GeometryNotices({ well, issues }: GeometryNoticesProps): ReactNode {
  const formatter = useQuantityFormatter(well.unitSystem);
  const { saveUpdate } = useRecordUpdates();

  return issues.map((issue, index) => (
    <Notice
      key={index}
      severity={WARNING_CODES.includes(issue.code) ? "warning" : "error"}
      {...describeWellIssue(issue, formatter)}
    >
      {listGeometryFixes(well, issue, formatter).map(({ label, fixedWell }) => (
        <Button key={label} label={label} variant="raised" onPress={() => saveUpdate(saveWellModel(fixedWell))} />
      ))}
    </Notice>
  ));
}
