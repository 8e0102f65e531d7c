import { compareReadingWithSchedule, joinValueAndUnit } from "@standpipe/engine";
import { Caption, ValueText } from "@standpipe/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormValue, type AppForm } from "../../../components/form/use-app-form";
import { READING_VALUES } from "../../../presentation/kill-log/log-entries";
import { NO_BREAK_SPACE, uncapitalizeLabel } from "../../../presentation/text-formats";
import type { ReadingFields } from "../monitor-forms";
import type { MonitorProps } from "../use-kill-monitor";

interface ScheduledPressureNoteProps extends MonitorProps {
  readonly form: AppForm<ReadingFields>;
}

/** The scheduled pressure at the strokes in a reading's form. */
export function ScheduledPressureNote({ monitor: { plan, formatter }, form }: ScheduledPressureNoteProps): ReactNode {
  const stageName = useFormValue(form, "stageName");
  const strokes = useFormValue(form, "strokes");
  const isPumping = useFormValue(form, "pumpState") === "on";
  if (stageName === undefined || strokes === undefined) return null;

  const comparison = compareReadingWithSchedule(plan, { stageName, strokes, isPumping });
  if (!comparison) return null;

  const strokesText = formatter.formatQuantity(strokes, "strokes").value;
  const gaugeLabel = uncapitalizeLabel(READING_VALUES[comparison.gaugeName].label);
  const label = `Scheduled ${gaugeLabel} pressure at ${strokesText}${NO_BREAK_SPACE}strokes`;
  const pressure = formatter.formatQuantity(comparison.scheduledPressure, "pressure");
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${joinValueAndUnit(pressure)}`}
      className="flex-row items-center gap-2"
    >
      <Caption className="flex-1">{label}</Caption>
      <ValueText {...pressure} />
    </View>
  );
}
