import { Button, EmptyState, IconBadge, Screen } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScreenHeader } from "./screen-header";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Not found" />}>
      <EmptyState
        illustration={<IconBadge name="file-search-outline" isLarge />}
        title="This is no longer here"
        description="It may have been deleted, or the link may be out of date."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
