import { searchSizes, type Size } from "@standpipe/engine";
import { ListRow, Section } from "@standpipe/ui";
import { useState, type ReactNode } from "react";
import { formatDiameters } from "../../../presentation/text-formats";
import { useCollection } from "../../../state/app-store-context";
import { useQuantityFormatter } from "../../../state/use-settings";
import { CapacitySheet, type CapacityDraft } from "./capacity-sheet";
import { SizeList } from "./size-list";

/** Leaves the standard sizes within reach below a long list. */
const SAVED_ROW_LIMIT = 3;

interface SavedSizeSectionProps {
  readonly query: string;
  /** The diameters that are in the form, which can be saved from here. */
  readonly typedSize: CapacityDraft;
  readonly onPick: (size: Size) => void;
}

/** The saved capacities that match `query`, the newest first. */
export function SavedSizeSection({ query, typedSize, onPick }: SavedSizeSectionProps): ReactNode {
  const { outerDiameter, innerDiameter, unitSystem } = typedSize;
  const formatter = useQuantityFormatter(unitSystem);
  const capacities = useCollection("capacities");
  const [isAdding, setIsAdding] = useState(false);
  const sizes = searchSizes([...capacities].reverse(), query);
  const isSearching = query.trim() !== "";
  if (isSearching && sizes.length === 0) return null;

  const addTexts =
    innerDiameter === undefined
      ? { title: "Add capacity", description: "Save a size to pick it next time" }
      : { title: "Save the typed size", description: formatDiameters({ outerDiameter, innerDiameter }, formatter) };
  return (
    <Section title="Saved">
      <SizeList sizes={sizes} rowLimit={SAVED_ROW_LIMIT} onPress={onPick}>
        {!isSearching && <ListRow icon="plus" titleColor="primary" {...addTexts} onPress={() => setIsAdding(true)} />}
      </SizeList>
      {isAdding && <CapacitySheet draft={typedSize} onSaved={onPick} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
