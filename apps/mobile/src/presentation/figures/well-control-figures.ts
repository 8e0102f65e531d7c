import {
  calculateBalanceMudWeight,
  calculateExactLeakOffDensity,
  calculateLeakOffDensity,
  SYSTEM_CONSTANTS,
} from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "./figure";

type Terms<Name extends string> = Readonly<Record<Name, Figure>>;

export function createKmwFigure(
  value: number | undefined,
  { mudWeight, sidpp, tvdBit }: Terms<"mudWeight" | "sidpp" | "tvdBit">,
): Figure {
  const { unitSystem } = mudWeight;
  // With SIDPP 0, the mud weight stands unrounded.
  const unroundedValue =
    sidpp.value && mudWeight.value !== undefined && tvdBit.value !== undefined
      ? calculateBalanceMudWeight({ mudWeight: mudWeight.value, sidpp: sidpp.value, tvd: tvdBit.value, unitSystem })
      : undefined;
  return createFigureFactory(unitSystem).createResult({
    label: "Kill mud weight",
    quantity: "density",
    rounding: "up",
    value,
    unroundedValue,
    formula: createFormula`${mudWeight} + ${sidpp} ÷ (${SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor} × ${tvdBit})`,
  });
}

export function createIcpFigure(
  value: number | undefined,
  { scrPressure, sidpp }: Terms<"scrPressure" | "sidpp">,
): Figure {
  return createFigureFactory(sidpp.unitSystem).createResult({
    label: "ICP",
    quantity: "pressure",
    value,
    formula: createFormula`${scrPressure} + ${sidpp}`,
  });
}

export function createFcpFigure(
  value: number | undefined,
  { scrPressure, kmw, mudWeight }: Terms<"scrPressure" | "kmw" | "mudWeight">,
): Figure {
  return createFigureFactory(kmw.unitSystem).createResult({
    label: "FCP",
    quantity: "pressure",
    value,
    formula: createFormula`${scrPressure} × ${kmw} ÷ ${mudWeight}`,
  });
}

export function createMaaspFigure(
  value: number | undefined,
  { lotEmw, mudWeight, shoeTvd }: Terms<"lotEmw" | "mudWeight" | "shoeTvd">,
): Figure {
  const { unitSystem } = lotEmw;
  return createFigureFactory(unitSystem).createResult({
    label: "MAASP",
    quantity: "pressure",
    rounding: "down",
    value,
    formula: createFormula`(${lotEmw} − ${mudWeight}) × ${SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor} × ${shoeTvd}`,
  });
}

export function createLeakOffDensityFigure({
  testPressure,
  testMudWeight,
  shoeTvd,
}: Terms<"testPressure" | "testMudWeight" | "shoeTvd">): Figure {
  const { unitSystem } = shoeTvd;
  const test =
    testPressure.value === undefined || testMudWeight.value === undefined || shoeTvd.value === undefined
      ? undefined
      : { testPressure: testPressure.value, testMudWeight: testMudWeight.value, shoeTvd: shoeTvd.value, unitSystem };
  return createFigureFactory(unitSystem).createResult({
    label: "Equivalent mud weight",
    quantity: "density",
    rounding: "down",
    value: test && calculateLeakOffDensity(test),
    unroundedValue: test && calculateExactLeakOffDensity(test),
    formula: createFormula`${testMudWeight} + ${testPressure} ÷ (${SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor} × ${shoeTvd})`,
  });
}
