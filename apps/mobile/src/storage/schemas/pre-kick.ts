import { z } from "zod";
import { idSchema, isoTimeSchema, nonNegativeSchema, positiveSchema } from "./primitives";

const slowRateSchema = z.object({
  pumpId: idSchema.optional(),
  scrSpm: positiveSchema,
  scrPressure: positiveSchema,
  chokeLineFriction: nonNegativeSchema.optional(),
  // The conditions under which the rate was taken.
  recordedAt: isoTimeSchema,
  mdBit: positiveSchema,
  mudWeight: positiveSchema,
  outputPerStroke: positiveSchema.optional(),
});

const leakOffTestSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("density"), lotEmw: positiveSchema, recordedAt: isoTimeSchema }),
  z.object({
    kind: z.literal("pressure"),
    testPressure: positiveSchema,
    testMudWeight: positiveSchema,
    recordedAt: isoTimeSchema,
  }),
]);

/** The lines and pits outside the well, which a well records and each of its kill sheets copies. */
export const surfaceSystemShape = {
  chokeLineId: positiveSchema.optional(),
  chokeLineLength: positiveSchema.optional(),
  surfaceLineVolume: nonNegativeSchema.optional(),
  activePitVolume: nonNegativeSchema.optional(),
};

export const preKickShape = {
  ...surfaceSystemShape,
  slowRates: z.array(slowRateSchema).readonly().default([]),
  leakOffTest: leakOffTestSchema.optional(),
};

export type SlowRate = z.infer<typeof slowRateSchema>;
