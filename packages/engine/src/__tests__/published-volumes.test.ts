import { unwrapResult } from "../../test/assertions";
import { expectPublishedFigures, getPublishedCase } from "../../test/published-cases";
import { createPublishedWell } from "../../test/published-wells";
import { calculateAnnularCapacity, calculateCapacity, calculateDisplacement } from "../capacity";
import { calculateWellVolumes } from "../geometry";
import { createPathSegment } from "../kill-sheet";
import { calculatePumpOutput } from "../pumps";

function calculatePublishedVolumes(inputs) {
  return unwrapResult(calculateWellVolumes(createPublishedWell(inputs)));
}

describe("published capacities and volumes", () => {
  test("capacity-01: the capacity and volume of a bore", () => {
    const { inputs } = getPublishedCase("capacity-01");

    const { stringIntervals, stringVolume } = calculatePublishedVolumes({
      stringSections: [{ ...inputs, pipeOdIn: 7 }],
    });

    expectPublishedFigures("capacity-01", {
      capacityBblPerFt: stringIntervals[0].capacity,
      lengthPerVolumeFtPerBbl: 1 / stringIntervals[0].capacity,
      volumeBbl: stringVolume,
    });
  });

  test("capacity-02: the displacement of drill pipe", () => {
    const { pipeOdIn, pipeIdIn } = getPublishedCase("capacity-02").inputs;

    expectPublishedFigures("capacity-02", {
      displacementBblPerFt: calculateDisplacement({
        outerDiameter: pipeOdIn,
        innerDiameter: pipeIdIn,
        unitSystem: "field",
      }),
    });
  });

  test("capacity-03: the capacity and displacement of drill pipe in metric units", () => {
    const { pipeOdIn, pipeIdIn } = getPublishedCase("capacity-03").inputs;
    const outerDiameter = pipeOdIn * 25.4;
    const innerDiameter = pipeIdIn * 25.4;

    expectPublishedFigures("capacity-03", {
      capacityLPerM: calculateCapacity({ diameter: innerDiameter, unitSystem: "metric" }) * 1000,
      displacementLPerM: calculateDisplacement({ outerDiameter, innerDiameter, unitSystem: "metric" }) * 1000,
    });
  });

  test("displacement-01: the volume and metal displacement of a string", () => {
    const volumes = calculatePublishedVolumes(getPublishedCase("displacement-01").inputs);

    expectPublishedFigures("displacement-01", {
      stringVolumeBbl: volumes.stringVolume,
      metalDisplacementBbl: volumes.metalDisplacement,
    });
  });

  test("annular-volume-01: the capacity and volume of an annulus", () => {
    const { inputs } = getPublishedCase("annular-volume-01");

    const { annularIntervals, annularVolume } = calculatePublishedVolumes({
      annulusSections: [inputs],
      stringSections: [{ ...inputs, pipeIdIn: 2.764 }],
    });

    expectPublishedFigures("annular-volume-01", {
      capacityBblPerFt: annularIntervals[0].capacity,
      lengthPerVolumeFtPerBbl: 1 / annularIntervals[0].capacity,
      volumeBbl: annularVolume,
    });
  });

  test("annular-volume-02: the capacity of an annulus", () => {
    const { holeIdIn, pipeOdIn } = getPublishedCase("annular-volume-02").inputs;

    const capacity = calculateAnnularCapacity({ holeDiameter: holeIdIn, outerDiameter: pipeOdIn, unitSystem: "field" });

    expectPublishedFigures("annular-volume-02", { capacityBblPerFt: capacity, lengthPerVolumeFtPerBbl: 1 / capacity });
  });
});

describe("published pump outputs, strokes and lag", () => {
  test.each(["pump-01", "pump-03", "pump-04"])("%s: the output per stroke", (caseId) => {
    const { pumpType, linerIn, strokeIn, rodIn, efficiencyPct } = getPublishedCase(caseId).inputs;

    const result = calculatePumpOutput({
      pumpType,
      linerDiameter: linerIn,
      strokeLength: strokeIn,
      rodDiameter: rodIn,
      efficiencyPct,
      unitSystem: "field",
    });

    expectPublishedFigures(caseId, { pumpOutputBblPerStroke: unwrapResult(result) });
  });

  test("strokes-01: bottoms-up strokes and lag in field units", () => {
    const { annulusVolumeBbl, pumpOutputBblPerStroke, flowRateGpm } = getPublishedCase("strokes-01").inputs;
    const spm = flowRateGpm / 42 / pumpOutputBblPerStroke;

    const { strokes, minutes } = createPathSegment(annulusVolumeBbl, pumpOutputBblPerStroke, spm);

    expectPublishedFigures("strokes-01", { bitToSurfaceStrokes: strokes, lagMin: minutes });
  });

  test("strokes-02: bottoms-up strokes and lag in metric units", () => {
    const { annulusVolumeM3, pumpOutputM3PerStroke, flowRateLPerMin } = getPublishedCase("strokes-02").inputs;
    const spm = flowRateLPerMin / 1000 / pumpOutputM3PerStroke;

    const { strokes, minutes } = createPathSegment(annulusVolumeM3, pumpOutputM3PerStroke, spm);

    expectPublishedFigures("strokes-02", { bitToSurfaceStrokes: strokes, lagMin: minutes });
  });
});
