// Libraries that ship untransformed source, in addition to those that jest-expo lists.
const UNTRANSFORMED_PACKAGES = ["@gluestack-ui", "@gorhom", "uniwind", "standard-navigation"];

// Kick times are formatted in the local time zone.
process.env.TZ = "UTC";

function createPlatformProject(platform, testFilePattern) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{apps/mobile,packages/ui}/**/${testFilePattern}`],
    setupFilesAfterEnv: ["<rootDir>/apps/mobile/test/jest-setup.tsx"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${UNTRANSFORMED_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest allows a worker 500 ms to exit, and warns if freeing a larger heap takes longer.
  workerIdleMemoryLimit: "300MB",
  projects: [
    { displayName: "engine", testMatch: ["<rootDir>/packages/engine/**/*.test.ts"] },
    // Tests that render (.tsx) run on both presets; the others run once.
    createPlatformProject("ios", "*.test.{ts,tsx}"),
    createPlatformProject("android", "*.test.tsx"),
  ],
};
