import { Notice } from "@standpipe/ui";
import type { ReactNode } from "react";
import { describeStorageCondition } from "../presentation/storage-messages";
import { useAppState } from "../state/app-store-context";

/** Tells the user if saving is suspended or stored data was damaged. */
export function StorageNotice(): ReactNode {
  const condition = useAppState((state) => state.condition);
  const message = describeStorageCondition(condition);
  return message && <Notice severity={condition.suspensionCause ? "error" : "warning"} {...message} />;
}
