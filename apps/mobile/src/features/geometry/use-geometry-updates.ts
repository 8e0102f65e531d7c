import { useRecordUpdates } from "../../state/use-record-updates";
import type { Well } from "../../state/well-assembly";
import { saveWellModel } from "../../state/wells";

interface GeometryUpdates {
  readonly saveGeometry: (editedWell: Well) => Promise<boolean>;
  /** Saves `editedWell`, from which an item was removed, after confirmation. */
  readonly confirmRemoval: (itemName: string, editedWell: Well) => Promise<boolean>;
}

export function useGeometryUpdates(): GeometryUpdates {
  const { saveUpdate, confirmDeletion } = useRecordUpdates();
  return {
    saveGeometry: (editedWell) => saveUpdate(saveWellModel(editedWell)),
    confirmRemoval: (itemName, editedWell) =>
      confirmDeletion(
        { title: `Delete this ${itemName}?`, detail: "The well’s figures are recalculated without it." },
        saveWellModel(editedWell),
      ),
  };
}
