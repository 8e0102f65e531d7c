import { INPUT_RANGES, type WellVolumes } from "@standpipe/engine";
import { Card, ListCard } from "@standpipe/ui";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { FigureRow } from "../../../components/figures/figure-row";
import { FieldRow } from "../../../components/form/field-row";
import { useAppForm, useFormValue } from "../../../components/form/use-app-form";
import type { WellProps } from "../../../components/well-scope";
import { useCollection } from "../../../state/app-store-context";
import { findWellPump, getPumpOutput } from "../../../state/pumps";
import { useDebouncedSave } from "../../../state/use-debounced-save";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { updateWell } from "../../../state/wells";
import { PumpPicker } from "../../pumps";
import { createCirculationFigures, type WellVolumeFigures } from "../volumes-figures";

const RATE_FIELDS = { spm: { kind: "quantity", label: "Rate", range: INPUT_RANGES.pumpRate } } as const;

interface CirculationCardsProps extends WellProps {
  readonly volumes: WellVolumes;
  readonly volumeFigures: WellVolumeFigures;
}

/** The well's pump and rate, which it remembers, and the strokes and times that follow from them. */
export function CirculationCards({ well, volumes, volumeFigures }: CirculationCardsProps): ReactElement {
  const { saveUpdate } = useRecordUpdates();
  const scheduleSave = useDebouncedSave();
  const pump = findWellPump(useCollection("pumps"), well);
  const form = useAppForm({ fields: RATE_FIELDS, unitSystem: well.unitSystem, initialValues: well });
  const spm = useFormValue(form, "spm");

  const rememberRate = useEffectEvent((newSpm: number | undefined) => {
    const isChanged = newSpm !== undefined && newSpm !== well.spm;
    scheduleSave(
      isChanged
        ? updateWell(well.id, (stored) => ({ ...stored, spm: newSpm, pumpId: stored.pumpId ?? pump?.id }))
        : undefined,
    );
  });
  useEffect(() => rememberRate(spm), [spm]);

  return (
    <>
      <Card>
        <FieldRow
          form={form}
          names={["spm"]}
          leadingControl={
            <PumpPicker
              pumpId={pump?.id}
              onChange={(pumpId) => saveUpdate(updateWell(well.id, (stored) => ({ ...stored, pumpId })))}
            />
          }
        />
      </Card>
      <ListCard>
        {createCirculationFigures(volumes, volumeFigures, {
          outputPerStroke: getPumpOutput(pump, well.unitSystem),
          spm,
        }).map(({ strokes, minutes }) => (
          <FigureRow
            key={strokes.label}
            figure={strokes}
            secondaryFigure={minutes}
            variant="smallFigure"
            note={spm === undefined ? "Time needs the rate" : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
