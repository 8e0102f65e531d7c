import { Card, Drawing, useCardContentWidth } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useDrawingTextScale } from "../../../components/use-drawing-text-scale";
import type { WellProps } from "../../../components/well-scope";
import { drawWellSchematic } from "../../../presentation/schematic/well-schematic";
import { useQuantityFormatter } from "../../../state/use-settings";
import { listGeometryLabels, listLocatedErrors } from "../geometry-annotations";

const LABEL_COLUMN_WIDTH = 186;
const MINIMUM_WELLBORE_WIDTH = 78;
const MAXIMUM_WELLBORE_WIDTH = 112;

export function SchematicCard({ well }: WellProps): ReactElement {
  const width = useCardContentWidth();
  const textScale = useDrawingTextScale((width - MINIMUM_WELLBORE_WIDTH) / LABEL_COLUMN_WIDTH);
  const labels = listGeometryLabels(well, useQuantityFormatter(well.unitSystem));
  const schematic = drawWellSchematic(well, {
    width,
    minimumHeight: well.bopType === "subsea" ? 224 : 192,
    wellboreWidth: Math.min(width - LABEL_COLUMN_WIDTH * textScale, MAXIMUM_WELLBORE_WIDTH),
    labels,
    textScale,
    errorRanges: listLocatedErrors(well),
  });
  return (
    <Card>
      <Drawing
        {...schematic}
        summary={`Well schematic. ${labels.map(({ title, detail }) => `${title}: ${detail}.`).join(" ")}`}
      />
    </Card>
  );
}
