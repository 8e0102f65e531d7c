import { hasKillEnded, locateKillFluids } from "@standpipe/engine";
import type { ReactElement } from "react";
import { FigureTile } from "../../../components/figures/figure-tile";
import { KillFluidPanel } from "../../../components/kill-fluid-panel";
import { ValueTile } from "../../../components/value-tile";
import { formatDuration, formatTimer } from "../../../presentation/time-formats";
import { assessLastCasingReading } from "../last-casing-reading";
import { selectMaaspFigure } from "../monitor-figures";
import { describeInfluxPosition } from "../monitor-messages";
import type { LiveMonitorProps } from "../use-kill-monitor";

function LastCasingTile(props: LiveMonitorProps): ReactElement {
  const reading = assessLastCasingReading(props);
  if (!reading) return <ValueTile label="Last casing" quantity={undefined} note="No reading yet" />;

  const quantity = props.monitor.formatter.formatQuantity(reading.pressure, "pressure", "entered");
  const tileProps = { label: "Last casing", quantity };
  if (reading.reachedMaasp === undefined) return <ValueTile {...tileProps} note={`At ${reading.positionText}`} />;

  const note = `Above MAASP at ${reading.positionText}`;
  return reading.hasInfluxAboveShoe ? (
    <ValueTile {...tileProps} color="warning" note={`${note}, but influx above shoe`} />
  ) : (
    <ValueTile {...tileProps} color="destructive" note={note} />
  );
}

interface WellPanelProps extends LiveMonitorProps {
  readonly elapsedMinutes: number;
}

export function WellPanel({ elapsedMinutes, ...props }: WellPanelProps): ReactElement {
  const { monitor, counter, progress } = props;
  const { plan, log, sheet, forecastSamples } = monitor;
  const fluids = locateKillFluids(plan, counter, forecastSamples);
  const riserText = sheet.snapshot.bopType === "subsea" ? ", with the riser" : "";
  const hasPumpingLeft = progress.remainingMinutes > 0 && !hasKillEnded(log.events);

  return (
    <KillFluidPanel
      well={sheet.snapshot}
      fluids={fluids}
      stackedTilePosition="above"
      note={forecastSamples ? undefined : "The influx is not drawn, because this sheet has no forecast."}
    >
      <FigureTile figure={selectMaaspFigure(monitor, counter)} note={describeInfluxPosition(sheet.snapshot, fluids)} />
      <LastCasingTile {...props} />
      <ValueTile
        label="Elapsed"
        quantity={{ value: formatTimer(elapsedMinutes), unit: "" }}
        note={hasPumpingLeft ? `${formatDuration(progress.remainingMinutes)} to go${riserText}` : undefined}
      />
    </KillFluidPanel>
  );
}
