import { Card, Drawing, useCardContentWidth } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useQuantityFormatter } from "../../../state/use-settings";
import { drawCrossSection } from "../cross-section";
import type { DiametersProps } from "../quick-volume-form";

export function CrossSectionCard({ diameters, unitSystem }: DiametersProps): ReactElement {
  const width = useCardContentWidth();
  const formatter = useQuantityFormatter(unitSystem);

  return (
    <Card>
      <Drawing {...drawCrossSection(diameters, width, formatter)} />
    </Card>
  );
}
