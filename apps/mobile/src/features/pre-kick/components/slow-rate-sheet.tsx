import { MAXIMUM_SLOW_RATES_PER_PUMP } from "@standpipe/engine";
import { Button, Caption } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import type { FormIssue, FormValues } from "../../../components/form/field-definitions";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm } from "../../../components/form/use-app-form";
import type { WellProps } from "../../../components/well-scope";
import { useCollection } from "../../../state/app-store-context";
import { recordSlowRate, removeSlowRate } from "../../../state/pre-kick-data";
import { findPump, getPumpOutput } from "../../../state/pumps";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { updateWell } from "../../../state/wells";
import type { SlowRate } from "../../../storage/schemas/pre-kick";
import { PumpChoice, PumpSheet } from "../../pumps";
import { SLOW_RATE_FIELDS } from "../pre-kick-forms";

type SlowRateValues = FormValues<typeof SLOW_RATE_FIELDS>;

interface SlowRateSheetProps extends WellProps {
  /** Undefined for a new rate. */
  readonly slowRate: SlowRate | undefined;
  readonly onClose: () => void;
}

export function SlowRateSheet({ well, slowRate, onClose }: SlowRateSheetProps): ReactElement {
  const pumps = useCollection("pumps");
  const { saveUpdate, confirmDeletion } = useRecordUpdates();
  const [selectedPumpId, setSelectedPumpId] = useState(slowRate?.pumpId ?? well.pumpId);
  const [isAddingPump, setIsAddingPump] = useState(false);
  const pump = findPump(pumps, selectedPumpId) ?? pumps[0];
  const isSubsea = well.bopType === "subsea";

  function findIssue({ scrSpm }: SlowRateValues): FormIssue<typeof SLOW_RATE_FIELDS> | undefined {
    const otherRates = removeSlowRate(well, slowRate).slowRates.filter(
      (rate) => rate.pumpId === pump?.id && rate.scrSpm !== scrSpm,
    );
    if (otherRates.length < MAXIMUM_SLOW_RATES_PER_PUMP) return undefined;
    return {
      field: "scrSpm",
      title: `This pump already has ${MAXIMUM_SLOW_RATES_PER_PUMP} slow rates`,
      detail: "Change or delete one of them.",
    };
  }

  function handleSave(values: SlowRateValues): Promise<boolean> {
    const reading = { ...values, pumpId: pump?.id, outputPerStroke: getPumpOutput(pump, well.unitSystem) };
    return saveUpdate(
      updateWell(well.id, (stored, { currentTime }) =>
        recordSlowRate(removeSlowRate(stored, slowRate), reading, currentTime),
      ),
    );
  }

  function handleDelete(): Promise<boolean> {
    return confirmDeletion(
      { title: "Delete this slow rate?", detail: "Saved kill sheets keep their figures." },
      updateWell(well.id, (stored) => removeSlowRate(stored, slowRate)),
    );
  }

  const form = useAppForm({
    fields: SLOW_RATE_FIELDS,
    unitSystem: well.unitSystem,
    initialValues: slowRate,
    findIssue,
  });
  return (
    <>
      <FormSheet
        title={slowRate ? "Retake slow rate" : "Add slow rate"}
        form={form}
        saveLabel={slowRate && "Save as taken now"}
        onSave={handleSave}
        onDelete={slowRate && handleDelete}
        onClose={onClose}
      >
        <PumpChoice pumpId={pump?.id} onChange={setSelectedPumpId} />
        {!pump && <Button label="Add pump" icon="plus" variant="secondary" onPress={() => setIsAddingPump(true)} />}
        <FieldRow form={form} names={["scrPressure", "scrSpm"]} isLastRow={!isSubsea} />
        {isSubsea && <FieldRow form={form} names={["chokeLineFriction"]} />}
        {isSubsea && <Caption>Take the slow rate pressure with returns up the riser.</Caption>}
      </FormSheet>
      {isAddingPump && <PumpSheet onClose={() => setIsAddingPump(false)} />}
    </>
  );
}
