import { Caption, RowTitleColumn, Text } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FigurePressable, PressableFigureValue, type FigureProps } from "./figure-pressable";

interface FigureRowProps extends FigureProps {
  readonly variant?: "smallFigure" | "value";
}

/** A figure as a row of a ListCard. */
export function FigureRow({ figure, secondaryFigure, variant = "value", note }: FigureRowProps): ReactElement {
  const hasValue = figure.value !== undefined;
  const hasSecondaryValue = secondaryFigure?.value !== undefined;
  return (
    <FigurePressable
      figure={figure}
      secondaryFigure={secondaryFigure}
      note={hasValue ? note : undefined}
      className="min-h-12 justify-center px-4 py-2"
    >
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <RowTitleColumn>
          <Text variant="rowTitle">{figure.label}</Text>
          {hasValue ? note !== undefined && <Caption>{note}</Caption> : <PressableFigureValue />}
        </RowTitleColumn>
        {hasValue && (
          <View className="max-w-full flex-row flex-wrap items-baseline justify-end">
            <PressableFigureValue variant={variant} />
            {hasSecondaryValue && (
              <View className="min-w-22 items-end pl-3">
                <PressableFigureValue isSecondary />
              </View>
            )}
          </View>
        )}
      </View>
    </FigurePressable>
  );
}
