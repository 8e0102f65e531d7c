import { convertDiameters, type Size, type UnitSystem } from "@standpipe/engine";
import { Button, Section, SegmentedControl, Sheet } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { SavedSizeSection } from "./saved-size-section";
import { SizeSearchField } from "./size-search-field";
import type { SizeTarget } from "../size-targets";
import { StandardSizes } from "./standard-sizes";

/** Holds the sheet at full height, so that the search field does not move as the matches change. */
const MINIMUM_HEIGHT_RATIO = 0.85;

interface SizeChoicesProps {
  readonly target: SizeTarget;
  readonly unitSystem: UnitSystem;
  readonly onPicked: () => void;
}

function SizeChoices({ target, unitSystem, onPicked }: SizeChoicesProps): ReactElement {
  const [query, setQuery] = useState("");

  function handlePick(size: Size): void {
    target.setDiameters(convertDiameters(size, unitSystem));
    onPicked();
  }

  return (
    <View className="gap-2">
      <SizeSearchField query={query} onChange={setQuery} />
      <SavedSizeSection query={query} typedSize={{ ...target.getDiameters(), unitSystem }} onPick={handlePick} />
      <Section title="Standard sizes">
        <StandardSizes kinds={target.kinds} query={query} onPress={handlePick} />
      </Section>
    </View>
  );
}

interface SizePickerProps {
  /** The first is selected at the start. */
  readonly targets: readonly [SizeTarget, ...SizeTarget[]];
  /** The system of the targets' diameters. */
  readonly unitSystem: UnitSystem;
}

/** A button that opens the saved and standard sizes, and fills a form's diameters with the one that is picked. */
export function SizePicker({ targets, unitSystem }: SizePickerProps): ReactElement {
  const { height } = useWindowDimensions();
  // Undefined while the sheet is closed.
  const [targetLabel, setTargetLabel] = useState<string>();
  const target = targets.find(({ label }) => label === targetLabel);

  function closeSheet(): void {
    setTargetLabel(undefined);
  }

  return (
    <>
      <Button
        label="Pick a saved or standard size"
        icon="magnify"
        variant="secondary"
        onPress={() => setTargetLabel(targets[0].label)}
      />
      {target && (
        <Sheet title={`${target.label} size`} onClose={closeSheet}>
          {targets.length > 1 && (
            <SegmentedControl
              label="Size to fill"
              options={targets.map(({ label }) => ({ value: label, label }))}
              value={target.label}
              onChange={setTargetLabel}
            />
          )}
          <View style={{ minHeight: height * MINIMUM_HEIGHT_RATIO }}>
            <SizeChoices target={target} unitSystem={unitSystem} onPicked={closeSheet} />
          </View>
        </Sheet>
      )}
    </>
  );
}
