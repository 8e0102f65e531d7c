import { WELL_SIZE_LIMITS } from "@standpipe/engine";
import { Section, useToast } from "@standpipe/ui";
import { useState, type ComponentType, type ReactElement, type ReactNode } from "react";
import { AddLink } from "../../../components/add-link";
import type { WellProps } from "../../../components/well-scope";
import type { ItemSheetProps } from "./item-sheet-props";

interface GeometryListSectionProps extends WellProps {
  readonly title: string;
  readonly listName: keyof typeof WELL_SIZE_LIMITS;
  readonly itemName: string;
  readonly ItemSheet: ComponentType<ItemSheetProps>;
  /** `openSheet` opens the item at an index, or a new item without one. */
  readonly children: (openSheet: (itemIndex?: number) => void) => ReactNode;
}

/** One of the well's lists, with its Add link, its size limit and the sheet that edits an item. */
export function GeometryListSection({
  well,
  title,
  listName,
  itemName,
  ItemSheet,
  children,
}: GeometryListSectionProps): ReactElement {
  const showToast = useToast();
  const [editor, setEditor] = useState<{ readonly itemIndex?: number }>();

  function openSheet(itemIndex?: number): void {
    const limit = WELL_SIZE_LIMITS[listName];
    if (itemIndex !== undefined || well[listName].length < limit) setEditor({ itemIndex });
    else
      showToast({
        severity: "error",
        title: `A well can have at most ${limit} ${itemName}s`,
        detail: "Delete one first.",
      });
  }

  return (
    <Section title={title} accessory={<AddLink itemName={itemName} onPress={openSheet} />}>
      {children(openSheet)}
      {editor && <ItemSheet well={well} itemIndex={editor.itemIndex} onClose={() => setEditor(undefined)} />}
    </Section>
  );
}
