import { ListCard, ListRow } from "@standpipe/ui";
import { Children, useState, type PropsWithChildren, type ReactElement } from "react";
import type { WellProps } from "../../../components/well-scope";
import { listExtraPumps, listOpenDestinations } from "../pump-lineup";
import { DESTINATION_TEXTS, ExtraPumpSheet, type ExtraPumpSlot } from "./extra-pump-sheet";

interface PumpOptionsCardProps extends WellProps {
  readonly title: string;
  readonly description?: string;
}

/** A collapsed list of the pumps that can still be added. Its children are the rows of further options. */
export function PumpOptionsCard({
  well,
  title,
  description,
  children,
}: PropsWithChildren<PumpOptionsCardProps>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [newSlot, setNewSlot] = useState<ExtraPumpSlot>();
  const destinations = listOpenDestinations(well);
  const hasOptions = destinations.length > 0 || Children.toArray(children).length > 0;

  return (
    <>
      {hasOptions && (
        <ListCard>
          <ListRow
            title={title}
            description={description}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded &&
            destinations.map((destination) => (
              <ListRow
                key={destination}
                icon="plus"
                {...DESTINATION_TEXTS[destination]}
                onPress={() => setNewSlot({ destination, pumpIndex: listExtraPumps(well).length })}
              />
            ))}
          {isExpanded && children}
        </ListCard>
      )}
      {newSlot && <ExtraPumpSheet well={well} {...newSlot} onClose={() => setNewSlot(undefined)} />}
    </>
  );
}
