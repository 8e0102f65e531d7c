import { interpolateCurve } from "../curve";
import { convertQuantity } from "../units";
import { WELL_SIZE_LIMITS, type SurveyStation, type WellModel } from "../well-model";
import { extendsBelowRathole, isDeeper } from "./depths";
import { createTvdCurve, listTrajectoryPoints, validateTrajectory, type TrajectoryPoint } from "./trajectory";

/** A point within this TVD of the interpolated trajectory adds no information to it. */
const TRAJECTORY_TOLERANCE_FT = 10;

/** Inserts `station` in order of MD. */
export function addSurveyStation<Well extends WellModel>(well: Well, station: SurveyStation): Well {
  return { ...well, surveyStations: [...well.surveyStations, station].sort((first, second) => first.md - second.md) };
}

export function removeSurveyStation<Well extends WellModel>(well: Well, stationIndex: number): Well {
  return { ...well, surveyStations: well.surveyStations.filter((_, index) => index !== stationIndex) };
}

/** Inserts as many of `stations` as the size limit allows. */
export function addSurveyStations<Well extends WellModel>(well: Well, stations: readonly SurveyStation[]): Well {
  return stations
    .slice(0, Math.max(WELL_SIZE_LIMITS.surveyStations - well.surveyStations.length, 0))
    .reduce((editedWell, { md, tvd }) => addSurveyStation(editedWell, { md, tvd }), well);
}

/** Returns whether the hole can pass through `point`, and the well's interpolated trajectory does not. */
export function needsSurveyStation(well: WellModel, point: SurveyStation): boolean {
  const tolerance = convertQuantity(TRAJECTORY_TOLERANCE_FT, "length", "field", well.unitSystem);
  const tvdDifference = Math.abs(point.tvd - interpolateCurve(createTvdCurve(well), point.md));
  return tvdDifference > tolerance && validateTrajectory(addSurveyStation(well, point)).length === 0;
}

/** Returns the shoe and the bit of `oldWell` where `newWell` has moved them deeper and needs them as stations. */
export function listPassedPoints(oldWell: WellModel, newWell: WellModel): TrajectoryPoint[] {
  const movedPoints = listTrajectoryPoints(oldWell).filter(
    ({ kind, md }) =>
      (kind === "shoe" && isDeeper(newWell.shoeMd, md)) || (kind === "bit" && isDeeper(newWell.mdBit, md)),
  );
  const passedPoints: TrajectoryPoint[] = [];
  for (const point of movedPoints) {
    if (needsSurveyStation(addSurveyStations(newWell, passedPoints), point)) passedPoints.push(point);
  }
  return passedPoints;
}

/** Returns whether `newWell` has its shoe at or below the bit of `oldWell`, apart from a rathole. */
export function isNextHoleSection(oldWell: WellModel, { shoeMd, unitSystem }: WellModel): boolean {
  return !extendsBelowRathole({ topMd: oldWell.shoeMd, bottomMd: oldWell.mdBit }, shoeMd, unitSystem);
}
