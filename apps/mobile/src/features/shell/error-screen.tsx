import { Button, Caption, EmptyState, IconBadge, SafeAreaSpacer, Screen, UiProvider } from "@standpipe/ui";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

/** Replaces the root layout after a rendering error. It neither reads nor writes storage. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <UiProvider>
      <Screen header={<SafeAreaSpacer edge="top" minimumHeight={96} />}>
        <EmptyState
          illustration={<IconBadge name="alert-circle-outline" isLarge />}
          title="Something went wrong"
          description="Your saved wells and kill sheets have not been changed. If this happens again, close Standpipe and open it again."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
        <Caption selectable className="text-center">
          {error.message}
        </Caption>
      </Screen>
    </UiProvider>
  );
}
