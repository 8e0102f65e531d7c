import {
  BASE_QUANTITIES,
  findUnitPresetName,
  SELECTABLE_UNITS,
  UNITS,
  type BaseQuantity,
  type UnitPresetName,
} from "@standpipe/engine";
import { Caption, Card, ListCard, Section, SegmentedControl } from "@standpipe/ui";
import type { ReactElement } from "react";
import { createOptions, UNIT_SYSTEM_LABELS } from "../../../presentation/labels";
import { getUnitSelection, selectUnitPreset, selectUnits } from "../../../state/settings";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { useDisplaySettings, useSettings } from "../../../state/use-settings";
import { ChoiceRow } from "./choice-row";

const PRESET_OPTIONS = createOptions<UnitPresetName>({ ...UNIT_SYSTEM_LABELS, northSea: "North Sea" });

const QUANTITY_LABELS: Readonly<Record<BaseQuantity, string>> = {
  length: "Depth",
  diameter: "Diameter",
  density: "Mud weight",
  pressure: "Pressure",
  volume: "Volume",
};

export function UnitsSection(): ReactElement {
  const { saveUpdate } = useRecordUpdates();
  const settings = useSettings();
  const presetName = findUnitPresetName(useDisplaySettings().units);
  const selection = getUnitSelection(settings);

  return (
    <Section title="Units">
      <ListCard>
        <Card>
          <SegmentedControl
            label="Unit system"
            options={PRESET_OPTIONS}
            value={presetName}
            onChange={(name) => saveUpdate(selectUnitPreset(name))}
          />
          <Caption>
            Every screen and PDF shows {presetName ? "the units below" : "your own mix of units"}. New wells are
            calculated in {UNIT_SYSTEM_LABELS[settings.unitSystem].toLowerCase()} units. Saved wells are converted for
            display.
          </Caption>
        </Card>
        {BASE_QUANTITIES.map((quantity) => (
          <ChoiceRow
            key={quantity}
            label={QUANTITY_LABELS[quantity]}
            options={SELECTABLE_UNITS[quantity].map((unitName) => ({ value: unitName, label: UNITS[unitName].symbol }))}
            value={selection[quantity]}
            onChange={(unitName) => saveUpdate(selectUnits({ [quantity]: unitName }))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
