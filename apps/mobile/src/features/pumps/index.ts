export { PumpChoice } from "./components/pump-choice";
export { PumpPicker } from "./components/pump-picker";
export { PumpSheet } from "./components/pump-sheet";
