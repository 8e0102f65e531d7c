export { PumpsScreen as default } from "../../src/features/pumps/pumps-screen";
