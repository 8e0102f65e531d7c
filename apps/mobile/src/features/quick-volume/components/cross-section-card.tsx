import { Card, Drawing, useCardContentWidth } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useDrawingTextScale } from "../../../components/use-drawing-text-scale";
import { useQuantityFormatter } from "../../../state/use-settings";
import { drawCrossSection, LABEL_X } from "../cross-section";
import type { DiametersProps } from "../quick-volume-form";

const LABEL_WIDTH = 120;

export function CrossSectionCard({ diameters, unitSystem }: DiametersProps): ReactElement {
  const width = useCardContentWidth();
  const textScale = useDrawingTextScale((width - LABEL_X) / LABEL_WIDTH);
  const formatter = useQuantityFormatter(unitSystem);

  return (
    <Card>
      <Drawing {...drawCrossSection(diameters, width, formatter, textScale)} />
    </Card>
  );
}
