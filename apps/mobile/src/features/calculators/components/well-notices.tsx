import { Button, Notice } from "@standpipe/ui";
import type { ReactElement, ReactNode } from "react";
import { UnconfirmedMudNotice } from "../../../components/unconfirmed-mud-notice";
import { describeKillSheetWarning } from "../../../presentation/kill-sheet/warning-messages";
import { formatList, uncapitalizeLabel } from "../../../presentation/text-formats";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { Calculator } from "../calculator";
import { useCalculatorOutput } from "../calculator-output";
import type { ControllerProps } from "../use-calculator-controller";
import type { WellData } from "../well-data";

/** The fields that a well fills with its shoe depth. */
const SHOE_FIELD_NAMES = ["shoeTvd", "weakPointTvd"];

interface WellWarningsProps {
  readonly calculator: Calculator;
  readonly wellData: WellData;
}

function WellWarnings({ calculator, wellData }: WellWarningsProps): ReactNode {
  const { well, warnings } = wellData;
  const formatter = useQuantityFormatter(well.unitSystem);

  const usesShoe = SHOE_FIELD_NAMES.some((name) => name in calculator.fields);
  const shoeWarning = usesShoe ? warnings.find(({ code }) => code === "shoeDepthMismatch") : undefined;
  return [shoeWarning && describeKillSheetWarning(shoeWarning, formatter), calculator.findWellWarning?.(wellData)].map(
    (message) => message && <Notice key={message.title} severity="warning" {...message} />,
  );
}

export function WellNotices({ controller }: ControllerProps): ReactElement {
  const { calculator, wellData } = controller.setup;
  const changedFieldsText = formatList(useCalculatorOutput().changedFieldLabels.map(uncapitalizeLabel));
  return (
    <>
      {changedFieldsText !== "" && (
        <Notice severity="info" title={`Using your ${changedFieldsText}, not the well’s`}>
          <Button label="Use the well’s values" variant="raised" onPress={controller.restoreWellValues} />
        </Notice>
      )}
      {wellData && <UnconfirmedMudNotice well={wellData.well} />}
      {wellData && <WellWarnings calculator={calculator} wellData={wellData} />}
    </>
  );
}
