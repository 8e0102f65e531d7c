import { joinValueAndUnit } from "@standpipe/engine";
import { Button, Caption, Sheet, Text, ValueText } from "@standpipe/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { Figure } from "../../presentation/figures/figure";
import { explainFigure } from "../../presentation/figures/figure-explanation";
import { useDisplaySettings } from "../../state/use-settings";

interface FormulaDetailsProps {
  readonly figure: Figure;
  readonly hasTitle?: boolean;
}

function FormulaDetails({ figure, hasTitle = false }: FormulaDetailsProps): ReactNode {
  const explanation = explainFigure(figure, useDisplaySettings());
  if (!explanation) return null;
  return (
    <View>
      {hasTitle && (
        <Text role="heading" variant="rowTitle" className="pb-2">
          {figure.label}
        </Text>
      )}
      {explanation.resultRows.length > 1 && (
        <Caption className="pb-2">Calculated in {figure.unitSystem} units, then converted.</Caption>
      )}
      <View className="gap-1 rounded-xl bg-input p-3">
        <Text color="muted-foreground">{explanation.symbolicText}</Text>
        <Text variant="table">= {explanation.substitutedText}</Text>
        <Text variant="tableStrong">= {joinValueAndUnit(explanation.exactResult)}</Text>
      </View>
      {[...explanation.termRows, ...explanation.resultRows].map(({ label, value, unit }, index) => (
        <View
          key={index}
          accessible
          className={`min-h-11 flex-row items-center gap-2 py-1 ${index > 0 ? "border-t border-border" : ""}`}
        >
          <Text className="flex-1">{label}</Text>
          <ValueText value={value} unit={unit} />
        </View>
      ))}
    </View>
  );
}

interface FormulaSheetProps {
  readonly figure: Figure;
  /** Explained below `figure`, such as the time that goes with a stroke count. */
  readonly secondaryFigure?: Figure;
  readonly onClose: () => void;
}

export function FormulaSheet({ figure, secondaryFigure, onClose }: FormulaSheetProps): ReactElement {
  return (
    <Sheet title={figure.label} onClose={onClose}>
      <FormulaDetails figure={figure} />
      {secondaryFigure && <FormulaDetails figure={secondaryFigure} hasTitle />}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
