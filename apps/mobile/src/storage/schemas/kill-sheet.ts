import { SLOW_RATE_EXPIRY_CAUSES } from "@standpipe/engine";
import { z } from "zod";
import { wellModelSchema } from "./geometry";
import { surfaceSystemShape } from "./pre-kick";
import { idSchema, isoTimeSchema, nameSchema, nonNegativeSchema, positiveSchema } from "./primitives";

const optionalNumberSchema = z.number().optional();

/** The main figures as they were calculated. The others are derived from the inputs and the snapshot. */
export const storedResultsSchema = z.object({
  kmw: z.number(),
  icp: optionalNumberSchema,
  fcp: optionalNumberSchema,
  maasp: optionalNumberSchema,
  maaspAfter: optionalNumberSchema,
  strokesToBit: optionalNumberSchema,
  strokesTotal: optionalNumberSchema,
  minutesToBit: optionalNumberSchema,
  schedule: z.array(z.object({ strokes: optionalNumberSchema, pressure: z.number() })).optional(),
});

const ratePressuresShape = { scrPressure: positiveSchema.optional(), chokeLineFriction: nonNegativeSchema.optional() };

/** The sheet's inputs that follow a later correction of the well's pre-recorded data. */
export const preKickValuesSchema = z
  .object({ ...ratePressuresShape, ...surfaceSystemShape })
  .omit({ activePitVolume: true });

/** Values are in the unit system of `snapshot`. */
export const killSheetSchema = z.object({
  id: idSchema,
  wellId: idSchema,
  pumpId: idSchema.optional(),
  pumpName: nameSchema.optional(),
  outputPerStroke: positiveSchema.optional(),
  sidpp: nonNegativeSchema,
  sicp: nonNegativeSchema.optional(),
  pitGain: nonNegativeSchema.optional(),
  scrSpm: positiveSchema.optional(),
  lotEmw: positiveSchema.optional(),
  ...ratePressuresShape,
  ...surfaceSystemShape,
  kickTime: isoTimeSchema,
  /** The well as the sheet calculates it, with the mud weight at shut-in. */
  snapshot: wellModelSchema,
  /** The well's own mud weight when the sheet was last calculated. A later change makes the sheet a draft. */
  wellMudWeight: positiveSchema,
  /** The same for the well's LOT. Undefined if the well had none. */
  wellLotEmw: positiveSchema.optional(),
  /** The same for its other pre-recorded data. If undefined, the sheet's own values stand in. */
  wellPreKickValues: preKickValuesSchema.optional(),
  /** Why the slow rate was old when the sheet was last calculated. */
  slowRateExpiryCause: z.enum(SLOW_RATE_EXPIRY_CAUSES).optional(),
  /** The sheet with a log that this one replaces. */
  previousSheetId: idSchema.optional(),
  results: storedResultsSchema,
  updatedAt: isoTimeSchema,
});

export type KillSheet = Readonly<z.infer<typeof killSheetSchema>>;
export type PreKickValues = Readonly<z.infer<typeof preKickValuesSchema>>;
