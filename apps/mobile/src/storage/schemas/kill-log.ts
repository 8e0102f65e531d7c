import { KILL_EVENT_KINDS, KILL_METHODS, KILL_STAGE_NAMES } from "@standpipe/engine";
import { z } from "zod";
import { idSchema, nonNegativeSchema } from "./primitives";

export const MAXIMUM_NOTE_LENGTH = 200;

const logEntryShape = {
  /** Milliseconds since the Unix epoch. */
  timestamp: z.number(),
  stageName: z.enum(KILL_STAGE_NAMES),
  strokes: nonNegativeSchema,
  isPumping: z.boolean(),
};

const killEventSchema = z.object({
  ...logEntryShape,
  kind: z.enum(KILL_EVENT_KINDS),
  needsRigCounter: z.boolean(),
});

const killReadingSchema = z.object({
  ...logEntryShape,
  id: idSchema,
  /** The number of events before the reading, which orders the log even if the clock was changed. */
  eventCount: nonNegativeSchema,
  drillPipePressure: nonNegativeSchema.optional(),
  casingPressure: nonNegativeSchema.optional(),
  pitGain: nonNegativeSchema.optional(),
  note: z.string().max(MAXIMUM_NOTE_LENGTH).optional(),
});

/** Values are in the unit system of the kill sheet. Both lists are in the order of entry. */
export const killLogSchema = z.object({
  /** The id of the kill sheet, which has at most one log. */
  id: idSchema,
  wellId: idSchema,
  method: z.enum(KILL_METHODS),
  events: z.array(killEventSchema).readonly(),
  readings: z.array(killReadingSchema).readonly(),
});

export type KillReading = Readonly<z.infer<typeof killReadingSchema>>;
export type KillLog = Readonly<z.infer<typeof killLogSchema>>;
