import { ListCard, Notice, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FigureRow } from "../../../components/figures/figure-row";
import { FigureTile } from "../../../components/figures/figure-tile";
import { FigureTileRow } from "../../../components/figures/figure-tile-row";
import { LineChartCard } from "../../../components/line-chart-card";
import { useCalculatorOutput } from "../calculator-output";
import { StepTableSection } from "./step-table-section";

export function ResultSections(): ReactElement {
  const { notices, stepTable, chart, sections } = useCalculatorOutput();

  return (
    <>
      {notices?.map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      {stepTable && <StepTableSection {...stepTable} />}
      {chart && (
        <Section title={chart.title}>
          <LineChartCard chart={chart} summary={chart.summary} />
        </Section>
      )}
      {sections.map(({ title, tiles, rows }) => (
        <Section key={title} title={title}>
          {tiles && (
            <FigureTileRow>
              {tiles.map((figure) => (
                <FigureTile key={figure.label} figure={figure} note={figure.note} />
              ))}
            </FigureTileRow>
          )}
          {rows && (
            <ListCard>
              {rows.map((figure) => (
                <FigureRow key={figure.label} figure={figure} note={figure.note} />
              ))}
            </ListCard>
          )}
        </Section>
      ))}
    </>
  );
}
