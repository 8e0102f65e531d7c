import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { FigureRow } from "../../../components/figures/figure-row";
import type { FormValues } from "../../../components/form/field-definitions";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValues, type AppForm } from "../../../components/form/use-app-form";
import type { WellProps } from "../../../components/well-scope";
import { createFigureFactory } from "../../../presentation/figures/figure";
import { createLeakOffDensityFigure } from "../../../presentation/figures/well-control-figures";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { updateWell } from "../../../state/wells";
import { createLeakOffTest, LEAK_OFF_FIELDS } from "../pre-kick-forms";

interface LeakOffPreviewProps extends WellProps {
  readonly form: AppForm<typeof LEAK_OFF_FIELDS>;
}

function LeakOffPreview({ form, well }: LeakOffPreviewProps): ReactNode {
  const { kind, testPressure, testMudWeight } = useFormValues(form);
  if (kind !== "pressure") return null;

  const { createInput } = createFigureFactory(well.unitSystem);
  const figure = createLeakOffDensityFigure({
    testPressure: createInput(LEAK_OFF_FIELDS.testPressure.label, "pressure", testPressure),
    testMudWeight: createInput(LEAK_OFF_FIELDS.testMudWeight.label, "density", testMudWeight),
    shoeTvd: createInput("Shoe TVD", "length", well.shoeTvd),
  });
  return (
    <View className="rounded-xl bg-input">
      <FigureRow figure={figure} variant="smallFigure" />
    </View>
  );
}

interface LeakOffSheetProps extends WellProps {
  readonly onClose: () => void;
}

export function LeakOffSheet({ well, onClose }: LeakOffSheetProps): ReactElement {
  const { saveUpdate, confirmDeletion } = useRecordUpdates();
  const form = useAppForm({
    fields: LEAK_OFF_FIELDS,
    unitSystem: well.unitSystem,
    initialValues: well.leakOffTest ?? { kind: "density" },
  });

  function handleSave(values: FormValues<typeof LEAK_OFF_FIELDS>): Promise<boolean> {
    const test = createLeakOffTest(values);
    return saveUpdate(
      updateWell(well.id, (stored, { currentTime }) => ({
        ...stored,
        leakOffTest: test && { ...test, recordedAt: currentTime },
      })),
    );
  }

  function handleDelete(): Promise<boolean> {
    return confirmDeletion(
      { title: "Delete the LOT/FIT?", detail: "New kill sheets will ask for it." },
      updateWell(well.id, (stored) => ({ ...stored, leakOffTest: undefined })),
    );
  }

  return (
    <FormSheet
      title="LOT/FIT"
      form={form}
      onSave={handleSave}
      onDelete={well.leakOffTest && handleDelete}
      onClose={onClose}
    >
      <FieldRow form={form} names={["kind"]} />
      <FieldRow form={form} names={["lotEmw", "testPressure", "testMudWeight"]} isLastRow />
      <LeakOffPreview form={form} well={well} />
    </FormSheet>
  );
}
