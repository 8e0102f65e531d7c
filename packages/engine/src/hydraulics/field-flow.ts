import { convertQuantity } from "../units";
import type { WellModel } from "../well-model";

/** A flow of mud in the units of the published formulas: gpm and ppg. */
export interface FieldFlow {
  readonly flowRate: number;
  readonly mudWeight: number;
}

/** `flowRate` is in the well's unit system. */
export function createFieldFlow({ mudWeight, unitSystem }: WellModel, flowRate: number): FieldFlow {
  return {
    flowRate: convertQuantity(flowRate, "flowRate", unitSystem, "field"),
    mudWeight: convertQuantity(mudWeight, "density", unitSystem, "field"),
  };
}
