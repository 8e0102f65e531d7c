import { ListCard, ListRow, Section, ValueText } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { AddLink } from "../../../components/add-link";
import { QuantityValue } from "../../../components/quantity-value";
import type { WellProps } from "../../../components/well-scope";
import { describeSlowRateAge, formatSlowRate } from "../../../presentation/kill-sheet/slow-rate-messages";
import { useCollection } from "../../../state/app-store-context";
import { findExpiryCause, listSlowRates } from "../../../state/pre-kick-data";
import { findPump } from "../../../state/pumps";
import { useCurrentTimestamp } from "../../../state/use-current-timestamp";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { SlowRate } from "../../../storage/schemas/pre-kick";
import { SlowRateSheet } from "./slow-rate-sheet";

export function SlowRateList({ well }: WellProps): ReactElement {
  const pumps = useCollection("pumps");
  const formatter = useQuantityFormatter(well.unitSystem);
  const currentTimestamp = useCurrentTimestamp();
  const [editor, setEditor] = useState<{ readonly slowRate?: SlowRate }>();
  const slowRates = listSlowRates(well, pumps);

  function renderRow(slowRate: SlowRate, index: number): ReactElement {
    const expiryCause = findExpiryCause(slowRate, well, pumps, currentTimestamp);
    return (
      <ListRow
        key={index}
        title={findPump(pumps, slowRate.pumpId)?.name ?? "No pump"}
        description={describeSlowRateAge(slowRate, expiryCause, currentTimestamp)}
        hasWarning={expiryCause !== undefined}
        value={
          <>
            <ValueText {...formatSlowRate(slowRate, formatter)} />
            {well.bopType === "subsea" && (
              <QuantityValue
                value={slowRate.chokeLineFriction}
                quantity="pressure"
                unitSystem={well.unitSystem}
                suffix="choke line"
              />
            )}
          </>
        }
        onPress={() => setEditor({ slowRate })}
      />
    );
  }

  return (
    <Section title="Slow rates" accessory={<AddLink itemName="slow rate" onPress={() => setEditor({})} />}>
      <ListCard>
        {slowRates.map(renderRow)}
        {slowRates.length === 0 && (
          <ListRow
            title="No slow rates yet"
            description="Record up to three for each pump."
            onPress={() => setEditor({})}
          />
        )}
      </ListCard>
      {editor && <SlowRateSheet well={well} slowRate={editor.slowRate} onClose={() => setEditor(undefined)} />}
    </Section>
  );
}
