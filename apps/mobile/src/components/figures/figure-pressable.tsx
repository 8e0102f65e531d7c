import { useRequiredContext } from "@standpipe/ui";
import { createContext, useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { Pressable } from "react-native";
import { hasExplanation, type Figure } from "../../presentation/figures/figure";
import { formatFigureText } from "../../presentation/figures/figure-explanation";
import { useDisplaySettings } from "../../state/use-settings";
import { FigureValue, type FigureValueProps } from "./figure-value";
import { FormulaSheet } from "./formula-sheet";

export interface FigureProps {
  readonly figure: Figure;
  /** Shown smaller beside `figure`, such as the time that goes with a stroke count. */
  readonly secondaryFigure?: Figure;
  /** Qualifies the value: "Pits not included". */
  readonly note?: string;
}

interface FigurePressableProps extends FigureProps {
  readonly className: string;
}

interface PressableFigureValueProps extends Omit<FigureValueProps, "figure"> {
  readonly isSecondary?: boolean;
}

const FigureContext = createContext<FigureProps | undefined>(undefined);

/**
 * Shows a value of the enclosing FigurePressable. It reads the figure from a context, so that a keystroke renders
 * the number again and not the layout around it.
 */
export function PressableFigureValue({ isSecondary = false, variant, color }: PressableFigureValueProps): ReactNode {
  const figures = useRequiredContext(FigureContext, "FigurePressable");
  const figure = isSecondary ? figures.secondaryFigure : figures.figure;
  return figure && <FigureValue figure={figure} variant={variant} color={color} />;
}

/** Labels a figure for screen readers ("ICP, 1120 psi"), and opens its formula on a tap. */
export function FigurePressable({
  figure,
  secondaryFigure,
  note,
  className,
  children,
}: PropsWithChildren<FigurePressableProps>): ReactElement {
  const display = useDisplaySettings();
  const [isFormulaOpen, setIsFormulaOpen] = useState(false);
  const isExplained = hasExplanation(figure);
  const secondaryText = secondaryFigure?.value === undefined ? "" : `, ${formatFigureText(secondaryFigure, display)}`;

  return (
    <FigureContext value={{ figure, secondaryFigure }}>
      <Pressable
        role="button"
        aria-label={`${figure.label}, ${formatFigureText(figure, display)}${secondaryText}`}
        accessibilityValue={{ text: note }}
        accessibilityHint={isExplained ? "Shows the formula" : undefined}
        disabled={!isExplained}
        className={`${isExplained ? "active:opacity-70" : ""} ${className}`}
        onPress={() => setIsFormulaOpen(true)}
      >
        {children}
      </Pressable>
      {isFormulaOpen && (
        <FormulaSheet figure={figure} secondaryFigure={secondaryFigure} onClose={() => setIsFormulaOpen(false)} />
      )}
    </FigureContext>
  );
}
