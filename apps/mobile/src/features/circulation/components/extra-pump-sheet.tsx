import { Button, Caption } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm } from "../../../components/form/use-app-form";
import type { WellProps } from "../../../components/well-scope";
import { useCollection } from "../../../state/app-store-context";
import { findPump } from "../../../state/pumps";
import { useRecordUpdates } from "../../../state/use-record-updates";
import type { PumpDestination } from "../../../storage/schemas/circulation";
import { PumpChoice, PumpSheet } from "../../pumps";
import { listExtraPumps, listRunningPumpIds, selectWellPump, setExtraPump } from "../pump-lineup";
import { RATE_FIELDS } from "../pump-rate-scope";

export const DESTINATION_TEXTS = {
  string: { title: "Another pump", description: "Runs on the string at the same time" },
  riser: { title: "Riser booster", description: "Pumps into the bottom of the riser" },
} as const;

const EXTRA_PUMP_FIELDS = { spm: { ...RATE_FIELDS.spm, isRequired: true } } as const;

export interface ExtraPumpSlot {
  readonly destination: PumpDestination;
  /** An index of `listExtraPumps`, or its length for a new pump. */
  readonly pumpIndex: number;
}

interface ExtraPumpSheetProps extends WellProps, ExtraPumpSlot {
  readonly onClose: () => void;
}

export function ExtraPumpSheet({ well, destination, pumpIndex, onClose }: ExtraPumpSheetProps): ReactElement {
  const pumps = useCollection("pumps");
  const { saveUpdate, confirmDeletion } = useRecordUpdates();
  const extraPump = listExtraPumps(well)[pumpIndex];
  const runningPumpIds = listRunningPumpIds(well, pumps);
  const idlePump = pumps.find(({ id }) => !runningPumpIds.includes(id));
  const [selectedPumpId, setSelectedPumpId] = useState(extraPump?.pumpId ?? idlePump?.id);
  const [isAddingPump, setIsAddingPump] = useState(false);
  const pump = findPump(pumps, selectedPumpId);
  const { title, description } = DESTINATION_TEXTS[destination];
  const form = useAppForm({
    fields: EXTRA_PUMP_FIELDS,
    unitSystem: well.unitSystem,
    initialValues: extraPump,
    findIssue: () => (pump ? undefined : { field: "spm", title: "Choose or add a pump" }),
  });

  function selectPump(pumpId: string): void {
    setSelectedPumpId(pumpId);
    form.handleFieldChange("pumpId");
  }

  function openNewPumpSheet(): void {
    // A well uses the only pump without selecting it, which would end with a second pump.
    const [ownPumpId] = runningPumpIds;
    if (ownPumpId !== undefined && well.pumpId === undefined) void saveUpdate(selectWellPump(well.id, ownPumpId));
    setIsAddingPump(true);
  }

  function handleDelete(): Promise<boolean> {
    return confirmDeletion(
      { title: "Take this pump off the well?", detail: "It stays in your list of pumps." },
      setExtraPump(well.id, pumpIndex, undefined),
    );
  }

  return (
    <>
      <FormSheet
        title={title}
        form={form}
        onSave={({ spm }) =>
          pump !== undefined && saveUpdate(setExtraPump(well.id, pumpIndex, { pumpId: pump.id, spm, destination }))
        }
        onDelete={extraPump && handleDelete}
        onClose={onClose}
      >
        <PumpChoice pumpId={pump?.id} onChange={selectPump} />
        <Button label="Add pump" icon="plus" variant="link" onPress={openNewPumpSheet} />
        <FieldRow form={form} names={["spm"]} />
        <Caption>{description}. It counts in lag and hydraulics, and not in kill sheets.</Caption>
      </FormSheet>
      {isAddingPump && <PumpSheet onSaved={({ id }) => selectPump(id)} onClose={() => setIsAddingPump(false)} />}
    </>
  );
}
