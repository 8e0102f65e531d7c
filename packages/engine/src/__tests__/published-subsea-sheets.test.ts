import { expectPublishedFigures, getPublishedCase } from "../../test/published-cases";
import { calculatePublishedSheet, createPublishedWell } from "../../test/published-wells";
import { calculateKillMudFriction, calculateRiserMargin } from "../kill-sheet";
import { roundToStep } from "../units";

/**
 * Convention: the sources state the pressure that a disconnect loses. The engine gives the riser margin, which is
 * that pressure as a density over the hole below the seabed.
 */
function convertMarginToPressures(riserMargin, { mudWeightPpg, tvdFt, airGapFt, waterDepthFt }) {
  const disconnectPressureLossPsi = riserMargin * 0.052 * (tvdFt - airGapFt - waterDepthFt);
  return { disconnectPressureLossPsi, disconnectedBhpPsi: mudWeightPpg * 0.052 * tvdFt - disconnectPressureLossPsi };
}

describe("published subsea kill sheets", () => {
  test("subsea-01: the choke line, the adjusted MAASP and the riser margin", () => {
    const { inputs } = getPublishedCase("subsea-01");

    const sheet = calculatePublishedSheet(inputs);

    expectPublishedFigures("subsea-01", {
      ...convertMarginToPressures(sheet.riserMargin, inputs),
      killMudWeightPpg: sheet.kmw,
      chokeLineVolumeBbl: sheet.segments.chokeLine.volume,
      chokeLineStrokes: sheet.segments.chokeLine.strokes,
      maaspPsi: sheet.maasp,
      dynamicMaaspPsi: sheet.adjustedMaasp,
      dynamicCasingPressurePsi: sheet.killRateCasingPressure,
      // Convention: the source adds the margin to the mud weight, and rounds the sum up to 0.1 ppg.
      mudWeightWithRiserMarginPpg: roundToStep(inputs.mudWeightPpg + sheet.riserMargin, 0.1, "up"),
    });
  });

  test("subsea-02: ICP, the casing pressure at kill rate and the riser margin", () => {
    const { inputs } = getPublishedCase("subsea-02");

    const sheet = calculatePublishedSheet(inputs);

    expectPublishedFigures("subsea-02", {
      ...convertMarginToPressures(sheet.riserMargin, inputs),
      icpPsi: sheet.icp,
      dynamicCasingPressurePsi: sheet.killRateCasingPressure,
      riserMarginPpg: sheet.riserMargin,
    });
  });

  test("choke-line-01: the casing pressure at kill rate", () => {
    const sheet = calculatePublishedSheet(getPublishedCase("choke-line-01").inputs);

    expectPublishedFigures("choke-line-01", { dynamicCasingPressurePsi: sheet.killRateCasingPressure });
  });

  test("choke-line-03: choke line friction with kill mud", () => {
    const { chokeLineFrictionPsi, mudWeightPpg, killMudWeightPpg } = getPublishedCase("choke-line-03").inputs;

    const friction = calculateKillMudFriction({
      friction: chokeLineFrictionPsi,
      mudWeight: mudWeightPpg,
      kmw: killMudWeightPpg,
    });

    expectPublishedFigures("choke-line-03", { killMudChokeLineFrictionPsi: friction });
  });

  test("riser-01: the pressure that a disconnect loses", () => {
    const { inputs } = getPublishedCase("riser-01");

    const riserMargin = calculateRiserMargin(createPublishedWell(inputs), inputs.seawaterGradientPsiPerFt / 0.052);

    expectPublishedFigures("riser-01", convertMarginToPressures(riserMargin, inputs));
  });
});
