import { listLubricationSteps, listVolumetricSteps } from "..";
import { hasReachedMaasp } from "../../kill-sheet";

const INPUT = { sicp: 150, safetyMargin: 100, pressureStep: 100, stepVolume: 8 };

test("holds SICP, the margin and one more pressure step in each volumetric step", () => {
  expect(listVolumetricSteps(INPUT).slice(0, 2)).toMatchObject([
    { stepNumber: 1, casingPressure: 350, totalVolume: 8 },
    { stepNumber: 2, casingPressure: 450, totalVolume: 16 },
  ]);
});

test("bleeds one pressure step for each lubricated volume, and keeps the margin", () => {
  expect(listLubricationSteps(INPUT).slice(0, 2)).toMatchObject([
    { stepNumber: 1, casingPressure: 150, totalVolume: 8 },
    { stepNumber: 2, casingPressure: 50, totalVolume: 16 },
  ]);
});

test("ends lubrication at 0 with a partial step", () => {
  expect(listLubricationSteps(INPUT).at(-1)).toMatchObject({ stepNumber: 3, casingPressure: 0, totalVolume: 20 });
});

test("lists at most 20 lubrication steps, without cutting the last one to 0", () => {
  expect(listLubricationSteps({ ...INPUT, sicp: 5000 }).at(-1)).toMatchObject({ stepNumber: 20, casingPressure: 3100 });
});

test("flags a volumetric step whose pressure equals MAASP", () => {
  const flags = listVolumetricSteps(INPUT).map((step) => hasReachedMaasp(step.peakPressure, 450));

  expect(flags.slice(0, 3)).toEqual([false, true, true]);
});

test("flags a lubrication step by its pressure before the bleed", () => {
  expect(listLubricationSteps(INPUT).map((step) => hasReachedMaasp(step.peakPressure, 200))).toEqual([
    true,
    false,
    false,
  ]);
});
