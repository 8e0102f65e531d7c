import { addSampleKillLog } from "../../../../../../dev/scenarios/sample-kill-log";
import { addPreparedWell, addSampleKillSheet } from "../../../../test";
import { updateWell } from "../../../state/wells";

export const SHEET_URL = "/kill-sheets/vertical";
export const MONITOR_URL = `${SHEET_URL}/monitor`;
export const READING = {
  strokes: 672,
  drillPipePressure: 930,
  casingPressure: 690,
  pitGain: 17.5,
  note: "Choke <b>1/2</b>",
};
export const LOGGED_KILL = [
  addPreparedWell("vertical"),
  addSampleKillSheet("vertical"),
  addSampleKillLog("vertical", "waitAndWeight", { stageName: "killCirculation", strokes: 840 }, [READING]),
];
export const WELL_CHANGE = updateWell("vertical", (well) => ({ ...well, tvdBit: 9000, mudWeight: 11 }));
