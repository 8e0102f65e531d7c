import { ListCard, ListRow, Screen, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { KickButton } from "../../components/kick-button";
import { StorageNotice } from "../../components/storage-notice";
import { useRouteWell } from "../../components/well-scope";
import { findReplacementId } from "../../state/kill-sheets";
import { useActiveKills } from "../../state/use-kill-logs";
import { useKillSheetEntries } from "../../state/use-kill-sheet-entries";
import { ActiveKillList } from "../kill-monitor";
import { PreKickSections, ReadinessNotice } from "../pre-kick";
import { KillSheetListItem } from "./components/kill-sheet-list-item";

export function KillSheetsScreen(): ReactElement {
  const well = useRouteWell();
  const hasActiveKill = useActiveKills(well.id).length > 0;
  const entries = useKillSheetEntries()
    .filter(({ sheet }) => sheet.wellId === well.id)
    .sort(
      ({ sheet: first }, { sheet: second }) =>
        Date.parse(second.kickTime) - Date.parse(first.kickTime) ||
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );

  return (
    <Screen>
      <StorageNotice />
      <ActiveKillList wellId={well.id} />
      <KickButton wellId={well.id} isSecondary={hasActiveKill} />
      {!hasActiveKill && <ReadinessNotice well={well} />}
      <Section title="Kill sheets">
        <ListCard>
          {entries.map((entry) => (
            <KillSheetListItem
              key={entry.sheet.id}
              entry={entry}
              isReplaced={findReplacementId(entries, entry.sheet.id) !== undefined}
              well={well}
            />
          ))}
          {entries.length === 0 && (
            <ListRow title="No kill sheets yet" description="Tap Kick once the well is shut in." />
          )}
        </ListCard>
      </Section>
      <PreKickSections well={well} />
      <CrossCheckNotice />
    </Screen>
  );
}
