import type { KillAction, KillPosition } from "@standpipe/engine";
import { Button, Caption, useToast } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import type { FormValues } from "../../../components/form/field-definitions";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValue } from "../../../components/form/use-app-form";
import { describeUnsavedLog } from "../../../presentation/storage-messages";
import { formatClockTime } from "../../../presentation/time-formats";
import { useAppState } from "../../../state/app-store-context";
import type { KillReading } from "../../../storage/schemas/kill-log";
import { createStageField, findReadingIssue, READING_FIELDS, type ReadingFields } from "../monitor-forms";
import { EXPIRED_COUNT_MESSAGE } from "../monitor-messages";
import { useCountExpiry } from "../use-count-expiry";
import type { MonitorProps } from "../use-kill-monitor";
import { useMonitorActions } from "../use-monitor-actions";
import { ScheduledPressureNote } from "./scheduled-pressure-note";

interface ReadingSheetProps extends MonitorProps {
  readonly reading: KillReading;
  readonly isCorrection?: boolean;
  /** Leaves the strokes blank, because the estimate may be wrong. */
  readonly needsRigCounter?: boolean;
  readonly onClose: () => void;
}

export function ReadingSheet({
  monitor,
  reading,
  isCorrection = false,
  needsRigCounter = false,
  onClose,
}: ReadingSheetProps): ReactElement {
  const { saveReading, requireRigCounter, confirmReadingDeletion } = useMonitorActions(monitor);
  const showToast = useToast();
  const hasGap = useAppState(({ monitorClocks }) => monitorClocks[monitor.log.id]?.hasGap ?? true);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const [countedPosition, setCountedPosition] = useState<KillPosition | undefined>(
    needsRigCounter ? undefined : reading,
  );
  const [fields] = useState<ReadingFields>(() => ({ stageName: createStageField(monitor.plan), ...READING_FIELDS }));
  const form = useAppForm({
    fields,
    unitSystem: monitor.sheet.snapshot.unitSystem,
    initialValues: {
      ...reading,
      strokes: needsRigCounter ? undefined : reading.strokes,
      pumpState: reading.isPumping ? "on" : "off",
    },
    findIssue: findReadingIssue,
  });
  const hasCountExpired = useCountExpiry(useFormValue(form, "strokes"));

  async function handleSave({ pumpState, ...values }: FormValues<ReadingFields>): Promise<boolean> {
    const position = { stageName: values.stageName, strokes: values.strokes };
    const isCounted = position.stageName === countedPosition?.stageName && position.strokes === countedPosition.strokes;
    // Strokes that are typed into a new reading come from the rig's counter.
    const hasRigCount = !isCorrection && !isCounted;
    const isExpired = hasRigCount && hasCountExpired();
    const action: KillAction | undefined = hasRigCount && !isExpired ? { kind: "strokesSet", position } : undefined;
    if (isExpired) {
      requireRigCounter();
      showToast({ severity: "error", ...EXPIRED_COUNT_MESSAGE });
    }
    setCountedPosition(position);
    const error = await saveReading({ ...reading, ...values, isPumping: pumpState === "on" }, action);
    // While saving is suspended, another attempt cannot succeed.
    if (!error || error.code === "savingSuspended") return true;
    showToast({ severity: "error", ...describeUnsavedLog(error) });
    setHasWriteFailed(true);
    return false;
  }

  async function handleContinue(values: FormValues<ReadingFields>): Promise<boolean> {
    await handleSave(values);
    onClose();
    return true;
  }

  return (
    <FormSheet
      title={isCorrection ? `Reading at ${formatClockTime(reading.timestamp)}` : "Log reading"}
      form={form}
      onSave={handleSave}
      onDelete={isCorrection ? () => confirmReadingDeletion(reading.id) : undefined}
      onClose={onClose}
    >
      {(isCorrection || !hasGap) && <ScheduledPressureNote monitor={monitor} form={form} />}
      <FieldRow form={form} names={["drillPipePressure", "casingPressure"]} hasAutoFocus={!isCorrection} />
      <FieldRow form={form} names={["pitGain", "strokes"]} />
      {!isCorrection && <Caption>Strokes typed here also set the monitor’s count.</Caption>}
      <FieldRow form={form} names={["note"]} />
      <FieldRow form={form} names={["pumpState"]} />
      {(isCorrection || needsRigCounter) && monitor.plan.stages.length > 1 && (
        <FieldRow form={form} names={["stageName"]} />
      )}
      {hasWriteFailed && (
        <Button label="Keep it unsaved" variant="secondary" onPress={() => form.submitValues(handleContinue)} />
      )}
    </FormSheet>
  );
}
