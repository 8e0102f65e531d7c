export { PreKickSections } from "./components/pre-kick-sections";
export { ReadinessNotice } from "./components/readiness-notice";
export { ChokeLineValue, SurfaceVolumesValue } from "./components/surface-system-values";
