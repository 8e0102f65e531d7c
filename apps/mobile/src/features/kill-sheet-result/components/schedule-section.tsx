import { DataTable, Notice, Section, SegmentedControl } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { LineChartCard } from "../../../components/line-chart-card";
import { createScheduleChart } from "../../../presentation/kill-sheet/schedule-chart";
import { createCheckpointTable, createScheduleTable } from "../../../presentation/kill-sheet/schedule-tables";
import { DRILLERS_SCHEDULE_MESSAGE } from "../../../presentation/kill-sheet/sheet-notices";
import { describeScheduleCorrection } from "../../../presentation/kill-sheet/warning-messages";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { SheetViewProps } from "./sheet-view-props";

const TITLE = "Drill pipe pressure, Wait and Weight";
const STROKE_INTERVAL = 100;
const SPACING_OPTIONS = [
  { value: "steps", label: "10 steps" },
  { value: "interval", label: `Every ${STROKE_INTERVAL} strokes` },
] as const;

interface ScheduleSectionProps extends Pick<SheetViewProps, "data"> {
  readonly isForReferenceOnly?: boolean;
}

export function ScheduleSection({ data, isForReferenceOnly = false }: ScheduleSectionProps): ReactElement {
  const formatter = useQuantityFormatter(data.well.unitSystem);
  const [spacing, setSpacing] = useState<"steps" | "interval">("steps");
  const { scheduleCorrection, strokesToBit, segments } = data.results;
  const surfaceLineStrokes = segments.surfaceLine?.strokes ?? 0;
  const chart = createScheduleChart(data, formatter);
  if (!chart) {
    return (
      <Section title={TITLE}>
        <Notice severity="info" title="The schedule needs a slow rate pressure" detail="Tap Edit to add it." />
      </Section>
    );
  }

  return (
    <Section title={TITLE}>
      {isForReferenceOnly && <Notice severity="warning" {...DRILLERS_SCHEDULE_MESSAGE} />}
      {scheduleCorrection && (
        <Notice severity="warning" {...describeScheduleCorrection(scheduleCorrection, formatter)} />
      )}
      <LineChartCard chart={chart} summary={chart.summary} />
      {surfaceLineStrokes > 0 && (
        <Notice
          severity="info"
          title={`Hold ICP for the first ${formatter.formatQuantity(surfaceLineStrokes, "strokes").value} strokes`}
          detail="They fill the surface line. Then zero the counter."
        />
      )}
      <DataTable {...createScheduleTable(data, formatter, spacing === "interval" ? STROKE_INTERVAL : undefined)} />
      {strokesToBit !== undefined && (
        <SegmentedControl label="Schedule rows" options={SPACING_OPTIONS} value={spacing} onChange={setSpacing} />
      )}
      {scheduleCorrection && (
        <DataTable hasWideFirstColumn {...createCheckpointTable(data, scheduleCorrection, formatter)} />
      )}
    </Section>
  );
}
