import { listSnapshotChanges } from "..";
import { getSampleWell } from "../../../test/sample-wells";
import { synchronizeRiser } from "../../geometry";

const SNAPSHOT = { ...getSampleWell("Petrel Deep A-2").well, outputPerStroke: 0.119 };

function listChanges(overrides) {
  return listSnapshotChanges(SNAPSHOT, { ...SNAPSHOT, ...overrides });
}

describe("listSnapshotChanges", () => {
  test("finds no change in a copy that was stored and loaded", () => {
    expect(listChanges(JSON.parse(JSON.stringify(SNAPSHOT)))).toEqual([]);
  });

  test("ignores a change of name", () => {
    expect(listChanges({ name: "Petrel Deep A-3" })).toEqual([]);
  });

  test("ignores the order of a section's properties", () => {
    const holeSections = SNAPSHOT.holeSections.map((section) => Object.fromEntries(Object.entries(section).reverse()));

    expect(listChanges({ holeSections })).toEqual([]);
  });

  test.each(["mdBit", "tvdBit", "shoeMd", "shoeTvd", "waterDepth", "airGap", "mudWeight", "outputPerStroke"])(
    "gives the old and the new %s",
    (property) => {
      const oldValue = SNAPSHOT[property];
      const newValue = oldValue * 1.01;

      expect(listChanges({ [property]: newValue })).toEqual([{ kind: "value", property, oldValue, newValue }]);
    },
  );

  test("reports a value that was removed", () => {
    expect(listChanges({ airGap: undefined })).toEqual([{ kind: "value", property: "airGap", oldValue: 80 }]);
  });

  test.each([
    ["bopType", "surface"],
    ["holeSections", SNAPSHOT.holeSections.slice(0, -1)],
    ["stringComponents", [...SNAPSHOT.stringComponents].reverse()],
    ["surveyStations", [{ md: 5000, tvd: 5000 }]],
  ])("reports a change of %s", (property, newValue) => {
    expect(listChanges({ [property]: newValue })).toEqual([{ kind: "structure", property }]);
  });

  test("reports a new riser ID as a change of the hole sections", () => {
    expect(listChanges(synchronizeRiser({ ...SNAPSHOT, riserId: 19 }))).toEqual([
      { kind: "structure", property: "holeSections" },
    ]);
  });
});
