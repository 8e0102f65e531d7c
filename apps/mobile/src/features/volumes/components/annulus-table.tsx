import type { AnnularInterval } from "@standpipe/engine";
import { DataTable, Section } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { FigurePressable } from "../../../components/figures/figure-pressable";
import { FigureValue } from "../../../components/figures/figure-value";
import { FormulaSheet } from "../../../components/figures/formula-sheet";
import type { Figure } from "../../../presentation/figures/figure";
import { createAnnularIntervalFigure } from "../../../presentation/figures/volume-figures";
import { describeIntervalWall, STRING_COMPONENT_LABELS } from "../../../presentation/labels";
import { useQuantityFormatter } from "../../../state/use-settings";

interface AnnulusTableProps {
  readonly intervals: readonly AnnularInterval[];
  readonly total: Figure;
}

export function AnnulusTable({ intervals, total }: AnnulusTableProps): ReactElement {
  const { formatQuantity, getUnitSymbol } = useQuantityFormatter(total.unitSystem);
  const [explainedFigure, setExplainedFigure] = useState<Figure>();

  return (
    <Section
      title="Annulus"
      accessory={
        <FigurePressable figure={total} className="min-h-12 min-w-12 justify-center">
          <FigureValue figure={total} />
        </FigurePressable>
      }
    >
      <DataTable
        hasWideFirstColumn
        columns={[
          { title: "Interval" },
          { title: "Length", unit: getUnitSymbol("length") },
          { title: "Capacity", unit: getUnitSymbol("capacity") },
          { title: "Volume", unit: getUnitSymbol("volume"), emphasis: "strong" },
        ]}
        rows={intervals.map((interval) => ({
          cells: [
            STRING_COMPONENT_LABELS[interval.component.kind],
            formatQuantity(interval.length, "length").value,
            formatQuantity(interval.capacity, "capacity").value,
            formatQuantity(interval.volume, "volume").value,
          ],
          description: describeIntervalWall(interval),
          onPress: () => setExplainedFigure(createAnnularIntervalFigure(interval, total.unitSystem)),
        }))}
      />
      {explainedFigure && <FormulaSheet figure={explainedFigure} onClose={() => setExplainedFigure(undefined)} />}
    </Section>
  );
}
