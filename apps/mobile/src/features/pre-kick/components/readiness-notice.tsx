import { Notice } from "@standpipe/ui";
import type { ReactElement } from "react";
import type { WellProps } from "../../../components/well-scope";
import { formatList } from "../../../presentation/text-formats";
import { useCollection } from "../../../state/app-store-context";
import { useCurrentTimestamp } from "../../../state/use-current-timestamp";
import { listMissingPreKickData } from "../readiness";

export function ReadinessNotice({ well }: WellProps): ReactElement {
  const missingData = listMissingPreKickData(well, useCollection("pumps"), useCurrentTimestamp());
  return missingData.length === 0 ? (
    <Notice severity="success" title="Ready for a kick" detail="Only SIDPP, SICP and pit gain will be needed." />
  ) : (
    <Notice severity="warning" title="Still missing" detail={`A full kill sheet needs ${formatList(missingData)}.`} />
  );
}
