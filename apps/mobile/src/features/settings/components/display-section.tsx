import { ListCard, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { createOptions } from "../../../presentation/labels";
import { updateSettings } from "../../../state/settings";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { useSettings } from "../../../state/use-settings";
import type { Settings } from "../../../storage/schemas/settings";
import { ChoiceRow } from "./choice-row";

const DECIMALS_OPTIONS = ["1", "2", "3", "4"].map((value) => ({ value, label: value }));
const APPEARANCE_OPTIONS = createOptions<Settings["appearance"]>({ system: "System", light: "Light", dark: "Dark" });
const PAPER_SIZE_OPTIONS = createOptions<Settings["paperSize"]>({ a4: "A4", letter: "Letter" });

export function DisplaySection(): ReactElement {
  const { saveUpdate } = useRecordUpdates();
  const settings = useSettings();

  function saveSettings(changes: Partial<Settings>): void {
    void saveUpdate(updateSettings(() => changes));
  }

  return (
    <Section title="Display and print">
      <ListCard>
        <ChoiceRow
          label="Decimal places"
          note="For volumes, minutes and ppg."
          options={DECIMALS_OPTIONS}
          value={String(settings.decimals)}
          onChange={(decimals) => saveSettings({ decimals: Number(decimals) })}
        />
        <ChoiceRow
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => saveSettings({ appearance })}
        />
        <ChoiceRow
          label="Paper size"
          options={PAPER_SIZE_OPTIONS}
          value={settings.paperSize}
          onChange={(paperSize) => saveSettings({ paperSize })}
        />
      </ListCard>
    </Section>
  );
}
