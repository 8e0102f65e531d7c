import { calculateKillSheet, createKillPlan } from "../..";
import { unwrapResult } from "../../../test/assertions";
import { getSampleWell } from "../../../test/sample-wells";

export function createSamplePlanResult(wellName, method, inputOverrides = {}) {
  const { well, killSheetInput } = getSampleWell(wellName);
  const input = { ...killSheetInput, ...inputOverrides };
  return createKillPlan(well, input, unwrapResult(calculateKillSheet(well, input)), method);
}

export function createSamplePlan(wellName, method, inputOverrides = {}) {
  return unwrapResult(createSamplePlanResult(wellName, method, inputOverrides));
}
