import type { Quantity } from "@standpipe/engine";
import { createFigureFactory, type Figure } from "../figures/figure";
import type { SheetData } from "./sheet-data";

export const SHEET_INPUTS = {
  sidpp: { label: "SIDPP", quantity: "pressure" },
  sicp: { label: "SICP", quantity: "pressure" },
  pitGain: { label: "Pit gain", quantity: "volume" },
  mudWeight: { label: "Mud weight", quantity: "density" },
  mdBit: { label: "Bit MD", quantity: "length" },
  tvdBit: { label: "Bit TVD", quantity: "length" },
  shoeMd: { label: "Shoe MD", quantity: "length" },
  shoeTvd: { label: "Shoe TVD", quantity: "length" },
  lotEmw: { label: "LOT/FIT", quantity: "density" },
  scrPressure: { label: "Slow rate pressure", quantity: "pressure" },
  scrSpm: { label: "Slow rate", quantity: "pumpRate" },
  outputPerStroke: { label: "Pump output", quantity: "pumpOutput" },
  chokeLineFriction: { label: "Choke line friction", quantity: "pressure" },
  chokeLineId: { label: "Choke line ID", quantity: "diameter" },
  chokeLineLength: { label: "Choke line length", quantity: "length" },
  waterDepth: { label: "Water depth", quantity: "length" },
  airGap: { label: "Air gap", quantity: "length" },
  surfaceLineVolume: { label: "Surface line volume", quantity: "volume" },
  activePitVolume: { label: "Active pit volume", quantity: "volume" },
} as const satisfies Record<string, { label: string; quantity: Quantity }>;

type SheetInputName = keyof typeof SHEET_INPUTS;
export type InputFigures = Readonly<Record<SheetInputName, Figure>>;

const SHEET_INPUT_NAMES = Object.keys(SHEET_INPUTS) as SheetInputName[];
const SUBSEA_INPUT_NAMES: readonly SheetInputName[] = [
  "chokeLineFriction",
  "chokeLineId",
  "chokeLineLength",
  "waterDepth",
  "airGap",
];

export function createInputFigures({ well, input }: SheetData): InputFigures {
  const { createInput } = createFigureFactory(well.unitSystem);
  const values = { ...well, ...input };
  const figures = Object.fromEntries(
    SHEET_INPUT_NAMES.map((name) => [
      name,
      createInput(SHEET_INPUTS[name].label, SHEET_INPUTS[name].quantity, values[name]),
    ]),
  ) as InputFigures;
  // The leak-off density is a limit, so a conversion must not raise it.
  return { ...figures, lotEmw: { ...figures.lotEmw, rounding: "down" } };
}

/** Returns the inputs that apply to the well's BOP type. */
export function listInputFigures({ well }: SheetData, inputs: InputFigures): Figure[] {
  return SHEET_INPUT_NAMES.filter((name) => well.bopType === "subsea" || !SUBSEA_INPUT_NAMES.includes(name)).map(
    (name) => inputs[name],
  );
}
