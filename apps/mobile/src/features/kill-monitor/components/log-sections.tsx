import { ListCard, ListRow, Section } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { ChartCard } from "../../../components/chart-card";
import { listLogCharts } from "../../../presentation/kill-log/log-charts";
import { listLogEntries } from "../../../presentation/kill-log/log-entries";
import type { KillReading } from "../../../storage/schemas/kill-log";
import type { MonitorProps } from "../use-kill-monitor";
import { LogRow } from "./log-row";
import { ReadingSheet } from "./reading-sheet";

const COLLAPSED_ENTRY_COUNT = 12;

export function LogCharts({ monitor }: MonitorProps): ReactElement[] {
  return listLogCharts(monitor, monitor.formatter).map((chart) => (
    <Section key={chart.title} title={chart.title}>
      <ChartCard chart={chart} />
    </Section>
  ));
}

/** The newest entry comes first. A tap on a reading opens it for correction. */
export function LogList({ monitor }: MonitorProps): ReactElement {
  const { plan, log, formatter } = monitor;
  const [editedReading, setEditedReading] = useState<KillReading>();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = listLogEntries(log).reverse();
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <Section title="Log">
      <ListCard>
        {visibleEntries.map((entry) => (
          <LogRow key={entry.key} entry={entry} plan={plan} formatter={formatter} onReadingPress={setEditedReading} />
        ))}
        {visibleEntries.length < entries.length && (
          <ListRow
            title={`Show all ${entries.length} entries`}
            titleColor="primary"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {entries.length === 0 && (
          <ListRow title="Nothing logged yet" description="Pump starts and stops, counts and readings appear here." />
        )}
      </ListCard>
      {editedReading && (
        <ReadingSheet
          monitor={monitor}
          reading={editedReading}
          isCorrection
          onClose={() => setEditedReading(undefined)}
        />
      )}
    </Section>
  );
}
