import { listGeometryWarnings } from "@standpipe/engine";
import { InlineNotice, ListCard, ListRow, ValueText } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { WellProps } from "../../../components/well-scope";
import { STRING_COMPONENT_LABELS } from "../../../presentation/labels";
import { formatDiameters } from "../../../presentation/text-formats";
import { useQuantityFormatter } from "../../../state/use-settings";
import { listLocatedErrors } from "../geometry-annotations";
import { GeometryListSection } from "./geometry-list-section";
import { GeometryNotices } from "./geometry-notices";
import { StringComponentSheet } from "./string-component-sheet";

/** Lists the components from the rig floor down, as the schematic draws them. */
export function DrillStringList({ well }: WellProps): ReactElement {
  const formatter = useQuantityFormatter(well.unitSystem);
  const isEmpty = well.stringComponents.length === 0;
  const clearanceErrors = listLocatedErrors(well).filter(({ code }) => code === "pipeLargerThanHole");
  const lengthWarnings = listGeometryWarnings(well).filter(({ code }) => code === "stringLengthMismatch");

  return (
    <GeometryListSection
      well={well}
      title="Drill string"
      listName="stringComponents"
      itemName="string component"
      ItemSheet={StringComponentSheet}
    >
      {(openSheet) => (
        <>
          <ListCard>
            {well.stringComponents
              .map((component, index) => (
                <ListRow
                  key={index}
                  title={STRING_COMPONENT_LABELS[component.kind]}
                  description={formatDiameters(component, formatter)}
                  value={<ValueText {...formatter.formatQuantity(component.length, "length", "entered")} />}
                  onPress={() => openSheet(index)}
                />
              ))
              .reverse()}
            {isEmpty && (
              <ListRow
                icon="pipe"
                title="Enter the drill string"
                description="Drill pipe, HWDP, collars and BHA, in any order."
                onPress={openSheet}
              />
            )}
            {!isEmpty && lengthWarnings.length === 0 && (
              <View className="px-4 py-3">
                <InlineNotice severity="success" title="String length matches bit depth" />
              </View>
            )}
          </ListCard>
          <GeometryNotices well={well} issues={[...clearanceErrors, ...lengthWarnings]} />
        </>
      )}
    </GeometryListSection>
  );
}
