import {
  CONVERTER_UNITS,
  SYSTEM_UNITS,
  type ConverterCategory,
  type ConverterUnit,
  type QuantityUnits,
} from "@standpipe/engine";

export const CATEGORY_LABELS: Readonly<Record<ConverterCategory, string>> = {
  length: "Length",
  volume: "Volume",
  density: "Density",
  pressure: "Pressure",
  flow: "Flow",
  capacity: "Capacity",
};

/** Two different units of one category. */
export interface Conversion {
  readonly category: ConverterCategory;
  readonly sourceUnit: ConverterUnit;
  readonly targetUnit: ConverterUnit;
}

function getConverterUnit(category: ConverterCategory, symbol: string): ConverterUnit {
  const unit = CONVERTER_UNITS[category].find((candidate) => candidate.symbol === symbol);
  if (!unit) throw new Error(`symbol must name a ${category} unit, received ${symbol}`);
  return unit;
}

/** Starts from the user's own unit, and converts to the metric unit from a field unit, or else to the field unit. */
export function createConversion(category: ConverterCategory, displayUnits: QuantityUnits): Conversion {
  const quantity = category === "flow" ? "flowRate" : category;
  const sourceSymbol = displayUnits[quantity].symbol;
  const targetSystem = sourceSymbol === SYSTEM_UNITS.field[quantity].symbol ? "metric" : "field";
  return {
    category,
    sourceUnit: getConverterUnit(category, sourceSymbol),
    targetUnit: getConverterUnit(category, SYSTEM_UNITS[targetSystem][quantity].symbol),
  };
}

export function swapUnits({ category, sourceUnit, targetUnit }: Conversion): Conversion {
  return { category, sourceUnit: targetUnit, targetUnit: sourceUnit };
}

/** Selecting the unit of the other side swaps the two. */
export function selectUnit(conversion: Conversion, side: "sourceUnit" | "targetUnit", symbol: string): Conversion {
  const newConversion = { ...conversion, [side]: getConverterUnit(conversion.category, symbol) };
  return newConversion.sourceUnit === newConversion.targetUnit ? swapUnits(conversion) : newConversion;
}
