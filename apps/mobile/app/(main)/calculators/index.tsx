export { CalculatorListScreen as default } from "../../../src/features/calculators/calculator-list-screen";
