import { parseConverterInput } from "@standpipe/engine";
import { Card, InlineNotice, LabeledControl, Screen, SelectField, TextField } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { ScreenHeader } from "../../components/screen-header";
import { describeDecimalInputError } from "../../presentation/input-messages";
import { createOptions } from "../../presentation/labels";
import { useDisplaySettings } from "../../state/use-settings";
import { ConvertedValues } from "./components/converted-values";
import { UnitSelectors } from "./components/unit-selectors";
import { CATEGORY_LABELS, createConversion } from "./conversion";

const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);

/** Not an AppForm, whose units are fixed: here the same text is read again when its unit changes. */
function Converter(): ReactElement {
  const { units } = useDisplaySettings();
  const [conversion, setConversion] = useState(() => createConversion("length", units));
  const [text, setText] = useState("");
  const { sourceUnit } = conversion;
  const result = parseConverterInput(text, sourceUnit);
  const error = result.ok ? undefined : result.errors.find(({ code }) => code !== "blank");

  return (
    <>
      <Card>
        <LabeledControl label="Category">
          <SelectField
            label="Category"
            options={CATEGORY_OPTIONS}
            value={conversion.category}
            onChange={(category) => setConversion(createConversion(category, units))}
          />
        </LabeledControl>
        <UnitSelectors conversion={conversion} onChange={setConversion} />
        <LabeledControl label="Value">
          <TextField
            label="Value"
            value={text}
            unit={sourceUnit.symbol}
            isInvalid={error !== undefined}
            returnKeyType="done"
            onChangeText={setText}
          />
        </LabeledControl>
        {error && (
          <InlineNotice
            severity="error"
            {...describeDecimalInputError(error, { label: "Value", unit: sourceUnit.symbol })}
          />
        )}
      </Card>
      <ConvertedValues conversion={conversion} value={result.ok ? result.value : undefined} />
    </>
  );
}

export function ConverterScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Unit Converter" />}>
      <Converter />
      <CrossCheckNotice />
    </Screen>
  );
}
