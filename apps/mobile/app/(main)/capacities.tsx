export { CapacitiesScreen as default } from "../../src/features/capacities/capacities-screen";
