import {
  getBopDepth,
  isDeeper,
  roundToStep,
  type DepthRange,
  type KillFluids,
  type QuantityFormatter,
  type WellModel,
} from "@standpipe/engine";
import type { ColorToken } from "@standpipe/ui";
import type { SchematicLabel } from "./schematic-labels";
import type { SchematicFluid } from "./wellbore-shapes";

/** A forecast depth is shown to this many feet or metres. */
const ESTIMATED_DEPTH_STEP = 50;

/** Above a subsea BOP the returns flow in the choke line, and the riser keeps its own mud. */
function splitReturnRange({ topMd, bottomMd }: DepthRange, bopDepth: number, color: ColorToken): SchematicFluid[] {
  return [
    { conduit: "annulus", topMd: Math.max(topMd, bopDepth), bottomMd, color },
    { conduit: "chokeLine", topMd, bottomMd: Math.min(bottomMd, bopDepth), color },
  ];
}

export function listKillFluids(well: WellModel, fluids: KillFluids): SchematicFluid[] {
  const bopDepth = getBopDepth(well);
  const { stringKillMudMd, returnsKillMudMd, riserKillMudMd = bopDepth, gasTopMd, gasBottomMd } = fluids;
  const ranges: SchematicFluid[] = [
    { conduit: "string", topMd: 0, bottomMd: stringKillMudMd, color: "kill-mud" },
    { conduit: "annulus", topMd: riserKillMudMd, bottomMd: bopDepth, color: "kill-mud" },
    ...splitReturnRange({ topMd: returnsKillMudMd, bottomMd: well.mdBit }, bopDepth, "kill-mud"),
    ...splitReturnRange({ topMd: gasTopMd, bottomMd: gasBottomMd }, bopDepth, "influx"),
  ];
  return ranges.filter(({ topMd, bottomMd }) => isDeeper(bottomMd, topMd));
}

export function hasInflux({ gasTopMd, gasBottomMd }: KillFluids): boolean {
  return isDeeper(gasBottomMd, gasTopMd);
}

export function listKillFluidLabels(
  well: WellModel,
  fluids: KillFluids,
  { formatText, convertToDisplay, getUnitSymbol }: QuantityFormatter,
): SchematicLabel[] {
  const { stringKillMudMd, returnsKillMudMd, riserKillMudMd, gasTopMd } = fluids;
  const bopDepth = getBopDepth(well);
  const labels: SchematicLabel[] = [{ md: well.shoeMd, title: "Shoe", detail: formatText(well.shoeMd, "length") }];
  if (bopDepth > 0)
    labels.push({ md: bopDepth, title: "Choke line", detail: `from ${formatText(bopDepth, "length")}` });

  if (isDeeper(stringKillMudMd, 0)) {
    const md = riserKillMudMd ?? (isDeeper(well.mdBit, returnsKillMudMd) ? returnsKillMudMd : stringKillMudMd);
    labels.push({
      md,
      title: "Kill mud",
      color: "primary",
      detail: isDeeper(md, 0) ? formatText(md, "length") : "at surface",
    });
  }
  if (hasInflux(fluids)) {
    const roundedDepth = roundToStep(convertToDisplay(gasTopMd, "length"), ESTIMATED_DEPTH_STEP, "nearest");
    const detail = roundedDepth > 0 ? `about ${roundedDepth} ${getUnitSymbol("length")}` : "at surface";
    labels.push({ md: gasTopMd, title: "Influx top", color: "destructive", detail });
  }
  return labels;
}
