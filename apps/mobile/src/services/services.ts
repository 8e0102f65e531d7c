import { useRequiredContext } from "@standpipe/ui";
import { createContext, type ComponentType } from "react";
import type { Store } from "../storage/store";

export interface PdfDocument {
  readonly html: string;
  /** Includes the .pdf extension. */
  readonly fileName: string;
  /** Page dimensions, in whole points. */
  readonly page: { readonly width: number; readonly height: number; readonly margin: number };
}

export interface PdfService {
  /** Renders the document to a cached file, and resolves to its URI. */
  createFile(document: PdfDocument): Promise<string>;
  isSharingAvailable(): Promise<boolean>;
  /** Opens the share sheet. It also resolves if the user cancels. */
  shareFile(uri: string): Promise<void>;
  deleteCachedFiles(): Promise<void>;
}

export interface DateTimePickerProps {
  readonly title: string;
  readonly initialDate: Date;
  readonly onConfirm: (date: Date) => void;
  readonly onCancel: () => void;
}

/** Everything that only a phone has. Each entry point, and each test, hands in its own implementation. */
export interface Services {
  readonly store: Store;
  readonly pdf: PdfService;
  readonly generateId: () => string;
  /** Returns the milliseconds since the Unix epoch. */
  readonly getTimestamp: () => number;
  readonly playHaptic: () => void;
  /** Keeps the screen on until the returned function is called. */
  readonly keepScreenAwake: () => () => void;
  /** Is open for as long as it is mounted. */
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
