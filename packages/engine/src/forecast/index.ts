export * from "./forecast-casing-pressure";
export { interpolateForecastSample, type ForecastSample } from "./forecast-sample";
export type { MissingKillInputError } from "./kill-circulation";
