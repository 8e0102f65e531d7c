import { validateQuickVolumeInput, type QuantityFormatter, type QuickVolumeError } from "@standpipe/engine";
import { InlineNotice, type Message } from "@standpipe/ui";
import type { ReactNode } from "react";
import { describeWellIssue } from "../../../presentation/geometry-messages";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { DiametersProps } from "../quick-volume-form";

function describeDiameterError(error: QuickVolumeError, formatter: QuantityFormatter): Message {
  if (error.code !== "outerDiameterTooLarge") return describeWellIssue(error, formatter);
  return {
    title: "Pipe larger than hole",
    detail: `Pipe OD must be smaller than the ${formatter.formatText(error.holeDiameter, "diameter", "entered")} hole.`,
  };
}

/** Explains why there are no figures. Unlike a form's own errors, it stays while another field is typed. */
export function DiameterNotice({ diameters, unitSystem }: DiametersProps): ReactNode {
  const formatter = useQuantityFormatter(unitSystem);
  const [error] = validateQuickVolumeInput(diameters);
  return error && <InlineNotice severity="error" {...describeDiameterError(error, formatter)} />;
}
