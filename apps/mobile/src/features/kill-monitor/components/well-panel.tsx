import { hasKillEnded, hasReachedMaasp, locateKillFluids } from "@standpipe/engine";
import type { ReactElement } from "react";
import { FigureTile } from "../../../components/figures/figure-tile";
import { KillFluidPanel } from "../../../components/kill-fluid-panel";
import { ValueTile } from "../../../components/value-tile";
import { formatClockTime, formatDuration, formatTimer } from "../../../presentation/time-formats";
import { selectMaaspFigure } from "../monitor-figures";
import { describeInfluxPosition, isInfluxAboveShoe } from "../monitor-messages";
import type { LiveMonitorProps } from "../use-kill-monitor";

function LastCasingTile({ monitor, counter }: LiveMonitorProps): ReactElement {
  const { formatQuantity } = monitor.formatter;
  const reading = monitor.log.readings.filter(({ casingPressure }) => casingPressure !== undefined).at(-1);
  if (reading?.casingPressure === undefined)
    return <ValueTile label="Last casing" quantity={undefined} note="No reading yet" />;

  const maasp = selectMaaspFigure(monitor, reading).value;
  const positionText =
    reading.stageName === counter.stageName
      ? `${formatQuantity(reading.strokes, "strokes").value} strokes`
      : formatClockTime(reading.timestamp);
  const tileProps = { label: "Last casing", quantity: formatQuantity(reading.casingPressure, "pressure", "entered") };
  if (maasp === undefined || !hasReachedMaasp(reading.casingPressure, maasp))
    return <ValueTile {...tileProps} note={`At ${positionText}`} />;

  // MAASP assumes mud above the shoe. With gas there, casing pressure can pass it while shoe pressure does not rise.
  const fluids = locateKillFluids(monitor.plan, reading, monitor.forecastSamples);
  const note = `Above MAASP at ${positionText}`;
  return isInfluxAboveShoe(monitor.sheet.snapshot, fluids) ? (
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
