import type { KillStageName } from "@standpipe/engine";
import { Caption } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm } from "../../../components/form/use-app-form";
import { COUNTER_FIELDS, createStageField, findStrokesIssue } from "../monitor-forms";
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

  return (
    <FormSheet
      title="Set strokes"
      form={form}
      saveLabel="Set"
      onSave={(position) => {
        logAction({ kind: "strokesSet", position });
        return true;
      }}
      onClose={onClose}
    >
      {monitor.plan.stages.length > 1 && <FieldRow form={form} names={["stageName"]} />}
      <FieldRow form={form} names={["strokes"]} hasAutoFocus />
      <Caption>The strokes since the rig’s counter was last zeroed. The estimate continues from here.</Caption>
    </FormSheet>
  );
}
