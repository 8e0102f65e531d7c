import type { InfluxExtent, KickTolerance } from "@standpipe/engine";
import { createFormula, type Figure, type Formula } from "../../../presentation/figures/figure";
import type { ResultFigure } from "../calculator";
import type { KickToleranceContext } from "./kick-tolerance-fields";
import { calculateHydrostaticFigure } from "./shared-figures";

type ToleranceTerms = Readonly<Record<"maasp" | "bhaCapacity" | "pipeCapacity", Figure>>;
type ToleranceFigures = Readonly<
  Record<"governingLimit" | "shutInLimit" | "circulatingLimit" | "height", ResultFigure>
>;

const VOLUME_LIMIT = { quantity: "volume", rounding: "down" } as const;

function createHeightFigure(
  context: KickToleranceContext,
  tolerance: KickTolerance | undefined,
  maasp: Figure,
): ResultFigure {
  const { inputs, hydrostaticFactor, createResult } = context;
  const { kickIntensity, tvdBit, shoeTvd, mudWeight, influxGradient } = inputs;
  const value = tolerance?.influxHeight;
  const definition = { label: "Tallest influx", quantity: "length", rounding: "down", value } as const;
  switch (tolerance?.heightLimit) {
    case "kickIntensity":
      return createResult(definition);
    case "openHole": {
      // A toe-up hole has a negative difference, and a height of 0.
      const formula = value === 0 ? undefined : createFormula`${tvdBit} − ${shoeTvd}`;
      return { ...createResult({ ...definition, formula }), note: "The open hole’s whole height" };
    }
    default:
      return createResult({
        ...definition,
        formula: createFormula`(${maasp} − ${kickIntensity} × ${hydrostaticFactor} × ${tvdBit}) ÷ (${hydrostaticFactor} × ${mudWeight} − ${influxGradient})`,
      });
  }
}

export function createToleranceFigures(
  context: KickToleranceContext,
  tolerance: KickTolerance | undefined,
  { maasp, bhaCapacity, pipeCapacity }: ToleranceTerms,
): ToleranceFigures {
  const { inputs, hydrostaticFactor, createResult } = context;
  const height = createHeightFigure(context, tolerance, maasp);

  function createVolumeFormula(extent: InfluxExtent | undefined): Formula {
    const length = {
      quantity: "length",
      missingInputs: [...height.missingInputs, ...inputs.bhaLength.missingInputs],
    } as const;
    const aroundBha = createResult({ ...length, label: "Influx length at BHA", value: extent?.lengthAroundBha });
    const aroundPipe = createResult({ ...length, label: "Influx length at pipe", value: extent?.lengthAroundPipe });
    return createFormula`${aroundBha} × ${bhaCapacity} + ${aroundPipe} × ${pipeCapacity}`;
  }

  const leakOffPressure = calculateHydrostaticFigure("Leak-off pressure", inputs.lotEmw, inputs.shoeTvd);
  const formationPressure = createResult({
    label: "Formation pressure",
    quantity: "pressure",
    value: tolerance?.formationPressure,
    formula: createFormula`(${inputs.mudWeight} + ${inputs.kickIntensity}) × ${hydrostaticFactor} × ${inputs.tvdBit}`,
  });
  const shutInLimit = createResult({
    ...VOLUME_LIMIT,
    label: "Shut-in limit",
    value: tolerance?.atBit.volume,
    formula: createVolumeFormula(tolerance?.atBit),
  });
  const circulatingLimit = createResult({
    ...VOLUME_LIMIT,
    label: "Circulating limit",
    value: tolerance?.circulatingLimit,
    formula: createFormula`(${createVolumeFormula(tolerance?.atShoe)}) × ${leakOffPressure} ÷ ${formationPressure}`,
  });
  const smallerLimit = tolerance?.volume === shutInLimit.value ? shutInLimit : circulatingLimit;

  return {
    governingLimit: { ...smallerLimit, label: "Kick tolerance", note: smallerLimit.label },
    shutInLimit: { ...shutInLimit, note: "Influx at the bit" },
    circulatingLimit: { ...circulatingLimit, note: "Expands on its way to the shoe" },
    // The engine gives the height only with the volumes, so it lacks the same inputs.
    height: { ...height, missingInputs: shutInLimit.missingInputs },
  };
}
