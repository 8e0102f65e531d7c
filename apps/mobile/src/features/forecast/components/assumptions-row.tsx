import { Button, ListCard, ListRow, Sheet, Text } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useQuantityFormatter } from "../../../state/use-settings";
import { listAssumptions } from "../forecast-messages";
import type { ForecastViewProps } from "../method-forecasts";

export function AssumptionsRow(props: ForecastViewProps): ReactElement {
  const formatter = useQuantityFormatter(props.sheet.snapshot.unitSystem);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow title="An estimate for a gas kick" description="See the assumptions" onPress={() => setIsOpen(true)} />
      </ListCard>
      {isOpen && (
        <Sheet title="Assumptions" onClose={() => setIsOpen(false)}>
          {listAssumptions(props, formatter).map(({ title, detail }) => (
            <View key={title} accessible className="gap-0.5">
              <Text variant="rowTitle">{title}</Text>
              <Text color="muted-foreground">{detail}</Text>
            </View>
          ))}
          <Button label="Done" variant="secondary" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
