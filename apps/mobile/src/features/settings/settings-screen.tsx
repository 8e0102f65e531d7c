import { ListCard, ListRow, Screen, Section } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ScreenHeader } from "../../components/screen-header";
import { StorageNotice } from "../../components/storage-notice";
import { APP_VERSION } from "../../presentation/app-version";
import { useCollection } from "../../state/app-store-context";
import { DeleteAllDataButton } from "./components/delete-all-data-button";
import { DisplaySection } from "./components/display-section";
import { UnitsSection } from "./components/units-section";

export function SettingsScreen(): ReactElement {
  const pumpCount = useCollection("pumps").length;
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <StorageNotice />
      <UnitsSection />
      <DisplaySection />
      <Section title="Rig">
        <ListCard>
          <ListRow
            icon="pump"
            title="Pumps"
            description={pumpCount === 0 ? "None saved yet" : `${pumpCount} saved`}
            onPress={() => router.navigate("/pumps")}
          />
        </ListCard>
      </Section>
      <Section title="About">
        <ListCard>
          <ListRow
            icon="clipboard-check-outline"
            title="Disclaimer"
            description="Read the cross-check notice again"
            onPress={() => router.navigate("/settings/disclaimer")}
          />
          <ListRow
            icon="cellphone-lock"
            title="Your data stays on this phone"
            description="Standpipe has no account and uses no network. Only a PDF that you share leaves the phone. A phone backup will not restore your wells, and removing the app deletes them, so keep a PDF of what you need."
          />
          <ListRow icon="information-outline" title="Standpipe" description={`Version ${APP_VERSION}`} />
        </ListCard>
      </Section>
      <DeleteAllDataButton />
    </Screen>
  );
}
