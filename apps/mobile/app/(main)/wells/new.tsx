export { NewWellScreen as default } from "../../../src/features/wells/well-form-screen";
