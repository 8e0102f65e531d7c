export { PumpCard } from "./components/pump-card";
export { PumpOptionsCard } from "./components/pump-options-card";
export { createPumpFigures, type PumpFigures } from "./pump-figures";
export { createPumpLineup, type PumpLineup } from "./pump-lineup";
export { PumpRateScope, usePumpRate } from "./pump-rate-scope";
