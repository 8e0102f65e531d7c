import { calculateFlowRate, combinePumps, FLOW_RATE_FACTORS, type UnitSystem } from "@standpipe/engine";
import { createFigureFactory, createFormula, createSumFormula, type Figure } from "../../presentation/figures/figure";
import type { PumpTerms } from "../../presentation/figures/volume-figures";
import type { LineupPump, PumpLineup } from "./pump-lineup";

interface PumpGroupFigures extends PumpTerms {
  readonly flowRate: Figure;
}

/** The pumps on the string as one pump, and the booster if there is one. */
export interface PumpFigures extends PumpGroupFigures {
  readonly boosterFlowRate?: Figure;
}

function createPumpTerms({ name, outputPerStroke, spm }: LineupPump, unitSystem: UnitSystem): PumpTerms {
  const { createInput } = createFigureFactory(unitSystem);
  return {
    output: createInput(`${name ?? "Pump"} output`, "pumpOutput", outputPerStroke),
    rate: createInput(name === undefined ? "Rate" : `${name} rate`, "pumpRate", spm),
  };
}

function createGroupFigures(flowLabel: string, pumps: readonly LineupPump[], unitSystem: UnitSystem): PumpGroupFigures {
  const { createResult } = createFigureFactory(unitSystem);
  const combinedPump = combinePumps(pumps);
  const terms = pumps.map((pump) => createPumpTerms(pump, unitSystem));
  const singlePumpTerms = terms.length === 1 ? terms[0] : undefined;
  const sum = createSumFormula(terms.map(({ output, rate }) => createFormula`${output} × ${rate}`));
  const volumePerMinute = singlePumpTerms ? sum : createFormula`(${sum})`;
  const flowRateFactor = FLOW_RATE_FACTORS[unitSystem];
  const flowRate = createResult({
    label: flowLabel,
    quantity: "flowRate",
    value: calculateFlowRate(combinedPump, unitSystem),
    formula: flowRateFactor === 1 ? sum : createFormula`${volumePerMinute} × ${flowRateFactor}`,
  });
  if (singlePumpTerms) return { ...singlePumpTerms, flowRate };

  const rate = createResult({
    label: "Total rate",
    quantity: "pumpRate",
    value: combinedPump.spm,
    formula: createSumFormula(terms.map((pumpTerms) => pumpTerms.rate)),
  });
  const output = createResult({
    label: "Average pump output",
    quantity: "pumpOutput",
    value: combinedPump.outputPerStroke,
    formula: createFormula`${volumePerMinute} ÷ ${rate}`,
  });
  return { output, rate, flowRate };
}

export function createPumpFigures({ string, riser }: PumpLineup, unitSystem: UnitSystem): PumpFigures {
  return {
    ...createGroupFigures("Flow rate", string, unitSystem),
    boosterFlowRate: riser.length > 0 ? createGroupFigures("Booster flow rate", riser, unitSystem).flowRate : undefined,
  };
}
