import { Button, ListCard, ListRow, SearchField, Section } from "@standpipe/ui";
import { router } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";
import { View } from "react-native";
import { KickButton } from "../../../components/kick-button";
import { useCurrentTimestamp } from "../../../state/use-current-timestamp";
import type { WellRecord } from "../../../storage/schemas/well";
import { searchWells } from "../well-search";
import { WellListItem } from "./well-list-item";

/** A longer list gets a search field and is shown in pages, which keeps the tools within reach. */
const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

interface WellListProps {
  /** The most recently edited first. */
  readonly wells: readonly WellRecord[];
}

export function WellList({ wells }: WellListProps): ReactElement {
  const currentTimestamp = useCurrentTimestamp();
  const [query, setQuery] = useState("");
  // The list renders at a lower priority, so that it never delays typing.
  const listQuery = useDeferredValue(query);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  const isSearchable = wells.length > INITIAL_ROW_COUNT;
  const isSearching = isSearchable && listQuery.trim() !== "";
  const matchingWells = isSearching ? searchWells(wells, listQuery) : wells;
  const recentWell = isSearching ? undefined : wells[0];
  const listedWells = matchingWells.slice(0, rowCount).filter((well) => well !== recentWell);
  const hiddenCount = matchingWells.length - rowCount;

  return (
    <Section
      title="Wells"
      accessory={<Button variant="link" icon="plus" label="New well" onPress={() => router.navigate("/wells/new")} />}
    >
      {isSearchable && <SearchField label="Search wells" value={query} onChangeText={setQuery} />}
      {recentWell && (
        <View className="overflow-hidden rounded-card bg-card">
          <WellListItem key={recentWell.id} well={recentWell} currentTimestamp={currentTimestamp} />
          <View className="px-3 pt-1 pb-3">
            <KickButton wellId={recentWell.id} />
          </View>
        </View>
      )}
      <ListCard>
        {listedWells.map((well, index) => (
          // With the index as its key, a row is updated and not mounted again as the matches change.
          <WellListItem key={index} well={well} currentTimestamp={currentTimestamp} hasPictogram={!isSearching} />
        ))}
        {matchingWells.length === 0 && <ListRow title="No wells match" description="Try a shorter part of the name." />}
      </ListCard>
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={`Show more wells (${hiddenCount})`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
