import { execFileSync } from "node:child_process";
import path from "node:path";

/** Returns the configuration after every config plugin has run. */
function introspectConfig(variant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: path.join(__dirname, "../.."),
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
    },
  );
  return JSON.parse(output);
}

function getAndroidManifest(config) {
  return config._internal.modResults.android.manifest.manifest;
}

function listAndroidPermissions(config, mergeRule) {
  return getAndroidManifest(config)
    ["uses-permission"].filter(({ $ }) => $["tools:node"] === mergeRule)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
}

const productionConfig = introspectConfig("production");

test("the production Android app requests only vibration", () => {
  expect(listAndroidPermissions(productionConfig, undefined)).toEqual(["VIBRATE"]);
});

test("the production Android app removes the network, storage and overlay permissions that libraries add", () => {
  expect(listAndroidPermissions(productionConfig, "remove").sort()).toEqual([
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the production Android app is excluded from backup and device transfer", () => {
  expect(getAndroidManifest(productionConfig).application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

test("the iOS app declares no tracking and no collected data", () => {
  expect(productionConfig.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test("the iOS app asks for no permission", () => {
  const propertyNames = Object.keys(productionConfig._internal.modResults.ios.infoPlist);

  expect(propertyNames.filter((name) => name.endsWith("UsageDescription"))).toEqual([]);
});

test("the development variant can reach Metro", () => {
  expect(listAndroidPermissions(introspectConfig("development"), undefined)).toContain("INTERNET");
});
