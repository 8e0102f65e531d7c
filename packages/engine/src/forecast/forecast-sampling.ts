import { convertQuantity } from "../units";
import { calculateFluidColumn } from "./fluid-column";
import type { ForecastModel } from "./forecast-model";
import { calculateForecastSample, type ForecastSample } from "./forecast-sample";

/** The largest difference between the model and the middle of a straight line between two samples. */
const PRESSURE_TOLERANCE_PSI = 0.4;
/** Searches stop at an interval of this many strokes. */
const STROKE_TOLERANCE = 0.002;

function sortUniqueValues(values: readonly number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

/** Returns the pumped volumes at which kill mud or the bottom of the gas passes a change of capacity or angle. */
function listDisplacementVolumes({ flowPath: { string, returns }, killMudArrival }: ForecastModel): number[] {
  return sortUniqueValues([
    ...string.mdCurve.map(({ x }) => killMudArrival.rigFloor + x),
    ...returns.mdCurve.flatMap(({ x }) => [x, killMudArrival.bit + x]),
  ]);
}

/** Returns, by bisection between two pumped volumes, the one at which the top of the gas reaches `position`. */
function findGasArrivalVolume(model: ForecastModel, position: number, startVolume: number, endVolume: number): number {
  let lowVolume = startVolume;
  let highVolume = endVolume;
  while (highVolume - lowVolume > STROKE_TOLERANCE * model.outputPerStroke) {
    const middleVolume = (lowVolume + highVolume) / 2;
    if (calculateFluidColumn(model, middleVolume).gasTop < position) lowVolume = middleVolume;
    else highVolume = middleVolume;
  }
  return highVolume;
}

/** Returns the pumped volumes at which the top of the gas passes a change of capacity or angle. */
function listGasArrivalVolumes(model: ForecastModel, displacementVolumes: readonly number[]): number[] {
  const { returns } = model.flowPath;
  const states = displacementVolumes
    .filter((volume) => volume <= returns.volume)
    .map((volume) => ({ volume, gasTop: calculateFluidColumn(model, volume).gasTop }));

  return sortUniqueValues(returns.mdCurve.map(({ x }) => x)).flatMap((position) => {
    const endIndex = states.findIndex(({ gasTop }) => gasTop >= position);
    const start = states[endIndex - 1];
    const end = states[endIndex];
    return start && end ? findGasArrivalVolume(model, position, start.volume, end.volume) : [];
  });
}

/**
 * Samples the model at each corner of its curves, and halves the smooth intervals between them until a straight line
 * fits. The largest sample is therefore within the tolerance of the model's maximum.
 */
export function listForecastSamples(model: ForecastModel): ForecastSample[] {
  const tolerance = convertQuantity(PRESSURE_TOLERANCE_PSI, "pressure", "field", model.well.unitSystem);
  const samples: ForecastSample[] = [];

  function appendInnerSamples(start: ForecastSample, end: ForecastSample): void {
    if (end.strokes - start.strokes <= STROKE_TOLERANCE) return;
    const middle = calculateForecastSample(model, ((start.strokes + end.strokes) / 2) * model.outputPerStroke);
    const casingError = Math.abs(middle.casingPressure - (start.casingPressure + end.casingPressure) / 2);
    const shoeError = Math.abs(middle.shoePressure - (start.shoePressure + end.shoePressure) / 2);
    if (casingError > tolerance || shoeError > tolerance) {
      appendInnerSamples(start, middle);
      samples.push(middle);
      appendInnerSamples(middle, end);
    }
  }

  const displacementVolumes = listDisplacementVolumes(model);
  const gasArrivalVolumes = listGasArrivalVolumes(model, displacementVolumes);
  for (const volume of sortUniqueValues([...displacementVolumes, ...gasArrivalVolumes])) {
    const previousSample = samples.at(-1);
    const sample = calculateForecastSample(model, volume);
    if (previousSample) appendInnerSamples(previousSample, sample);
    samples.push(sample);
  }
  return samples;
}
