import { Button, EmptyState, IconBadge, Screen, SegmentedControl } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { ScreenHeader } from "../../components/screen-header";
import { createOptions } from "../../presentation/labels";
import { useCollection } from "../../state/app-store-context";
import { useSettings } from "../../state/use-settings";
import type { SavedCapacity } from "../../storage/schemas/saved-capacity";
import { CapacitySheet, type CapacityDraft } from "./components/capacity-sheet";
import { SizeList } from "./components/size-list";
import { StandardSizeReference } from "./components/standard-size-reference";

const LIST_LABELS = { saved: "Saved", standard: "Standard sizes" } as const;

function SavedCapacities({ onPress }: { readonly onPress: (capacity: SavedCapacity) => void }): ReactElement {
  const capacities = useCollection("capacities");
  return capacities.length === 0 ? (
    <EmptyState
      illustration={<IconBadge name="pipe" isLarge />}
      title="No capacities yet"
      description="Save your pipe and casing sizes once. Then pick them in Geometry and Quick Volume."
    />
  ) : (
    <>
      <SizeList sizes={capacities} onPress={onPress} />
      <CrossCheckNotice />
    </>
  );
}

export function CapacitiesScreen(): ReactElement {
  const { unitSystem } = useSettings();
  const [listName, setListName] = useState<keyof typeof LIST_LABELS>("saved");
  const [draft, setDraft] = useState<CapacityDraft>();

  return (
    <Screen
      header={<ScreenHeader title="Capacities" />}
      footer={
        listName === "saved" && <Button label="Add capacity" icon="plus" onPress={() => setDraft({ unitSystem })} />
      }
    >
      <SegmentedControl label="List" options={createOptions(LIST_LABELS)} value={listName} onChange={setListName} />
      {listName === "saved" ? <SavedCapacities onPress={setDraft} /> : <StandardSizeReference />}
      {draft && <CapacitySheet draft={draft} onClose={() => setDraft(undefined)} />}
    </Screen>
  );
}
