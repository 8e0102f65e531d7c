export { ConverterScreen as default } from "../../src/features/converter/converter-screen";
