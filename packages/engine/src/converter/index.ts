export * from "./converter-units";
export * from "./converter-values";
