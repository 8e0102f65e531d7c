import { ListCard, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { useFormValue } from "../../../components/form/use-app-form";
import { QuantityValue } from "../../../components/quantity-value";
import { formatAge } from "../../../presentation/time-formats";
import { useCurrentTimestamp } from "../../../state/use-current-timestamp";
import { useQuantityFormatter } from "../../../state/use-settings";
import { BitDepthRow } from "../../geometry";
import { ChokeLineValue, SurfaceVolumesValue } from "../../pre-kick";
import type { FieldGroupName } from "../kill-sheet-form";
import type { ControllerProps } from "../use-kill-sheet-form-controller";
import { describeValueAge, type ValueAge, type ValueGroupName } from "../value-ages";
import { KickTimeRow } from "./kick-time-row";
import { ReviewRow } from "./review-row";
import { SlowRateRow } from "./slow-rate-row";

interface PreRecordedRowsProps extends ControllerProps {
  readonly incompleteGroups: readonly FieldGroupName[];
}

export function PreRecordedRows({ controller, incompleteGroups }: PreRecordedRowsProps): ReactElement {
  const { form, well, sheet, pumpedKillMud, updateSelections } = controller;
  const { snapshot } = sheet;
  const { unitSystem } = snapshot;
  const { formatText } = useQuantityFormatter(unitSystem);
  const currentTimestamp = useCurrentTimestamp();
  const isMudWeightPrefilled = useFormValue(form, "mudWeight") === snapshot.mudWeight;

  function describeAge(groupName: ValueGroupName): ValueAge | undefined {
    return describeValueAge(groupName, sheet, well, currentTimestamp);
  }

  const shoeText = `Shoe at ${formatText(snapshot.shoeTvd, "length", "entered")} TVD`;
  return (
    <Section title={incompleteGroups.length === 0 ? "Check these are current" : "Check these, and add what you have"}>
      <ListCard>
        <BitDepthRow
          well={snapshot}
          title="Bit depth"
          {...describeAge("depth")}
          onUpdate={(updatedSnapshot) => {
            updateSelections({ snapshot: updatedSnapshot });
            return true;
          }}
        />
        {!pumpedKillMud && (
          <ReviewRow
            title="Mud weight"
            {...(isMudWeightPrefilled ? describeAge("mudWeight") : { description: "At shut-in" })}
            value={<QuantityValue value={snapshot.mudWeight} quantity="density" unitSystem={unitSystem} />}
          >
            {(wasTapped) => <FieldRow form={form} names={["mudWeight"]} hasAutoFocus={wasTapped} />}
          </ReviewRow>
        )}
        <SlowRateRow
          controller={controller}
          isInitiallyOpen={incompleteGroups.includes("slowRate")}
          currentTimestamp={currentTimestamp}
        />
        <ReviewRow
          title="LOT/FIT"
          description={
            well.leakOffTest ? `${shoeText}, ${formatAge(well.leakOffTest.recordedAt, currentTimestamp)}` : shoeText
          }
          isInitiallyOpen={incompleteGroups.includes("leakOff")}
          value={<QuantityValue value={sheet.lotEmw} quantity="density" rounding="down" unitSystem={unitSystem} />}
        >
          {(wasTapped) => (
            <FieldRow
              form={form}
              names={["lotEmw"]}
              hasAutoFocus={wasTapped}
              isLastRow={!incompleteGroups.includes("chokeLine")}
            />
          )}
        </ReviewRow>
        {snapshot.bopType === "subsea" && (
          <ReviewRow
            title="Choke line"
            description={describeAge("chokeLine")?.description ?? "For the strokes to surface"}
            isInitiallyOpen={incompleteGroups.includes("chokeLine")}
            value={<ChokeLineValue input={sheet} unitSystem={unitSystem} />}
          >
            {(wasTapped) => (
              <FieldRow form={form} names={["chokeLineId", "chokeLineLength"]} hasAutoFocus={wasTapped} isLastRow />
            )}
          </ReviewRow>
        )}
        <ReviewRow
          title="Surface volumes"
          description={describeAge("surfaceVolumes")?.description ?? "Optional"}
          value={<SurfaceVolumesValue input={sheet} unitSystem={unitSystem} />}
        >
          {(wasTapped) => (
            <FieldRow form={form} names={["surfaceLineVolume", "activePitVolume"]} hasAutoFocus={wasTapped} />
          )}
        </ReviewRow>
        <KickTimeRow
          kickTime={sheet.kickTime}
          currentTimestamp={currentTimestamp}
          onChange={(kickTime) => updateSelections({ kickTime })}
        />
      </ListCard>
    </Section>
  );
}
