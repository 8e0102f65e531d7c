export * from "./kill-continuation";
export * from "./kill-plan";
export * from "./kill-progress";
export {
  KILL_STAGE_NAMES,
  calculateSecondCirculationCasingPressure,
  type KillMilestone,
  type KillStage,
  type KillStageName,
} from "./kill-stages";
export * from "./monitor-clock";
export * from "./schedule-comparison";
export * from "./stroke-counter";
