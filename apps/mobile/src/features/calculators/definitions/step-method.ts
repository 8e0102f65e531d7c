import {
  calculateVolumetricStepVolume,
  CALCULATOR_RANGES,
  hasReachedMaasp,
  INPUT_RANGES,
  type AnnularInterval,
  type listVolumetricSteps,
  type PressureStep,
} from "@standpipe/engine";
import type { Message } from "@standpipe/ui";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createFormula, type Figure, type Formula } from "../../../presentation/figures/figure";
import { formatList, uncapitalizeLabel } from "../../../presentation/text-formats";
import {
  calculateIfComplete,
  type CalculatorContext,
  type CalculatorResults,
  type CalculatorValues,
  type ResultNotice,
  type StepRow,
  type StepTable,
} from "../calculator";
import type { WellData } from "../well-data";
import { SHARED_FIELDS } from "./shared-fields";
import { calculateAnnularCapacityFigure, calculateMaaspFigure } from "./shared-figures";

export const STEP_PRESSURE_FIELDS = {
  sicp: { kind: "quantity", label: "SICP", range: INPUT_RANGES.pressure },
  safetyMargin: { kind: "quantity", label: "Safety margin", range: CALCULATOR_RANGES.safetyMargin },
  pressureStep: { kind: "quantity", label: "Pressure step", range: CALCULATOR_RANGES.pressureStep },
} as const satisfies FieldDefinitions;

export const STEP_WELL_FIELDS = {
  mudWeight: SHARED_FIELDS.mudWeight,
  holeDiameter: SHARED_FIELDS.holeDiameter,
  pipeDiameter: { kind: "quantity", label: "Pipe OD", range: CALCULATOR_RANGES.optionalPipeDiameter },
  lotEmw: SHARED_FIELDS.lotEmw,
  shoeTvd: SHARED_FIELDS.shoeTvd,
} as const satisfies FieldDefinitions;

type StepFields = typeof STEP_PRESSURE_FIELDS & typeof STEP_WELL_FIELDS;
type StepContext = CalculatorContext<StepFields>;

/** What differs between the volumetric method and lubricate and bleed. */
interface StepMethod extends Pick<StepTable, "instruction" | "volumeTitle" | "pressureTitle"> {
  readonly stepVolumeLabel: string;
  readonly volumeRounding: "up" | "down";
  /** The weight of the mud that is bled or pumped. */
  readonly stepMudWeight: Figure;
  readonly listSteps: typeof listVolumetricSteps;
  readonly createFormulas: (step: PressureStep, stepVolume: Figure) => Record<"pressure" | "totalVolume", Formula>;
  readonly describeEnd: (lastStep: PressureStep) => string;
}

export function getStepWellValues(
  { well, input }: WellData,
  annulus: AnnularInterval | undefined,
): CalculatorValues<StepFields> {
  return {
    mudWeight: well.mudWeight,
    holeDiameter: annulus?.section.innerDiameter,
    pipeDiameter: annulus?.component.outerDiameter,
    lotEmw: input.lotEmw,
    shoeTvd: well.shoeTvd,
  };
}

export function findChokeLineWarning({ well }: WellData): Message | undefined {
  if (well.bopType !== "subsea") return undefined;
  return {
    title: "Gas in the choke line needs a much smaller step volume",
    detail: "For that, enter the choke line’s ID as the hole ID, and a pipe OD of 0.",
  };
}

function listMaaspNotices(
  { formatter }: StepContext,
  rows: readonly StepRow[],
  maasp: number | undefined,
): ResultNotice[] {
  if (maasp === undefined) {
    return [
      {
        severity: "warning",
        title: "Not checked against MAASP",
        detail: "Enter the mud weight, the LOT/FIT and the shoe TVD.",
      },
    ];
  }
  const [firstRow, ...laterRows] = rows.filter(({ isAtMaasp }) => isAtMaasp);
  if (!firstRow) return [];
  const lastRow = laterRows.at(-1);
  const stepsText = lastRow ? `steps ${firstRow.stepNumber} to ${lastRow.stepNumber}` : `step ${firstRow.stepNumber}`;
  return [
    {
      severity: "error",
      title: `MAASP is reached in ${stepsText}`,
      detail: `At ${formatter.formatText(maasp, "pressure", "down")} or more, the shoe may break down.`,
    },
  ];
}

export function createStepResults(context: StepContext, method: StepMethod): CalculatorResults {
  const { values, inputs, unitSystem, hydrostaticFactor, createResult } = context;
  const { sicp, safetyMargin, pressureStep } = values;
  const { instruction, volumeTitle, pressureTitle, stepMudWeight, volumeRounding: rounding } = method;
  const maasp = calculateMaaspFigure(inputs);
  const capacity = calculateAnnularCapacityFigure("Annular capacity", inputs.holeDiameter, inputs.pipeDiameter);
  const stepVolumeInput = { pressureStep, mudWeight: stepMudWeight.value, annularCapacity: capacity.value, unitSystem };
  const stepVolume = createResult({
    label: method.stepVolumeLabel,
    quantity: "smallVolume",
    rounding,
    value: calculateIfComplete(calculateVolumetricStepVolume, stepVolumeInput),
    formula: createFormula`${inputs.pressureStep} × ${capacity} ÷ (${hydrostaticFactor} × ${stepMudWeight})`,
  });
  const sections = [{ title: "Calculated from", rows: [maasp, capacity] }];

  function createRow(step: PressureStep): StepRow {
    const { stepNumber, casingPressure, totalVolume } = step;
    const formulas = method.createFormulas(step, stepVolume);
    return {
      stepNumber,
      pressure: createResult({
        label: `Casing pressure, step ${stepNumber}`,
        quantity: "pressure",
        rounding: "up",
        value: casingPressure,
        formula: formulas.pressure,
      }),
      totalVolume: createResult({
        label: volumeTitle,
        quantity: "smallVolume",
        rounding,
        value: totalVolume,
        formula: formulas.totalVolume,
      }),
      isAtMaasp: maasp.value !== undefined && hasReachedMaasp(step.peakPressure, maasp.value),
    };
  }

  if (stepVolume.value === undefined) return { lead: stepVolume, sections };
  const steps = calculateIfComplete(method.listSteps, {
    sicp,
    safetyMargin,
    pressureStep,
    stepVolume: stepVolume.value,
  });
  const lastStep = steps?.at(-1);
  if (!steps || !lastStep) {
    const missingLabels = [...inputs.sicp.missingInputs, ...inputs.safetyMargin.missingInputs].map(uncapitalizeLabel);
    const title = steps ? "There is no pressure to bleed" : `The steps need ${formatList(missingLabels)}`;
    return { lead: stepVolume, notices: [{ severity: "info", title }], sections };
  }

  const rows = steps.map(createRow);
  return {
    lead: stepVolume,
    notices: listMaaspNotices(context, rows, maasp.value),
    stepTable: { instruction, volumeTitle, pressureTitle, rows, footer: method.describeEnd(lastStep) },
    sections,
  };
}
