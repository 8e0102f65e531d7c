import { Directory, File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { devicePdfService } from "../device-pdf-service";
import { deviceStore } from "../device-store";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ Paths: { cache: "file:///cache" }, Directory: jest.fn(), File: jest.fn() }));

const DOCUMENT = { html: "<p>Sheet</p>", fileName: "sheet.pdf", page: { width: 595, height: 842, margin: 28 } };

describe("deviceStore", () => {
  test("reads what was written", async () => {
    await deviceStore.set("wells", "[]");

    expect(await deviceStore.get("wells")).toBe("[]");
  });

  test("clears every key, including recovery keys", async () => {
    await deviceStore.set("recovery.wells.1", "[");

    await deviceStore.clear();

    expect(await deviceStore.get("recovery.wells.1")).toBeNull();
  });
});

describe("devicePdfService", () => {
  const writeFile = jest.fn();
  const deleteDirectory = jest.fn();

  beforeEach(() => {
    jest.useFakeTimers();
    printToFileAsync.mockResolvedValue({ base64: "JVBERg==" });
    File.mockImplementation((directory, name) => ({
      uri: `${directory.uri}/${name}`,
      create: jest.fn(),
      write: writeFile,
    }));
    Directory.mockImplementation((parent, name) => ({
      uri: `${parent}/${name}`,
      exists: name === "kill-sheets",
      create: jest.fn(),
      delete: () => deleteDirectory(name),
    }));
  });

  test("prints at the document's page size, without the system text zoom", async () => {
    await devicePdfService.createFile(DOCUMENT);

    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ html: DOCUMENT.html, width: 595, height: 842, textZoom: 100 }),
    );
  });

  test("writes the PDF to a named file in the cache", async () => {
    const uri = await devicePdfService.createFile(DOCUMENT);

    expect(uri).toBe("file:///cache/kill-sheets/sheet.pdf");
    expect(writeFile).toHaveBeenLastCalledWith("JVBERg==", { encoding: "base64" });
  });

  test("rejects when printing hangs", async () => {
    printToFileAsync.mockReturnValue(new Promise(() => undefined));

    const result = devicePdfService.createFile(DOCUMENT);
    jest.advanceTimersByTime(30_000);

    await expect(result).rejects.toThrow("PDF rendering exceeded 30000 ms");
  });

  test("shares the file as a PDF", async () => {
    await devicePdfService.shareFile("file:///sheet.pdf");

    expect(shareAsync).toHaveBeenCalledWith("file:///sheet.pdf", { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  });

  test("deletes only the cache directories that exist", async () => {
    await devicePdfService.deleteCachedFiles();

    expect(deleteDirectory.mock.calls).toEqual([["kill-sheets"]]);
  });
});
