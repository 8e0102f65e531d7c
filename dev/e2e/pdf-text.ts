import { execFileSync } from "node:child_process";

/** Returns the text of each page, with runs of white space collapsed. */
export function extractPageTexts(pdf: Buffer): string[] {
  const text = execFileSync("pdftotext", ["-layout", "-", "-"], { input: pdf, encoding: "utf8" });
  return text
    .split("\f")
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, " "));
}
