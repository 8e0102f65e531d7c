export { useWellDeletion } from "./use-well-deletion";
