import { Card, Drawing, useCardContentWidth } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useQuantityFormatter } from "../../../state/use-settings";
import { drawCrossSection } from "../cross-section";
import { useDiameters, type QuickVolumeFormProps } from "../quick-volume-form";

export function CrossSectionCard({ form }: QuickVolumeFormProps): ReactElement {
  const width = useCardContentWidth();
  const formatter = useQuantityFormatter(form.units.unitSystem);
  const diameters = useDiameters(form);
  return (
    <Card>
      <Drawing {...drawCrossSection(diameters, width, formatter)} />
    </Card>
  );
}
