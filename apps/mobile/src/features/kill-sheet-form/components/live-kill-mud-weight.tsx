import { calculateKillMudWeight } from "@standpipe/engine";
import { Caption } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FigurePressable } from "../../../components/figures/figure-pressable";
import { FigureValue } from "../../../components/figures/figure-value";
import { useFormValue } from "../../../components/form/use-app-form";
import { createFigureFactory } from "../../../presentation/figures/figure";
import { createKmwFigure } from "../../../presentation/figures/well-control-figures";
import type { KillSheetForm } from "../kill-sheet-form";

interface LiveKillMudWeightProps {
  readonly form: KillSheetForm;
  readonly tvd: number;
}

export function LiveKillMudWeight({ form, tvd }: LiveKillMudWeightProps): ReactElement {
  const { unitSystem } = form.units;
  const { createInput } = createFigureFactory(unitSystem);
  const sidpp = useFormValue(form, "sidpp");
  const mudWeight = useFormValue(form, "mudWeight");
  const kmw =
    sidpp === undefined || mudWeight === undefined
      ? undefined
      : calculateKillMudWeight({ mudWeight, sidpp, tvd, unitSystem });
  const figure = createKmwFigure(kmw, {
    mudWeight: createInput("Mud weight", "density", mudWeight),
    sidpp: createInput("SIDPP", "pressure", sidpp),
    tvdBit: createInput("Bit TVD", "length", tvd),
  });

  return (
    <FigurePressable figure={figure} className="min-h-13 flex-1 justify-center">
      <Caption>{figure.label}</Caption>
      <FigureValue figure={figure} variant="figure" color="primary" />
    </FigurePressable>
  );
}
