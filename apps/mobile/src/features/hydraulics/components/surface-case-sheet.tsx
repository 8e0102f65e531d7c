import { SURFACE_CASES, type SurfaceCase } from "@standpipe/engine";
import { Caption, Icon, Sheet, Text } from "@standpipe/ui";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { updateWell } from "../../../state/wells";
import type { InputSheetProps } from "./input-sheet-props";

/** The bores are nominal sizes, which are named in inches in every unit system. */
export const SURFACE_CASE_TEXTS = {
  case1: { title: "Case 1", description: "3 in standpipe, 2 in hose, 2¼ in kelly" },
  case2: { title: "Case 2", description: "3½ in standpipe, 2½ in hose, 3¼ in kelly" },
  case3: { title: "Case 3", description: "4 in standpipe, 3 in hose, 3¼ in kelly" },
  case4: { title: "Case 4", description: "4 in standpipe, 3 in hose, 4 in kelly or top drive" },
} as const;

const NO_CASE_TEXTS = { title: "Not included", description: "Standpipe pressure leaves out the surface lines" };

export function SurfaceCaseSheet({ well, onClose }: InputSheetProps): ReactElement {
  const { saveUpdate } = useRecordUpdates();

  async function saveSurfaceCase(surfaceCase: SurfaceCase | undefined): Promise<void> {
    if (await saveUpdate(updateWell(well.id, (stored) => ({ ...stored, surfaceCase })))) onClose();
  }

  function renderOption(surfaceCase: SurfaceCase | undefined): ReactElement {
    const { title, description } = surfaceCase ? SURFACE_CASE_TEXTS[surfaceCase] : NO_CASE_TEXTS;
    const isSelected = surfaceCase === well.surfaceCase;
    return (
      <Pressable
        key={title}
        role="radio"
        aria-checked={isSelected}
        className={`min-h-14 flex-row items-center gap-2 rounded-xl px-4 py-2 active:opacity-70 ${isSelected ? "bg-primary-muted" : "bg-input"}`}
        onPress={() => saveSurfaceCase(surfaceCase)}
      >
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          <Caption>{description}</Caption>
        </View>
        {isSelected && <Icon name="check" color="primary" />}
      </Pressable>
    );
  }

  return (
    <Sheet title="Surface lines" onClose={onClose}>
      <Caption>Choose the nearest case by inside diameter.</Caption>
      <View role="radiogroup" aria-label="Surface lines" className="gap-2">
        {[...SURFACE_CASES, undefined].map(renderOption)}
      </View>
    </Sheet>
  );
}
