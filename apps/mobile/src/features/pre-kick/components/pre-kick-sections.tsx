import { resolveLotEmw } from "@standpipe/engine";
import { ListCard, ListRow, Section } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { QuantityValue } from "../../../components/quantity-value";
import type { WellProps } from "../../../components/well-scope";
import { formatAge } from "../../../presentation/time-formats";
import { useCollection } from "../../../state/app-store-context";
import { useCurrentTimestamp } from "../../../state/use-current-timestamp";
import { usePumpedKillMud } from "../../../state/use-pumped-kill-mud";
import { createPreKickReport, PrintButton } from "../../print";
import { LeakOffSheet } from "./leak-off-sheet";
import { SlowRateList } from "./slow-rate-list";
import { SurfaceSystemSheet, type SurfaceSystemPart } from "./surface-system-sheet";
import { ChokeLineValue, SurfaceVolumesValue } from "./surface-system-values";

export function PreKickSections({ well }: WellProps): ReactElement {
  const pumps = useCollection("pumps");
  const currentTimestamp = useCurrentTimestamp();
  const pumpedKillMud = usePumpedKillMud(well);
  const [openSheet, setOpenSheet] = useState<"leakOff" | SurfaceSystemPart>();
  const { leakOffTest, unitSystem } = well;
  const hasChokeLine = well.chokeLineId !== undefined && well.chokeLineLength !== undefined;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <SlowRateList well={well} />
      <Section title="Pre-recorded data">
        <ListCard>
          <ListRow
            title="LOT/FIT"
            description={
              leakOffTest ? `Recorded ${formatAge(leakOffTest.recordedAt, currentTimestamp)}` : "Not recorded"
            }
            hasWarning={!leakOffTest}
            value={
              <QuantityValue value={resolveLotEmw(well)} quantity="density" rounding="down" unitSystem={unitSystem} />
            }
            onPress={() => setOpenSheet("leakOff")}
          />
          {well.bopType === "subsea" && (
            <ListRow
              title="Choke line"
              description={hasChokeLine ? undefined : "Not recorded"}
              hasWarning
              value={<ChokeLineValue input={well} unitSystem={unitSystem} />}
              onPress={() => setOpenSheet("chokeLine")}
            />
          )}
          <ListRow
            title="Surface volumes"
            description="Optional"
            value={<SurfaceVolumesValue input={well} unitSystem={unitSystem} />}
            onPress={() => setOpenSheet("surfaceVolumes")}
          />
        </ListCard>
        <PrintButton
          label="Print pre-kick sheet"
          createReport={(display) => createPreKickReport(well, pumps, currentTimestamp, display, pumpedKillMud)}
        />
      </Section>
      {openSheet === "leakOff" && <LeakOffSheet well={well} onClose={closeSheet} />}
      {openSheet && openSheet !== "leakOff" && <SurfaceSystemSheet well={well} part={openSheet} onClose={closeSheet} />}
    </>
  );
}
