export * from "./calculate-lag";
export * from "./pump-combination";
