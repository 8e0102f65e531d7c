import type { Well } from "../../state/well-assembly";
import { MAXIMUM_NAME_LENGTH } from "../../storage/schemas/primitives";

const COPY_SUFFIX = " copy";

/** Returns a well's data for a duplicate. A leak-off test, slow rates and a washout belong to their own hole. */
export function createWellCopy(well: Well): Well {
  return {
    ...well,
    name: `${well.name.slice(0, MAXIMUM_NAME_LENGTH - COPY_SUFFIX.length)}${COPY_SUFFIX}`,
    leakOffTest: undefined,
    slowRates: [],
    washoutPct: undefined,
    depthUpdatedAt: undefined,
    mudWeightUpdatedAt: undefined,
  };
}
