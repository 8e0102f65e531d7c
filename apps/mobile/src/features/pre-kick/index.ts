export { PreKickSections } from "./components/pre-kick-sections";
export { PumpedKillMudNotice } from "./components/pumped-kill-mud-notice";
export { ReadinessNotice } from "./components/readiness-notice";
export { ChokeLineValue, SurfaceVolumesValue } from "./components/surface-system-values";
