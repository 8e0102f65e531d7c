import { double, property, record } from "fast-check";
import { assertProperty } from "../../../test/assertions";
import { calculateBullheadLimit, calculateFixedVolumeWeightUp, calculateSlugVolume, calculateWeightUp } from "../..";

const createRange = (min, max) => double({ min, max, noNaN: true });

const metricWeightUp = record({
  mudVolume: createRange(1, 1000),
  mudWeight: createRange(1000, 1500),
  targetMudWeight: createRange(1500, 2400),
  bariteDensity: createRange(2700, 5000),
}).map((input) => ({ ...input, unitSystem: "metric" }));

test("a weight-up's total mass over its total volume is the target", () => {
  assertProperty(
    property(metricWeightUp, (input) => {
      const { mudVolume, mudWeight, targetMudWeight } = input;

      const { bariteMass, volumeGain } = calculateWeightUp(input);

      expect((mudVolume * mudWeight + bariteMass) / (mudVolume + volumeGain)).toBeCloseTo(targetMudWeight, 6);
    }),
  );
});

test("a weight-up with full pits ends with the original volume", () => {
  assertProperty(
    property(metricWeightUp, (input) => {
      const { startingVolume, volumeGain } = calculateFixedVolumeWeightUp(input);

      expect(startingVolume + volumeGain).toBeCloseTo(input.mudVolume, 6);
    }),
  );
});

test("a settled slug balances the mud beside it and beside the dry pipe", () => {
  const slug = record({
    dryLength: createRange(10, 500),
    pipeCapacity: createRange(0.005, 0.03),
    mudWeight: createRange(8, 14),
    slugWeight: createRange(14.1, 20),
  });
  assertProperty(
    property(slug, (input) => {
      const slugLength = calculateSlugVolume(input) / input.pipeCapacity;

      expect(slugLength * input.slugWeight).toBeCloseTo((slugLength + input.dryLength) * input.mudWeight, 6);
    }),
  );
});

test.each([
  [1000, { pressure: 1000, cause: "equipmentRating" }],
  [5000, { pressure: expect.closeTo(4 * 0.052 * 5000), cause: "fracture" }],
])("a bullheading limit is the lower of fracture and a rating of %s psi", (equipmentRating, expectedLimit) => {
  const input = { unitSystem: "field", fractureEmw: 14, fluidWeight: 10, weakPointTvd: 5000, equipmentRating };

  expect(calculateBullheadLimit(input)).toEqual(expectedLimit);
});
