import { INPUT_RANGES, type InputRange } from "../input";
import { divideUnits, UNITS, type Unit } from "../units";

export type ConverterCategory = "length" | "volume" | "density" | "pressure" | "flow" | "capacity";

export interface ConverterUnit extends Unit {
  readonly name: string;
  /** What a rig measures in this unit. It decides whether the mark in "8.681" can be a thousands separator. */
  readonly usualRange: InputRange;
}

function scaleUnit(symbol: string, factor: number, { siFactor }: Unit): Unit {
  return { symbol, siFactor: factor * siFactor, decimals: 0 };
}

const STANDARD_GRAVITY = UNITS.poundForce.siFactor / UNITS.pound.siFactor;
const CENTIMETRE = scaleUnit("cm", 10, UNITS.millimetre);
const CUBIC_FOOT = scaleUnit("ft³", UNITS.foot.siFactor ** 3, UNITS.cubicMetre);

/** Returns the density whose column exerts one `pressure` unit over `lengthCount` times the `length` unit. */
function createGradientUnit(symbol: string, pressure: Unit, length: Unit, lengthCount = 1): Unit {
  return scaleUnit(symbol, 1 / (STANDARD_GRAVITY * lengthCount), divideUnits(pressure, length, 0));
}

function listUnits(usualRange: InputRange, unitsByName: Readonly<Record<string, Unit>>): ConverterUnit[] {
  return Object.entries(unitsByName).map(([name, unit]) => ({ ...unit, name, usualRange }));
}

const FLOW_RANGE: InputRange = { quantity: "flowRate", minimum: 0, maximum: 3000 };
const CAPACITY_RANGE: InputRange = { quantity: "capacity", minimum: 0, maximum: 1.5 };

/** Each category includes every unit in which the app can show that quantity. Symbols are unique. */
export const CONVERTER_UNITS: Readonly<Record<ConverterCategory, readonly ConverterUnit[]>> = {
  length: [
    ...listUnits(INPUT_RANGES.length, { Feet: UNITS.foot, Metres: UNITS.metre }),
    ...listUnits(INPUT_RANGES.holeDiameter, {
      Inches: UNITS.inch,
      Millimetres: UNITS.millimetre,
      Centimetres: CENTIMETRE,
      "32nds of an inch": { ...UNITS.thirtySecondInch, symbol: "32nds" },
    }),
  ],
  volume: listUnits(INPUT_RANGES.volume, {
    Barrels: UNITS.barrel,
    "Cubic metres": UNITS.cubicMetre,
    Litres: UNITS.litre,
    "US gallons": { ...UNITS.gallon, symbol: "US gal" },
    "Imperial gallons": scaleUnit("imp gal", 4.54609, UNITS.litre),
    "Cubic feet": CUBIC_FOOT,
  }),
  density: listUnits(INPUT_RANGES.mudWeight, {
    "Pounds per gallon": UNITS.poundPerGallon,
    "Kilograms per cubic metre": UNITS.kilogramPerCubicMetre,
    "Specific gravity": UNITS.specificGravity,
    "Pounds per cubic foot": divideUnits(UNITS.pound, CUBIC_FOOT, 0),
    "Pounds per barrel": divideUnits(UNITS.pound, UNITS.barrel, 0),
    "Gradient per foot": createGradientUnit("psi/ft", UNITS.psi, UNITS.foot),
    "Gradient per 1000 feet": createGradientUnit("pptf", UNITS.psi, UNITS.foot, 1000),
    "Gradient per metre": createGradientUnit("kPa/m", UNITS.kilopascal, UNITS.metre),
    "Gradient per 10 metres": createGradientUnit("bar/10m", UNITS.bar, UNITS.metre, 10),
  }),
  pressure: listUnits(INPUT_RANGES.pressure, {
    "Pounds per square inch": UNITS.psi,
    Kilopascals: UNITS.kilopascal,
    Bar: UNITS.bar,
    Megapascals: scaleUnit("MPa", 1000, UNITS.kilopascal),
    "Kilograms per square cm": scaleUnit("kgf/cm²", STANDARD_GRAVITY / CENTIMETRE.siFactor ** 2, UNITS.pascal),
    Atmospheres: scaleUnit("atm", 101_325, UNITS.pascal),
  }),
  flow: listUnits(FLOW_RANGE, {
    "US gallons per minute": UNITS.gallonPerMinute,
    "Litres per minute": UNITS.litrePerMinute,
    "Cubic metres per minute": UNITS.cubicMetrePerMinute,
    "Barrels per minute": divideUnits(UNITS.barrel, UNITS.minute, 0),
    "Litres per second": divideUnits(UNITS.litre, UNITS.second, 0),
    "Barrels per hour": divideUnits(UNITS.barrel, UNITS.hour, 0),
    "Cubic metres per hour": divideUnits(UNITS.cubicMetre, UNITS.hour, 0),
  }),
  capacity: listUnits(CAPACITY_RANGE, {
    "Barrels per foot": divideUnits(UNITS.barrel, UNITS.foot, 0),
    "Litres per metre": divideUnits(UNITS.litre, UNITS.metre, 0),
    "Cubic metres per metre": divideUnits(UNITS.cubicMetre, UNITS.metre, 0),
    "Barrels per metre": divideUnits(UNITS.barrel, UNITS.metre, 0),
    "US gallons per foot": divideUnits(UNITS.gallon, UNITS.foot, 0),
    "Cubic feet per foot": divideUnits(CUBIC_FOOT, UNITS.foot, 0),
    "Litres per foot": divideUnits(UNITS.litre, UNITS.foot, 0),
    "Cubic metres per foot": divideUnits(UNITS.cubicMetre, UNITS.foot, 0),
  }),
};
