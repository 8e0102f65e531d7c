import { createQuantityFormatter } from "@standpipe/engine";
import { Button, Notice, type Message } from "@standpipe/ui";
import type { ReactElement } from "react";
import { describeKillSheetWarning } from "../../../presentation/kill-sheet/warning-messages";
import { formatList, uncapitalizeLabel } from "../../../presentation/text-formats";
import type { CalculatorSetup } from "../calculator-evaluation";
import { useChangedFieldLabels, type ControllerProps } from "../use-calculator-controller";

/** The fields that a well fills with its shoe depth. */
const SHOE_FIELD_NAMES = ["shoeTvd", "weakPointTvd"];

function findShoeWarning({ calculator, wellData, formUnits }: CalculatorSetup): Message | undefined {
  if (!wellData || !SHOE_FIELD_NAMES.some((name) => name in calculator.fields)) return undefined;
  const warning = wellData.warnings.find(({ code }) => code === "shoeDepthMismatch");
  return (
    warning && describeKillSheetWarning(warning, createQuantityFormatter(wellData.well.unitSystem, formUnits.display))
  );
}

export function WellNotices({ controller }: ControllerProps): ReactElement {
  const { calculator, wellData } = controller.setup;
  const warning = wellData && calculator.findWellWarning?.(wellData);
  const shoeWarning = findShoeWarning(controller.setup);
  const changedFieldsText = formatList(useChangedFieldLabels(controller).map(uncapitalizeLabel));
  return (
    <>
      {changedFieldsText !== "" && (
        <Notice severity="info" title={`Using your ${changedFieldsText}, not the well’s`}>
          <Button label="Use the well’s values" variant="raised" onPress={controller.restoreWellValues} />
        </Notice>
      )}
      {shoeWarning && <Notice severity="warning" {...shoeWarning} />}
      {warning && <Notice severity="warning" {...warning} />}
    </>
  );
}
