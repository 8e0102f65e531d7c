import { addSurveyStation, calculateWellProfile, createTvdCurve, removeSurveyStation } from "..";
import { createWell } from "../../../test/well-builders";
import { interpolateCurve } from "../../curve";

const KICK_OFF = { md: 1000, tvd: 1000 };
const HEEL = { md: 7000, tvd: 5600 };
const TOE_UP_WELL = createWell({ shoeMd: 6000, shoeTvd: 5000, tvdBit: 5300, surveyStations: [KICK_OFF, HEEL] });

describe("createTvdCurve", () => {
  test.each([
    ["the rig floor and a station", 500, 500],
    ["a station and the shoe", 3500, 3000],
    ["the shoe and a deeper station", 6500, 5300],
    ["a station and a shallower bit", 8500, 5450],
  ])("interpolates between %s", (_description, md, expectedTvd) => {
    expect(interpolateCurve(createTvdCurve(TOE_UP_WELL), md)).toBe(expectedTvd);
  });
});

describe("calculateWellProfile", () => {
  test("sums the horizontal distance of straight hole between the points", () => {
    const departures = calculateWellProfile({ ...TOE_UP_WELL, tvdBit: 5600 }).map(({ departure }) => departure);

    // Two 3-4-5 triangles, then 3000 ft of horizontal hole.
    expect(departures).toEqual([0, 0, 3000, 3800, 6800]);
  });

  test("has no departure where TVD exceeds MD within the depth tolerance", () => {
    expect(calculateWellProfile(createWell({ tvdBit: 10_000.005 })).at(-1).departure).toBe(0);
  });
});

describe("editing survey stations", () => {
  test("inserts a station in order of MD", () => {
    expect(addSurveyStation(createWell({ surveyStations: [HEEL] }), KICK_OFF).surveyStations).toEqual([KICK_OFF, HEEL]);
  });

  test("removes a station", () => {
    expect(removeSurveyStation(TOE_UP_WELL, 0).surveyStations).toEqual([HEEL]);
  });
});
