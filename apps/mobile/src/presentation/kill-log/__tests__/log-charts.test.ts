import {
  calculateKillSheet,
  createKillPlan,
  createQuantityFormatter,
  forecastCasingPressure,
  SYSTEM_UNITS,
} from "@standpipe/engine";
import { unwrapResult } from "../../../../../../packages/engine/test/assertions";
import { getSampleWell } from "../../../../../../packages/engine/test/sample-wells";
import { listLogCharts } from "../log-charts";

const CASING_CHART_TITLE = "Casing pressure, second circulation";
const READING = {
  id: "1",
  timestamp: 0,
  eventCount: 0,
  stageName: "killCirculation",
  strokes: 100,
  isPumping: true,
  casingPressure: 530,
};

/** Returns the series of a Driller's kill with SIDPP 520 psi and a surface line of 120 strokes. */
function listChartSeries(chartTitle, reading) {
  const { well, killSheetInput } = getSampleWell("Redbank 14");
  const input = { ...killSheetInput, surfaceLineVolume: 12 };
  const charts = listLogCharts(
    {
      plan: unwrapResult(createKillPlan(well, input, unwrapResult(calculateKillSheet(well, input)), "drillers")),
      forecastSamples: unwrapResult(forecastCasingPressure(well, input, "drillers")).forecastSamples,
      log: { id: "1", wellId: "1", method: "drillers", events: [], readings: [reading] },
    },
    createQuantityFormatter("field", { units: SYSTEM_UNITS.field, decimals: 1 }),
  );
  return charts.find(({ title }) => title === chartTitle).series;
}

test("the second circulation's forecast starts from SIDPP at 0 strokes", () => {
  const [forecast] = listChartSeries(CASING_CHART_TITLE, READING);

  expect(forecast.points[0]).toEqual({ x: expect.closeTo(0, 0), y: expect.closeTo(520, 6) });
});

test("the second circulation has no drill pipe schedule before the bit", () => {
  const [schedule] = listChartSeries("Drill pipe pressure, second circulation", READING);

  expect(schedule.points).toEqual([
    { x: 1680, y: 660 },
    { x: 6376, y: 660 },
  ]);
});

test("a reading on the surface line is plotted before 0 strokes", () => {
  const [, readings] = listChartSeries(CASING_CHART_TITLE, { ...READING, stageName: "surfaceLine" });

  expect(readings.points).toEqual([{ x: 100 - 120, y: 530 }]);
});

test("a shut-in reading is not plotted", () => {
  const series = listChartSeries(CASING_CHART_TITLE, { ...READING, isPumping: false });

  expect(series.map(({ label }) => label)).toEqual(["Forecast"]);
});
