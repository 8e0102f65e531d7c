import { ListCard, ListRow, Section } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import type { WellProps } from "../../../components/well-scope";
import { useQuantityFormatter } from "../../../state/use-settings";
import { describeNozzles } from "../nozzle-form";
import { describeRheology } from "../rheology-form";
import { NozzleSheet } from "./nozzle-sheet";
import { RheologySheet } from "./rheology-sheet";
import { SURFACE_CASE_TEXTS, SurfaceCaseSheet } from "./surface-case-sheet";

/** The values that the well stores for hydraulics alone. */
export function HydraulicsInputs({ well }: WellProps): ReactElement {
  const { rheology, nozzles, surfaceCase, unitSystem } = well;
  const formatter = useQuantityFormatter(unitSystem);
  const [openSheet, setOpenSheet] = useState<"rheology" | "nozzles" | "surfaceCase">();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Section title="Mud and equipment">
      <ListCard>
        <ListRow
          title="Mud rheology"
          description={rheology ? describeRheology(rheology, formatter) : "Add for pressure losses and ECD"}
          icon="water-outline"
          onPress={() => setOpenSheet("rheology")}
        />
        <ListRow
          title="Nozzles"
          description={nozzles ? describeNozzles(nozzles, formatter) : "Add for bit and standpipe pressure"}
          icon="dots-triangle"
          onPress={() => setOpenSheet("nozzles")}
        />
        <ListRow
          title="Surface lines"
          description={surfaceCase ? SURFACE_CASE_TEXTS[surfaceCase].title : "Not included"}
          icon="pipe"
          onPress={() => setOpenSheet("surfaceCase")}
        />
      </ListCard>
      {openSheet === "rheology" && <RheologySheet well={well} onClose={closeSheet} />}
      {openSheet === "nozzles" && <NozzleSheet well={well} onClose={closeSheet} />}
      {openSheet === "surfaceCase" && <SurfaceCaseSheet well={well} onClose={closeSheet} />}
    </Section>
  );
}
