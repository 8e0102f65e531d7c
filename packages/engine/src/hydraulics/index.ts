export * from "./bit-hydraulics";
export * from "./calculate-hydraulics";
export * from "./downhole-pressure";
export * from "./friction";
export * from "./interval-flows";
export * from "./rheology";
export * from "./surface-loss";
