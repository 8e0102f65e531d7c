import { expectPublishedFigures, getPublishedCase } from "../../test/published-cases";
import { calculatePublishedSheet, createPublishedWell } from "../../test/published-wells";
import { calculateSheet, createComponent, createSection, createWell } from "../../test/well-builders";
import { interpolateCurve } from "../curve";
import { calculateBalanceMudWeight, listScheduleCheckpoints } from "../kill-sheet";

function getCommonFigures(sheet) {
  return {
    killMudWeightPpg: sheet.kmw,
    icpPsi: sheet.icp,
    fcpPsi: sheet.fcp,
    surfaceToBitStrokes: sheet.strokesToBit,
    bitToShoeStrokes: sheet.strokesBitToShoe,
    bitToSurfaceStrokes: sheet.segments.bitToSurface.strokes,
  };
}

/** Returns a uniform metric well that has the case's string and annulus volumes. */
function createMetricWell({ mudWeightKgPerL, tvdM, stringVolumeL, annulusVolumeL }) {
  const outerDiameter = 127;
  const deriveSquaredDiameter = (volumeL) => ((volumeL / tvdM) * 1000) / (Math.PI / 4);
  const holeDiameter = Math.sqrt(deriveSquaredDiameter(annulusVolumeL) + outerDiameter ** 2);
  const innerDiameter = Math.sqrt(deriveSquaredDiameter(stringVolumeL));
  return createWell({
    unitSystem: "metric",
    mudWeight: mudWeightKgPerL * 1000,
    mdBit: tvdM,
    tvdBit: tvdM,
    shoeMd: 1000,
    shoeTvd: 1000,
    holeSections: [createSection("openHole", holeDiameter, 0, tvdM)],
    stringComponents: [createComponent("drillPipe", outerDiameter, innerDiameter, tvdM)],
  });
}

describe("published vertical kill sheets", () => {
  test("surface-01: volumes, strokes and the schedule's stroke counts", () => {
    const sheet = calculatePublishedSheet(getPublishedCase("surface-01").inputs);

    expectPublishedFigures("surface-01", {
      ...getCommonFigures(sheet),
      stringVolumeBbl: sheet.segments.surfaceToBit.volume,
      annulusVolumeBbl: sheet.segments.bitToSurface.volume,
      scheduleStrokes: sheet.schedule.map(({ strokes }) => strokes),
    });
  });

  test("surface-02: a schedule that follows a surface line", () => {
    const { inputs } = getPublishedCase("surface-02");

    const sheet = calculatePublishedSheet(inputs);

    // Convention: the source counts from the pump's start. The engine's counter is zeroed after the surface line.
    const counterStrokes = inputs.sampleStrokes.map((strokes) => strokes - sheet.segments.surfaceLine.strokes);
    expectPublishedFigures("surface-02", {
      ...getCommonFigures(sheet),
      samplePressurePsi: counterStrokes.map((strokes) =>
        interpolateCurve(sheet.leadingPressureCurve, strokes / sheet.strokesToBit),
      ),
    });
  });

  test("surface-03: a whole sheet with a leak-off test", () => {
    const sheet = calculatePublishedSheet(getPublishedCase("surface-03").inputs);

    expectPublishedFigures("surface-03", {
      ...getCommonFigures(sheet),
      lotEmwPpg: sheet.lotEmw,
      maaspPsi: sheet.maasp,
      maaspAfterKillPsi: sheet.maaspAfter,
    });
  });

  test("surface-05: an IWCF sheet in bar and litres", () => {
    const { inputs } = getPublishedCase("surface-05");
    const well = createMetricWell(inputs);
    const sidpp = inputs.sidppBar * 100;

    const sheet = calculateSheet(well, {
      sidpp,
      sicp: inputs.sicpBar * 100,
      scrPressure: inputs.scrPressureBar * 100,
      scrSpm: inputs.scrSpm,
      outputPerStroke: inputs.pumpOutputLPerStroke / 1000,
    });

    const pressureAt100Strokes = interpolateCurve(sheet.leadingPressureCurve, 100 / sheet.strokesToBit);
    expectPublishedFigures("surface-05", {
      killMudWeightExactKgPerL: calculateBalanceMudWeight({ ...well, sidpp, tvd: well.tvdBit }) / 1000,
      killMudWeightKgPerL: sheet.kmw / 1000,
      icpBar: sheet.icp / 100,
      fcpBar: sheet.fcp / 100,
      surfaceToBitStrokes: sheet.strokesToBit,
      bitToSurfaceStrokes: sheet.segments.bitToSurface.strokes,
      surfaceToBitMin: sheet.minutesToBit,
      dropPer100StrokesExactBar: (sheet.icp - pressureAt100Strokes) / 100,
    });
  });
});

describe("published tapered and deviated kill sheets", () => {
  test("tapered-01: the pressure at each crossover", () => {
    const { inputs } = getPublishedCase("tapered-01");
    // The case states only ICP and FCP. These readings give both exactly, with a kill mud weight of 16.0 ppg.
    const readings = {
      scrPressurePsi: 1000,
      sidppPsi: inputs.icpPsi - 1000,
      mudWeightPpg: (16 * 1000) / inputs.fcpPsi,
    };

    const sheet = calculatePublishedSheet({ ...inputs, ...readings, tvdFt: 15_000 });

    const { checkpoints } = sheet.scheduleCorrection;
    const sectionBottoms = [...checkpoints, sheet.correctedSchedule.at(-1)];
    expectPublishedFigures("tapered-01", {
      crossoverStrokes: sectionBottoms.map(({ fraction }) => fraction * sheet.strokesToBit),
      crossoverPressurePsi: sectionBottoms.map(({ pressure }) => pressure),
      linearScheduleDeficitPsi: checkpoints[0].pressure - checkpoints[0].straightLinePressure,
    });
  });

  test("deviated-01: the strokes to the kick-off point", () => {
    const { inputs } = getPublishedCase("deviated-01");

    const sheet = calculatePublishedSheet(inputs);

    const kickOff = sheet.scheduleCorrection.checkpoints.find(({ md }) => md === inputs.kopMdFt);
    expectPublishedFigures("deviated-01", {
      ...getCommonFigures(sheet),
      kopStrokes: kickOff.fraction * sheet.strokesToBit,
    });
  });

  test("deviated-02: the pressures at the kick-off point and the end of build", () => {
    const { inputs } = getPublishedCase("deviated-02");
    const sheet = calculatePublishedSheet(inputs);
    const pressures = { sidpp: inputs.sidppPsi, scrPressure: inputs.scrPressurePsi, icp: sheet.icp, fcp: sheet.fcp };

    // The straight line is within 50 psi in this well, so the sheet itself lists no checkpoints.
    const checkpoints = listScheduleCheckpoints(createPublishedWell(inputs), sheet.path.wellVolumes, pressures);

    const [kickOff, endOfBuild] = checkpoints.filter(({ kind }) => kind === "surveyStation");
    expectPublishedFigures("deviated-02", {
      ...getCommonFigures(sheet),
      kopStrokes: kickOff.fraction * sheet.strokesToBit,
      eobStrokes: endOfBuild.fraction * sheet.strokesToBit,
      kopPressurePsi: kickOff.pressure,
      eobPressurePsi: endOfBuild.pressure,
    });
  });
});
