import type { GeometryError } from "@standpipe/engine";
import { Button, EmptyState, IconBadge } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import type { WellProps } from "../../../components/well-scope";
import { describeWellIssue } from "../../../presentation/geometry-messages";
import { useQuantityFormatter } from "../../../state/use-settings";

interface GeometryNeededStateProps extends WellProps {
  readonly errors: readonly GeometryError[];
}

/** Replaces the results that are withheld until the geometry is corrected. */
export function GeometryNeededState({ well, errors }: GeometryNeededStateProps): ReactElement {
  const formatter = useQuantityFormatter(well.unitSystem);
  const messages = errors.map((error) => describeWellIssue(error, formatter));
  return (
    <EmptyState
      illustration={<IconBadge name="layers-triple-outline" isLarge />}
      title={messages[0]?.title ?? ""}
      description={messages.map(({ detail }) => detail).join(" ")}
    >
      <Button label="Open Geometry" onPress={() => router.navigate(`/wells/${well.id}/geometry`)} />
    </EmptyState>
  );
}
