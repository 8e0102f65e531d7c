import { BOP_TYPES, HOLE_SECTION_KINDS, STRING_COMPONENT_KINDS } from "@standpipe/engine";
import { z } from "zod";
import { idSchema, nonNegativeSchema, positiveSchema, unitSystemSchema } from "./primitives";

const holeSectionSchema = z.object({
  kind: z.enum(HOLE_SECTION_KINDS),
  innerDiameter: positiveSchema,
  topMd: nonNegativeSchema,
  bottomMd: positiveSchema,
});

const stringComponentSchema = z.object({
  kind: z.enum(STRING_COMPONENT_KINDS),
  outerDiameter: positiveSchema,
  innerDiameter: positiveSchema,
  length: positiveSchema,
});

/** The engine's WellModel. */
export const wellModelSchema = z.object({
  unitSystem: unitSystemSchema,
  bopType: z.enum(BOP_TYPES),
  waterDepth: positiveSchema.optional(),
  airGap: nonNegativeSchema.optional(),
  riserId: positiveSchema.optional(),
  mdBit: positiveSchema,
  tvdBit: positiveSchema,
  shoeMd: positiveSchema,
  shoeTvd: positiveSchema,
  mudWeight: positiveSchema,
  holeSections: z.array(holeSectionSchema).readonly(),
  stringComponents: z.array(stringComponentSchema).readonly(),
  surveyStations: z
    .array(z.object({ md: positiveSchema, tvd: positiveSchema }))
    .readonly()
    .default([]),
});

const wellChildShape = { id: idSchema, wellId: idSchema, order: z.int().nonnegative() };

export const holeSectionRecordSchema = holeSectionSchema.extend(wellChildShape);
export const stringComponentRecordSchema = stringComponentSchema.extend(wellChildShape);
