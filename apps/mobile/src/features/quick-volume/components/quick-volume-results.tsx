import { ListCard } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FigureRow } from "../../../components/figures/figure-row";
import { FigureTile } from "../../../components/figures/figure-tile";
import { useLeadFigureVariant } from "../../../components/figures/use-lead-figure-variant";
import { useFormValues } from "../../../components/form/use-app-form";
import { formatFigure } from "../../../presentation/figures/figure-explanation";
import { createQuickVolumeFigures } from "../quick-volume-figures";
import { useDiameters, type QuickVolumeFormProps } from "../quick-volume-form";

export function AnnularVolumeTile({ form }: QuickVolumeFormProps): ReactElement {
  const { annulus } = createQuickVolumeFigures(useFormValues(form), form.units.unitSystem);
  const variant = useLeadFigureVariant(formatFigure(annulus.volume, form.units.display)?.value);
  // The minimum height is that of a figure, so that the fields below do not move when one appears.
  return (
    <View className="min-h-26.5">
      <FigureTile figure={annulus.volume} variant={variant} />
    </View>
  );
}

export function VolumeList({ form }: QuickVolumeFormProps): ReactElement {
  const { pipe, total, metalVolume } = createQuickVolumeFigures(useFormValues(form), form.units.unitSystem);
  return (
    <ListCard>
      <FigureRow figure={pipe.volume} variant="smallFigure" />
      <FigureRow figure={total.volume} variant="smallFigure" note="Annulus and pipe" />
      <FigureRow figure={metalVolume} variant="smallFigure" />
    </ListCard>
  );
}

export function StrokeList({ form }: QuickVolumeFormProps): ReactElement {
  const { annulus, pipe, total } = createQuickVolumeFigures(useFormValues(form), form.units.unitSystem);
  return (
    <ListCard>
      {[annulus, pipe, total].map(({ strokes, minutes }) => (
        <FigureRow
          key={strokes.label}
          figure={strokes}
          secondaryFigure={minutes}
          variant="smallFigure"
          note={minutes.value === undefined ? "Time needs the rate" : undefined}
        />
      ))}
    </ListCard>
  );
}

export function CapacityList({ form }: QuickVolumeFormProps): ReactElement {
  const { capacities } = createQuickVolumeFigures(useDiameters(form), form.units.unitSystem);
  return (
    <ListCard>
      {capacities.map((figure) => (
        <FigureRow key={figure.label} figure={figure} />
      ))}
    </ListCard>
  );
}
