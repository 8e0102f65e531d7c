import { Button, Notice, useToast } from "@standpipe/ui";
import type { ReactNode } from "react";
import { describeUnsavedLog } from "../../../presentation/storage-messages";
import { useAppState, useAppStore } from "../../../state/app-store-context";
import { findUnsavedLog, writeUnsavedRecords } from "../../../state/unsaved-records";

interface UnsavedLogNoticeProps {
  readonly sheetId: string;
}

export function UnsavedLogNotice({ sheetId }: UnsavedLogNoticeProps): ReactNode {
  const appStore = useAppStore();
  const showToast = useToast();
  const error = useAppState((state) => findUnsavedLog(state, sheetId)?.error);
  if (!error) return null;

  async function handleRetry(): Promise<void> {
    if (await writeUnsavedRecords(appStore, sheetId)) showToast({ severity: "error", title: "Could not save" });
  }

  return (
    <Notice severity="error" {...describeUnsavedLog(error)}>
      {error.code !== "savingSuspended" && <Button label="Save log" variant="raised" onPress={handleRetry} />}
    </Notice>
  );
}
