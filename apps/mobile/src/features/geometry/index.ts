export { BitDepthCard, BitDepthRow } from "./components/bit-depth-row";
export { GeometryNeededState } from "./components/geometry-needed-state";
export { GeometryNotices } from "./components/geometry-notices";
export { PassedPointsChoice } from "./components/passed-points-choice";
