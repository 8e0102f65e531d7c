export { SizePicker } from "./components/size-picker";
export { createHoleTarget, createPipeTarget } from "./size-targets";
