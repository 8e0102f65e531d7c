import {
  calculateLag,
  combinePumps,
  type PathSegment,
  type UnitSystem,
  type Washout,
  type WellVolumes,
} from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure, type Formula } from "../../presentation/figures/figure";
import { createPumpingFigures, type PumpingFigures } from "../../presentation/figures/volume-figures";
import { createPumpFigures, type PumpFigures, type PumpLineup } from "../circulation";
import type { WellVolumeFigures } from "./volumes-figures";

export function createWashoutFigure(washout: Washout, washoutPct: number | undefined, unitSystem: UnitSystem): Figure {
  const { createInput, createResult } = createFigureFactory(unitSystem);
  const gaugeVolume = createResult({
    label: "Gauge open hole volume",
    quantity: "volume",
    value: washout.gaugeHoleVolume,
  });
  return createResult({
    label: "Washout volume",
    quantity: "volume",
    value: washoutPct === undefined ? undefined : washout.washoutVolume,
    formula: createFormula`${gaugeVolume} × ${createInput("Extra hole volume", "percent", washoutPct)} ÷ 100`,
  });
}

/** Writes `volumeFormula` out in the formula of the strokes, so that each option that affects them is seen. */
function createSegmentFigures(
  label: string,
  volumeFormula: Formula,
  segment: PathSegment | undefined,
  pump: PumpFigures,
): PumpingFigures {
  const { createResult } = createFigureFactory(pump.output.unitSystem);
  const volume = createResult({
    label: `${label} volume`,
    quantity: "volume",
    value: segment?.volume,
    formula: volumeFormula,
  });
  const figures = createPumpingFigures(label, volume, segment, pump);
  const dividend = volumeFormula.length === 1 ? volumeFormula : createFormula`(${volumeFormula})`;
  return { ...figures, strokes: { ...figures.strokes, formula: createFormula`${dividend} ÷ ${pump.output}` } };
}

/** Returns surface to bit, bottoms-up and total circulation. */
export function createLagFigures(
  volumes: WellVolumes,
  { string, annulus }: WellVolumeFigures,
  lineup: PumpLineup,
  washoutPct: number | undefined,
): PumpingFigures[] {
  const { unitSystem } = string;
  const pump = createPumpFigures(lineup, unitSystem);
  const { flowRate, boosterFlowRate } = pump;
  const booster = boosterFlowRate && combinePumps(lineup.riser);
  const lag = calculateLag(volumes, { unitSystem, pumps: lineup.string, booster, washoutPct });

  let lagVolume: Formula = [annulus];
  if (washoutPct !== undefined)
    lagVolume = createFormula`${lagVolume} + ${createWashoutFigure(lag, washoutPct, unitSystem)}`;
  if (boosterFlowRate) {
    const { createResult } = createFigureFactory(unitSystem);
    const riser = createResult({ label: "Riser volume", quantity: "volume", value: lag.riserVolume });
    lagVolume = createFormula`${lagVolume} − ${riser} × ${boosterFlowRate} ÷ (${flowRate} + ${boosterFlowRate})`;
  }
  return [
    createSegmentFigures("Surface to bit", [string], lag.surfaceToBit, pump),
    createSegmentFigures("Bottoms-up", lagVolume, lag.bottomsUp, pump),
    createSegmentFigures("Total circulation", createFormula`${string} + ${lagVolume}`, lag.total, pump),
  ];
}
