import { Text, useCardContentWidth, ValueText } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FigurePressable } from "../../../components/figures/figure-pressable";
import { createScheduledPressureFigure } from "../monitor-figures";
import { describeNextStep } from "../monitor-messages";
import type { LiveMonitorProps } from "../use-kill-monitor";

/** Widths in the largest figure size, which is used only where it fits on one line. */
const DISPLAY_DIGIT_WIDTH = 55;
const DISPLAY_UNIT_WIDTH = 40;

interface PressureCardProps extends LiveMonitorProps {
  readonly pressure: number;
}

export function PressureCard({ pressure, ...props }: PressureCardProps): ReactElement {
  const { monitor, counter, progress } = props;
  const width = useCardContentWidth();
  const figure = createScheduledPressureFigure(monitor.figures, progress, counter.strokes);
  const { value, unit } = monitor.formatter.formatQuantity(pressure, "pressure");
  const nextStep = describeNextStep(props);
  // Holding this figure on the other gauge would underbalance the well, so it looks different.
  const isCasingPressure = progress.step.phase === "holdCasingPressure";

  return (
    <FigurePressable figure={figure} className="min-h-40 items-center justify-center rounded-card bg-card p-3">
      <Text
        variant={isCasingPressure ? "sheetTitle" : "table"}
        color={isCasingPressure ? "warning" : "muted-foreground"}
        className="text-center"
      >
        {figure.label}
      </Text>
      <ValueText
        value={value}
        unit={unit}
        variant={value.length * DISPLAY_DIGIT_WIDTH + DISPLAY_UNIT_WIDTH <= width ? "displayFigure" : "leadFigure"}
        color={isCasingPressure ? "warning" : "foreground"}
      />
      <Text variant="table" className="text-center">
        {nextStep.prefix} <Text variant="tableStrong">{nextStep.action}</Text> {nextStep.timing}
      </Text>
    </FigurePressable>
  );
}
