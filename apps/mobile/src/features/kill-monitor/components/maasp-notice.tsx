import { Notice } from "@standpipe/ui";
import type { ReactNode } from "react";
import { assessLastCasingReading } from "../last-casing-reading";
import type { LiveMonitorProps } from "../use-kill-monitor";

/** Warns while the last casing reading puts the shoe at risk. */
export function MaaspNotice(props: LiveMonitorProps): ReactNode {
  const reading = assessLastCasingReading(props);
  if (reading?.reachedMaasp === undefined || reading.hasInfluxAboveShoe) return null;

  const { formatter, forecastSamples } = props.monitor;
  const pressureText = formatter.formatText(reading.pressure, "pressure", "entered");
  const maaspText = formatter.formatText(reading.reachedMaasp, "pressure", "down");
  return (
    <Notice
      severity="error"
      title={forecastSamples ? "The shoe may break down" : "The shoe may break down if the influx is below it"}
      detail={`Casing ${pressureText} at ${reading.positionText} is at or above MAASP ${maaspText}.`}
    />
  );
}
