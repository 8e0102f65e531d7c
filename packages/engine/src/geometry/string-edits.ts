import type { StringComponent, StringComponentKind, WellModel } from "../well-model";
import { getStringLength, isDeeper, isSameDepth } from "./depths";

/** The usual order of the kinds, from the bit upward. */
const KIND_ORDER: readonly StringComponentKind[] = ["bha", "collar", "hwdp", "drillPipe"];

function belongsAbove(component: StringComponent, reference: StringComponent): boolean {
  if (component.kind === "drillPipe" && reference.kind === "drillPipe")
    return component.outerDiameter > reference.outerDiameter;
  return KIND_ORDER.indexOf(component.kind) > KIND_ORDER.indexOf(reference.kind);
}

/** Inserts `component` at the usual index for its kind, with larger drill pipe above smaller. */
export function addStringComponent<Well extends WellModel>(well: Well, component: StringComponent): Well {
  const stringComponents = [...well.stringComponents];
  const upperIndex = stringComponents.findIndex((existing) => belongsAbove(existing, component));
  stringComponents.splice(upperIndex === -1 ? stringComponents.length : upperIndex, 0, component);
  return { ...well, stringComponents };
}

export function removeStringComponent<Well extends WellModel>(well: Well, componentIndex: number): Well {
  return { ...well, stringComponents: well.stringComponents.filter((_, index) => index !== componentIndex) };
}

/** Replaces the component at `sourceIndex` with `component` at `targetIndex`. Indices count from the bit. */
export function replaceStringComponent<Well extends WellModel>(
  well: Well,
  component: StringComponent,
  sourceIndex: number,
  targetIndex: number,
): Well {
  const stringComponents = [...removeStringComponent(well, sourceIndex).stringComponents];
  stringComponents.splice(targetIndex, 0, component);
  return { ...well, stringComponents };
}

/**
 * Changes the top pipe's length so that the string ends at bit depth. Returns undefined if that would leave no top
 * pipe, or if the top component is collars or a BHA, whose length does not follow depth.
 */
export function fitTopPipe<Well extends WellModel>(well: Well): Well | undefined {
  const stringLength = getStringLength(well);
  if (isSameDepth(stringLength, well.mdBit)) return well;

  const topPipe = well.stringComponents.at(-1);
  if (topPipe?.kind !== "drillPipe" && topPipe?.kind !== "hwdp") return undefined;
  const length = well.mdBit - (stringLength - topPipe.length);
  if (!isDeeper(length, 0)) return undefined;
  return { ...well, stringComponents: [...well.stringComponents.slice(0, -1), { ...topPipe, length }] };
}

/** Returns what the well already implies about its next component: the length that remains to bit depth. */
export function suggestStringComponent(well: WellModel): Partial<StringComponent> {
  const remainingLength = well.mdBit - getStringLength(well);
  const missingKind = (["drillPipe", "collar", "hwdp"] as const).find((kind) =>
    well.stringComponents.every((component) => component.kind !== kind),
  );
  return { kind: missingKind ?? "bha", length: isDeeper(remainingLength, 0) ? remainingLength : undefined };
}
