import { calculateKillSheet, KILL_METHODS } from "@standpipe/engine";
import { SAMPLES } from "../../../../../../dev/scenarios/sample-records";
import { unwrapResult } from "../../../../../../packages/engine/test/assertions";
import { expectFormulaToGiveFigure } from "../../../../test/formula-evaluation";
import { createInputFigures } from "../../../presentation/kill-sheet/input-figures";
import { createForecastFigures } from "../forecast-figures";
import { forecastBothMethods } from "../method-forecasts";

test.each(SAMPLES)("each formula gives its figure for $name", ({ well, killSheetInput: input }) => {
  const inputs = createInputFigures({ well, input, results: unwrapResult(calculateKillSheet(well, input)) });
  const forecasts = unwrapResult(forecastBothMethods(well, input));

  for (const method of KILL_METHODS) {
    for (const figure of Object.values(createForecastFigures(forecasts, method, inputs)))
      expectFormulaToGiveFigure(figure);
  }
});
