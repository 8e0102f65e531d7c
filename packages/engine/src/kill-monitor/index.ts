export * from "./kill-plan";
export * from "./kill-progress";
export {
  calculateSecondCirculationCasingPressure,
  KILL_STAGE_NAMES,
  type KillMilestone,
  type KillStage,
  type KillStageName,
} from "./kill-stages";
export * from "./monitor-clock";
export * from "./schedule-comparison";
export * from "./stroke-counter";
