export { CalculatorScreen as default } from "../../../src/features/calculators/calculator-screen";
