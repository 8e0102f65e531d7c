import { ListCard, ListRow } from "@standpipe/ui";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { FieldRow } from "../../../components/form/field-row";
import { QuantityValue } from "../../../components/quantity-value";
import type { WellProps } from "../../../components/well-scope";
import { useCollection } from "../../../state/app-store-context";
import { findPump } from "../../../state/pumps";
import { useRecordUpdates } from "../../../state/use-record-updates";
import type { ExtraPump } from "../../../storage/schemas/circulation";
import { PumpPicker } from "../../pumps";
import { getPumpName, listExtraPumps, listRunningPumpIds, selectWellPump } from "../pump-lineup";
import { useRateForm } from "../pump-rate-scope";
import { ExtraPumpSheet, type ExtraPumpSlot } from "./extra-pump-sheet";

const ROLE_LABELS = { string: "Also running", riser: "Riser booster" } as const;

/** The well's pump and rate, with a row for each other pump that is running. Its children are further rows. */
export function PumpCard({ well, children }: PropsWithChildren<WellProps>): ReactElement {
  const form = useRateForm();
  const pumps = useCollection("pumps");
  const { saveUpdate } = useRecordUpdates();
  const [editedSlot, setEditedSlot] = useState<ExtraPumpSlot>();
  const runningPumpIds = listRunningPumpIds(well, pumps);

  function renderExtraPump({ pumpId, spm, destination }: ExtraPump, pumpIndex: number): ReactElement {
    const pump = findPump(pumps, pumpId);
    const isRepeated = runningPumpIds.indexOf(pumpId) <= pumpIndex;
    return (
      <ListRow
        key={pumpIndex}
        title={getPumpName(pump)}
        description={`${ROLE_LABELS[destination]}${isRepeated ? ", counted a second time" : ""}`}
        hasWarning={!pump || isRepeated}
        value={<QuantityValue value={spm} quantity="pumpRate" unitSystem={well.unitSystem} />}
        onPress={() => setEditedSlot({ destination, pumpIndex })}
      />
    );
  }

  return (
    <>
      <ListCard>
        <View className="p-3">
          <FieldRow
            form={form}
            names={["spm"]}
            leadingControl={
              <PumpPicker
                pumpId={runningPumpIds[0]}
                onChange={(pumpId) => saveUpdate(selectWellPump(well.id, pumpId))}
              />
            }
          />
        </View>
        {listExtraPumps(well).map(renderExtraPump)}
        {children}
      </ListCard>
      {editedSlot && <ExtraPumpSheet well={well} {...editedSlot} onClose={() => setEditedSlot(undefined)} />}
    </>
  );
}
