import { Card, Drawing, ListCard, Notice, Section, useCardContentWidth } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FigureRow } from "../../../components/figures/figure-row";
import { FigureTile } from "../../../components/figures/figure-tile";
import { FigureTileRow } from "../../../components/figures/figure-tile-row";
import { drawLineChart } from "../../../presentation/chart/line-chart";
import { useCalculatorResults, type ControllerProps } from "../use-calculator-controller";
import { StepTableSection } from "./step-table-section";

const CHART_HEIGHT = 192;

export function ResultSections({ controller }: ControllerProps): ReactElement {
  const width = useCardContentWidth();
  const { notices, stepTable, chart, sections } = useCalculatorResults(controller);

  return (
    <>
      {notices?.map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      {stepTable && <StepTableSection {...stepTable} />}
      {chart && (
        <Section title={chart.title}>
          <Card>
            <Drawing {...drawLineChart({ ...chart, width, height: CHART_HEIGHT })} summary={chart.summary} />
          </Card>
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
