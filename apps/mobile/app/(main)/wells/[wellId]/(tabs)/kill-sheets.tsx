export { KillSheetsScreen as default } from "../../../../../src/features/kill-sheet-list/kill-sheets-screen";
