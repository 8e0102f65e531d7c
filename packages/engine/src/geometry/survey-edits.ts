import type { SurveyStation, WellModel } from "../well-model";

/** Inserts `station` in order of MD. */
export function addSurveyStation<Well extends WellModel>(well: Well, station: SurveyStation): Well {
  return { ...well, surveyStations: [...well.surveyStations, station].sort((first, second) => first.md - second.md) };
}

export function removeSurveyStation<Well extends WellModel>(well: Well, stationIndex: number): Well {
  return { ...well, surveyStations: well.surveyStations.filter((_, index) => index !== stationIndex) };
}
