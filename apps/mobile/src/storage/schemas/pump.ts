import { PUMP_RANGES, PUMP_TYPES } from "@standpipe/engine";
import { z } from "zod";
import { idSchema, nameSchema, positiveSchema, unitSystemSchema } from "./primitives";

export const pumpSchema = z.object({
  id: idSchema,
  name: nameSchema,
  pumpType: z.enum(PUMP_TYPES).default("direct"),
  linerDiameter: positiveSchema.optional(),
  strokeLength: positiveSchema.optional(),
  rodDiameter: positiveSchema.optional(),
  efficiencyPct: z.number().min(PUMP_RANGES.efficiencyPct.minimum).max(PUMP_RANGES.efficiencyPct.maximum),
  /** Includes the efficiency. */
  outputPerStroke: positiveSchema,
  unitSystem: unitSystemSchema,
});

export type Pump = Readonly<z.infer<typeof pumpSchema>>;
