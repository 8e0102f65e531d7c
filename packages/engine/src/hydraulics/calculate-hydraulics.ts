import { interpolateCurve } from "../curve";
import {
  calculateWellVolumes,
  createTvdCurve,
  getStringLength,
  isDeeper,
  type AnnularInterval,
  type GeometryError,
  type StringInterval,
  type WellVolumes,
} from "../geometry";
import { createFailure, createSuccess, type Result } from "../result";
import { validateNonNegative, validatePositive } from "../value-validation";
import type { WellModel } from "../well-model";
import {
  calculateBitHydraulics,
  calculateFlowArea,
  validateNozzleGroup,
  type BitHydraulics,
  type NozzleError,
  type NozzleGroup,
} from "./bit-hydraulics";
import {
  calculateDownholePressure,
  compareWithLeakOff,
  type DownholePressure,
  type LeakOffComparison,
} from "./downhole-pressure";
import { createFieldFlow } from "./field-flow";
import { calculateIntervalFlow, sumPressureLosses, type IntervalFlow } from "./interval-flows";
import { fitPowerLaws, type PowerLawModel, type Rheology, type RheologyError } from "./rheology";
import { calculateSurfaceLoss, type SurfaceCase } from "./surface-loss";

/** Values are in the well's unit system. Flow rates are in gpm or m³/min. */
export interface HydraulicsInput {
  /** Down the string. */
  readonly flowRate?: number;
  /** Joins `flowRate` at the bottom of the riser. */
  readonly boosterFlowRate?: number;
  readonly rheology?: Rheology;
  readonly nozzles?: readonly NozzleGroup[];
  readonly surfaceCase?: SurfaceCase;
  readonly lotEmw?: number;
}

/** Flows are ordered from the rig floor down, and are empty without a flow rate. */
interface WellboreFlow {
  readonly stringFlows: readonly IntervalFlow<StringInterval>[];
  readonly annularFlows: readonly IntervalFlow<AnnularInterval>[];
  readonly stringLoss?: number;
  readonly annularLoss?: number;
}

/** A figure whose inputs are missing is undefined. */
export interface Hydraulics extends WellboreFlow {
  readonly atShoe: DownholePressure;
  readonly atBit: DownholePressure;
  readonly leakOff?: LeakOffComparison;
  readonly surfaceLoss?: number;
  readonly flowArea?: number;
  readonly bit?: BitHydraulics;
  /** Includes the surface lines only where `surfaceLoss` is known. */
  readonly standpipePressure?: number;
}

type HydraulicsError = GeometryError | RheologyError | NozzleError;

function calculateWellboreFlow(
  well: WellModel,
  { stringIntervals, annularIntervals }: WellVolumes,
  { flowRate, boosterFlowRate = 0 }: HydraulicsInput,
  model: PowerLawModel | undefined,
): WellboreFlow {
  if (flowRate === undefined) return { stringFlows: [], annularFlows: [] };

  const stringFlows = stringIntervals.map((interval) => calculateIntervalFlow(well, interval, flowRate, model?.pipe));
  const annularFlows = annularIntervals.map((interval) => {
    const intervalFlowRate = interval.section.kind === "riser" ? flowRate + boosterFlowRate : flowRate;
    return calculateIntervalFlow(well, interval, intervalFlowRate, model?.annulus);
  });
  return {
    stringFlows,
    annularFlows,
    stringLoss: model && sumPressureLosses(stringFlows),
    annularLoss: model && sumPressureLosses(annularFlows),
  };
}

/** A string that is shorter than `well.mdBit` has its bit at its own end. */
function getStringEndTvd(well: WellModel): number {
  const stringLength = getStringLength(well);
  return isDeeper(well.mdBit, stringLength) ? interpolateCurve(createTvdCurve(well), stringLength) : well.tvdBit;
}

/**
 * Returns every figure of steady circulation with the BOP open that the inputs allow, in the well's unit system.
 * A caller that varies only `input` can pass the well's volumes, which are otherwise calculated again.
 */
export function calculateHydraulics(
  well: WellModel,
  input: HydraulicsInput,
  volumesResult: Result<WellVolumes, GeometryError> = calculateWellVolumes(well),
): Result<Hydraulics, HydraulicsError> {
  if (!volumesResult.ok) return volumesResult;
  const { mudWeight, shoeMd, shoeTvd, unitSystem } = well;
  const { flowRate, boosterFlowRate, rheology, nozzles = [], surfaceCase, lotEmw } = input;
  const modelResult = rheology && fitPowerLaws(rheology, unitSystem);
  if (modelResult?.ok === false) return modelResult;
  const tvdBit = getStringEndTvd(well);
  const errors = [
    ...validatePositive({ mudWeight, shoeMd, shoeTvd, tvdBit, flowRate, lotEmw }),
    ...validateNonNegative({ boosterFlowRate }),
    ...nozzles.flatMap(validateNozzleGroup),
  ];
  if (errors.length > 0) return createFailure(...errors);

  const wellboreFlow = calculateWellboreFlow(well, volumesResult.value, input, modelResult?.value);
  const { annularFlows, stringLoss, annularLoss } = wellboreFlow;
  const hasFriction = stringLoss !== undefined && annularLoss !== undefined;
  const hasNozzles = nozzles.length > 0;
  const fieldFlow = flowRate === undefined ? undefined : createFieldFlow(well, flowRate);
  const surfaceLoss = fieldFlow && surfaceCase && calculateSurfaceLoss(surfaceCase, fieldFlow, unitSystem);
  const bit = fieldFlow && hasNozzles ? calculateBitHydraulics(nozzles, fieldFlow, unitSystem) : undefined;
  const lossAboveShoe = hasFriction ? sumPressureLosses(annularFlows, shoeMd) : undefined;
  const atShoe = calculateDownholePressure({ mudWeight, unitSystem, tvd: shoeTvd, annularLoss: lossAboveShoe });
  const atBit = calculateDownholePressure({ mudWeight, unitSystem, tvd: tvdBit, annularLoss });

  return createSuccess({
    ...wellboreFlow,
    atShoe,
    atBit,
    leakOff: compareWithLeakOff(atShoe, atBit, mudWeight, lotEmw),
    surfaceLoss,
    flowArea: hasNozzles ? calculateFlowArea(nozzles, unitSystem) : undefined,
    bit,
    standpipePressure:
      bit && hasFriction ? (surfaceLoss ?? 0) + stringLoss + bit.pressureLoss + annularLoss : undefined,
  });
}
