export { ActiveKillList } from "./components/active-kill-list";
