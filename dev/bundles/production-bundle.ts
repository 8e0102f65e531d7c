import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const EXPORT_DIRECTORY = path.join(__dirname, "../../apps/mobile/dist");

interface ExportMetadata {
  readonly fileMetadata: Readonly<
    Record<"ios" | "android", { readonly bundle: string; readonly assets: readonly { readonly path: string }[] }>
  >;
}

interface ProductionBundle {
  readonly bytecodeBytes: number;
  readonly assetBytes: number;
  /** Relative to the repository, with a leading slash. */
  readonly sourcePaths: readonly string[];
}

function readExportedJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), "utf8"));
}

function getExportedFileSize(fileName: string): number {
  return statSync(path.join(EXPORT_DIRECTORY, fileName)).size;
}

/** Reads what `npm run build` exported. */
export function readProductionBundle(platform: "ios" | "android"): ProductionBundle {
  const { bundle, assets } = (readExportedJson("metadata.json") as ExportMetadata).fileMetadata[platform];
  const assetPaths = new Set(assets.map((asset) => asset.path));
  return {
    bytecodeBytes: getExportedFileSize(bundle),
    assetBytes: [...assetPaths].reduce((total, assetPath) => total + getExportedFileSize(assetPath), 0),
    sourcePaths: (readExportedJson(`${bundle}.map`) as { sources: string[] }).sources,
  };
}
