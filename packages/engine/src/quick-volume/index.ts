export * from "./quick-volume";
