import { Caption, Icon, Text } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { hasExplanation } from "../../presentation/figures/figure";
import { FigurePressable, PressableFigureValue, type FigureProps } from "./figure-pressable";

interface FigureTileProps extends FigureProps {
  /** `leadFigure` and `largeFigure` are for the one figure that the user came for. */
  readonly variant?: "leadFigure" | "largeFigure" | "figure" | "smallFigure";
  /** Replaces the figure's label where space is short. */
  readonly shortLabel?: string;
  /** Emphasises the value and the note, for a figure that passes a limit. */
  readonly hasWarning?: boolean;
}

const WARNING_NOTE_STYLE = { variant: "captionStrong", color: "destructive" } as const;

/** A figure on its own card. Put several in a FigureTileRow. */
export function FigureTile({
  figure,
  secondaryFigure,
  variant = "figure",
  shortLabel,
  note,
  hasWarning = false,
}: FigureTileProps): ReactElement {
  const isLead = variant === "leadFigure" || variant === "largeFigure";
  const isExplained = hasExplanation(figure);
  const label = shortLabel ?? figure.label;
  const color = isLead ? "primary" : "foreground";
  return (
    <FigurePressable
      figure={figure}
      secondaryFigure={secondaryFigure}
      note={note}
      className={`grow rounded-card bg-card py-3 ${variant === "smallFigure" ? "px-3" : "px-4"}`}
    >
      {isLead ? (
        <View className="flex-row items-center gap-2">
          <Text color="muted-foreground" className="flex-1">
            {label}
          </Text>
          {isExplained && <Icon name="function-variant" />}
        </View>
      ) : (
        <Caption>{label}</Caption>
      )}
      <PressableFigureValue variant={variant} color={hasWarning ? "destructive" : color} />
      {note !== undefined && <Caption {...(hasWarning && WARNING_NOTE_STYLE)}>{note}</Caption>}
    </FigurePressable>
  );
}
