import { useState, type PropsWithChildren, type ReactElement } from "react";
import { Pressable } from "react-native";
import type { Figure } from "../../presentation/figures/figure";
import { formatFigureText } from "../../presentation/figures/figure-explanation";
import { useDisplaySettings } from "../../state/use-settings";
import { FormulaSheet } from "./formula-sheet";

export interface FigureProps {
  readonly figure: Figure;
  /** Shown smaller beside `figure`, such as the time that goes with a stroke count. */
  readonly secondaryFigure?: Figure;
}

interface FigurePressableProps extends FigureProps {
  readonly className: string;
}

/** Labels a figure for screen readers ("ICP, 1120 psi"), and opens its formula on a tap. */
export function FigurePressable({
  figure,
  secondaryFigure,
  className,
  children,
}: PropsWithChildren<FigurePressableProps>): ReactElement {
  const display = useDisplaySettings();
  const [isFormulaOpen, setIsFormulaOpen] = useState(false);
  const hasExplanation = figure.formula !== undefined && figure.value !== undefined;
  const secondaryText = secondaryFigure?.value === undefined ? "" : `, ${formatFigureText(secondaryFigure, display)}`;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${figure.label}, ${formatFigureText(figure, display)}${secondaryText}`}
        accessibilityHint={hasExplanation ? "Shows the formula" : undefined}
        disabled={!hasExplanation}
        className={`${hasExplanation ? "active:opacity-70" : ""} ${className}`}
        onPress={() => setIsFormulaOpen(true)}
      >
        {children}
      </Pressable>
      {isFormulaOpen && (
        <FormulaSheet figure={figure} secondaryFigure={secondaryFigure} onClose={() => setIsFormulaOpen(false)} />
      )}
    </>
  );
}
