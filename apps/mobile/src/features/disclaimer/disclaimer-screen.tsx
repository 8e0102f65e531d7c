import { Button, Screen } from "@standpipe/ui";
import type { ReactElement } from "react";
import { AppTitleHeader } from "../../components/app-title-header";
import { useAppStore } from "../../state/app-store-context";
import { acceptDisclaimer } from "../../state/settings";
import { useRecordUpdates } from "../../state/use-record-updates";
import { DisclaimerContent } from "./disclaimer-content";

export function DisclaimerScreen(): ReactElement {
  const appStore = useAppStore();
  const { saveUpdate } = useRecordUpdates();

  function handleAccept(): void {
    // The app opens whether or not the acceptance can be stored.
    appStore.setState({ isDisclaimerDismissed: true });
    void saveUpdate(acceptDisclaimer());
  }

  return (
    <Screen header={<AppTitleHeader />} footer={<Button label="I understand" onPress={handleAccept} />}>
      <DisclaimerContent />
    </Screen>
  );
}
