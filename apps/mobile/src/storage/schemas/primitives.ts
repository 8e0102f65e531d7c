import { UNIT_SYSTEMS } from "@standpipe/engine";
import { z } from "zod";

export const MAXIMUM_NAME_LENGTH = 60;

export const idSchema = z.string().min(1);
export const nameSchema = z.string().min(1).max(MAXIMUM_NAME_LENGTH);
export const isoTimeSchema = z.iso.datetime({ offset: true });
export const unitSystemSchema = z.enum(UNIT_SYSTEMS);
export const positiveSchema = z.number().positive();
export const nonNegativeSchema = z.number().nonnegative();
