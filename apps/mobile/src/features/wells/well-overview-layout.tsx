import { TabBar, type TabBarItem } from "@standpipe/ui";
import { router } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { ScreenHeader } from "../../components/screen-header";
import { useRouteWell } from "../../components/well-scope";
import { formatWellSubtitle } from "../../presentation/well-subtitle";
import { useDisplaySettings } from "../../state/use-settings";
import { PumpRateScope } from "../circulation";

const TABS: readonly TabBarItem[] = [
  { name: "geometry", label: "Geometry", icon: "layers-triple-outline" },
  { name: "volumes", label: "Volumes", icon: "beaker-outline" },
  { name: "hydraulics", label: "Hydraulics", icon: "waves" },
  { name: "kill-sheets", label: "Kill Sheets", icon: "clipboard-pulse-outline" },
];

export function WellOverviewLayout(): ReactElement {
  const well = useRouteWell();
  const display = useDisplaySettings();
  return (
    <PumpRateScope key={well.id} well={well}>
      <ScreenHeader
        title={well.name}
        subtitle={formatWellSubtitle(well, display)}
        action={{
          label: "Edit",
          accessibilityLabel: "Edit well",
          onPress: () => router.navigate(`/wells/${well.id}/edit`),
        }}
      />
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar
            items={TABS}
            selectedName={state.routes[state.index]?.name}
            onSelect={(name) => navigation.navigate(name, { wellId: well.id })}
          />
        )}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </PumpRateScope>
  );
}
