import { Caption, DataTable, Section } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { FormulaSheet } from "../../../components/figures/formula-sheet";
import { formatFigure } from "../../../presentation/figures/figure-explanation";
import { useDisplaySettings } from "../../../state/use-settings";
import type { StepTable } from "../calculator";

export function StepTableSection({ instruction, volumeTitle, pressureTitle, rows, footer }: StepTable): ReactElement {
  const display = useDisplaySettings();
  const [explainedStepNumber, setExplainedStepNumber] = useState<number>();
  const explainedRow = rows.find(({ stepNumber }) => stepNumber === explainedStepNumber);
  const tableRows = rows.map(({ stepNumber, totalVolume, pressure, isAtMaasp }) => ({
    cells: [String(stepNumber), ...[totalVolume, pressure].map((figure) => formatFigure(figure, display)?.value ?? "")],
    description: isAtMaasp ? "MAASP reached" : undefined,
    hasWarning: isAtMaasp,
    onPress: () => setExplainedStepNumber(stepNumber),
  }));

  return (
    <Section title="Steps">
      <Caption className="px-1">{instruction}</Caption>
      <DataTable
        hasWideFirstColumn
        columns={[
          { title: "Step" },
          { title: volumeTitle, unit: display.units.smallVolume.symbol },
          { title: pressureTitle, unit: display.units.pressure.symbol, emphasis: "leading" },
        ]}
        rows={tableRows}
        footer={footer}
      />
      {explainedRow && (
        <FormulaSheet
          figure={explainedRow.pressure}
          secondaryFigure={explainedRow.totalVolume}
          onClose={() => setExplainedStepNumber(undefined)}
        />
      )}
    </Section>
  );
}
