export { HydraulicsScreen as default } from "../../../../../src/features/hydraulics/hydraulics-screen";
