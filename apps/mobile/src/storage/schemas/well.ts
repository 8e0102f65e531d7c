import type { z } from "zod";
import { circulationShape } from "./circulation";
import { wellModelSchema } from "./geometry";
import { preKickShape } from "./pre-kick";
import { idSchema, isoTimeSchema, nameSchema, positiveSchema } from "./primitives";

export const wellRecordSchema = wellModelSchema.omit({ holeSections: true, stringComponents: true }).extend({
  id: idSchema,
  name: nameSchema,
  createdAt: isoTimeSchema,
  updatedAt: isoTimeSchema,
  /** Undefined until the value changes from the one at `createdAt`. */
  depthUpdatedAt: isoTimeSchema.optional(),
  mudWeightUpdatedAt: isoTimeSchema.optional(),
  chokeLineUpdatedAt: isoTimeSchema.optional(),
  surfaceVolumesUpdatedAt: isoTimeSchema.optional(),
  /** The pump and rate for normal circulation. */
  pumpId: idSchema.optional(),
  spm: positiveSchema.optional(),
  ...circulationShape,
  ...preKickShape,
});

export type WellRecord = Readonly<z.infer<typeof wellRecordSchema>>;
