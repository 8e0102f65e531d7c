import { CONVERTER_UNITS, convertUnit, formatConvertedValue, type Unit } from "@standpipe/engine";
import { Caption, ListCard, ListRow, Section, Text, ValueText } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useLeadFigureVariant } from "../../../components/figures/use-lead-figure-variant";
import type { Conversion } from "../conversion";

interface ConvertedValuesProps {
  readonly conversion: Conversion;
  /** In the source unit. Undefined while the field is blank or invalid. */
  readonly value: number | undefined;
}

export function ConvertedValues({ conversion, value }: ConvertedValuesProps): ReactElement {
  const { category, sourceUnit, targetUnit } = conversion;
  const otherUnits = CONVERTER_UNITS[category].filter((unit) => unit !== sourceUnit && unit !== targetUnit);

  function formatInUnit(sourceValue: number | undefined, unit: Unit): string {
    return sourceValue === undefined ? "–" : formatConvertedValue(convertUnit(sourceValue, sourceUnit, unit));
  }

  const resultText = formatInUnit(value, targetUnit);
  const resultVariant = useLeadFigureVariant(resultText);
  const sourceText = value === undefined ? "Needs a value" : `${value} ${sourceUnit.symbol} =`;
  return (
    <>
      <View className="rounded-card bg-card px-4 py-3">
        <View
          accessible
          role="status"
          aria-label={value === undefined ? sourceText : `${sourceText} ${resultText} ${targetUnit.symbol}`}
        >
          <Text color="muted-foreground">{sourceText}</Text>
          <View className="min-h-15 justify-center">
            <ValueText
              value={resultText}
              unit={targetUnit.symbol}
              variant={value === undefined ? "figure" : resultVariant}
              color={value === undefined ? "muted-foreground" : "primary"}
            />
          </View>
        </View>
        <Caption>
          1 {sourceUnit.symbol} = {formatInUnit(1, targetUnit)} {targetUnit.symbol}
        </Caption>
      </View>
      <Section title="In other units">
        <ListCard>
          {otherUnits.map((unit) => (
            <ListRow
              key={unit.symbol}
              title={unit.name}
              value={<ValueText value={formatInUnit(value, unit)} unit={unit.symbol} />}
            />
          ))}
        </ListCard>
        {category === "density" && (
          <Caption className="px-1">
            Gradients here use standard gravity. Kill sheets use 0.052 or 0.00981, which give slightly more.
          </Caption>
        )}
      </Section>
    </>
  );
}
