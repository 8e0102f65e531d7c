import {
  calculateKickTolerance,
  calculateMaximumKickIntensity,
  CALCULATOR_DEFAULTS,
  createKickToleranceCurve,
  createOpenHole,
  findOpenHoleSizes,
  validateKickTolerance,
  type Curve,
  type CurvePoint,
  type QuantityFormatter,
} from "@standpipe/engine";
import { createFormula } from "../../../presentation/figures/figure";
import {
  calculateIfComplete,
  defineCalculator,
  type CalculatorResults,
  type ResultChart,
  type ResultNotice,
} from "../calculator";
import { KICK_TOLERANCE_FIELDS, type KickToleranceContext } from "./kick-tolerance-fields";
import { createToleranceFigures } from "./kick-tolerance-figures";
import { calculateAnnularCapacityFigure, calculateMaaspFigure } from "./shared-figures";

const NO_TOLERANCE_NOTICE: ResultNotice = {
  severity: "error",
  title: "No tolerance at this kick intensity",
  detail: "The underbalance alone reaches MAASP, so the shoe may break down at shut-in.",
};

const MISSING_SURVEY_WARNING = {
  title: "The open hole is taken as straight",
  detail:
    "This well is deviated and has no survey stations. If its angle changes below the shoe, the real tolerance can be smaller.",
};

function createChart(
  curve: Curve,
  statedPoint: CurvePoint | undefined,
  { convertToDisplay, formatText, getUnitSymbol }: QuantityFormatter,
): ResultChart {
  const convertPoint = ({ x, y }: CurvePoint): CurvePoint => ({
    x: convertToDisplay(x, "density"),
    y: convertToDisplay(y, "volume"),
  });
  const largestVolume = formatText(Math.max(...curve.map(({ y }) => y)), "volume", "down");
  const largestIntensity = formatText(Math.max(...curve.map(({ x }) => x)), "density", "down");
  return {
    title: "Tolerance against kick intensity",
    summary: `Kick tolerance chart. It falls from ${largestVolume} at zero intensity to nothing at ${largestIntensity}.`,
    xUnit: getUnitSymbol("density"),
    yUnit: getUnitSymbol("volume"),
    series: [{ points: curve.map(convertPoint), color: "primary", style: "area" }],
    markers: statedPoint && [
      { ...convertPoint(statedPoint), color: "primary", label: formatText(statedPoint.y, "volume", "down") },
    ],
  };
}

function createResults(context: KickToleranceContext): CalculatorResults {
  const { values, inputs, wellData, unitSystem, hydrostaticFactor, formatter, createResult } = context;
  const { kickIntensity, influxGradient, mudWeight, lotEmw, shoeTvd, tvdBit, bhaLength } = values;
  const maasp = calculateMaaspFigure(inputs);
  const bhaCapacity = calculateAnnularCapacityFigure("Capacity around BHA", inputs.holeDiameter, inputs.bhaDiameter);
  const pipeCapacity = calculateAnnularCapacityFigure("Capacity around pipe", inputs.holeDiameter, inputs.pipeDiameter);

  const intensityInput = { mudWeight, lotEmw, shoeTvd, tvdBit, unitSystem };
  const curveInput = {
    ...intensityInput,
    influxGradient,
    bhaLength,
    bhaAnnularCapacity: bhaCapacity.value,
    pipeAnnularCapacity: pipeCapacity.value,
    openHole:
      shoeTvd === undefined || tvdBit === undefined ? undefined : createOpenHole({ shoeTvd, tvdBit }, wellData?.well),
  };
  const curve = calculateIfComplete(createKickToleranceCurve, curveInput);
  const tolerance = calculateIfComplete(calculateKickTolerance, { ...curveInput, kickIntensity });
  const isBeyondCurve = tolerance?.heightLimit === "kickIntensity";
  const statedPoint =
    tolerance && kickIntensity !== undefined && !isBeyondCurve ? { x: kickIntensity, y: tolerance.volume } : undefined;

  const figures = createToleranceFigures(context, tolerance, { maasp, bhaCapacity, pipeCapacity });
  const maximumIntensity = createResult({
    label: "Largest kick intensity",
    quantity: "density",
    rounding: "down",
    value: calculateIfComplete(calculateMaximumKickIntensity, intensityInput),
    formula: createFormula`${maasp} ÷ (${hydrostaticFactor} × ${inputs.tvdBit})`,
  });
  return {
    lead: figures.governingLimit,
    notices: isBeyondCurve ? [NO_TOLERANCE_NOTICE] : [],
    chart: curve && createChart(curve, statedPoint, formatter),
    sections: [
      {
        title: "Limits",
        rows: [figures.shutInLimit, figures.circulatingLimit, figures.height, maximumIntensity, maasp],
      },
    ],
  };
}

export const KICK_TOLERANCE_CALCULATOR = defineCalculator({
  id: "kick-tolerance",
  title: "Kick Tolerance",
  description: "The largest kick the shoe can take",
  icon: "shield-half-full",
  fields: KICK_TOLERANCE_FIELDS,
  fieldGroups: [
    {
      title: "Kick",
      rows: [["kickIntensity", "influxGradient"]],
      note: "Intensity is kill mud weight less mud weight: 0 for a swabbed kick.",
    },
    {
      title: "Mud and depths",
      rows: [
        ["mudWeight", "lotEmw"],
        ["shoeTvd", "tvdBit"],
      ],
    },
    {
      title: "Open hole",
      rows: [
        ["holeDiameter", "pipeDiameter"],
        ["bhaDiameter", "bhaLength"],
      ],
    },
  ],
  assumptions:
    "One gas bubble at constant temperature, the shoe as the weak point, and no margin for friction or the choke. The hole is vertical, unless both depths are a picked well’s: then it follows that well’s path.",
  getDefaultValues: (unitSystem) => CALCULATOR_DEFAULTS[unitSystem],
  getWellValues: ({ well: { mudWeight, shoeTvd, tvdBit }, input: { lotEmw }, path }) => ({
    mudWeight,
    lotEmw,
    shoeTvd,
    tvdBit,
    ...(path && findOpenHoleSizes(path.openHoleIntervals)),
  }),
  findWellWarning: ({ warnings }) =>
    warnings.some(({ code }) => code === "surveyMissing") ? MISSING_SURVEY_WARNING : undefined,
  validateValues: validateKickTolerance,
  createResults,
});
