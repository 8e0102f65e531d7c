import { appendFileSync } from "node:fs";
import publishedCases from "./fixtures/published-cases.json";

export function getPublishedCase(caseId) {
  const publishedCase = publishedCases.find(({ id }) => id === caseId);
  if (!publishedCase) throw new Error(`caseId must name a published case, received ${caseId}`);
  return publishedCase;
}

/** Asserts that `actualFigures` has every figure of the case, each within the case's tolerance. */
export function expectPublishedFigures(caseId, actualFigures) {
  const { expected, tolerance } = getPublishedCase(caseId);
  // Set by `npm run docs:validation`, which builds its table from these lines.
  const reportPath = process.env.PUBLISHED_FIGURES_PATH;
  if (reportPath) appendFileSync(reportPath, `${JSON.stringify([caseId, actualFigures])}\n`);

  for (const [figureName, expectedFigure] of Object.entries(expected)) {
    const expectedValues = [expectedFigure].flat();
    // A value within tolerance is replaced by the expected one, so that a failure prints only the mismatches.
    const actualValues = [actualFigures[figureName]]
      .flat()
      .map((value, index) =>
        Math.abs(value - expectedValues[index]) <= tolerance[figureName] ? expectedValues[index] : value,
      );
    expect({ [figureName]: actualValues }).toEqual({ [figureName]: expectedValues });
  }
}
