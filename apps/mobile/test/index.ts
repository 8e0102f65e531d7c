export * from "../../../dev/scenarios/sample-records";
export * from "./fake-services";
export * from "./render-app";
export * from "./screen-actions";
