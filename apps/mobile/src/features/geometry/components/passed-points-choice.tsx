import { WELL_SIZE_LIMITS, type TrajectoryPoint, type WellModel } from "@standpipe/engine";
import { Caption, InlineNotice } from "@standpipe/ui";
import type { ReactNode } from "react";
import { describeOldPoints } from "../../../presentation/geometry-messages";
import { useQuantityFormatter } from "../../../state/use-settings";
import { DepthCauseControl, type DepthCauseProps } from "./depth-cause-control";

interface PassedPointsChoiceProps extends DepthCauseProps {
  readonly well: WellModel;
  readonly passedPoints: readonly TrajectoryPoint[];
}

/** Names the old depths that become survey stations, and lets the user drop them as mistyped. */
export function PassedPointsChoice({ well, passedPoints, isCorrection, onChange }: PassedPointsChoiceProps): ReactNode {
  const formatter = useQuantityFormatter(well.unitSystem);
  if (passedPoints.length === 0) return null;

  const freeStationCount = WELL_SIZE_LIMITS.surveyStations - well.surveyStations.length;
  const keptPoints = passedPoints.slice(0, freeStationCount);
  const lostPoints = passedPoints.slice(freeStationCount);
  return (
    <>
      {keptPoints.length > 0 && (
        <>
          <DepthCauseControl movementLabel="Drilled ahead" isCorrection={isCorrection} onChange={onChange} />
          <Caption>
            {isCorrection
              ? `The survey does not keep ${describeOldPoints(keptPoints, formatter)}.`
              : `The hole angle has changed, so the survey keeps ${describeOldPoints(keptPoints, formatter)}.`}
          </Caption>
        </>
      )}
      {lostPoints.length > 0 && (
        <InlineNotice
          severity="warning"
          title="The survey is full"
          detail={`It holds at most ${WELL_SIZE_LIMITS.surveyStations} stations, so it loses ${describeOldPoints(lostPoints, formatter)}. Delete a station first to make room.`}
        />
      )}
    </>
  );
}
