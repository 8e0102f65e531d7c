export const UNIT_SYSTEMS = ["field", "metric"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

interface SystemConstants {
  /** Pressure per unit of density and vertical depth: psi/(ppg·ft) or kPa/(kg/m³·m). */
  readonly hydrostaticFactor: number;
  /** Divides a squared diameter to give a capacity: in² to bbl/ft, or mm² to m³/m. */
  readonly capacityDivisor: number;
  /** Rounding step of a kill mud weight or a leak-off density: ppg or kg/m³. */
  readonly densityStep: number;
}

/** The constants printed on paper worksheets. They differ slightly between the systems, as the worksheets do. */
export const SYSTEM_CONSTANTS: Readonly<Record<UnitSystem, SystemConstants>> = {
  field: { hydrostaticFactor: 0.052, capacityDivisor: 1029.4, densityStep: 0.1 },
  metric: { hydrostaticFactor: 0.00981, capacityDivisor: 1000 ** 2 / (Math.PI / 4), densityStep: 10 },
};
