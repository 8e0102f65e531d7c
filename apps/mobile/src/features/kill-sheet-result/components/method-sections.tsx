import { Badge, ListCard, Notice, Section, Text } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { listKillSteps } from "../../../presentation/kill-sheet/kill-steps";
import { KILL_METHOD_LABELS } from "../../../presentation/labels";
import { useDisplaySettings } from "../../../state/use-settings";
import { MethodControl, type KillMethodSelection } from "../../kill-monitor";
import { ScheduleSection } from "./schedule-section";
import type { SheetViewProps } from "./sheet-view-props";

interface MethodSectionsProps extends SheetViewProps {
  readonly methodSelection: KillMethodSelection;
}

export function MethodSections({ data, figures, methodSelection }: MethodSectionsProps): ReactElement {
  const { method, isFixed } = methodSelection;
  const steps = listKillSteps(method, data, figures, useDisplaySettings());
  return (
    <View className="gap-2 pt-1">
      <MethodControl {...methodSelection} />
      {isFixed && (
        <Notice
          severity="info"
          title={`${KILL_METHOD_LABELS[method]} method`}
          detail="The method is fixed because pumping has begun."
        />
      )}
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
