export { createKillReport } from "./kill-report";
export { createKillSheetReport } from "./kill-sheet-report";
export { createPreKickReport } from "./pre-kick-report";
export { PrintButton } from "./print-button";
