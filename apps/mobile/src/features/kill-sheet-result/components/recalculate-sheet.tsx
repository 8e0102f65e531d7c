import { listSnapshotChanges } from "@standpipe/engine";
import { Button, Caption, SegmentedControl, Sheet, Text } from "@standpipe/ui";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { RouteKillSheet } from "../../../components/kill-sheet-scope";
import { useCollection } from "../../../state/app-store-context";
import { rebaseKillSheet, resolveSheetWell } from "../../../state/kill-sheets";
import { useCurrentTimestamp } from "../../../state/use-current-timestamp";
import { useKillSheetActions } from "../../../state/use-kill-sheet-actions";
import { useQuantityFormatter } from "../../../state/use-settings";
import { describeSnapshotChange } from "../change-messages";

interface RecalculateSheetProps {
  readonly routeSheet: RouteKillSheet;
  readonly onClose: () => void;
}

export function RecalculateSheet({ routeSheet, onClose }: RecalculateSheetProps): ReactElement {
  const { sheet, changes, log } = routeSheet;
  const well = resolveSheetWell(routeSheet, routeSheet.well);
  const pumps = useCollection("pumps");
  const formatter = useQuantityFormatter(well.unitSystem);
  const { commitSheet } = useKillSheetActions();
  const currentTimestamp = useCurrentTimestamp();
  const [mudWeightSource, setMudWeightSource] = useState<"shutIn" | "well">("shutIn");

  const shutInMudWeight = sheet.snapshot.mudWeight;
  const content = rebaseKillSheet(
    sheet,
    well,
    pumps,
    mudWeightSource === "well" ? well.mudWeight : shutInMudWeight,
    currentTimestamp,
  );
  // An input of the sheet can differ from the one that the well had, and it is the sheet's that is replaced.
  const inputChanges = listSnapshotChanges({ ...sheet, ...sheet.snapshot }, { ...content, ...sheet.snapshot });
  const listedChanges = [
    ...changes.filter(({ property }) => inputChanges.every((inputChange) => inputChange.property !== property)),
    ...inputChanges,
  ];

  function handleRecalculate(): void {
    const calculatedSheet = commitSheet(content);
    if (!calculatedSheet) return;
    onClose();
    if (calculatedSheet.id !== sheet.id) router.replace(`/kill-sheets/${calculatedSheet.id}`);
  }

  return (
    <Sheet title="What has changed" onClose={onClose}>
      <View className="gap-2 rounded-xl bg-input p-3">
        {listedChanges
          .map((change) => describeSnapshotChange(change, formatter))
          .map(({ label, text }) => (
            <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-2">
              <Text color="muted-foreground">{label}</Text>
              <Text variant="bodyStrong" className="shrink">
                {text}
              </Text>
            </View>
          ))}
      </View>
      {well.mudWeight !== shutInMudWeight && (
        <>
          <SegmentedControl
            label="Mud weight at shut-in"
            options={[
              { value: "shutIn", label: `Keep ${formatter.formatText(shutInMudWeight, "density", "entered")}` },
              { value: "well", label: `Use ${formatter.formatText(well.mudWeight, "density", "entered")}` },
            ]}
            value={mudWeightSource}
            onChange={setMudWeightSource}
          />
          <Caption>Use the new mud weight only if it was in the well when SIDPP was read.</Caption>
        </>
      )}
      {log && <Caption>This makes a new kill sheet. The log stays with the present one.</Caption>}
      <Button label="Recalculate" onPress={handleRecalculate} />
    </Sheet>
  );
}
