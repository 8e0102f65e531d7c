import type { Curve } from "../curve";
import type { SurveyStation, WellModel } from "../well-model";
import { isDeeper } from "./depths";

export interface TrajectoryPoint extends SurveyStation {
  readonly kind: "rigFloor" | "surveyStation" | "shoe" | "bit";
}

export type TrajectoryError =
  | { readonly code: "tvdExceedsMd"; readonly point: TrajectoryPoint }
  | { readonly code: "tvdChangeExceedsMd"; readonly point: TrajectoryPoint; readonly previousPoint: TrajectoryPoint };

/** Returns the points of known TVD in ascending order of MD. */
export function listTrajectoryPoints(well: WellModel): TrajectoryPoint[] {
  const points: TrajectoryPoint[] = [
    { kind: "rigFloor", md: 0, tvd: 0 },
    ...well.surveyStations.map(({ md, tvd }): TrajectoryPoint => ({ kind: "surveyStation", md, tvd })),
    { kind: "shoe", md: well.shoeMd, tvd: well.shoeTvd },
    { kind: "bit", md: well.mdBit, tvd: well.tvdBit },
  ];
  return points.sort((first, second) => first.md - second.md);
}

/** Returns TVD as a function of MD. TVD can decrease, as in a toe-up well. */
export function createTvdCurve(well: WellModel): Curve {
  return listTrajectoryPoints(well).map(({ md, tvd }) => ({ x: md, y: tvd }));
}

export function validateTrajectory(well: WellModel): TrajectoryError[] {
  const points = listTrajectoryPoints(well);
  const impossiblePoints = points.filter(({ md, tvd }) => isDeeper(tvd, md));
  if (impossiblePoints.length > 0) return impossiblePoints.map((point) => ({ code: "tvdExceedsMd", point }));

  const errors: TrajectoryError[] = [];
  points.forEach((point, index) => {
    const previousPoint = points[index - 1];
    if (previousPoint && isDeeper(Math.abs(point.tvd - previousPoint.tvd), point.md - previousPoint.md)) {
      errors.push({ code: "tvdChangeExceedsMd", point, previousPoint });
    }
  });
  return errors;
}

interface ProfilePoint extends TrajectoryPoint {
  /** Horizontal distance along the well path, with straight hole between the points. */
  readonly departure: number;
}

export function calculateWellProfile(well: WellModel): ProfilePoint[] {
  const profile: ProfilePoint[] = [];
  for (const point of listTrajectoryPoints(well)) {
    const { md, tvd, departure } = profile.at(-1) ?? { ...point, departure: 0 };
    const squaredStep = (point.md - md) ** 2 - (point.tvd - tvd) ** 2;
    profile.push({ ...point, departure: departure + Math.sqrt(Math.max(squaredStep, 0)) });
  }
  return profile;
}
