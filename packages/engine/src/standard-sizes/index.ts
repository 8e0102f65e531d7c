export * from "./size";
export * from "./size-search";
export * from "./standard-sizes";
