import type { KillSheetInput, WellModel } from "@standpipe/engine";
import {
  calculateKillSheetRecord,
  saveKillSheet,
  type KillSheetContent,
} from "@standpipe/mobile/src/state/kill-sheets";
import { savePump } from "@standpipe/mobile/src/state/pumps";
import { combineUpdates, type RecordUpdate } from "@standpipe/mobile/src/state/record-update";
import { createWell, type NewWell } from "@standpipe/mobile/src/state/wells";
import { preKickValuesSchema } from "@standpipe/mobile/src/storage/schemas/kill-sheet";
import type { Pump } from "@standpipe/mobile/src/storage/schemas/pump";
import sampleWells from "./sample-wells.json";

/** Also the id of the sample's well and of its kill sheet. */
export type SampleId = "vertical" | "tapered" | "horizontal" | "subsea";

interface Sample {
  readonly name: string;
  readonly description: SampleId;
  readonly well: WellModel;
  readonly killSheetInput: KillSheetInput &
    Required<Pick<KillSheetInput, "scrPressure" | "scrSpm" | "lotEmw" | "outputPerStroke">>;
}

export const SAMPLES = sampleWells as readonly Sample[];

export const HOUR_MILLISECONDS = 3_600_000;
const AGES_IN_HOURS: Readonly<Record<SampleId, number>> = { vertical: 2, subsea: 9, horizontal: 96, tapered: 240 };

export function getSample(sampleId: SampleId): Sample {
  const sample = SAMPLES.find(({ description }) => description === sampleId);
  if (!sample) throw new Error(`sampleId must name a sample well, received ${sampleId}`);
  return sample;
}

function getSamplePump({ well, killSheetInput: { outputPerStroke } }: Sample): Pump {
  const pumpNumber = well.bopType === "subsea" ? 2 : 1;
  return {
    id: `pump-${pumpNumber}`,
    name: `Pump ${pumpNumber}`,
    pumpType: "direct",
    efficiencyPct: 100,
    outputPerStroke,
    unitSystem: "field",
  };
}

/** Runs `update` as if it had happened `hourCount` hours earlier. */
export function backdateUpdate(hourCount: number, update: RecordUpdate): RecordUpdate {
  return (records, context) =>
    update(records, {
      ...context,
      currentTime: new Date(Date.parse(context.currentTime) - hourCount * HOUR_MILLISECONDS).toISOString(),
    });
}

/** Adds a sample well with its geometry, and with no pump and nothing pre-recorded. */
export function addUnpreparedWell(sampleId: SampleId, overrides: Partial<NewWell> = {}): RecordUpdate {
  const { name, well } = getSample(sampleId);
  return createWell({ ...well, id: sampleId, name, slowRates: [], ...overrides });
}

/** Adds a sample well that is ready for a kick: with its pump, slow rate, LOT and choke line. */
export function addPreparedWell(sampleId: SampleId, overrides: Partial<NewWell> = {}): RecordUpdate {
  const sample = getSample(sampleId);
  const pump = getSamplePump(sample);
  const { mdBit, mudWeight } = sample.well;
  const { scrPressure, scrSpm, chokeLineFriction, outputPerStroke, lotEmw, chokeLineId, chokeLineLength } =
    sample.killSheetInput;

  return backdateUpdate(AGES_IN_HOURS[sampleId], (records, context) => {
    const recordedAt = context.currentTime;
    const addWell = addUnpreparedWell(sampleId, {
      pumpId: pump.id,
      spm: 60,
      slowRates: [
        { pumpId: pump.id, scrSpm, scrPressure, chokeLineFriction, recordedAt, mdBit, mudWeight, outputPerStroke },
      ],
      leakOffTest: { kind: "density", lotEmw, recordedAt },
      chokeLineId,
      chokeLineLength,
      ...overrides,
    });
    return combineUpdates(savePump(pump), addWell)(records, context);
  });
}

export function addSampleWells(): RecordUpdate {
  return combineUpdates(...SAMPLES.map(({ description }) => addPreparedWell(description)));
}

/** Adds the calculated kill sheet of a prepared sample well. */
export function addSampleKillSheet(sampleId: SampleId, overrides: Partial<KillSheetContent> = {}): RecordUpdate {
  const sample = getSample(sampleId);
  const { well, killSheetInput } = sample;
  const pump = getSamplePump(sample);

  return (records, context) => {
    const content = {
      ...killSheetInput,
      id: sampleId,
      wellId: sampleId,
      pumpId: pump.id,
      pumpName: pump.name,
      kickTime: context.currentTime,
      snapshot: well,
      wellMudWeight: well.mudWeight,
      wellLotEmw: killSheetInput.lotEmw,
      wellPreKickValues: preKickValuesSchema.parse(killSheetInput),
      ...overrides,
    };
    const result = calculateKillSheetRecord(content, context.currentTime);
    if (!result.ok)
      throw new Error(`overrides must give a valid kill sheet, received ${JSON.stringify(result.errors)}`);
    return saveKillSheet(result.value)(records, context);
  };
}
