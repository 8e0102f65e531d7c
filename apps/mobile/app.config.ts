// Lets this file import TypeScript modules.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { readThemeColor } from "./config/theme-color";
import { withBackupExclusion } from "./config/with-backup-exclusion";
import { version } from "./package.json";

/** The development variant installs beside the production app, and keeps the permissions that Metro needs. */
const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = isDevelopment ? "app.standpipe.mobile.development" : "app.standpipe.mobile";

const UNUSED_ANDROID_PERMISSIONS = [
  "INTERNET",
  "SYSTEM_ALERT_WINDOW",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
];

/** Apple's reason codes for the system APIs that React Native and the Expo modules call. */
const IOS_API_REASONS = {
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  DiskSpace: ["E174.1", "85F4.1"],
  UserDefaults: ["CA92.1"],
  SystemBootTime: ["35F9.1"],
};

const config: ExpoConfig = {
  name: isDevelopment ? "Standpipe (Development)" : "Standpipe",
  slug: "standpipe",
  scheme: isDevelopment ? "standpipe-development" : "standpipe",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: "1",
    supportsTablet: true,
    icon: { light: "./assets/icon.png", dark: "./assets/icon-dark.png", tinted: "./assets/icon-tinted.png" },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(IOS_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: isDevelopment ? [] : UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: readThemeColor("primary", "light"),
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 200,
        backgroundColor: readThemeColor("background", "light"),
        dark: { image: "./assets/splash-dark.png", backgroundColor: readThemeColor("background", "dark") },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default withBackupExclusion(config);
