import { Button, Notice } from "@standpipe/ui";
import type { ReactNode } from "react";
import { describeStorageCondition, MEMORY_ONLY_MESSAGE } from "../presentation/storage-messages";
import { useAppState, useAppStore } from "../state/app-store-context";

/** Tells the user if saving is suspended or stored data was damaged. */
export function StorageNotice(): ReactNode {
  const appStore = useAppStore();
  const condition = useAppState((state) => state.condition);
  const isMemoryOnly = useAppState((state) => state.isMemoryOnly);
  const message = describeStorageCondition(condition);

  if (!message) return null;
  if (!condition.suspensionCause) return <Notice severity="warning" {...message} />;
  if (isMemoryOnly) return <Notice severity="error" {...MEMORY_ONLY_MESSAGE} />;
  return (
    <Notice severity="error" {...message}>
      <Button
        label="Continue without saving"
        variant="raised"
        onPress={() => appStore.setState({ isMemoryOnly: true })}
      />
    </Notice>
  );
}
