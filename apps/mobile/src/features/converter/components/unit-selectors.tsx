import { CONVERTER_UNITS } from "@standpipe/engine";
import { IconButton, LabeledControl, SelectField } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { selectUnit, swapUnits, type Conversion } from "../conversion";

interface UnitSelectorsProps {
  readonly conversion: Conversion;
  readonly onChange: (conversion: Conversion) => void;
}

export function UnitSelectors({ conversion, onChange }: UnitSelectorsProps): ReactElement {
  const options = CONVERTER_UNITS[conversion.category].map(({ symbol }) => ({ value: symbol, label: symbol }));

  function renderSelector(label: string, side: "sourceUnit" | "targetUnit"): ReactElement {
    return (
      <View className="flex-1">
        <LabeledControl label={label}>
          <SelectField
            label={label}
            options={options}
            value={conversion[side].symbol}
            onChange={(symbol) => onChange(selectUnit(conversion, side, symbol))}
          />
        </LabeledControl>
      </View>
    );
  }

  return (
    <View className="flex-row items-end">
      {renderSelector("From", "sourceUnit")}
      <View className="pb-0.5">
        <IconButton
          icon="swap-horizontal"
          label="Swap units"
          size={28}
          onPress={() => onChange(swapUnits(conversion))}
        />
      </View>
      {renderSelector("To", "targetUnit")}
    </View>
  );
}
