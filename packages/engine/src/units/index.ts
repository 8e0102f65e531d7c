export * from "./quantities";
export * from "./quantity-formatter";
export * from "./rounding";
export * from "./unit-systems";
export * from "./units";
