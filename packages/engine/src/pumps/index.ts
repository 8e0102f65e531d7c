export * from "./pump-output";
