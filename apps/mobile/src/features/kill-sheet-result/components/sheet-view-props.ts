import type { SheetData } from "../../../presentation/kill-sheet/sheet-data";
import type { SheetFigures } from "../../../presentation/kill-sheet/sheet-figures";

export interface SheetViewProps {
  readonly data: SheetData;
  readonly figures: SheetFigures;
}
