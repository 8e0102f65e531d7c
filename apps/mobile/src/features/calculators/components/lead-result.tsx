import { Caption, Icon, MAXIMUM_FONT_SCALE } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FigurePressable, PressableFigureValue } from "../../../components/figures/figure-pressable";
import { formatFigure } from "../../../presentation/figures/figure-explanation";
import { useDisplaySettings } from "../../../state/use-settings";
import { useCalculatorOutput } from "../calculator-output";

/** In points at the default text size. A smaller phone needs the space for its fields. */
const LARGE_FIGURE_MINIMUM_WINDOW_WIDTH = 360;
/** The character count that fits that width. */
const LARGE_FIGURE_MAXIMUM_LENGTH = 8;

/** The screen's footer, which stays above the keyboard. It repeats the first warning, which can be out of view. */
export function LeadResult(): ReactElement {
  const { lead, notices } = useCalculatorOutput();
  const warning = notices?.find(({ severity }) => severity !== "info");
  const { width, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const valueLength = formatFigure(lead, useDisplaySettings())?.value.length ?? 0;
  const hasValue = lead.value !== undefined;
  const isCompact =
    isKeyboardVisible ||
    width / fontScale < LARGE_FIGURE_MINIMUM_WINDOW_WIDTH ||
    valueLength > LARGE_FIGURE_MAXIMUM_LENGTH;

  return (
    <>
      <FigurePressable figure={lead} className="min-h-13 flex-row items-center gap-2">
        <View className="flex-1">
          <Caption variant="captionStrong" color="foreground">
            {lead.label}
            {lead.note !== undefined && <Caption> · {lead.note}</Caption>}
          </Caption>
          <PressableFigureValue variant={isCompact ? "figure" : "leadFigure"} color="primary" />
        </View>
        {hasValue && <Icon name="function-variant" />}
      </FigurePressable>
      {warning && (
        <Caption
          variant="captionStrong"
          color={warning.severity === "error" ? "destructive" : "warning"}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.large}
          className="-mt-2"
        >
          {warning.title}
        </Caption>
      )}
    </>
  );
}
