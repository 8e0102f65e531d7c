import { isSameDepth, type WellModel } from "@standpipe/engine";
import { ListCard, ListRow } from "@standpipe/ui";
import type { ReactElement } from "react";
import type { WellProps } from "../../../components/well-scope";
import { DepthPairValue } from "./depth-pair-value";
import { GeometryListSection } from "./geometry-list-section";
import { SurveyStationSheet } from "./survey-station-sheet";
import { WellProfileCard } from "./well-profile-card";

/** Returns the index of the deepest station that is still vertical, or -1. */
function findKickOffIndex({ surveyStations }: WellModel): number {
  return surveyStations.filter(({ md, tvd }) => isSameDepth(md, tvd)).length - 1;
}

export function SurveyList({ well }: WellProps): ReactElement {
  const isVertical = isSameDepth(well.mdBit, well.tvdBit);
  const kickOffIndex = findKickOffIndex(well);

  return (
    <GeometryListSection
      well={well}
      title="Directional survey"
      listName="surveyStations"
      itemName="survey station"
      ItemSheet={SurveyStationSheet}
    >
      {(openSheet) => (
        <>
          <ListCard>
            {well.surveyStations.map((station, index) => (
              <ListRow
                key={index}
                title={index === kickOffIndex ? "Kick-off" : `Station ${index + 1}`}
                value={<DepthPairValue {...station} unitSystem={well.unitSystem} />}
                onPress={() => openSheet(index)}
              />
            ))}
            {well.surveyStations.length === 0 && (
              <ListRow
                title={isVertical ? "Vertical well" : "No stations yet"}
                description={
                  isVertical
                    ? "It needs no survey stations."
                    : "Add kick-off and end of build for an accurate schedule."
                }
                hasWarning={!isVertical}
                onPress={isVertical ? undefined : openSheet}
              />
            )}
          </ListCard>
          {!isVertical && <WellProfileCard well={well} />}
        </>
      )}
    </GeometryListSection>
  );
}
