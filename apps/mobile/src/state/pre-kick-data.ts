import {
  findSlowRateExpiryCause,
  MAXIMUM_SLOW_RATES_PER_PUMP,
  resolveLotEmw,
  type PreKickInput,
  type SlowRateExpiryCause,
  type WellModel,
} from "@standpipe/engine";
import type { SlowRate } from "../storage/schemas/pre-kick";
import type { Pump } from "../storage/schemas/pump";
import { findPump, findWellPump, getPumpOutput } from "./pumps";
import type { Well } from "./well-assembly";

export type SlowRateReading = Pick<
  SlowRate,
  "pumpId" | "outputPerStroke" | "scrSpm" | "scrPressure" | "chokeLineFriction"
>;

/** What a new kill sheet starts from. */
export interface PreKickSelection {
  readonly pump: Pump | undefined;
  readonly slowRate: SlowRate | undefined;
  readonly input: PreKickInput;
}

/** Returns the well's slow rates without those of deleted pumps, by pump and then from the slowest. */
export function listSlowRates({ slowRates }: Well, pumps: readonly Pump[]): SlowRate[] {
  return [...pumps.map(({ id }) => id), undefined].flatMap((pumpId) =>
    slowRates.filter((rate) => rate.pumpId === pumpId).sort((first, second) => first.scrSpm - second.scrSpm),
  );
}

/** A rate that was recorded without a pump matches any pump. */
export function listPumpRates({ slowRates }: Well, pumpId: string | undefined): SlowRate[] {
  return slowRates.filter((rate) => rate.pumpId === undefined || rate.pumpId === pumpId);
}

/** Returns the well's record of the rate that a sheet or its form holds. */
export function findRecordedSlowRate(
  well: Well,
  { pumpId, scrPressure, scrSpm }: Partial<SlowRateReading>,
): SlowRate | undefined {
  return listPumpRates(well, pumpId).find((rate) => rate.scrPressure === scrPressure && rate.scrSpm === scrSpm);
}

export function findExpiryCause(
  slowRate: SlowRate,
  { mdBit, mudWeight, unitSystem }: WellModel,
  pumps: readonly Pump[],
  timestamp: number,
): SlowRateExpiryCause | undefined {
  const outputPerStroke = getPumpOutput(findPump(pumps, slowRate.pumpId), unitSystem);
  return findSlowRateExpiryCause(
    { ...slowRate, timestamp: Date.parse(slowRate.recordedAt) },
    { timestamp, mdBit, mudWeight, outputPerStroke },
    unitSystem,
  );
}

/** Records a reading as taken now. It replaces the pump's rate at the same SPM, or its oldest one beyond the limit. */
export function recordSlowRate(well: Well, reading: SlowRateReading, recordedAt: string): Well {
  const { pumpId, outputPerStroke, scrSpm, scrPressure, chokeLineFriction } = reading;
  const { mdBit, mudWeight, slowRates } = well;
  // Rates are stored in the order in which they were recorded.
  const keptPumpRates = slowRates
    .filter((rate) => rate.pumpId === pumpId && rate.scrSpm !== scrSpm)
    .slice(1 - MAXIMUM_SLOW_RATES_PER_PUMP);
  const newRate = { pumpId, scrSpm, scrPressure, chokeLineFriction, recordedAt, mdBit, mudWeight, outputPerStroke };
  return { ...well, slowRates: [...slowRates.filter((rate) => rate.pumpId !== pumpId), ...keptPumpRates, newRate] };
}

/** Selects the slowest rate that is current, on the well's own pump if it has one. Failing that, the newest rate. */
export function selectPreKickData(well: Well, pumps: readonly Pump[], timestamp: number): PreKickSelection {
  const { chokeLineId, chokeLineLength, surfaceLineVolume, activePitVolume } = well;
  const slowRates = listSlowRates(well, pumps);
  const currentRates = slowRates.filter((rate) => !findExpiryCause(rate, well, pumps, timestamp));
  const slowRate =
    currentRates.find(({ pumpId }) => pumpId === well.pumpId) ??
    currentRates[0] ??
    well.slowRates.filter((rate) => slowRates.includes(rate)).at(-1);
  const pump = findPump(pumps, slowRate?.pumpId) ?? findWellPump(pumps, well);

  return {
    pump,
    slowRate,
    input: {
      outputPerStroke: getPumpOutput(pump, well.unitSystem),
      scrPressure: slowRate?.scrPressure,
      scrSpm: slowRate?.scrSpm,
      chokeLineFriction: slowRate?.chokeLineFriction,
      lotEmw: resolveLotEmw(well),
      chokeLineId,
      chokeLineLength,
      surfaceLineVolume,
      activePitVolume,
    },
  };
}

/** A rate is identified by its pump and its SPM. Without `slowRate`, nothing is removed. */
export function removeSlowRate(well: Well, slowRate: SlowRate | undefined): Well {
  return {
    ...well,
    slowRates: well.slowRates.filter(
      ({ pumpId, scrSpm }) => pumpId !== slowRate?.pumpId || scrSpm !== slowRate?.scrSpm,
    ),
  };
}
