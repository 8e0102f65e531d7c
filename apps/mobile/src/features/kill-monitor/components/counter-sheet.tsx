import type { KillPosition, KillStageName } from "@standpipe/engine";
import { Caption, InlineNotice } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValue } from "../../../components/form/use-app-form";
import { COUNTER_FIELDS, createStageField, findStrokesIssue } from "../monitor-forms";
import { EXPIRED_COUNT_MESSAGE, METHOD_CHANGE_MESSAGE } from "../monitor-messages";
import { useCountExpiry } from "../use-count-expiry";
import type { MonitorProps } from "../use-kill-monitor";
import { useMonitorActions } from "../use-monitor-actions";

interface CounterSheetProps extends MonitorProps {
  readonly stageName: KillStageName;
  readonly onClose: () => void;
}

export function CounterSheet({ monitor, stageName, onClose }: CounterSheetProps): ReactElement {
  const { logAction } = useMonitorActions(monitor);
  const [fields] = useState(() => ({ stageName: createStageField(monitor.plan), ...COUNTER_FIELDS }));
  const form = useAppForm({
    fields,
    unitSystem: monitor.sheet.snapshot.unitSystem,
    initialValues: { stageName },
    findIssue: findStrokesIssue,
  });
  const hasCountExpired = useCountExpiry(useFormValue(form, "strokes"));
  const [wasCountRejected, setWasCountRejected] = useState(false);

  function handleSave(position: KillPosition): boolean {
    if (hasCountExpired()) {
      form.setValues({ strokes: undefined });
      setWasCountRejected(true);
      return false;
    }
    logAction({ kind: "strokesSet", position });
    return true;
  }

  return (
    <FormSheet title="Set strokes" form={form} saveLabel="Set" onSave={handleSave} onClose={onClose}>
      {monitor.plan.stages.length > 1 && <FieldRow form={form} names={["stageName"]} />}
      <FieldRow form={form} names={["strokes"]} hasAutoFocus />
      {wasCountRejected ? (
        <InlineNotice severity="error" {...EXPIRED_COUNT_MESSAGE} />
      ) : (
        <Caption>The strokes since the rig’s counter was last zeroed. The estimate continues from here.</Caption>
      )}
      {monitor.hasMethodChanged && <InlineNotice severity="warning" title={METHOD_CHANGE_MESSAGE.detail} />}
    </FormSheet>
  );
}
