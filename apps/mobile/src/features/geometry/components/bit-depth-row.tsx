import { ListCard, ListRow, type ListRowProps } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import type { WellModel } from "@standpipe/engine";
import type { WellProps } from "../../../components/well-scope";
import { formatAge } from "../../../presentation/time-formats";
import { useCurrentTimestamp } from "../../../state/use-current-timestamp";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { saveWellModel } from "../../../state/wells";
import { DepthPairValue } from "./depth-pair-value";
import { UpdateDepthSheet } from "./update-depth-sheet";

interface BitDepthRowProps<Well extends WellModel> extends Pick<ListRowProps, "title" | "description" | "hasWarning"> {
  readonly well: Well;
  /** Receives the well with the bit, the open hole and the top pipe moved. Resolves to whether it was accepted. */
  readonly onUpdate: (updatedWell: Well) => boolean | Promise<boolean>;
}

/** Shows the bit depth, and opens the sheet that updates it. */
export function BitDepthRow<Well extends WellModel>({
  well,
  onUpdate,
  ...rowProps
}: BitDepthRowProps<Well>): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={<DepthPairValue md={well.mdBit} tvd={well.tvdBit} unitSystem={well.unitSystem} />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <UpdateDepthSheet well={well} onUpdate={onUpdate} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** A BitDepthRow that saves to the well. */
export function BitDepthCard({ well }: WellProps): ReactElement {
  const { saveUpdate } = useRecordUpdates();
  const age = formatAge(well.depthUpdatedAt ?? well.createdAt, useCurrentTimestamp());
  return (
    <ListCard>
      <BitDepthRow
        well={well}
        title="Update depth"
        description={`Updated ${age}`}
        onUpdate={(updatedWell) => saveUpdate(saveWellModel(updatedWell))}
      />
    </ListCard>
  );
}
