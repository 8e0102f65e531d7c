import { calculateWashout, calculateWashoutDiameter, WASHOUT_RANGE, type WellVolumes } from "@standpipe/engine";
import { Caption } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FigureRow } from "../../../components/figures/figure-row";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValue, type AppForm } from "../../../components/form/use-app-form";
import type { WellProps } from "../../../components/well-scope";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { useQuantityFormatter } from "../../../state/use-settings";
import { updateWell } from "../../../state/wells";
import { createWashoutFigure } from "../lag-figures";

const WASHOUT_FIELDS = { washoutPct: { kind: "quantity", label: "Extra hole volume", range: WASHOUT_RANGE } } as const;

interface WashoutProps extends WellProps {
  readonly volumes: WellVolumes;
}

interface WashoutPreviewProps extends WashoutProps {
  readonly form: AppForm<typeof WASHOUT_FIELDS>;
}

function WashoutPreview({ well: { unitSystem }, volumes, form }: WashoutPreviewProps): ReactElement {
  const { formatText } = useQuantityFormatter(unitSystem);
  const washoutPct = useFormValue(form, "washoutPct");
  const gaugeDiameter = volumes.annularIntervals.findLast(({ section }) => section.kind === "openHole")?.section
    .innerDiameter;
  const figure = createWashoutFigure(calculateWashout(volumes, washoutPct ?? 0, unitSystem), washoutPct, unitSystem);

  function describeDiameter(): string {
    if (gaugeDiameter === undefined) return "There is no open hole above the bit";
    const washoutDiameter = calculateWashoutDiameter(gaugeDiameter, washoutPct ?? 0);
    return `${formatText(gaugeDiameter, "diameter", "entered")} hole counts as ${formatText(washoutDiameter, "diameter")}`;
  }

  return (
    <View className="rounded-xl bg-input">
      <FigureRow figure={figure} variant="smallFigure" note={describeDiameter()} />
    </View>
  );
}

interface WashoutSheetProps extends WashoutProps {
  readonly onClose: () => void;
}

export function WashoutSheet({ well, volumes, onClose }: WashoutSheetProps): ReactElement {
  const { saveUpdate } = useRecordUpdates();
  const form = useAppForm({ fields: WASHOUT_FIELDS, unitSystem: well.unitSystem, initialValues: well });

  function saveWashout(typedPct: number | undefined): Promise<boolean> {
    const washoutPct = typedPct === 0 ? undefined : typedPct;
    return saveUpdate(updateWell(well.id, (stored) => ({ ...stored, washoutPct })));
  }

  return (
    <FormSheet
      title="Open hole washout"
      form={form}
      onSave={({ washoutPct }) => saveWashout(washoutPct)}
      onDelete={well.washoutPct === undefined ? undefined : () => saveWashout(undefined)}
      onClose={onClose}
    >
      <FieldRow form={form} names={["washoutPct"]} hasAutoFocus />
      <WashoutPreview well={well} volumes={volumes} form={form} />
      <Caption>
        A percentage of the open hole’s volume with no pipe in it, not of its diameter. It adds to lag only.
      </Caption>
    </FormSheet>
  );
}
