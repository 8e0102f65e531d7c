export * from "./input-ranges";
export * from "./parse-decimal-input";
export * from "./parse-quantity-input";
