import type { KillPlan, QuantityFormatter } from "@standpipe/engine";
import { Caption, Icon, Text, ValueText, WrappingRow } from "@standpipe/ui";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import {
  describeScheduleDifference,
  getStageLabel,
  READING_VALUE_NAMES,
  READING_VALUES,
  type LogEntry,
} from "../../../presentation/kill-log/log-entries";
import { formatClockTime } from "../../../presentation/time-formats";
import type { KillReading } from "../../../storage/schemas/kill-log";

const MINIMUM_VALUE_WIDTH = 76;

interface LogRowProps {
  readonly entry: LogEntry;
  readonly plan: KillPlan;
  readonly formatter: QuantityFormatter;
  readonly onReadingPress: (reading: KillReading) => void;
}

export function LogRow({ entry, plan, formatter, onReadingPress }: LogRowProps): ReactElement {
  const { label, timestamp, stageName, strokes, reading } = entry;
  const { formatQuantity, formatText } = formatter;
  const stageLabel = plan.stages.length > 1 ? getStageLabel(plan, stageName) : undefined;
  const contextTexts = [formatClockTime(timestamp), formatText(strokes, "strokes"), stageLabel].filter(Boolean);
  const heading = (
    <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="rowTitle">{label}</Text>
      <Caption className="shrink">{contextTexts.join(" · ")}</Caption>
    </View>
  );
  if (!reading) {
    return (
      <View accessible className="flex-row px-4 py-3">
        {heading}
      </View>
    );
  }

  const values = READING_VALUE_NAMES.flatMap((name) => {
    const value = reading[name];
    return value === undefined ? [] : { ...READING_VALUES[name], value };
  });
  const valueTexts = values.map((item) => `${item.label} ${formatText(item.value, item.quantity, "entered")}`);
  const differenceText = describeScheduleDifference(plan, reading, formatter);
  return (
    <Pressable
      role="button"
      aria-label={[label, ...contextTexts, ...valueTexts, differenceText, reading.note].filter(Boolean).join(", ")}
      accessibilityHint="Opens the reading for correction"
      className="gap-1 px-4 py-3 active:bg-input"
      onPress={() => onReadingPress(reading)}
    >
      <View className="flex-row gap-2">
        {heading}
        <Icon name="pencil-outline" size={18} color="primary" />
      </View>
      <WrappingRow minimumItemWidth={MINIMUM_VALUE_WIDTH}>
        {values.map((item) => (
          <View key={item.label}>
            <Caption>{item.label}</Caption>
            <ValueText {...formatQuantity(item.value, item.quantity, "entered")} />
          </View>
        ))}
      </WrappingRow>
      {differenceText !== undefined && <Caption variant="captionStrong">{differenceText}</Caption>}
      {reading.note !== undefined && <Text>{reading.note}</Text>}
    </Pressable>
  );
}
