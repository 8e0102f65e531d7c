import { calculateKillSheet } from "@standpipe/engine";
import { SAMPLES } from "../../../../../dev/scenarios/sample-records";
import { expectFormulaToGiveFigure } from "../../../test/formula-evaluation";
import { createSheetFigures } from "../kill-sheet/sheet-figures";

function listFigures(group) {
  return "quantity" in group ? [group] : Object.values(group).filter(Boolean).flatMap(listFigures);
}

function listExplainedFigures(well, input) {
  const figures = createSheetFigures({ well, input, results: calculateKillSheet(well, input).value });
  return listFigures(figures).filter(({ formula, value }) => formula && value !== undefined);
}

const INPUT_VARIANTS = [
  ["as sampled", {}],
  ["with surface volumes and a large gain", { surfaceLineVolume: 12, activePitVolume: 600, pitGain: 90 }],
  ["with SIDPP 0", { sidpp: 0 }],
  ["with choke line friction above SICP", { chokeLineFriction: 2000 }],
  ["with a leak-off below the mud weight", { lotEmw: 9 }],
];

describe.each(SAMPLES)("the formulas of $name give their figures", ({ well, killSheetInput }) => {
  test.each(INPUT_VARIANTS)("%s", (_description, overrides) => {
    const figures = listExplainedFigures(well, { ...killSheetInput, ...overrides });

    expect(figures.length).toBeGreaterThan(20);
    figures.forEach(expectFormulaToGiveFigure);
  });
});
