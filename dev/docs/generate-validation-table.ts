import publishedCases from "@standpipe/engine/test/fixtures/published-cases.json";
import { execSync } from "node:child_process";
import { mkdtempSync, readFileSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

type Figures = Readonly<Record<string, number | readonly number[] | undefined>>;

const PAGE_PATH = path.join(__dirname, "../../docs/validation.md");
/** Everything after this heading is replaced. */
const TABLE_HEADING = "## Published cases";
const SIGNIFICANT_DIGITS = 7;

/** Runs the engine's tests, and returns the figures that they compared with each published case. */
function collectCalculatedFigures(): Map<string, Figures> {
  const reportPath = path.join(mkdtempSync(path.join(tmpdir(), "standpipe-")), "figures.jsonl");
  execSync("jest --selectProjects engine", {
    env: { ...process.env, PUBLISHED_FIGURES_PATH: reportPath },
    stdio: "inherit",
  });
  return new Map(
    readFileSync(reportPath, "utf8")
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line) as [string, Figures]),
  );
}

function formatFigure(figures: Figures, figureName: string): string {
  return [figures[figureName] ?? []]
    .flat()
    .map((value) => Number(value.toPrecision(SIGNIFICANT_DIGITS)))
    .join(", ");
}

const figuresByCaseId = collectCalculatedFigures();
const caseSections = publishedCases.map(({ id, source, url, expected, tolerance, omitted }) => {
  const calculated = figuresByCaseId.get(id);
  if (!calculated) throw new Error(`Every published case needs a test, but ${id} has none`);
  return [
    `### ${id}\n\n${url ? `[${source}](${url})` : source}\n`,
    "| Figure | Published | Standpipe | Tolerance |\n| --- | --: | --: | --: |",
    ...Object.keys(expected).map(
      (name) =>
        `| \`${name}\` | ${[expected, calculated, tolerance].map((figures) => formatFigure(figures, name)).join(" | ")} |`,
    ),
    omitted ? `\nNot compared: ${omitted}` : "",
  ].join("\n");
});
const [introduction] = readFileSync(PAGE_PATH, "utf8").split(TABLE_HEADING);
writeFileSync(PAGE_PATH, [`${introduction}${TABLE_HEADING}`, ...caseSections].join("\n\n"));
