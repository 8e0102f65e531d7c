import type { Message } from "@standpipe/ui";
import type { CollectionName } from "../storage/collections";
import type { StorageCondition, SuspensionCause } from "../storage/load-records";
import type { WriteError } from "../storage/record-writer";
import { formatList } from "./text-formats";

const COLLECTION_TEXTS: Readonly<Record<CollectionName, { readonly label: string; readonly deletableItems: string }>> =
  {
    wells: { label: "wells", deletableItems: "wells" },
    holeSections: { label: "hole sections", deletableItems: "wells" },
    stringComponents: { label: "string components", deletableItems: "wells" },
    capacities: { label: "capacities", deletableItems: "capacities" },
    pumps: { label: "pumps", deletableItems: "pumps" },
    killSheets: { label: "kill sheets", deletableItems: "kill sheets" },
    killLogs: { label: "kill logs", deletableItems: "kill sheets with a log" },
    settings: { label: "settings", deletableItems: "data" },
  };

const SUSPENSION_DETAILS: Readonly<Record<SuspensionCause, string>> = {
  readFailed:
    "Some saved data could not be read, so saving is paused to protect it. Close Standpipe and open it again.",
  newerFormat: "The saved data is from a newer Standpipe, so saving is paused to protect it. Update the app.",
};

export function describeWriteError(error: WriteError): string {
  switch (error.code) {
    case "writeFailed":
      return "Nothing was changed. Check that the phone has free space, then try again.";
    case "invalidRecord":
      return "Nothing was changed. Check the values, then try again.";
    case "savingSuspended":
      return SUSPENSION_DETAILS[error.cause];
    case "valueTooLarge": {
      const { label, deletableItems } = COLLECTION_TEXTS[error.collectionName];
      return `There is no room for more ${label}. Delete ${deletableItems} that you no longer need, then try again.`;
    }
  }
}

/** A kill log keeps its changes in memory after a failed write, so the general message does not apply. */
export function describeUnsavedLog(error: WriteError): Message {
  const isRetryable = error.code === "writeFailed" || error.code === "invalidRecord";
  const remedy = isRetryable ? "Check that the phone has free space." : describeWriteError(error);
  return {
    title: "Log not saved",
    detail: `The monitor and Print still work, but new entries are lost if the app closes. ${remedy}`,
  };
}

export const MEMORY_ONLY_MESSAGE: Message = {
  title: "Nothing is being saved",
  detail: "What you enter now is lost when Standpipe closes, so print what you need. Your saved data is unchanged.",
};

/** Returns what the user must know about the data that was loaded, if anything. */
export function describeStorageCondition({
  suspensionCause,
  corruptCollections,
}: StorageCondition): Message | undefined {
  if (suspensionCause)
    return {
      title: "Saving is paused",
      detail: SUSPENSION_DETAILS[suspensionCause],
    };
  if (corruptCollections.length === 0) return undefined;
  const labels = corruptCollections.map(({ name }) => COLLECTION_TEXTS[name].label);
  return {
    title: "Some saved data is damaged",
    detail: `Some ${formatList(labels)} could not be opened. Check what is missing. A copy of the damaged data stays on this phone.`,
  };
}
