import { Button, Screen } from "@standpipe/ui";
import type { ReactElement } from "react";
import { navigateBack } from "../../components/navigate-back";
import { ScreenHeader } from "../../components/screen-header";
import { DisclaimerContent } from "./disclaimer-content";

export function DisclaimerReviewScreen(): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title="Disclaimer" />}
      footer={<Button label="I understand" onPress={navigateBack} />}
    >
      <DisclaimerContent />
    </Screen>
  );
}
