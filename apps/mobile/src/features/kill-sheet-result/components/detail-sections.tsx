import { ListCard, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FigureRow } from "../../../components/figures/figure-row";
import type { Figure } from "../../../presentation/figures/figure";
import { getBariteNote } from "../../../presentation/kill-sheet/figure-notes";
import { INFLUX_TYPE_LABELS } from "../../../presentation/kill-sheet/influx-figures";
import { listInputFigures } from "../../../presentation/kill-sheet/input-figures";
import { listSegmentFigures } from "../../../presentation/kill-sheet/segment-figures";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { SheetViewProps } from "./sheet-view-props";

function renderFigureRow(figure: Figure): ReactElement {
  return <FigureRow key={figure.label} figure={figure} />;
}

export function DetailSections({ data, figures }: SheetViewProps): ReactElement {
  const { formatText } = useQuantityFormatter(data.well.unitSystem);
  const { inputs, pressures, subsea, segments, influx, barite, mudVolume } = figures;
  const { influxType } = data.results;
  // These two are among the key figures.
  const otherSegments = listSegmentFigures(data, segments).filter(
    (segment) => segment !== segments.surfaceToBit && segment !== segments.total,
  );

  return (
    <>
      <Section title="More strokes">
        <ListCard>
          {otherSegments.map(({ volume, strokes, minutes }) => (
            <FigureRow
              key={strokes.label}
              figure={strokes}
              secondaryFigure={minutes}
              note={volume.value === undefined ? undefined : formatText(volume.value, "volume")}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="The kick">
        <ListCard>
          {[pressures.formationPressure, pressures.maaspMargin, influx.length, influx.height].map(renderFigureRow)}
          <FigureRow figure={influx.gradient} note={influxType && INFLUX_TYPE_LABELS[influxType]} />
        </ListCard>
      </Section>
      <Section title="Weight up">
        <ListCard>
          {[barite.mass, barite.sacks, barite.volumeGain].map((figure) => (
            <FigureRow key={figure.label} figure={figure} note={getBariteNote(data)} />
          ))}
          <FigureRow figure={mudVolume} />
          {subsea && <FigureRow figure={subsea.riserMargin} note="Not added to kill mud" />}
        </ListCard>
      </Section>
      <Section title="Calculated from">
        <ListCard>
          {listInputFigures(data, inputs)
            .filter((figure) => figure.value !== undefined && figure !== inputs.chokeLineFriction)
            .map(renderFigureRow)}
        </ListCard>
      </Section>
    </>
  );
}
