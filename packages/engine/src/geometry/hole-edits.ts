import { interpolateCurve } from "../curve";
import type { HoleSection, WellModel } from "../well-model";
import { isLargerDiameter } from "./clearance";
import {
  extendsBelowRathole,
  findShoeSection,
  getBopDepth,
  getHoleDepth,
  getSeabedDepth,
  isCasedSection,
  isDeeper,
  isSameDepth,
  type DepthRange,
} from "./depths";
import { addSurveyStations, needsSurveyStation } from "./survey-edits";
import { createTvdCurve } from "./trajectory";

/** Moves the top of `section` to `newMd` if it is at `oldMd` and the section keeps a length. */
function moveSectionTop(section: HoleSection, oldMd: number, newMd: number): HoleSection {
  return isSameDepth(section.topMd, oldMd) && isDeeper(section.bottomMd, newMd)
    ? { ...section, topMd: newMd }
    : section;
}

function moveOpenHoleTop(sections: readonly HoleSection[], oldShoeMd: number, newShoeMd: number): HoleSection[] {
  return sections.map((section) =>
    section.kind === "openHole" ? moveSectionTop(section, oldShoeMd, newShoeMd) : section,
  );
}

/** Sets `sections` in order of depth. If `editedSection` is cased and moves the shoe, the open hole's top follows. */
function setHoleSections<Well extends WellModel>(
  well: Well,
  sections: readonly HoleSection[],
  editedSection: HoleSection,
): Well {
  const oldShoe = findShoeSection(well);
  const newShoe = findShoeSection({ ...well, holeSections: sections });
  const holeSections =
    oldShoe && newShoe && isCasedSection(editedSection)
      ? moveOpenHoleTop(sections, oldShoe.bottomMd, newShoe.bottomMd)
      : [...sections];
  holeSections.sort((first, second) => first.topMd - second.topMd || first.bottomMd - second.bottomMd);
  return { ...well, holeSections };
}

export function addHoleSection<Well extends WellModel>(well: Well, section: HoleSection): Well {
  return setHoleSections(well, [...well.holeSections, section], section);
}

export function replaceHoleSection<Well extends WellModel>(
  well: Well,
  section: HoleSection,
  sectionIndex: number,
): Well {
  return setHoleSections(
    well,
    well.holeSections.map((existing, index) => (index === sectionIndex ? section : existing)),
    section,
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

/**
 * Moves the well's shoe, and the open hole's top with it, to the deepest casing or liner's bottom. An old shoe on which
 * the trajectory depends becomes a survey station. Returns undefined if the new shoe would be below the bit.
 */
export function fitShoeToCasing<Well extends WellModel>(well: Well): Well | undefined {
  const section = findShoeSection(well);
  if (!section || isDeeper(section.bottomMd, well.mdBit)) return undefined;
  const oldShoe = { md: well.shoeMd, tvd: well.shoeTvd };
  const fittedWell = {
    ...well,
    shoeMd: section.bottomMd,
    shoeTvd: interpolateCurve(createTvdCurve(well), section.bottomMd),
    holeSections: moveOpenHoleTop(well.holeSections, well.shoeMd, section.bottomMd),
  };
  return needsSurveyStation(fittedWell, oldShoe) ? addSurveyStations(fittedWell, [oldShoe]) : fittedWell;
}

/**
 * Returns whether the size of `openHole` ends at its bottom: a narrower casing or liner is set there, or the well's
 * shoe is, and its casing is not entered yet.
 */
export function isCasedOff(well: WellModel, openHole: HoleSection): boolean {
  const shoeSection = findShoeSection(well);
  if (shoeSection && !extendsBelowRathole(openHole, shoeSection.bottomMd, well.unitSystem))
    return isLargerDiameter(openHole.innerDiameter, shoeSection.innerDiameter);
  return !extendsBelowRathole(openHole, well.shoeMd, well.unitSystem);
}

/**
 * Returns the section to extend over `range`, which no section covers: the one below it, or else open hole above
 * it. Only casing is extended up to the BOP. Casing is never extended downward, because that would move its shoe.
 */
export function findExtensibleSection(well: WellModel, range: DepthRange): HoleSection | undefined {
  const startsBelowBop = isDeeper(range.topMd, getBopDepth(well));
  const lowerSection = well.holeSections.find(
    ({ kind, topMd }) => isSameDepth(topMd, range.bottomMd) && (kind === "casing" || startsBelowBop),
  );
  // What looks like a rathole can be the start of an underreamed hole.
  const isBelowShoe = isDeeper(range.topMd, Math.max(well.shoeMd, findShoeSection(well)?.bottomMd ?? 0));
  const upperOpenHole = well.holeSections.find(
    (section) =>
      section.kind === "openHole" &&
      isSameDepth(section.bottomMd, range.topMd) &&
      (isBelowShoe || !isCasedOff(well, section)),
  );
  return lowerSection ?? upperOpenHole;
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
  const shoeSection = findShoeSection(well);
  if (shoeSection && isDeeper(well.shoeMd, shoeSection.bottomMd))
    return { kind: "liner", topMd: shoeSection.bottomMd, bottomMd: well.shoeMd };

  const topMd = getHoleDepth(well);
  if (isDeeper(well.shoeMd, topMd)) return { kind: "casing", topMd, bottomMd: well.shoeMd };
  return { kind: "openHole", topMd, bottomMd: isDeeper(well.mdBit, topMd) ? well.mdBit : undefined };
}
