import type { AnnularInterval, StringInterval } from "../geometry";
import { FLOW_RATE_FACTORS } from "../lag";
import { convertQuantity, type UnitSystem } from "../units";
import type { WellModel } from "../well-model";
import { createFieldFlow } from "./field-flow";
import { calculateFriction, type CrossSection, type Friction } from "./friction";
import type { PowerLaw } from "./rheology";

type FlowInterval = StringInterval | AnnularInterval;

/** The flow through one interval. `friction` and `pressureLoss` need the mud's rheology. */
export interface IntervalFlow<Interval extends FlowInterval = FlowInterval> {
  readonly interval: Interval;
  readonly flowRate: number;
  /** The mean velocity in ft/min or m/min. */
  readonly velocity: number;
  readonly friction?: Friction;
  readonly pressureLoss?: number;
}

function getFieldCrossSection(interval: FlowInterval, unitSystem: UnitSystem): CrossSection {
  const { innerDiameter, outerDiameter } = interval.component;
  const isAnnulus = "section" in interval;
  const boreDiameter = isAnnulus ? interval.section.innerDiameter : innerDiameter;
  return {
    boreDiameter: convertQuantity(boreDiameter, "diameter", unitSystem, "field"),
    coreDiameter: isAnnulus ? convertQuantity(outerDiameter, "diameter", unitSystem, "field") : 0,
  };
}

/** `flowRate` and the result are in the well's unit system. */
export function calculateIntervalFlow<Interval extends FlowInterval>(
  well: WellModel,
  interval: Interval,
  flowRate: number,
  powerLaw: PowerLaw | undefined,
): IntervalFlow<Interval> {
  const { unitSystem } = well;
  const velocity = flowRate / FLOW_RATE_FACTORS[unitSystem] / interval.capacity;
  if (!powerLaw) return { interval, flowRate, velocity };

  const friction = calculateFriction(
    getFieldCrossSection(interval, unitSystem),
    createFieldFlow(well, flowRate),
    powerLaw,
  );
  const pressureLoss = convertQuantity(friction.gradient, "gradient", "field", unitSystem) * interval.length;
  return { interval, flowRate, velocity, friction, pressureLoss };
}

/** Returns the pressure that `flows` lose above `md`. An interval that spans `md` counts in proportion. */
export function sumPressureLosses(flows: readonly IntervalFlow[], md = Infinity): number {
  let total = 0;
  for (const { interval, pressureLoss = 0 } of flows) {
    if (interval.topMd < md) total += pressureLoss * Math.min((md - interval.topMd) / interval.length, 1);
  }
  return total;
}
