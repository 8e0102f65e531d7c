import type { Well } from "../../../state/well-assembly";

export interface ItemSheetProps {
  readonly well: Well;
  /** The index of the edited item in its list. Undefined for a new item. */
  readonly itemIndex: number | undefined;
  readonly onClose: () => void;
}
