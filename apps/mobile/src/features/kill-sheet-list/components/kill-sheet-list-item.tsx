import { hasKillEnded } from "@standpipe/engine";
import { Badge, ListRow } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { QuantityValue } from "../../../components/quantity-value";
import type { WellProps } from "../../../components/well-scope";
import { REPLACED_SHEET_MESSAGE } from "../../../presentation/kill-sheet/sheet-notices";
import { formatDateTime } from "../../../presentation/time-formats";
import { useCollection } from "../../../state/app-store-context";
import { listKillSheetChanges, type KillSheetEntry } from "../../../state/kill-sheets";
import { useKillLog } from "../../../state/use-kill-logs";
import { useQuantityFormatter } from "../../../state/use-settings";

interface KillSheetListItemProps extends WellProps {
  readonly entry: KillSheetEntry;
  readonly isReplaced: boolean;
}

export function KillSheetListItem({ entry, isReplaced, well }: KillSheetListItemProps): ReactElement {
  const { id, kickTime, sidpp, results, snapshot } = entry.sheet;
  const { formatText } = useQuantityFormatter(snapshot.unitSystem);
  const pumps = useCollection("pumps");
  const log = useKillLog(id);
  const isDraft = !log && listKillSheetChanges(entry, well, pumps).length > 0;
  const description = isDraft ? "Recalculate before use" : `SIDPP ${formatText(sidpp, "pressure", "entered")}`;

  return (
    <ListRow
      title={formatDateTime(kickTime)}
      description={isReplaced ? REPLACED_SHEET_MESSAGE.title : description}
      hasWarning={isDraft || isReplaced}
      value={
        <>
          <QuantityValue
            value={results.kmw}
            quantity="density"
            rounding="up"
            unitSystem={snapshot.unitSystem}
            suffix="kill mud"
          />
          {isDraft && <Badge label="Draft" color="warning" />}
          {log && !isReplaced && <Badge label={hasKillEnded(log.events) ? "Kill ended" : "Kill in progress"} />}
          {entry.saveStatus === "failed" && <Badge label="Not saved" color="destructive" />}
        </>
      }
      onPress={() => router.navigate(`/kill-sheets/${id}`)}
    />
  );
}
