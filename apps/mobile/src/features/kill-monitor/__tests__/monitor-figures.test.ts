import { calculateKillProgress, calculateKillSheet, createKillPlan, KILL_METHODS } from "@standpipe/engine";
import { SAMPLES } from "../../../../../../dev/scenarios/sample-records";
import { unwrapResult } from "../../../../../../packages/engine/test/assertions";
import { expectFormulaToGiveFigure } from "../../../../test/formula-evaluation";
import { createSheetFigures } from "../../../presentation/kill-sheet/sheet-figures";
import { createScheduledPressureFigure } from "../monitor-figures";

describe.each(KILL_METHODS)("%s", (method) => {
  test.each(SAMPLES)(
    "the formula gives the scheduled pressure in each step of $name",
    ({ well, killSheetInput: input }) => {
      const results = unwrapResult(calculateKillSheet(well, input));
      const plan = unwrapResult(createKillPlan(well, input, results, method));
      const figures = createSheetFigures({ well, input, results });

      for (const { name: stageName, steps } of plan.stages.filter(({ name }) => name !== "riser")) {
        for (const { startStrokes } of steps) {
          const counter = { stageName, strokes: startStrokes + 7, isPumping: true, needsRigCounter: false };
          expectFormulaToGiveFigure(
            createScheduledPressureFigure(figures, calculateKillProgress(plan, counter), counter.strokes),
          );
        }
      }
    },
  );
});
