import type { DisplaySettings } from "@standpipe/engine";
import { Button, useToast, type Message } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { useServices, type PdfDocument, type PdfService } from "../../services/services";
import { useDisplaySettings, useSettings } from "../../state/use-settings";
import { renderReport, type Report } from "./report-document";

/** Resolves to the message for a failure. Success has none, because a cancelled share sheet looks the same. */
async function shareDocument(pdf: PdfService, document: PdfDocument): Promise<Message | undefined> {
  const uri = await pdf.createFile(document).catch(() => undefined);
  if (uri === undefined)
    return {
      title: "Could not create the PDF",
      detail: "The sheet is unchanged. Check that the phone has free space, then try again.",
    };

  try {
    if (!(await pdf.isSharingAvailable()))
      return { title: "Sharing is not available on this phone", detail: "Copy the figures from the screen." };
    await pdf.shareFile(uri);
    return undefined;
  } catch {
    return { title: "Could not open the share sheet", detail: "Try again." };
  }
}

interface PrintButtonProps {
  readonly label: string;
  readonly className?: string;
  readonly createReport: (display: DisplaySettings) => Report;
}

export function PrintButton({ label, className, createReport }: PrintButtonProps): ReactElement {
  const { pdf } = useServices();
  const { paperSize } = useSettings();
  const display = useDisplaySettings();
  const showToast = useToast();
  // Android rejects a second share while the first is open.
  const [isSharing, setIsSharing] = useState(false);

  async function handlePress(): Promise<void> {
    const document = renderReport(createReport(display), paperSize);
    setIsSharing(true);
    const failure = await shareDocument(pdf, document);
    setIsSharing(false);
    if (failure) showToast({ severity: "error", ...failure });
  }

  return (
    <Button
      label={label}
      icon="printer-outline"
      variant="secondary"
      className={className}
      isDisabled={isSharing}
      onPress={handlePress}
    />
  );
}
