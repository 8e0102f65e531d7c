import type { UnitSystem } from "./unit-systems";
import { convertUnit, divideUnits, UNITS, type Unit } from "./units";

/** The units that a user can select for each base quantity, as keys of `UNITS`. */
export const SELECTABLE_UNITS = {
  length: ["foot", "metre"],
  diameter: ["inch", "millimetre"],
  density: ["poundPerGallon", "kilogramPerCubicMetre", "specificGravity"],
  pressure: ["psi", "kilopascal", "bar"],
  volume: ["barrel", "cubicMetre", "litre"],
} as const;

export type BaseQuantity = keyof typeof SELECTABLE_UNITS;
export type UnitSelection = { readonly [Name in BaseQuantity]: (typeof SELECTABLE_UNITS)[Name][number] };

export const UNIT_PRESETS = {
  field: { length: "foot", diameter: "inch", density: "poundPerGallon", pressure: "psi", volume: "barrel" },
  metric: {
    length: "metre",
    diameter: "millimetre",
    density: "kilogramPerCubicMetre",
    pressure: "kilopascal",
    volume: "cubicMetre",
  },
  northSea: { length: "metre", diameter: "inch", density: "specificGravity", pressure: "bar", volume: "litre" },
} as const satisfies Record<string, UnitSelection>;

export type UnitPresetName = keyof typeof UNIT_PRESETS;

export const BASE_QUANTITIES = Object.keys(SELECTABLE_UNITS) as BaseQuantity[];

export function findUnitPresetName(units: QuantityUnits): UnitPresetName | undefined {
  return (Object.keys(UNIT_PRESETS) as UnitPresetName[]).find((name) =>
    BASE_QUANTITIES.every((quantity) => UNITS[UNIT_PRESETS[name][quantity]] === units[quantity]),
  );
}

export type Quantity =
  | BaseQuantity
  | "smallVolume"
  | "capacity"
  | "pumpOutput"
  | "flowRate"
  | "bottleVolume"
  | "gradient"
  | "annularVelocity"
  | "jetVelocity"
  | "migrationRate"
  | "area"
  | "mass"
  | "power"
  | "force"
  | "yieldPoint"
  | "viscosity"
  | "nozzleSize"
  | "strokes"
  | "pumpRate"
  | "minutes"
  | "percent"
  | "count"
  | "ratio";

export type QuantityUnits = Readonly<Record<Quantity, Unit>>;

/** Decimal places of a volume per length or per stroke. */
const CAPACITY_DECIMALS = { barrel: 4, cubicMetre: 5, litre: 2 } as const;
/** Decimal places of a volume that can be under 0.1 m³, such as the fill per stand. */
const SMALL_VOLUME_DECIMALS = { barrel: 2, cubicMetre: 3, litre: 1 } as const;
const GRADIENT_DECIMALS = { psi: 3, kilopascal: 2, bar: 4 } as const;
const FLOW_RATE_UNITS = {
  barrel: UNITS.gallonPerMinute,
  cubicMetre: UNITS.cubicMetrePerMinute,
  litre: UNITS.litrePerMinute,
} as const;

/** Returns the unit of every quantity. Derived quantities follow the selected base units. */
export function resolveUnits(selection: UnitSelection): QuantityUnits {
  const length = UNITS[selection.length];
  const pressure = UNITS[selection.pressure];
  const volume = UNITS[selection.volume];
  const usesPoundForce = selection.pressure === "psi";

  return {
    length,
    pressure,
    volume,
    diameter: UNITS[selection.diameter],
    density: UNITS[selection.density],
    smallVolume: { ...volume, decimals: SMALL_VOLUME_DECIMALS[selection.volume] },
    capacity: divideUnits(volume, length, CAPACITY_DECIMALS[selection.volume]),
    pumpOutput: divideUnits(volume, UNITS.stroke, CAPACITY_DECIMALS[selection.volume]),
    flowRate: FLOW_RATE_UNITS[selection.volume],
    bottleVolume: selection.volume === "barrel" ? UNITS.gallon : UNITS.litre,
    gradient: divideUnits(pressure, length, GRADIENT_DECIMALS[selection.pressure]),
    annularVelocity: divideUnits(length, UNITS.minute, length.decimals),
    jetVelocity: divideUnits(length, UNITS.second, length.decimals),
    migrationRate: divideUnits(length, UNITS.hour, length.decimals),
    area: selection.diameter === "inch" ? UNITS.squareInch : UNITS.squareMillimetre,
    mass: selection.density === "poundPerGallon" ? UNITS.pound : UNITS.kilogram,
    power: usesPoundForce ? UNITS.horsepower : UNITS.kilowatt,
    force: usesPoundForce ? UNITS.poundForce : UNITS.newton,
    yieldPoint: usesPoundForce ? UNITS.poundPerHundredSquareFeet : UNITS.pascal,
    viscosity: UNITS.centipoise,
    nozzleSize: UNITS.thirtySecondInch,
    strokes: UNITS.stroke,
    pumpRate: UNITS.strokePerMinute,
    minutes: UNITS.minute,
    percent: UNITS.percent,
    count: UNITS.count,
    ratio: UNITS.ratio,
  };
}

/** The units in which records of each system are stored and calculated. */
export const SYSTEM_UNITS: Readonly<Record<UnitSystem, QuantityUnits>> = {
  field: resolveUnits(UNIT_PRESETS.field),
  metric: resolveUnits(UNIT_PRESETS.metric),
};

/** Converts `value` from the unit that `sourceSystem` uses for `quantity` to the one that `targetSystem` uses. */
export function convertQuantity(
  value: number,
  quantity: Quantity,
  sourceSystem: UnitSystem,
  targetSystem: UnitSystem,
): number {
  return convertUnit(value, SYSTEM_UNITS[sourceSystem][quantity], SYSTEM_UNITS[targetSystem][quantity]);
}
