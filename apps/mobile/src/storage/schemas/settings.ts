import { SELECTABLE_UNITS } from "@standpipe/engine";
import { z } from "zod";
import { isoTimeSchema, unitSystemSchema } from "./primitives";

const unitSelectionSchema = z.object({
  length: z.enum(SELECTABLE_UNITS.length),
  diameter: z.enum(SELECTABLE_UNITS.diameter),
  density: z.enum(SELECTABLE_UNITS.density),
  pressure: z.enum(SELECTABLE_UNITS.pressure),
  volume: z.enum(SELECTABLE_UNITS.volume),
});

export const settingsSchema = z.object({
  /** The system of new records, and of the display units that `unitOverrides` does not replace. */
  unitSystem: unitSystemSchema.default("field"),
  unitOverrides: unitSelectionSchema.partial().default({}),
  decimals: z.int().min(1).max(4).default(1),
  appearance: z.enum(["system", "light", "dark"]).default("system"),
  paperSize: z.enum(["a4", "letter"]).default("a4"),
  disclaimerAcceptedAt: isoTimeSchema.optional(),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
