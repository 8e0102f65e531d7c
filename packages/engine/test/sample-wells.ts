import sampleWells from "../../../dev/scenarios/sample-wells.json";

export const SAMPLE_WELL_NAMES = sampleWells.map(({ name }) => name);

/** Returns `{ well, killSheetInput }` of a sample well. */
export function getSampleWell(wellName) {
  const sampleWell = sampleWells.find(({ name }) => name === wellName);
  if (!sampleWell) throw new Error(`wellName must name a sample well, received ${wellName}`);
  return sampleWell;
}
