import { calculateWellVolumes } from "@standpipe/engine";
import { SAMPLES } from "../../../../../../dev/scenarios/sample-records";
import { unwrapResult } from "../../../../../../packages/engine/test/assertions";
import { convertWellToMetric } from "../../../../../../packages/engine/test/metric-conversion";
import { expectFormulaToGiveFigure } from "../../../../test/formula-evaluation";
import { createLagFigures } from "../lag-figures";
import { createWellVolumeFigures } from "../volumes-figures";

const WELLS = SAMPLES.flatMap(({ description, well }) => [
  { description: `${description} field`, well },
  { description: `${description} metric`, well: convertWellToMetric(well) },
  { description: `${description} off-bottom`, well: { ...well, stringComponents: well.stringComponents.slice(1) } },
]);

const WELL_PUMP = { outputPerStroke: 0.1, spm: 60 };

function expectLagFormulas(well, lineup, washoutPct) {
  const volumes = unwrapResult(calculateWellVolumes(well));
  const figures = createLagFigures(volumes, createWellVolumeFigures(volumes, well.unitSystem), lineup, washoutPct);
  figures.flatMap(Object.values).forEach(expectFormulaToGiveFigure);
}

describe.each(WELLS)("in the $description well", ({ well }) => {
  test("every volume formula gives its figure", () => {
    const volumes = unwrapResult(calculateWellVolumes(well));

    Object.values(createWellVolumeFigures(volumes, well.unitSystem)).forEach(expectFormulaToGiveFigure);
  });

  test("every lag formula gives its figure with one pump", () => {
    expectLagFormulas(well, { string: [WELL_PUMP], riser: [] }, undefined);
  });

  test("every lag formula gives its figure with every option", () => {
    const lineup = {
      string: [WELL_PUMP, { name: "Pump 2", outputPerStroke: 0.119, spm: 45 }],
      riser: [{ name: "Pump 3", outputPerStroke: 0.08, spm: 70 }],
    };

    expectLagFormulas(well, lineup, 25);
  });
});
