import { Screen } from "@standpipe/ui";
import type { ReactElement } from "react";
import { AppTitleHeader } from "../../components/app-title-header";
import { StorageNotice } from "../../components/storage-notice";
import { useWellRecords } from "../../state/use-wells";
import { ActiveKillList } from "../kill-monitor";
import { NoWellsCard } from "./components/no-wells-card";
import { ToolTiles } from "./components/tool-tiles";
import { WellList } from "./components/well-list";

export function HomeScreen(): ReactElement {
  const wells = useWellRecords();
  return (
    <Screen header={<AppTitleHeader />}>
      <ActiveKillList />
      <StorageNotice />
      {wells.length === 0 ? <NoWellsCard /> : <WellList wells={wells} />}
      <ToolTiles />
    </Screen>
  );
}
