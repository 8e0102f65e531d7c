import { Button, DataTable, Notice, Section, SegmentedControl } from "@standpipe/ui";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { LineChartCard } from "../../../components/line-chart-card";
import { createScheduleChart } from "../../../presentation/kill-sheet/schedule-chart";
import {
  CHECKPOINT_TABLE_TITLE,
  createCheckpointTable,
  createScheduleTable,
} from "../../../presentation/kill-sheet/schedule-tables";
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

function MissingSlowRateNotice(): ReactElement {
  const { sheet, replacementId } = useRouteKillSheet();
  return (
    <Notice severity="info" title="The schedule needs a slow rate pressure">
      {replacementId === undefined && (
        <Button
          label="Edit kill sheet"
          variant="raised"
          onPress={() => router.navigate(`/kill-sheets/${sheet.id}/edit`)}
        />
      )}
    </Notice>
  );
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
        <MissingSlowRateNotice />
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
      {strokesToBit !== undefined && (
        <SegmentedControl label="Schedule rows" options={SPACING_OPTIONS} value={spacing} onChange={setSpacing} />
      )}
      <DataTable {...createScheduleTable(data, formatter, spacing === "interval" ? STROKE_INTERVAL : undefined)} />
      {scheduleCorrection && (
        <Section title={CHECKPOINT_TABLE_TITLE}>
          <DataTable hasWideFirstColumn {...createCheckpointTable(data, scheduleCorrection, formatter)} />
        </Section>
      )}
    </Section>
  );
}
