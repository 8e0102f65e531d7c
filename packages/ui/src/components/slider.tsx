import NativeSlider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { Platform, View, type ViewStyle } from "react-native";
import { useThemeColors } from "../theme/theme-colors";
import { IconButton } from "./icon-button";

interface SliderProps {
  /** Names the slider for screen readers, and its buttons as "Decrease strokes" and "Increase strokes". */
  readonly label: string;
  /** The value as a screen reader says it. */
  readonly valueText: string;
  /** 0 to 1. */
  readonly fraction: number;
  readonly onChange: (fraction: number) => void;
}

const BUTTON_STEP_COUNT = 40;

/** In a row, the track stretches to the full height and takes touches there. On iOS its height is fixed. */
const TRACK_STYLE: ViewStyle = {
  flex: 1,
  height: 48,
  flexDirection: "row",
  alignItems: Platform.OS === "ios" ? "center" : "stretch",
};

/** A slider with a button at each end, so that it works without a drag. */
export function Slider({ label, valueText, fraction, onChange }: SliderProps): ReactElement {
  const colors = useThemeColors();

  function moveBySteps(stepCount: number): void {
    const stepIndex = Math.round(fraction * BUTTON_STEP_COUNT) + stepCount;
    onChange(Math.min(Math.max(stepIndex / BUTTON_STEP_COUNT, 0), 1));
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        icon="minus"
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={fraction <= 0}
        onPress={() => moveBySteps(-1)}
      />
      <NativeSlider
        tapToSeek
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={fraction}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={TRACK_STYLE}
        onValueChange={onChange}
      />
      <IconButton
        icon="plus"
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={fraction >= 1}
        onPress={() => moveBySteps(1)}
      />
    </View>
  );
}
