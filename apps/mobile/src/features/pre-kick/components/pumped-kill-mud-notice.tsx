import type { WellModel } from "@standpipe/engine";
import { Button, Notice } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { formatAge } from "../../../presentation/time-formats";
import { useCurrentTimestamp } from "../../../state/use-current-timestamp";
import type { PumpedKillMud } from "../../../state/use-pumped-kill-mud";
import { useQuantityFormatter } from "../../../state/use-settings";

interface PumpedKillMudNoticeProps {
  readonly well: WellModel;
  readonly pumpedKillMud: PumpedKillMud;
  readonly onSelect: (mudWeight: number) => void;
}

/** Asks whether the well holds its recorded mud or the kill mud. */
export function PumpedKillMudNotice({ well, pumpedKillMud, onSelect }: PumpedKillMudNoticeProps): ReactElement {
  const { kmw, timestamp } = pumpedKillMud;
  const { formatText } = useQuantityFormatter(well.unitSystem);
  const age = formatAge(new Date(timestamp).toISOString(), useCurrentTimestamp());
  const mudWeightText = formatText(well.mudWeight, "density", "entered");
  const kmwText = formatText(kmw, "density", "entered");

  return (
    <Notice
      severity="warning"
      title="Which mud is in the well?"
      detail={`Kill mud of ${kmwText} was pumped ${age}, in place of ${mudWeightText}.`}
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={`Keep ${mudWeightText}`}
          variant="raised"
          className="grow"
          onPress={() => onSelect(well.mudWeight)}
        />
        <Button label={`Use ${kmwText}`} variant="raised" className="grow" onPress={() => onSelect(kmw)} />
      </View>
    </Notice>
  );
}
