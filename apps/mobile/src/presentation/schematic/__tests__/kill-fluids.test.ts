import { getSampleWell } from "../../../../../../packages/engine/test/sample-wells";
import { listKillFluids } from "../kill-fluids";

/** The BOP is at 4280 ft, and the bit at 15200 ft. */
const { well } = getSampleWell("Petrel Deep A-2");
const ORIGINAL_MUD_ONLY = { stringKillMudMd: 0, returnsKillMudMd: 15_200, gasTopMd: 0, gasBottomMd: 0 };

test("gas above a subsea BOP is in the choke line", () => {
  expect(listKillFluids(well, { ...ORIGINAL_MUD_ONLY, gasTopMd: 1000, gasBottomMd: 4500 })).toEqual([
    { conduit: "annulus", topMd: 4280, bottomMd: 4500, color: "influx" },
    { conduit: "chokeLine", topMd: 1000, bottomMd: 4280, color: "influx" },
  ]);
});

test("the riser keeps its mud with kill mud at surface", () => {
  const fluids = listKillFluids(well, { ...ORIGINAL_MUD_ONLY, stringKillMudMd: 15_200, returnsKillMudMd: 0 });

  expect(fluids.filter(({ conduit }) => conduit === "annulus")).toEqual([
    { conduit: "annulus", topMd: 4280, bottomMd: 15_200, color: "kill-mud" },
  ]);
});
