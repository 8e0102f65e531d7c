const { readdirSync } = require("node:fs");
const path = require("node:path");
const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const typescriptEslint = require("typescript-eslint");

const SOURCE_DIRECTORY = "apps/mobile/src";
const TEST_FILES = ["**/__tests__/**", "**/test/**", "**/*.test.ts"];

/** Each layer may import only the layers after it. */
const LAYERS = [
  "dev",
  "apps/mobile/test",
  "apps/mobile/app",
  ...["features", "components", "state", "presentation", "services", "storage"].map(
    (name) => `${SOURCE_DIRECTORY}/${name}`,
  ),
  "packages",
];

const layerZones = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) }));

const packageZones = [
  { target: "packages/ui", from: "packages/engine" },
  { target: "packages/engine", from: ["packages/ui", "node_modules"] },
];

const featureNames = readdirSync(path.join(__dirname, SOURCE_DIRECTORY, "features"));
const featureZones = featureNames.map((featureName) => ({
  target: `${SOURCE_DIRECTORY}/features/${featureName}`,
  from: `${SOURCE_DIRECTORY}/features`,
  except: [featureName, ...featureNames.map((name) => `${name}/index.ts`)],
  message: "Import another feature through its index.ts.",
}));

const EXCLUDED_PACKAGES = [
  "@legendapp/motion",
  "clsx",
  "expo-constants",
  "expo-linking",
  "expo-location",
  "expo-media-library",
  "expo-secure-store",
  "expo-web-browser",
  "lodash",
  "lucide-react-native",
  "react-native-mask-input",
  "tinycolor2",
].map((name) => ({ name, message: "The app does not depend on this package." }));

const SUBPATH_ONLY_PACKAGES = [
  "@expo-google-fonts/montserrat",
  "@expo-google-fonts/source-sans-3",
  "@expo/vector-icons",
  "date-fns",
].map((name) => ({ name, message: "Import by subpath: Metro bundles everything that the package root exports." }));

const HERMES_RESTRICTIONS = [
  ...[
    { property: "toSorted" },
    { property: "formatToParts" },
    { object: "Object", property: "groupBy" },
    { object: "Map", property: "groupBy" },
    { object: "Array", property: "fromAsync" },
    { object: "Iterator", property: "from" },
    { object: "Intl", property: "RelativeTimeFormat" },
    { object: "Intl", property: "PluralRules" },
    { object: "Intl", property: "ListFormat" },
  ].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." })),
  ...["toLocaleString", "localeCompare"].map((property) => ({
    property,
    message: "Hermes builds a platform formatter on each call.",
  })),
];

const ITERATOR_HELPER_RESTRICTION = {
  selector:
    "MemberExpression[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]" +
    "[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']",
  message: "Hermes does not implement iterator helpers. Spread the iterator into an array first.",
};

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "dev/output", "**/uniwind-types.d.ts", "**/expo-env.d.ts"] },
  expoConfig,
  { files: ["**/*.{ts,tsx}"], rules: Object.assign({}, ...typescriptEslint.configs.strict.map(({ rules }) => rules)) },
  prettierConfig,
  {
    // The type checker reports these, without parsing every dependency again.
    rules: {
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, ...packageZones, ...featureZones] },
      ],
    },
  },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { paths: [...EXCLUDED_PACKAGES, ...SUBPATH_ONLY_PACKAGES] }],
      "no-restricted-properties": ["error", ...HERMES_RESTRICTIONS],
      "no-restricted-syntax": ["error", ITERATOR_HELPER_RESTRICTION],
    },
  },
]);
