import type { KillMethod } from "@standpipe/engine";
import { Badge, ListCard, Section, SegmentedControl, Text } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { listKillSteps } from "../../../presentation/kill-sheet/kill-steps";
import { createOptions, KILL_METHOD_LABELS } from "../../../presentation/labels";
import { useDisplaySettings } from "../../../state/use-settings";
import { ScheduleSection } from "./schedule-section";
import type { SheetViewProps } from "./sheet-view-props";

const METHOD_OPTIONS = createOptions(KILL_METHOD_LABELS);

interface MethodSectionsProps extends SheetViewProps {
  readonly method: KillMethod;
  readonly onMethodChange: (method: KillMethod) => void;
}

export function MethodSections({ data, figures, method, onMethodChange }: MethodSectionsProps): ReactElement {
  const steps = listKillSteps(method, data, figures, useDisplaySettings());
  return (
    <View className="gap-2 pt-3">
      <SegmentedControl label="Kill method" options={METHOD_OPTIONS} value={method} onChange={onMethodChange} />
      {method === "waitAndWeight" && <ScheduleSection data={data} />}
      <Section title={`Steps, ${KILL_METHOD_LABELS[method]} method`}>
        <ListCard>
          {steps.map(({ title, detail }, index) => (
            <View key={index} accessible className="flex-row items-start gap-3 px-4 py-3">
              <Badge label={String(index + 1)} />
              <View className="flex-1 gap-0.5">
                <Text variant="rowTitle">{title}</Text>
                <Text>{detail}</Text>
              </View>
            </View>
          ))}
        </ListCard>
      </Section>
      {method === "drillers" && <ScheduleSection data={data} isForReferenceOnly />}
    </View>
  );
}
