import { Caption, Icon, MAXIMUM_FONT_SCALE } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FigurePressable } from "../../../components/figures/figure-pressable";
import { FigureValue } from "../../../components/figures/figure-value";
import { useCalculatorResults, type ControllerProps } from "../use-calculator-controller";

/** In points at the default text size. A shorter window needs its height for the fields. */
const LARGE_FIGURE_MINIMUM_WINDOW_HEIGHT = 700;

/** The screen's footer, which stays above the keyboard. It repeats the first warning, which can be out of view. */
export function LeadResult({ controller }: ControllerProps): ReactElement {
  const { lead, notices } = useCalculatorResults(controller);
  const warning = notices?.find(({ severity }) => severity !== "info");
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isCompact = isKeyboardVisible || height / fontScale < LARGE_FIGURE_MINIMUM_WINDOW_HEIGHT;

  return (
    <>
      <FigurePressable figure={lead} className="min-h-13 flex-row items-center gap-2">
        <View className="flex-1">
          <Caption variant="captionStrong" color="foreground">
            {lead.label}
            {lead.note !== undefined && <Caption> · {lead.note}</Caption>}
          </Caption>
          <FigureValue figure={lead} variant={isCompact ? "figure" : "leadFigure"} color="primary" />
        </View>
        {lead.value !== undefined && <Icon name="function-variant" />}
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
