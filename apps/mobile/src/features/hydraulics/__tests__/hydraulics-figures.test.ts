import { calculateHydraulics, convertQuantity } from "@standpipe/engine";
import { SAMPLES } from "../../../../../../dev/scenarios/sample-records";
import { unwrapResult } from "../../../../../../packages/engine/test/assertions";
import { convertWellToMetric } from "../../../../../../packages/engine/test/metric-conversion";
import { expectFormulaToGiveFigure } from "../../../../test/formula-evaluation";
import { createFigureFactory } from "../../../presentation/figures/figure";
import { createHydrostaticFigure } from "../figures/downhole-figures";
import { createHydraulicsFigures } from "../figures/hydraulics-figures";
import { createIntervalLossFigure, createVelocityFigure } from "../figures/interval-figures";

const STORED_INPUTS = {
  rheology: { kind: "readings", reading600: 52, reading300: 34, reading3: 6 },
  nozzles: [
    { count: 2, size: 12 },
    { count: 1, size: 14 },
  ],
  surfaceCase: "case2",
} as const;

describe.each(SAMPLES.flatMap(({ well }) => [well, convertWellToMetric(well)]))(
  "in sample well $# in $unitSystem units",
  (well) => {
    const { unitSystem } = well;
    const flowRate = convertQuantity(420, "flowRate", "field", unitSystem);
    const hydraulics = unwrapResult(
      calculateHydraulics(well, { ...STORED_INPUTS, flowRate, boosterFlowRate: flowRate / 2 }),
    );

    test("every summary formula gives its figure", () => {
      const flowRateFigure = createFigureFactory(unitSystem).createInput("Flow rate", "flowRate", flowRate);

      const { bit, ...otherFigures } = createHydraulicsFigures(
        { ...well, ...STORED_INPUTS },
        hydraulics,
        flowRateFigure,
      );

      [bit, otherFigures]
        .flatMap(Object.values)
        .filter((figure) => figure !== flowRateFigure)
        .forEach(expectFormulaToGiveFigure);
    });

    test("the hydrostatic formulas give their figures", () => {
      expectFormulaToGiveFigure(createHydrostaticFigure("shoe", hydraulics.atShoe, well));
      expectFormulaToGiveFigure(createHydrostaticFigure("bit", hydraulics.atBit, well));
    });

    test("every interval's formulas give its velocity and its loss", () => {
      [...hydraulics.stringFlows, ...hydraulics.annularFlows]
        .flatMap((flow) => [createVelocityFigure(flow, unitSystem), createIntervalLossFigure(flow, well)])
        .forEach(expectFormulaToGiveFigure);
    });
  },
);
