import type { PdfService } from "@standpipe/mobile/src/services/services";

const createdUrls: string[] = [];

/** Opens the document's HTML in a new tab, from which the browser can print it. */
export const browserPdfService: PdfService = {
  createFile: async ({ html }) => {
    const url = URL.createObjectURL(new Blob([html], { type: "text/html" }));
    createdUrls.push(url);
    return url;
  },
  isSharingAvailable: async () => true,
  shareFile: async (url) => {
    window.open(url);
  },
  deleteCachedFiles: async () => createdUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
