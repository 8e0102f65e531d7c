import { AndroidConfig, withAndroidManifest, withDangerousMod, XML, type ConfigPlugin } from "expo/config-plugins";
import path from "node:path";

const RULES_RESOURCE_NAME = "data_extraction_rules";

const EXCLUDE_ALL = {
  exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({ $: { domain, path: "." } })),
};

/** Excludes all data from Android's device transfer, which Android 12 and later allow even with `allowBackup` off. */
export const withBackupExclusion: ConfigPlugin = (config) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    "android",
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`),
        xml: { "data-extraction-rules": { "cloud-backup": EXCLUDE_ALL, "device-transfer": EXCLUDE_ALL } },
      });
      return modConfig;
    },
  ]);
};
