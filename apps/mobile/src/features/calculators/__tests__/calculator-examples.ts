const SHOE = { mudWeight: 10, lotEmw: 14.2, shoeTvd: 6500 };
const STEPS = { ...SHOE, sicp: 720, safetyMargin: 100, pressureStep: 100, holeDiameter: 8.5, pipeDiameter: 5 };
const BULLHEADING = {
  wellFluidWeight: 10,
  killFluidWeight: 11,
  fractureEmw: 14.2,
  weakPointTvd: 6500,
  outputPerStroke: 0.1,
  spm: 40,
};
const KICK_TOLERANCE = {
  ...SHOE,
  tvdBit: 10_000,
  influxGradient: 0.1,
  holeDiameter: 8.5,
  pipeDiameter: 5,
  bhaDiameter: 6.5,
  bhaLength: 540,
};
const SLUG = { mudWeight: 10, slugWeight: 12, pipeCapacity: 0.02 };
const BOTTLES = {
  bottleVolume: 10,
  bottleCount: 16,
  prechargePressure: 1000,
  minimumPressure: 1200,
  operatingPressure: 3000,
};

/** One example or more for each calculator and each of its choices, in field units. */
export const CALCULATOR_EXAMPLES = {
  "kill mud": {
    id: "kill-mud",
    values: { sidpp: 520, mudWeight: 10, tvdBit: 10_000, scrPressure: 600 },
    expected: { "Kill mud weight": "11.0 ppg", ICP: "1120 psi", FCP: "660 psi" },
  },
  "weight up": {
    id: "weight-up",
    values: { mudWeight: 12, targetMudWeight: 14, mudVolume: 100, bariteDensity: 35 },
    // 100 * 2 / 21 = 9.52 bbl at 1470 lb/bbl. With full pits, 100 * 21 / 23 = 91.30 bbl takes 127.8 sacks.
    expected: {
      Barite: "14000 lb",
      "Volume gain": "9.5 bbl",
      "Starting volume": "91.3 bbl",
      "Sacks of 100 lb, full pits": "128",
    },
  },
  volumetric: {
    id: "volumetric",
    values: STEPS,
    // 100 * 0.0459 / 0.52 = 8.827; 4.2 * 0.052 * 6500 = 1419.6
    expected: { "Mud to bleed per step": "8.82 bbl", MAASP: "1419 psi", "Casing pressure, step 2": "1020 psi" },
  },
  "lubricate and bleed": {
    id: "lubricate-and-bleed",
    values: { ...STEPS, pumpedMudWeight: 11 },
    // 100 * 0.0459 / 0.572 = 8.024
    expected: { "Mud to pump per step": "8.03 bbl", MAASP: "1419 psi", "Casing pressure, step 2": "620 psi" },
  },
  "gas migration": {
    id: "gas-migration",
    values: { initialPressure: 720, finalPressure: 850, elapsedMinutes: 30, mudWeight: 10 },
    expected: { "Migration rate": "500 ft/h", "Height risen": "250 ft" },
  },
  "bullheading down the annulus": {
    id: "bullheading",
    values: { ...BULLHEADING, path: "annulus", annulusVolume: 470, belowPipeVolume: 20, surfaceLineVolume: 10 },
    // 3.2 * 0.052 * 6500 = 1081.6
    expected: {
      "Volume to pump": "500.0 bbl",
      Strokes: "5000 stk",
      "Limit at the start": "1419 psi",
      "Limit at the end": "1081 psi",
    },
  },
  "bullheading down tubing, under a rating": {
    id: "bullheading",
    values: { ...BULLHEADING, path: "tubing", tubingDiameter: 2.441, tubingLength: 6500, equipmentRating: 1200 },
    // 2.441² / 1029.4 * 6500 = 37.62
    expected: { "Volume to pump": "37.6 bbl", "Limit at the start": "1200 psi", "Limit at the end": "1081 psi" },
  },
  "hydrostatic pressure from a mud weight": {
    id: "hydrostatic",
    values: { knownValue: "mudWeight", mudWeight: 10, tvd: 10_000, surfacePressure: 520 },
    expected: {
      "Hydrostatic pressure": "5200 psi",
      "Pressure gradient": "0.520 psi/ft",
      "Equivalent mud weight": "11.0 ppg",
    },
  },
  "equivalent mud weight from a pressure": {
    id: "hydrostatic",
    values: { knownValue: "pressure", pressure: 6240, tvd: 10_000 },
    expected: { "Equivalent mud weight": "12.0 ppg", "Pressure gradient": "0.624 psi/ft" },
  },
  "hydrostatic pressure from a gradient": {
    id: "hydrostatic",
    values: { knownValue: "gradient", gradient: 0.468, tvd: 10_000 },
    expected: { "Hydrostatic pressure": "4680 psi", "Equivalent mud weight": "9.0 ppg" },
  },
  "leak-off result": {
    id: "leak-off",
    values: { task: "result", testPressure: 1140, testMudWeight: 9.2, shoeTvd: 4000 },
    // 9.2 + 1140 / 208 = 14.68; 14.6 * 208 = 3036.8
    expected: { "Equivalent mud weight": "14.6 ppg", "Leak-off pressure": "3036 psi" },
  },
  "FIT pressure": {
    id: "leak-off",
    values: { task: "plan", targetEmw: 13.4, testMudWeight: 10, shoeTvd: 4000 },
    // 3.4 * 208 = 707.2
    expected: { "Surface pressure for the FIT": "708 psi" },
  },
  MAASP: { id: "maasp", values: SHOE, expected: { MAASP: "1419 psi" } },
  "kick tolerance": {
    id: "kick-tolerance",
    values: { ...KICK_TOLERANCE, kickIntensity: 1 },
    // (1419.6 - 520) / 0.42 = 2141.9 ft; 540 * 0.02914 + 1601.9 * 0.0459 = 89.27; 2141.9 * 0.0459 * 4799.6 / 5720 = 82.49
    expected: {
      "Kick tolerance": "82.4 bbl",
      "Shut-in limit": "89.2 bbl",
      "Tallest influx": "2141 ft",
      "Largest kick intensity": "2.73 ppg",
    },
  },
  "kick tolerance in a short open hole": {
    id: "kick-tolerance",
    values: { ...KICK_TOLERANCE, kickIntensity: 0.5, tvdBit: 7000 },
    // 500 * 0.02914 = 14.57
    expected: { "Kick tolerance": "14.5 bbl", "Tallest influx": "500 ft" },
  },
  tripping: {
    id: "tripping",
    values: {
      standLength: 100,
      standCount: 5,
      metalDisplacement: 0.01,
      pipeCapacity: 0.02,
      casingCapacity: 0.08,
      mudWeight: 10,
    },
    // 0.52 * 5 / 0.07 = 37.1; 0.52 * 15 / 0.05 = 156
    expected: {
      "Fill per stand, dry": "1.00 bbl",
      "Fill per stand, wet": "3.00 bbl",
      "Pressure lost, dry": "38 psi",
      "Pressure lost, wet": "156 psi",
    },
  },
  "slug volume": {
    id: "slug",
    values: { ...SLUG, unknownValue: "slugVolume", dryLength: 200 },
    expected: { "Slug volume": "20.0 bbl", "Pit gain": "4.0 bbl", "Slug length": "1000 ft" },
  },
  "dry length of a slug": {
    id: "slug",
    values: { ...SLUG, unknownValue: "dryLength", slugVolume: 20 },
    expected: { "Dry pipe length": "200 ft" },
  },
  "pump pressure at a new rate": {
    id: "pump-pressure",
    values: { change: "rate", pressure: 600, spm: 30, newSpm: 45 },
    expected: { "New pump pressure": "1350 psi" },
  },
  "pump pressure with a new mud weight": {
    id: "pump-pressure",
    values: { change: "mudWeight", pressure: 600, mudWeight: 10, newMudWeight: 12 },
    expected: { "New pump pressure": "720 psi" },
  },
  "pump pressure with both changes": {
    id: "pump-pressure",
    values: { change: "both", pressure: 600, spm: 30, newSpm: 45, mudWeight: 10, newMudWeight: 12 },
    expected: { "New pump pressure": "1620 psi" },
  },
  "surface accumulator": {
    id: "accumulator",
    values: { ...BOTTLES, location: "surface" },
    expected: { "Usable fluid per bottle": "5.0 gal", "Total usable fluid": "80.0 gal" },
  },
  "subsea accumulator": {
    id: "accumulator",
    values: { ...BOTTLES, location: "subsea", waterDepth: 1500, controlFluidGradient: 0.445 },
    // 10 * (1667.5 / 1867.5 - 1667.5 / 3667.5) = 4.382
    expected: { "Usable fluid per bottle": "4.3 gal", "Total usable fluid": "70.1 gal" },
  },
};
