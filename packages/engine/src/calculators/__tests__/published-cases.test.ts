import { expectPublishedFigures, getPublishedCase } from "../../../test/published-cases";
import {
  calculateAnnularCapacity,
  calculateBullheadLimit,
  calculateControlFluidPressure,
  calculateEquivalentDensity,
  calculateFitPressure,
  calculateFixedVolumeWeightUp,
  calculateGradientDensity,
  calculateHydrostaticPressure,
  calculateKickTolerance,
  calculateMaasp,
  calculateMaximumKickIntensity,
  calculateMigrationHeight,
  calculateMigrationRate,
  calculatePipeLength,
  calculatePulledLength,
  calculatePumpPressureAtRate,
  calculateSackCount,
  calculateSlugPitGain,
  calculateSlugVolume,
  calculateTripPressureDrop,
  calculateTubingVolume,
  calculateUsableVolume,
  calculateVolumetricStepVolume,
  calculateWeightUp,
  calculateWetDisplacement,
  createOpenHole,
  listLubricationSteps,
} from "../..";

const unitSystem = "field";

test.each(["kick-tolerance-01", "kick-tolerance-02"])("reproduces the kick tolerance of %s", (caseId) => {
  const { inputs } = getPublishedCase(caseId);
  const [bhaSection, pipeSection = bhaSection] = inputs.annulusSections;
  const depths = { shoeTvd: inputs.shoeTvdFt, tvdBit: inputs.tvdFt };
  const input = {
    ...depths,
    unitSystem,
    mudWeight: inputs.mudWeightPpg,
    lotEmw: inputs.lotEmwPpg,
    influxGradient: inputs.influxGradientPsiPerFt,
    openHole: createOpenHole(depths),
    bhaLength: bhaSection.lengthFt ?? 0,
    bhaAnnularCapacity: bhaSection.capacityBblPerFt,
    pipeAnnularCapacity: pipeSection.capacityBblPerFt,
  };

  const kickIntensity = calculateMaximumKickIntensity(input);
  const tolerance = calculateKickTolerance({ ...input, kickIntensity: 0 });

  expectPublishedFigures(caseId, {
    kickIntensityPpg: kickIntensity,
    maaspPsi: calculateMaasp(input),
    maxFormationPressurePsi: calculateKickTolerance({ ...input, kickIntensity }).formationPressure,
    maxInfluxHeightFt: tolerance.influxHeight,
    shutInToleranceBbl: tolerance.atBit.volume,
    circulatingToleranceBbl: tolerance.circulatingLimit,
  });
});

test("reproduces a volumetric step volume", () => {
  const {
    pressureIncrementPsi: pressureStep,
    mudWeightPpg: mudWeight,
    capacityBblPerFt: annularCapacity,
  } = getPublishedCase("volumetric-01").inputs;

  const incrementVolumeBbl = calculateVolumetricStepVolume({ unitSystem, pressureStep, mudWeight, annularCapacity });

  expectPublishedFigures("volumetric-01", { incrementVolumeBbl });
});

test("reproduces the volume that lubricates a whole column of mud", () => {
  const {
    capacityBblPerFt: annularCapacity,
    mudWeightPpg: mudWeight,
    lengthFt,
  } = getPublishedCase("lubricate-01").inputs;
  const sicp = calculateHydrostaticPressure({ unitSystem, density: mudWeight, tvd: lengthFt });
  const pressureStep = 200;

  const stepVolume = calculateVolumetricStepVolume({ unitSystem, pressureStep, mudWeight, annularCapacity });
  const steps = listLubricationSteps({ sicp, safetyMargin: 0, pressureStep, stepVolume });

  expectPublishedFigures("lubricate-01", {
    hydrostaticPsiPerBbl: pressureStep / stepVolume,
    volumeBbl: steps.at(-1).totalVolume,
  });
});

test("reproduces a lubrication step volume", () => {
  const {
    pressureIncrementPsi: pressureStep,
    mudWeightPpg: mudWeight,
    holeIdIn,
    pipeOdIn,
  } = getPublishedCase("lubricate-02").inputs;
  const annularCapacity = calculateAnnularCapacity({ unitSystem, holeDiameter: holeIdIn, outerDiameter: pipeOdIn });

  const incrementVolumeBbl = calculateVolumetricStepVolume({ unitSystem, pressureStep, mudWeight, annularCapacity });

  expectPublishedFigures("lubricate-02", { incrementVolumeBbl });
});

test("reproduces the limits and the volume of bullheading down tubing", () => {
  const { inputs } = getPublishedCase("bullhead-01");
  const tvd = inputs.perforationTvdFt;
  const fractureEmw = calculateGradientDensity({ unitSystem, gradient: inputs.fractureGradientPsiPerFt });
  const gasWeight = calculateEquivalentDensity({ unitSystem, pressure: inputs.tubingHydrostaticPsi, tvd });
  const tubingDiameter = Math.sqrt(inputs.capacityBblPerFt * 1029.4);
  const weakPoint = { unitSystem, fractureEmw, weakPointTvd: tvd };

  expectPublishedFigures("bullhead-01", {
    fracturePressurePsi: calculateHydrostaticPressure({ unitSystem, density: fractureEmw, tvd }),
    maxInitialPressurePsi: calculateBullheadLimit({ ...weakPoint, fluidWeight: gasWeight }).pressure,
    maxFinalPressurePsi: calculateBullheadLimit({ ...weakPoint, fluidWeight: inputs.killMudWeightPpg }).pressure,
    volumeBbl: calculateTubingVolume({ unitSystem, tubingDiameter, tubingLength: inputs.lengthFt }),
  });
});

test("reproduces bullheading pressures from gradients", () => {
  const {
    perforationTvdFt: tvd,
    formationGradientPsiPerFt,
    fractureGradientPsiPerFt,
  } = getPublishedCase("bullhead-02").inputs;

  const [formationPressurePsi, fracturePressurePsi] = [formationGradientPsiPerFt, fractureGradientPsiPerFt]
    .map((gradient) => calculateGradientDensity({ unitSystem, gradient }))
    .map((density) => calculateHydrostaticPressure({ unitSystem, density, tvd }));

  expectPublishedFigures("bullhead-02", { formationPressurePsi, fracturePressurePsi });
});

test("reproduces a gas migration rate", () => {
  const { inputs } = getPublishedCase("migration-01");

  const migrationHeight = calculateMigrationHeight({
    unitSystem,
    initialPressure: inputs.initialSicpPsi,
    finalPressure: inputs.finalSicpPsi,
    mudWeight: inputs.mudWeightPpg,
  });

  expectPublishedFigures("migration-01", {
    migrationRateFtPerHr: calculateMigrationRate({ migrationHeight, elapsedMinutes: inputs.elapsedHr * 60 }),
  });
});

test("reproduces a weight-up and its starting volume", () => {
  const { inputs } = getPublishedCase("barite-01");
  const input = {
    unitSystem,
    mudVolume: inputs.mudVolumeBbl,
    mudWeight: inputs.mudWeightPpg,
    targetMudWeight: inputs.killMudWeightPpg,
    bariteDensity: inputs.bariteDensityPpg,
  };

  const { bariteMass, volumeGain } = calculateWeightUp(input);

  expectPublishedFigures("barite-01", {
    bariteSacks: calculateSackCount(bariteMass, unitSystem),
    volumeIncreaseBbl: volumeGain,
    startingVolumeBbl: calculateFixedVolumeWeightUp(input).startingVolume,
  });
});

test("reproduces a slug volume", () => {
  const { inputs } = getPublishedCase("slug-01");

  const slugVolumeBbl = calculateSlugVolume({
    dryLength: inputs.dryPipeLengthFt,
    pipeCapacity: inputs.capacityBblPerFt,
    mudWeight: inputs.mudWeightPpg,
    slugWeight: inputs.slugWeightPpg,
  });

  expectPublishedFigures("slug-01", { slugVolumeBbl });
});

test("reproduces the pit gain and the dry length of a slug", () => {
  const { inputs } = getPublishedCase("slug-02");

  const slugPitGainBbl = calculateSlugPitGain({
    slugVolume: inputs.slugVolumeBbl,
    mudWeight: inputs.mudWeightPpg,
    slugWeight: inputs.slugWeightPpg,
  });
  const dryPipeLengthFt = calculatePipeLength({ volume: slugPitGainBbl, pipeCapacity: inputs.capacityBblPerFt });

  expectPublishedFigures("slug-02", { slugPitGainBbl, dryPipeLengthFt });
});

test("reproduces the pressure lost by pulling dry and wet pipe", () => {
  const { inputs } = getPublishedCase("pull-01");
  const trip = {
    unitSystem,
    mudWeight: inputs.mudWeightPpg,
    casingCapacity: inputs.casingCapacityBblPerFt,
    pulledLength: calculatePulledLength({ standCount: inputs.standCount, standLength: inputs.standLengthFt }),
  };
  const metalDisplacement = inputs.displacementBblPerFt;
  const wetDisplacement = calculateWetDisplacement({ metalDisplacement, pipeCapacity: inputs.capacityBblPerFt });

  expectPublishedFigures("pull-01", {
    dryPressureDropPsi: calculateTripPressureDrop({ ...trip, displacementPerLength: metalDisplacement }),
    wetPressureDropPsi: calculateTripPressureDrop({ ...trip, displacementPerLength: wetDisplacement }),
  });
});

test.each(["accumulator-01", "accumulator-02"])("reproduces the usable volume of %s", (caseId) => {
  const { inputs } = getPublishedCase(caseId);
  const { waterDepthFt: waterDepth = 0, controlFluidGradientPsiPerFt: controlFluidGradient = 0 } = inputs;

  const usableVolumeGal = calculateUsableVolume({
    bottleCount: 1,
    bottleVolume: inputs.bottleVolumeGal,
    prechargePressure: inputs.prechargePsi,
    minimumPressure: inputs.minimumPsi,
    operatingPressure: inputs.operatingPsi,
    controlFluidPressure: calculateControlFluidPressure({ controlFluidGradient, waterDepth }),
  });

  expectPublishedFigures(caseId, { usableVolumeGal });
});

test("reproduces the surface pressure of a FIT", () => {
  const {
    targetEmwPpg: targetEmw,
    testMudWeightPpg: testMudWeight,
    shoeTvdFt,
  } = getPublishedCase("leak-off-04").inputs;

  const fitPressurePsi = calculateFitPressure({ unitSystem, targetEmw, testMudWeight, shoeTvd: shoeTvdFt });

  expectPublishedFigures("leak-off-04", { fitPressurePsi });
});

test("reproduces a hydrostatic pressure", () => {
  const { mudWeightPpg: density, tvdFt: tvd } = getPublishedCase("hydrostatic-01").inputs;

  const hydrostaticPressurePsi = calculateHydrostaticPressure({ unitSystem, density, tvd });

  expectPublishedFigures("hydrostatic-01", { hydrostaticPressurePsi });
});

test("reproduces a pump pressure at a new rate", () => {
  const { pressurePsi: pressure, spm, newSpm } = getPublishedCase("pump-pressure-01").inputs;

  const newPressurePsi = calculatePumpPressureAtRate({ pressure, spm, newSpm });

  expectPublishedFigures("pump-pressure-01", { newPressurePsi });
});
