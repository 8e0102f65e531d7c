import { ListCard, ListRow, Screen, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { KickButton } from "../../components/kick-button";
import { StorageNotice } from "../../components/storage-notice";
import { useRouteWell } from "../../components/well-scope";
import { findReplacementId } from "../../state/kill-sheets";
import { useKillSheetEntries } from "../../state/use-kill-sheet-entries";
import { PreKickSections, ReadinessNotice } from "../pre-kick";
import { KillSheetListItem } from "./components/kill-sheet-list-item";

export function KillSheetsScreen(): ReactElement {
  const well = useRouteWell();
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
      <KickButton wellId={well.id} />
      <ReadinessNotice well={well} />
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
