import type { z } from "zod";
import { holeSectionRecordSchema, stringComponentRecordSchema } from "./schemas/geometry";
import { killLogSchema } from "./schemas/kill-log";
import { killSheetSchema } from "./schemas/kill-sheet";
import { pumpSchema } from "./schemas/pump";
import { savedCapacitySchema } from "./schemas/saved-capacity";
import { settingsSchema } from "./schemas/settings";
import { wellRecordSchema } from "./schemas/well";

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = "formatversion";

/** Each collection is stored as one JSON array under its key. */
export const COLLECTIONS = {
  wells: { key: "wells", schema: wellRecordSchema },
  holeSections: { key: "holesections", schema: holeSectionRecordSchema },
  stringComponents: { key: "stringcomponents", schema: stringComponentRecordSchema },
  capacities: { key: "capacities", schema: savedCapacitySchema },
  pumps: { key: "pumps", schema: pumpSchema },
  killSheets: { key: "killsheets", schema: killSheetSchema },
  killLogs: { key: "killlogs", schema: killLogSchema },
  settings: { key: "settings", schema: settingsSchema },
} as const;

export type CollectionName = keyof typeof COLLECTIONS;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export type Records = {
  readonly [Name in CollectionName]: readonly Readonly<z.infer<(typeof COLLECTIONS)[Name]["schema"]>>[];
};

export const EMPTY_RECORDS: Records = {
  wells: [],
  holeSections: [],
  stringComponents: [],
  capacities: [],
  pumps: [],
  killSheets: [],
  killLogs: [],
  settings: [],
};
