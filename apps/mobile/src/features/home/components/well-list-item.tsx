import { Badge, Caption, Drawing, Icon, SwipeToDelete, Text } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { BOP_TYPE_LABELS } from "../../../presentation/labels";
import { NO_BREAK_SPACE } from "../../../presentation/text-formats";
import { formatAge } from "../../../presentation/time-formats";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { WellRecord } from "../../../storage/schemas/well";
import { useWellDeletion } from "../../wells";
import { drawWellPictogram } from "../well-pictogram";

const PICTOGRAMS = { surface: drawWellPictogram("surface", 44), subsea: drawWellPictogram("subsea", 44) };
const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

interface WellListItemProps {
  readonly well: WellRecord;
  readonly currentTimestamp: number;
  /** False for a search result, whose row changes on each keystroke. */
  readonly hasPictogram?: boolean;
}

export function WellListItem({ well, currentTimestamp, hasPictogram = true }: WellListItemProps): ReactElement {
  const { formatText } = useQuantityFormatter(well.unitSystem);
  const confirmWellDeletion = useWellDeletion();
  const mudWeightText = formatText(well.mudWeight, "density", "entered").replace(" ", NO_BREAK_SPACE);

  return (
    <SwipeToDelete itemName={well.name} onDelete={() => confirmWellDeletion(well)}>
      <Pressable
        role="button"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="flex-row items-center gap-3 py-3 pr-3 pl-4 active:bg-input"
        onAccessibilityAction={() => confirmWellDeletion(well)}
        onPress={() => router.navigate(`/wells/${well.id}/geometry`)}
      >
        {hasPictogram && <Drawing {...PICTOGRAMS[well.bopType]} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="button" className="max-w-full">
              {well.name}
            </Text>
            <Badge label={BOP_TYPE_LABELS[well.bopType]} />
          </View>
          <Text>
            {formatText(well.mdBit, "length", "entered")} MD · {mudWeightText}
          </Text>
          <Caption>Edited {formatAge(well.updatedAt, currentTimestamp)}</Caption>
        </View>
        <Icon name="chevron-right" />
      </Pressable>
    </SwipeToDelete>
  );
}
