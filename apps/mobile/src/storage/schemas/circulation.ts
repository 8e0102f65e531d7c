import { SURFACE_CASES } from "@standpipe/engine";
import { z } from "zod";
import { idSchema, nonNegativeSchema, positiveSchema } from "./primitives";

/** A pump that runs beside the well's own: down the string, or into the riser as a booster. */
const extraPumpSchema = z.object({ pumpId: idSchema, spm: positiveSchema, destination: z.enum(["string", "riser"]) });

const rheologySchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("bingham"),
    plasticViscosity: positiveSchema,
    yieldPoint: nonNegativeSchema,
    reading3: positiveSchema.optional(),
  }),
  z.object({
    kind: z.literal("readings"),
    reading600: positiveSchema,
    reading300: positiveSchema,
    reading3: positiveSchema.optional(),
  }),
]);

/** The inputs of lag and hydraulics. No kill sheet reads them. */
export const circulationShape = {
  extraPumps: z.array(extraPumpSchema).readonly().optional(),
  washoutPct: positiveSchema.optional(),
  rheology: rheologySchema.optional(),
  nozzles: z
    .array(z.object({ count: z.int().positive(), size: positiveSchema }))
    .min(1)
    .readonly()
    .optional(),
  surfaceCase: z.enum(SURFACE_CASES).optional(),
};

export type ExtraPump = Readonly<z.infer<typeof extraPumpSchema>>;
export type PumpDestination = ExtraPump["destination"];
