import { Caption, SegmentedControl, ValueText } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { useFormValue } from "../../../components/form/use-app-form";
import { QuantityValue } from "../../../components/quantity-value";
import { describeSlowRateAge, formatSlowRate } from "../../../presentation/kill-sheet/slow-rate-messages";
import { useCollection } from "../../../state/app-store-context";
import { findExpiryCause, findRecordedSlowRate, listSlowRates } from "../../../state/pre-kick-data";
import { useQuantityFormatter } from "../../../state/use-settings";
import { PumpPicker } from "../../pumps";
import type { ControllerProps } from "../use-kill-sheet-form-controller";
import { ReviewRow } from "./review-row";

interface SlowRateRowProps extends ControllerProps {
  readonly isInitiallyOpen: boolean;
  readonly currentTimestamp: number;
}

export function SlowRateRow({ controller, isInitiallyOpen, currentTimestamp }: SlowRateRowProps): ReactElement {
  const { form, well, sheet, updateSelections, fillSlowRate } = controller;
  const { pumpId, pumpName, snapshot } = sheet;
  const pumps = useCollection("pumps");
  const formatter = useQuantityFormatter(snapshot.unitSystem);
  const scrPressure = useFormValue(form, "scrPressure");
  const scrSpm = useFormValue(form, "scrSpm");
  const chokeLineFriction = useFormValue(form, "chokeLineFriction");
  const mudWeight = useFormValue(form, "mudWeight") ?? snapshot.mudWeight;

  const isSubsea = snapshot.bopType === "subsea";
  const slowRates = listSlowRates(well, pumps);
  const pumpRates = slowRates.filter((rate) => rate.pumpId === pumpId);
  const recordedRate = findRecordedSlowRate(well, { pumpId, scrPressure, scrSpm });
  const expiryCause =
    recordedRate && findExpiryCause(recordedRate, { ...snapshot, mudWeight }, pumps, currentTimestamp);

  function handlePumpChange(newPumpId: string): void {
    updateSelections({ pumpId: newPumpId });
    const newRate = slowRates.find((rate) => rate.pumpId === newPumpId);
    // Another pump's recorded pressure must not stay in the fields. Typed values stay if nothing replaces them.
    if (newPumpId !== pumpId && (newRate || recordedRate?.pumpId !== undefined)) fillSlowRate(newRate);
  }

  return (
    <ReviewRow
      title={pumpName ? `Slow rate, ${pumpName}` : "Slow rate"}
      description={
        recordedRate ? describeSlowRateAge(recordedRate, expiryCause, currentTimestamp) : "For ICP, FCP and strokes"
      }
      hasWarning={expiryCause !== undefined}
      isInitiallyOpen={isInitiallyOpen}
      value={
        <>
          {scrPressure !== undefined && scrSpm !== undefined && (
            <ValueText {...formatSlowRate({ scrPressure, scrSpm }, formatter)} />
          )}
          {isSubsea && (
            <QuantityValue
              value={chokeLineFriction}
              quantity="pressure"
              unitSystem={snapshot.unitSystem}
              suffix="choke line"
            />
          )}
        </>
      }
    >
      {(wasTapped) => (
        <>
          <PumpPicker pumpId={pumpId} onChange={handlePumpChange} />
          {pumpRates.length > 1 && (
            <SegmentedControl
              label="Recorded rates"
              options={pumpRates.map((rate) => ({
                value: String(rate.scrSpm),
                label: formatter.formatText(rate.scrSpm, "pumpRate", "entered"),
              }))}
              value={recordedRate && String(recordedRate.scrSpm)}
              onChange={(value) => fillSlowRate(pumpRates.find((rate) => String(rate.scrSpm) === value))}
            />
          )}
          <FieldRow form={form} names={["scrPressure", "scrSpm"]} hasAutoFocus={wasTapped} />
          {isSubsea && <FieldRow form={form} names={["chokeLineFriction"]} />}
          {isSubsea && <Caption>Take the slow rate pressure with returns up the riser.</Caption>}
        </>
      )}
    </ReviewRow>
  );
}
