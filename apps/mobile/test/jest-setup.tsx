/* eslint-disable @typescript-eslint/no-require-imports -- A jest.mock factory cannot use imports. */
import "react-native-gesture-handler/jestSetup";
import { View } from "react-native";
import { Uniwind } from "uniwind";
import { COLOR_TOKENS } from "../../../packages/ui/src/theme/theme-colors";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@gorhom/bottom-sheet", () => require("./fake-bottom-sheet"));
// The compiled build's worklets are not transformed, and log errors.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// The dropdown opens only after it has measured its trigger.
View.prototype.measureInWindow = (callback) => callback(16, 100, 300, 52);

// Jest compiles no CSS, so the theme's variables are defined here.
for (const theme of ["light", "dark"]) {
  Uniwind.updateCSSVariables(theme, Object.fromEntries(COLOR_TOKENS.map((token) => [`--color-${token}`, "#808080"])));
}
