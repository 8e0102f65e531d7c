import { expectPublishedFigures, getPublishedCase } from "../../test/published-cases";
import { calculatePublishedSheet, createPublishedLeakOffTest } from "../../test/published-wells";
import { calculateBalanceMudWeight, calculateKillMudFriction, calculateKillMudWeight } from "../kill-sheet";
import { calculateExactLeakOffDensity, calculateLeakOffDensity } from "../pre-kick";
import { roundToStep } from "../units";

const BASE_COLUMNS = {
  field: { mudWeight: 10, tvd: 10_000, pressurePerDensity: 0.052 * 10_000 },
  metric: { mudWeight: 1000, tvd: 3000, pressurePerDensity: 0.00981 * 3000 },
};

/** Returns the kill mud weight of a kick that `exactDensity` balances. */
function roundAsKillMudWeight(exactDensity, unitSystem) {
  const { mudWeight, tvd, pressurePerDensity } = BASE_COLUMNS[unitSystem];
  return calculateKillMudWeight({ mudWeight, tvd, sidpp: (exactDensity - mudWeight) * pressurePerDensity, unitSystem });
}

/** Returns the leak-off density of a test that reaches `exactDensity`. */
function roundAsLeakOffDensity(exactDensity, unitSystem) {
  const { mudWeight, tvd, pressurePerDensity } = BASE_COLUMNS[unitSystem];
  const testPressure = (exactDensity - mudWeight) * pressurePerDensity;
  return calculateLeakOffDensity({ testMudWeight: mudWeight, shoeTvd: tvd, testPressure, unitSystem });
}

describe("published kill mud weights and circulating pressures", () => {
  test("kmw-01: kill mud weight uses TVD and rounds up", () => {
    const { inputs } = getPublishedCase("kmw-01");
    const shutIn = { mudWeight: inputs.mudWeightPpg, sidpp: inputs.sidppPsi, tvd: inputs.tvdFt, unitSystem: "field" };

    const { kmw, formationPressure } = calculatePublishedSheet(inputs);

    expectPublishedFigures("kmw-01", {
      killMudWeightExactPpg: calculateBalanceMudWeight(shutIn),
      killMudWeightPpg: kmw,
      formationPressurePsi: formationPressure,
    });
  });

  test("circulating-pressure-01: ICP", () => {
    const { icp } = calculatePublishedSheet(getPublishedCase("circulating-pressure-01").inputs);

    expectPublishedFigures("circulating-pressure-01", { icpPsi: icp });
  });

  test("circulating-pressure-02: FCP", () => {
    const { scrPressurePsi, mudWeightPpg, killMudWeightPpg } = getPublishedCase("circulating-pressure-02").inputs;

    expectPublishedFigures("circulating-pressure-02", {
      fcpPsi: calculateKillMudFriction({ friction: scrPressurePsi, mudWeight: mudWeightPpg, kmw: killMudWeightPpg }),
    });
  });
});

describe("published rounding rules", () => {
  test("rounding-01: field densities round to the safe side", () => {
    const { killMudWeightExactPpg, lotEmwExactPpg } = getPublishedCase("rounding-01").inputs;

    expectPublishedFigures("rounding-01", {
      killMudWeightPpg: roundAsKillMudWeight(killMudWeightExactPpg, "field"),
      lotEmwPpg: roundAsLeakOffDensity(lotEmwExactPpg, "field"),
    });
  });

  test("rounding-02: metric densities round to the safe side", () => {
    const { inputs } = getPublishedCase("rounding-02");

    expectPublishedFigures("rounding-02", {
      killMudWeightKgPerL: roundAsKillMudWeight(inputs.killMudWeightExactKgPerL * 1000, "metric") / 1000,
      lotEmwKgPerL: roundAsLeakOffDensity(inputs.lotEmwExactKgPerL * 1000, "metric") / 1000,
      // Convention: the source steps its schedule by a drop rounded down to 0.01 bar. The engine interpolates each row.
      dropPer100StrokesBar: roundToStep(inputs.dropPer100StrokesExactBar, 0.01, "down"),
    });
  });
});

describe("published shoe strengths", () => {
  test.each(["leak-off-01", "leak-off-02", "leak-off-03"])("%s: leak-off density", (caseId) => {
    const leakOffTest = createPublishedLeakOffTest(getPublishedCase(caseId).inputs);

    expectPublishedFigures(caseId, {
      lotEmwExactPpg: calculateExactLeakOffDensity(leakOffTest),
      lotEmwPpg: calculateLeakOffDensity(leakOffTest),
    });
  });

  test.each(["maasp-01", "maasp-03"])("%s: MAASP", (caseId) => {
    const { maasp } = calculatePublishedSheet(getPublishedCase(caseId).inputs);

    expectPublishedFigures(caseId, { maaspPsi: maasp });
  });
});

describe("published influxes", () => {
  test("influx-01: the height of an influx that passes the collars", () => {
    const { pitGainBbl, annulusSections } = getPublishedCase("influx-01").inputs;
    const [collarSection, pipeSection] = annulusSections;

    const { influxHeight } = calculatePublishedSheet({
      pitGainBbl,
      tvdFt: 10_000,
      annulusSections: [{ holeIdIn: collarSection.holeIdIn, lengthFt: 10_000 }],
      stringSections: [
        { ...pipeSection, pipeIdIn: 4.276, lengthFt: 10_000 - collarSection.lengthFt },
        { ...collarSection, pipeIdIn: 2.8125 },
      ],
    });

    expectPublishedFigures("influx-01", { influxHeightFt: influxHeight });
  });

  test("influx-02: the density of an influx", () => {
    const { inputs } = getPublishedCase("influx-02");

    const { influxGradient } = calculatePublishedSheet({
      ...inputs,
      pitGainBbl: inputs.influxHeightFt * 0.05,
      annulusSections: [{ capacityBblPerFt: 0.05, lengthFt: 10_000 }],
      stringSections: [{ pipeIdIn: 4.276, lengthFt: 10_000 }],
    });

    // Convention: the source states the gradient as a density.
    expectPublishedFigures("influx-02", { influxDensityPpg: influxGradient / 0.052 });
  });
});
