import { z } from "zod";
import { idSchema, isoTimeSchema, nameSchema, positiveSchema, unitSystemSchema } from "./primitives";

export const savedCapacitySchema = z.object({
  id: idSchema,
  label: nameSchema,
  outerDiameter: positiveSchema.optional(),
  innerDiameter: positiveSchema,
  unitSystem: unitSystemSchema,
  createdAt: isoTimeSchema,
});

export type SavedCapacity = Readonly<z.infer<typeof savedCapacitySchema>>;
