import { interpolateCurve, invertCurve, type Curve, type CurvePoint } from "../curve";
import { createTvdCurve, getBopDepth, isDeeper, type VolumeInterval } from "../geometry";
import type { KillPath } from "../kill-sheet";
import type { WellModel } from "../well-model";

/** A part of the flow path. Both curves are functions of the volume from its inlet, and have the same `x` values. */
interface Conduit {
  readonly volume: number;
  readonly mdCurve: Curve;
  readonly tvdCurve: Curve;
}

export interface FlowPath {
  /** From the rig floor to the bit. */
  readonly string: Conduit;
  /** From the bit to the choke. On a subsea well, an MD above the BOP is the same level in the choke line. */
  readonly returns: Conduit;
}

export interface KillMudBoundaries {
  /** Kill mud fills the string from the rig floor to this depth. */
  readonly stringKillMudMd: number;
  /** Kill mud fills the returns from this depth to the bit. */
  readonly returnsKillMudMd: number;
}

/** `intervals` are in the order of flow, and each ends at its `outlet` depth. */
function createConduit(
  well: WellModel,
  inletMd: number,
  intervals: readonly VolumeInterval[],
  outlet: "topMd" | "bottomMd",
): Conduit {
  const intervalCurve: CurvePoint[] = [{ x: 0, y: inletMd }];
  let volume = 0;
  for (const interval of intervals) {
    volume += interval.volume;
    intervalCurve.push({ x: volume, y: interval[outlet] });
  }

  const trajectory = createTvdCurve(well);
  const volumeByMd = [...invertCurve(intervalCurve)].sort((first, second) => first.x - second.x);
  const topMd = volumeByMd[0]?.x ?? 0;
  const trajectoryPoints = trajectory
    .filter(({ x: md }) => isDeeper(md, topMd) && isDeeper(well.mdBit, md))
    .map(({ x: md }) => ({ x: interpolateCurve(volumeByMd, md), y: md }));
  const mdCurve = [...intervalCurve, ...trajectoryPoints].sort((first, second) => first.x - second.x);
  return { volume, mdCurve, tvdCurve: mdCurve.map(({ x, y: md }) => ({ x, y: interpolateCurve(trajectory, md) })) };
}

function appendChokeLine({ volume, mdCurve, tvdCurve }: Conduit, chokeLineVolume: number): Conduit {
  const choke = { x: volume + chokeLineVolume, y: 0 };
  return { volume: choke.x, mdCurve: [...mdCurve, choke], tvdCurve: [...tvdCurve, choke] };
}

export function createFlowPath(well: WellModel, path: KillPath, chokeLineVolume: number): FlowPath {
  const annulus = createConduit(well, well.mdBit, [...path.returnIntervals].reverse(), "topMd");
  return {
    string: createConduit(well, 0, path.wellVolumes.stringIntervals, "bottomMd"),
    returns: getBopDepth(well) > 0 ? appendChokeLine(annulus, chokeLineVolume) : annulus,
  };
}

/** `killMudVolume` is the volume that has entered the string. */
export function locateKillMud({ string, returns }: FlowPath, killMudVolume: number): KillMudBoundaries {
  return {
    stringKillMudMd: interpolateCurve(string.mdCurve, killMudVolume),
    returnsKillMudMd: interpolateCurve(returns.mdCurve, killMudVolume - string.volume),
  };
}
