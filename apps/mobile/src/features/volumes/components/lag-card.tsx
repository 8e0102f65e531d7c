import type { WellVolumes } from "@standpipe/engine";
import { Caption, ListCard } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FigureRow } from "../../../components/figures/figure-row";
import type { WellProps } from "../../../components/well-scope";
import { formatList } from "../../../presentation/text-formats";
import { useCollection } from "../../../state/app-store-context";
import { createPumpLineup, usePumpRate, type PumpLineup } from "../../circulation";
import { createLagFigures } from "../lag-figures";
import type { WellVolumeFigures } from "../volumes-figures";

interface LagCardProps extends WellProps {
  readonly volumes: WellVolumes;
  readonly volumeFigures: WellVolumeFigures;
}

/** Returns undefined while no option is in use. */
function describeLagOptions({ string, riser }: PumpLineup, hasWashout: boolean): string | undefined {
  const annulusOptions = [...(hasWashout ? ["the washout"] : []), ...(riser.length > 0 ? ["the booster"] : [])];
  const sentences = [];
  if (string.length > 1) sentences.push(`Strokes are the total of the ${string.length} pumps on the string.`);
  if (annulusOptions.length > 0)
    sentences.push(`Bottoms-up and total circulation allow for ${formatList(annulusOptions)}.`);
  return sentences.length > 0 ? `${sentences.join(" ")} Kill sheets do not use these options.` : undefined;
}

/** The strokes and times that follow from the running pumps. */
export function LagCard({ well, volumes, volumeFigures }: LagCardProps): ReactElement {
  const spm = usePumpRate();
  const lineup = createPumpLineup(well, useCollection("pumps"), spm);
  const optionsText = describeLagOptions(lineup, well.washoutPct !== undefined);

  return (
    <ListCard>
      {createLagFigures(volumes, volumeFigures, lineup, well.washoutPct).map(({ strokes, minutes }) => (
        <FigureRow
          key={strokes.label}
          figure={strokes}
          secondaryFigure={minutes}
          variant="smallFigure"
          note={spm === undefined ? "Time needs the rate" : undefined}
        />
      ))}
      {optionsText !== undefined && <Caption className="px-4 py-2">{optionsText}</Caption>}
    </ListCard>
  );
}
