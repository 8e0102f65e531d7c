import { listGeometryWarnings, type HoleSection } from "@standpipe/engine";
import { ListCard, ListRow, ValueText } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import type { WellProps } from "../../../components/well-scope";
import { HOLE_SECTION_LABELS } from "../../../presentation/labels";
import { formatDepthRange, formatDiameters } from "../../../presentation/text-formats";
import { useQuantityFormatter } from "../../../state/use-settings";
import { listLocatedErrors } from "../geometry-annotations";
import { GeometryListSection } from "./geometry-list-section";
import { GeometryNotices } from "./geometry-notices";
import { HoleSectionSheet } from "./hole-section-sheet";

export function HoleSectionList({ well }: WellProps): ReactElement {
  const formatter = useQuantityFormatter(well.unitSystem);
  const issues = [
    ...listLocatedErrors(well).filter(({ code }) => code === "geometryIncomplete"),
    ...listGeometryWarnings(well).filter(({ code }) => code !== "stringLengthMismatch"),
  ];

  function describeSize(section: HoleSection): string {
    return section.kind === "openHole"
      ? formatter.formatText(section.innerDiameter, "diameter", "entered")
      : formatDiameters(section, formatter);
  }

  return (
    <GeometryListSection
      well={well}
      title="Hole sections"
      listName="holeSections"
      itemName="hole section"
      ItemSheet={HoleSectionSheet}
    >
      {(openSheet) => (
        <>
          <ListCard>
            {well.holeSections.map((section, index) => (
              <ListRow
                key={index}
                title={HOLE_SECTION_LABELS[section.kind]}
                description={describeSize(section)}
                value={<ValueText {...formatDepthRange(section, formatter)} />}
                // The riser is derived from the Well Form.
                onPress={() =>
                  section.kind === "riser" ? router.navigate(`/wells/${well.id}/edit`) : openSheet(index)
                }
              />
            ))}
            {well.holeSections.every(({ kind }) => kind === "riser") && (
              <ListRow
                icon="layers-triple-outline"
                title="Start with the casing"
                description="Then add any liner, and the open hole."
                onPress={openSheet}
              />
            )}
          </ListCard>
          <GeometryNotices well={well} issues={issues} />
        </>
      )}
    </GeometryListSection>
  );
}
