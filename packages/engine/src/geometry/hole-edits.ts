import { interpolateCurve } from "../curve";
import type { HoleSection, WellModel } from "../well-model";
import { findShoeSection, getHoleDepth, getSeabedDepth, isDeeper, isSameDepth, type DepthRange } from "./depths";
import { createTvdCurve } from "./trajectory";

/** Moves the top of `section` to `newMd` if it is at `oldMd` and the section keeps a length. */
function moveSectionTop(section: HoleSection, oldMd: number, newMd: number): HoleSection {
  return isSameDepth(section.topMd, oldMd) && isDeeper(section.bottomMd, newMd)
    ? { ...section, topMd: newMd }
    : section;
}

/** Sets the sections in order of depth. If the deepest casing shoe moves, the open hole's top follows it. */
function setHoleSections<Well extends WellModel>(well: Well, sections: readonly HoleSection[]): Well {
  const oldShoe = findShoeSection(well);
  const newShoe = findShoeSection({ ...well, holeSections: sections });
  const holeSections = sections
    .map((section) =>
      section.kind === "openHole" && oldShoe && newShoe
        ? moveSectionTop(section, oldShoe.bottomMd, newShoe.bottomMd)
        : section,
    )
    .sort((first, second) => first.topMd - second.topMd || first.bottomMd - second.bottomMd);
  return { ...well, holeSections };
}

export function addHoleSection<Well extends WellModel>(well: Well, section: HoleSection): Well {
  return setHoleSections(well, [...well.holeSections, section]);
}

export function replaceHoleSection<Well extends WellModel>(
  well: Well,
  section: HoleSection,
  sectionIndex: number,
): Well {
  return setHoleSections(
    well,
    well.holeSections.map((existing, index) => (index === sectionIndex ? section : existing)),
  );
}

export function removeHoleSection<Well extends WellModel>(well: Well, sectionIndex: number): Well {
  return { ...well, holeSections: well.holeSections.filter((_, index) => index !== sectionIndex) };
}

/** Changes the depths of `section`, which is an element of `well.holeSections`. */
export function resizeHoleSection<Well extends WellModel>(
  well: Well,
  section: HoleSection,
  depths: Partial<DepthRange>,
): Well {
  return replaceHoleSection(well, { ...section, ...depths }, well.holeSections.indexOf(section));
}

/** Moves the deepest casing or liner's bottom to the well's shoe. Returns undefined if the shoe is above its top. */
export function fitCasingToShoe<Well extends WellModel>(well: Well): Well | undefined {
  const section = findShoeSection(well);
  if (!section || !isDeeper(well.shoeMd, section.topMd)) return undefined;
  return resizeHoleSection(well, section, { bottomMd: well.shoeMd });
}

/** Moves the well's shoe to the deepest casing or liner's bottom. Returns undefined if that is below the bit. */
export function fitShoeToCasing<Well extends WellModel>(well: Well): Well | undefined {
  const section = findShoeSection(well);
  if (!section || isDeeper(section.bottomMd, well.mdBit)) return undefined;
  return { ...well, shoeMd: section.bottomMd, shoeTvd: interpolateCurve(createTvdCurve(well), section.bottomMd) };
}

/**
 * Returns the section to extend over `range`, which no section covers: the one below it, or else open hole above
 * it. Casing is never extended downward, because that would move its shoe.
 */
export function findExtensibleSection({ holeSections }: WellModel, range: DepthRange): HoleSection | undefined {
  return (
    holeSections.find(
      ({ kind, topMd }) => isSameDepth(topMd, range.bottomMd) && (kind === "casing" || range.topMd > 0),
    ) ?? holeSections.find(({ kind, bottomMd }) => kind === "openHole" && isSameDepth(bottomMd, range.topMd))
  );
}

/** Derives the riser section from the BOP type, air gap, water depth and riser ID. Casing hung at the BOP follows. */
export function synchronizeRiser<Well extends WellModel>(well: Well): Well {
  const oldBopDepth = well.holeSections.find(({ kind }) => kind === "riser")?.bottomMd ?? 0;
  const riser: HoleSection | undefined =
    well.bopType === "subsea" && well.riserId !== undefined
      ? { kind: "riser", innerDiameter: well.riserId, topMd: 0, bottomMd: getSeabedDepth(well) }
      : undefined;
  const lowerSections = well.holeSections
    .filter(({ kind }) => kind !== "riser")
    .map((section) => moveSectionTop(section, oldBopDepth, riser?.bottomMd ?? 0));
  return { ...well, holeSections: riser ? [riser, ...lowerSections] : lowerSections };
}

/** Returns what the well already implies about its next section: casing down to the shoe, then open hole to the bit. */
export function suggestHoleSection(well: WellModel): Partial<HoleSection> {
  const topMd = getHoleDepth(well);
  if (isDeeper(well.shoeMd, topMd))
    return { kind: findShoeSection(well) ? "liner" : "casing", topMd, bottomMd: well.shoeMd };
  return { kind: "openHole", topMd, bottomMd: isDeeper(well.mdBit, topMd) ? well.mdBit : undefined };
}
