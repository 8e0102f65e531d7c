import { calculateDownholePressure, calculateFlowArea, calculateHydraulics, fitPowerLaws } from "..";
import { unwrapResult } from "../../../test/assertions";
import { expectPublishedFigures, getPublishedCase } from "../../../test/published-cases";
import type { WellModel } from "../../well-model";

/** `stringSections` are ordered from the rig floor down. */
function createCasedWell({ mudWeightPpg, stringSections, holeIdIn = 9.875 }): WellModel {
  const depth = stringSections.reduce((total, { lengthFt }) => total + lengthFt, 0);
  return {
    unitSystem: "field",
    bopType: "surface",
    mdBit: depth,
    tvdBit: depth,
    shoeMd: depth,
    shoeTvd: depth,
    mudWeight: mudWeightPpg,
    holeSections: [{ kind: "casing", innerDiameter: holeIdIn, topMd: 0, bottomMd: depth }],
    stringComponents: stringSections
      .map(({ pipeOdIn, pipeIdIn, lengthFt }) => ({
        kind: "drillPipe",
        outerDiameter: pipeOdIn,
        innerDiameter: pipeIdIn,
        length: lengthFt,
      }))
      .reverse(),
    surveyStations: [],
  };
}

function createNozzles({ nozzles32nds }) {
  return nozzles32nds.map((size) => ({ count: 1, size }));
}

function createRheology({ dialReading600, dialReading300, dialReading3 }) {
  return { kind: "readings", reading600: dialReading600, reading300: dialReading300, reading3: dialReading3 } as const;
}

test("reproduces a published ECD in field units", () => {
  const { annularLossPsi, tvdFt, mudWeightPpg } = getPublishedCase("ecd-01").inputs;

  const { ecd } = calculateDownholePressure({
    annularLoss: annularLossPsi,
    tvd: tvdFt,
    mudWeight: mudWeightPpg,
    unitSystem: "field",
  });

  expectPublishedFigures("ecd-01", { ecdPpg: ecd });
});

test("reproduces a published ECD in metric units", () => {
  const { annularLossPa, tvdM, mudWeightSg } = getPublishedCase("ecd-02").inputs;

  const { ecd } = calculateDownholePressure({
    annularLoss: annularLossPa / 1000,
    tvd: tvdM,
    mudWeight: mudWeightSg * 1000,
    unitSystem: "metric",
  });

  expectPublishedFigures("ecd-02", { ecdSg: Number(ecd) / 1000 });
});

test("reproduces a published total flow area", () => {
  expectPublishedFigures("tfa-01", {
    totalFlowAreaIn2: calculateFlowArea(createNozzles(getPublishedCase("tfa-01").inputs), "field"),
  });
});

test("reproduces a published annular velocity and the bit's figures", () => {
  const inputs = getPublishedCase("bit-01").inputs;
  const well = createCasedWell({
    ...inputs,
    stringSections: [{ pipeOdIn: inputs.pipeOdIn, pipeIdIn: 4.276, lengthFt: 1000 }],
  });

  const { annularFlows, bit } = unwrapResult(
    calculateHydraulics(well, { flowRate: inputs.flowRateGpm, nozzles: createNozzles(inputs) }),
  );

  expectPublishedFigures("bit-01", {
    annularVelocityFtPerMin: annularFlows[0].velocity,
    bitLossPsi: bit.pressureLoss,
    bitPowerHp: bit.power,
    jetVelocityFtPerS: bit.jetVelocity,
    impactForceLbf: bit.impactForce,
  });
});

test("reproduces the published losses in the surface lines, the string and the bit", () => {
  const inputs = getPublishedCase("power-law-02").inputs;
  const rheology = createRheology(inputs);

  // Case 4 has the source's coefficient of 0.15.
  const { surfaceLoss, stringFlows, bit } = unwrapResult(
    calculateHydraulics(createCasedWell(inputs), {
      flowRate: inputs.flowRateGpm,
      rheology,
      nozzles: createNozzles(inputs),
      surfaceCase: "case4",
    }),
  );

  expectPublishedFigures("power-law-02", {
    surfaceLossPsi: surfaceLoss,
    flowIndex: unwrapResult(fitPowerLaws(rheology, "field")).pipe.flowIndex,
    stringSectionLossPsi: stringFlows.map(({ pressureLoss }) => pressureLoss),
    bitLossPsi: bit.pressureLoss,
  });
});

test("reproduces a published annulus flow index", () => {
  const { annulus } = unwrapResult(fitPowerLaws(createRheology(getPublishedCase("power-law-03").inputs), "field"));

  expectPublishedFigures("power-law-03", { annulusFlowIndex: annulus.flowIndex });
});
