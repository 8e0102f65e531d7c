import type { HoleSection, HoleSectionKind, StringComponent, WellModel } from "../well-model";
import { isDeeper, type DepthRange } from "./depths";

export interface HoleSpan extends DepthRange {
  /** The section that forms the wall, or undefined in a gap. */
  readonly section: HoleSection | undefined;
}

export interface StringSpan extends DepthRange {
  readonly component: StringComponent;
}

const WALL_PRECEDENCE: Readonly<Record<HoleSectionKind, number>> = { riser: 0, casing: 1, liner: 1, openHole: 2 };

/**
 * Splits the hole at every section boundary, from the rig floor down. Where sections overlap, the riser forms the
 * wall, then the smallest cased ID, then open hole.
 */
export function createHoleProfile({ holeSections }: WellModel): HoleSpan[] {
  const sectionsByPrecedence = [...holeSections].sort(
    (first, second) =>
      WALL_PRECEDENCE[first.kind] - WALL_PRECEDENCE[second.kind] || first.innerDiameter - second.innerDiameter,
  );
  const boundaries = holeSections
    .flatMap(({ topMd, bottomMd }) => [topMd, bottomMd])
    .sort((first, second) => first - second);

  const spans: HoleSpan[] = [];
  let topMd = 0;
  for (const bottomMd of boundaries) {
    if (!isDeeper(bottomMd, topMd)) continue;
    const middleMd = (topMd + bottomMd) / 2;
    const section = sectionsByPrecedence.find(
      (candidate) => candidate.topMd <= middleMd && middleMd < candidate.bottomMd,
    );
    spans.push({ topMd, bottomMd, section });
    topMd = bottomMd;
  }
  return spans;
}

/** Returns the depths of each component from the rig floor down. The string hangs from the rig floor. */
export function createStringProfile({ stringComponents }: WellModel): StringSpan[] {
  const spans: StringSpan[] = [];
  let topMd = 0;
  for (const component of [...stringComponents].reverse()) {
    spans.push({ topMd, bottomMd: topMd + component.length, component });
    topMd += component.length;
  }
  return spans;
}
