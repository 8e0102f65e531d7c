import { calculateFlowArea } from "@standpipe/engine";
import { Button } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { FigureRow } from "../../../components/figures/figure-row";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValues, type AppForm } from "../../../components/form/use-app-form";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { updateWell } from "../../../state/wells";
import { createFlowAreaFigure } from "../figures/bit-figures";
import { createNozzleValues, findNozzleIssue, listNozzleGroups, NOZZLE_FIELDS, NOZZLE_ROWS } from "../nozzle-form";
import type { InputSheetProps } from "./input-sheet-props";

interface FlowAreaPreviewProps {
  readonly form: AppForm<typeof NOZZLE_FIELDS>;
}

function FlowAreaPreview({ form }: FlowAreaPreviewProps): ReactElement {
  const { unitSystem } = form.units;
  const values = useFormValues(form);
  const nozzles = findNozzleIssue(values) ? undefined : listNozzleGroups(values);
  const flowArea = nozzles && calculateFlowArea(nozzles, unitSystem);
  return (
    <View className="rounded-xl bg-input">
      <FigureRow figure={createFlowAreaFigure(flowArea, nozzles ?? [], unitSystem)} variant="smallFigure" />
    </View>
  );
}

export function NozzleSheet({ well, onClose }: InputSheetProps): ReactElement {
  const { saveUpdate, confirmDeletion } = useRecordUpdates();
  const [rowCount, setRowCount] = useState(well.nozzles?.length ?? 1);
  const form = useAppForm({
    fields: NOZZLE_FIELDS,
    unitSystem: well.unitSystem,
    initialValues: createNozzleValues(well.nozzles ?? []),
    findIssue: findNozzleIssue,
  });

  function handleDelete(): Promise<boolean> {
    return confirmDeletion(
      { title: "Delete the nozzles?", detail: "Standpipe pressure and the bit’s figures need them." },
      updateWell(well.id, (stored) => ({ ...stored, nozzles: undefined })),
    );
  }

  return (
    <FormSheet
      title="Nozzles"
      form={form}
      onSave={(values) =>
        saveUpdate(updateWell(well.id, (stored) => ({ ...stored, nozzles: listNozzleGroups(values) })))
      }
      onDelete={well.nozzles && handleDelete}
      onClose={onClose}
    >
      {NOZZLE_ROWS.slice(0, rowCount).map(({ rowNumber, countName, sizeName }) => (
        <FieldRow key={rowNumber} form={form} names={[countName, sizeName]} isLastRow={rowNumber === rowCount} />
      ))}
      {rowCount < NOZZLE_ROWS.length && (
        <Button label="Add another size" icon="plus" variant="link" onPress={() => setRowCount(rowCount + 1)} />
      )}
      <FlowAreaPreview form={form} />
    </FormSheet>
  );
}
