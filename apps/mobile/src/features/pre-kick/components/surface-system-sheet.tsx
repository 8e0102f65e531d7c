import { Caption } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm } from "../../../components/form/use-app-form";
import { PRE_KICK_FIELDS } from "../../../components/form/well-fields";
import type { WellProps } from "../../../components/well-scope";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { updateWell } from "../../../state/wells";

const { chokeLineId, chokeLineLength, surfaceLineVolume, activePitVolume } = PRE_KICK_FIELDS;
const SURFACE_SYSTEM_FIELDS = { chokeLineId, chokeLineLength, surfaceLineVolume, activePitVolume };

const PARTS = {
  chokeLine: {
    title: "Choke line",
    names: ["chokeLineId", "chokeLineLength"],
    note: "With the BOP closed, returns go up the choke line and not the riser.",
  },
  surfaceVolumes: {
    title: "Surface volumes",
    names: ["surfaceLineVolume", "activePitVolume"],
    note: "The surface line adds strokes before the schedule starts. The active pits count toward barite.",
  },
} as const;

export type SurfaceSystemPart = keyof typeof PARTS;

interface SurfaceSystemSheetProps extends WellProps {
  readonly part: SurfaceSystemPart;
  readonly onClose: () => void;
}

export function SurfaceSystemSheet({ well, part, onClose }: SurfaceSystemSheetProps): ReactElement {
  const { saveUpdate } = useRecordUpdates();
  const form = useAppForm({ fields: SURFACE_SYSTEM_FIELDS, unitSystem: well.unitSystem, initialValues: well });
  const { title, names, note } = PARTS[part];
  return (
    <FormSheet
      title={title}
      form={form}
      onSave={(values) => saveUpdate(updateWell(well.id, (stored) => ({ ...stored, ...values })))}
      onClose={onClose}
    >
      <FieldRow form={form} names={names} hasAutoFocus isLastRow />
      <Caption>{note}</Caption>
    </FormSheet>
  );
}
