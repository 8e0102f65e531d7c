import { clipIntervals, SYSTEM_CONSTANTS, type InfluxType, type UndeterminedInfluxCause } from "@standpipe/engine";
import { createFigureFactory, createFormula, createSumFormula, type Figure, type Formula } from "../figures/figure";
import { describeIntervalWall, STRING_COMPONENT_LABELS } from "../labels";
import { uncapitalizeLabel } from "../text-formats";
import type { InputFigures } from "./input-figures";
import type { SheetData } from "./sheet-data";

export type InfluxFigures = Readonly<Record<"length" | "height" | "gradient", Figure>>;

export const INFLUX_TYPE_LABELS: Readonly<Record<InfluxType, string>> = {
  gas: "Likely gas",
  oilOrMixture: "Likely oil or a mixture",
  water: "Likely water",
};

const UNDETERMINED_REASONS: Readonly<Record<UndeterminedInfluxCause, string>> = {
  noPitGain: "there is no pit gain",
  exceedsAnnulus: "the pit gain is more than the annulus holds",
  noVerticalHeight: "the influx lies in a horizontal or toe-up section",
  lighterThanGas: "SICP is too far above SIDPP for this pit gain",
  heavierThanMud: "SICP is below SIDPP",
};

/** The sum, from the bit upward, of each interval's share of the pit gain over its capacity. */
function createLengthFormula({ well, results: { path, influxLength = 0 } }: SheetData): Formula {
  const { createInput } = createFigureFactory(well.unitSystem);
  const intervals = clipIntervals(path?.returnIntervals ?? [], {
    topMd: well.mdBit - influxLength,
    bottomMd: well.mdBit,
  }).reverse();
  return createSumFormula(
    intervals.map((interval) => {
      const name = `${uncapitalizeLabel(STRING_COMPONENT_LABELS[interval.component.kind])} ${describeIntervalWall(interval)}`;
      return createFormula`${createInput(`Gain around ${name}`, "volume", interval.volume)} ÷ ${createInput("Capacity there", "capacity", interval.capacity)}`;
    }),
  );
}

export function createInfluxFigures(
  data: SheetData,
  { mudWeight, sicp, sidpp, pitGain, tvdBit }: InputFigures,
): InfluxFigures {
  const { well, results } = data;
  const { createResult } = createFigureFactory(well.unitSystem);
  const cause = results.undeterminedInfluxCause;
  const unavailableReason = cause && `Cannot be determined: ${UNDETERMINED_REASONS[cause]}`;
  const extent = {
    quantity: "length",
    unavailableReason,
    missingInputs: [...pitGain.missingInputs, ...(results.path ? [] : ["Well geometry"])],
  } as const;
  const topTvd = createResult({ label: "TVD of the influx top", quantity: "length", value: results.influxTopTvd });
  const isToeUp = (results.influxTopTvd ?? 0) > well.tvdBit;
  const height = createResult({
    ...extent,
    label: "Influx height",
    value: results.influxHeight,
    formula: isToeUp ? createFormula`${topTvd} − ${tvdBit}` : createFormula`${tvdBit} − ${topTvd}`,
  });

  return {
    length: createResult({
      ...extent,
      label: "Influx length along hole",
      value: results.influxLength,
      formula: createLengthFormula(data),
    }),
    height,
    gradient: createResult({
      label: "Influx gradient",
      quantity: "gradient",
      value: results.influxGradient,
      unavailableReason,
      formula: createFormula`${mudWeight} × ${SYSTEM_CONSTANTS[well.unitSystem].hydrostaticFactor} − (${sicp} − ${sidpp}) ÷ ${height}`,
    }),
  };
}
