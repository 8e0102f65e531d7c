import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Standpipe",
  slug: "standpipe",
  scheme: "standpipe",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  plugins: [["expo-router", { sitemap: false }]],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
