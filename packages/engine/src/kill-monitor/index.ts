export * from "./kill-plan";
export * from "./kill-progress";
export { KILL_STAGE_NAMES, type KillMilestone, type KillStage, type KillStageName } from "./kill-stages";
export * from "./monitor-clock";
export * from "./stroke-counter";
