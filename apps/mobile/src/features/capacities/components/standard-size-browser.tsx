import { getNominalDiameter, listStandardSizes, type Size, type SizeKind, type SizeKindList } from "@standpipe/engine";
import { LabeledControl } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useDisplaySettings } from "../../../state/use-settings";
import { formatNominalDiameter, SIZE_KIND_LABELS } from "../size-formats";
import { ChoiceGrid } from "./choice-grid";
import { SizeList } from "./size-list";

/** The kinds that have several weights per OD are shown one OD at a time, starting with these, in inches. */
const INITIAL_DIAMETERS: Partial<Record<SizeKind, number>> = { casing: 9.625, drillPipe: 5, tubing: 3.5 };

export interface StandardSizeBrowserProps {
  /** The first is selected at the start. */
  readonly kinds: SizeKindList;
  readonly onPress: (size: Size) => void;
}

/** Finds a standard size by its kind and OD, without the keyboard. */
export function StandardSizeBrowser({ kinds, onPress }: StandardSizeBrowserProps): ReactElement {
  const display = useDisplaySettings();
  const [kind, setKind] = useState(kinds[0]);
  const [selectedDiameters, setSelectedDiameters] = useState(INITIAL_DIAMETERS);
  const diameter = selectedDiameters[kind];
  const sizes = listStandardSizes([kind]);
  const diameterLabel = `Size (${display.units.diameter.symbol})`;

  return (
    <View className="gap-2">
      <ChoiceGrid
        label="Kind"
        options={kinds.map((value) => ({ value, label: SIZE_KIND_LABELS[value] }))}
        value={kind}
        minimumColumnWidth={84}
        onChange={setKind}
      />
      {diameter !== undefined && (
        <LabeledControl label={diameterLabel}>
          <ChoiceGrid
            label={diameterLabel}
            options={[...new Set(sizes.map(getNominalDiameter))].map((inches) => ({
              value: String(inches),
              label: formatNominalDiameter(inches, display),
            }))}
            value={String(diameter)}
            minimumColumnWidth={62}
            onChange={(inches) => setSelectedDiameters({ ...selectedDiameters, [kind]: Number(inches) })}
          />
        </LabeledControl>
      )}
      <SizeList
        sizes={diameter === undefined ? sizes : sizes.filter((size) => getNominalDiameter(size) === diameter)}
        onPress={onPress}
      />
    </View>
  );
}
