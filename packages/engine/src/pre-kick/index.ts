export * from "./leak-off";
export * from "./slow-rate";
