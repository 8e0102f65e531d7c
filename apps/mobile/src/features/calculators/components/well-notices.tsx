import { Button, Notice } from "@standpipe/ui";
import type { ReactElement } from "react";
import { formatList, uncapitalizeLabel } from "../../../presentation/text-formats";
import { useChangedFieldLabels, type ControllerProps } from "../use-calculator-controller";

export function WellNotices({ controller }: ControllerProps): ReactElement {
  const { calculator, wellData } = controller.setup;
  const warning = wellData && calculator.findWellWarning?.(wellData);
  const changedFieldsText = formatList(useChangedFieldLabels(controller).map(uncapitalizeLabel));
  return (
    <>
      {changedFieldsText !== "" && (
        <Notice severity="info" title={`Using your ${changedFieldsText}, not the well’s`}>
          <Button label="Use the well’s values" variant="raised" onPress={controller.restoreWellValues} />
        </Notice>
      )}
      {warning && <Notice severity="warning" {...warning} />}
    </>
  );
}
