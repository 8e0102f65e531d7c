export { ActiveKillList } from "./components/active-kill-list";
export { MethodControl } from "./components/method-control";
export { useKillMethod, type KillMethodSelection } from "./use-kill-method";
