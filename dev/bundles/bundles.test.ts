import assert from "node:assert/strict";
import { test } from "node:test";
import { readProductionBundle } from "./production-bundle";

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle contains the app and nothing from dev/ or the tests`, () => {
    const ownPaths = readProductionBundle(platform).sourcePaths.filter(
      (sourcePath) => !sourcePath.includes("node_modules/"),
    );

    assert.ok(ownPaths.includes("/apps/mobile/src/app-root.tsx"));
    assert.deepEqual(
      ownPaths.filter((sourcePath) => /\/(dev|test|__tests__)\//.test(sourcePath)),
      [],
    );
  });
}

test("the Android bytecode is at most 6.2 MB", () => {
  const { bytecodeBytes } = readProductionBundle("android");

  assert.ok(bytecodeBytes <= 6_200_000, `bytecodeBytes is ${bytecodeBytes}`);
});

test("the Android assets are at most 4.5 MB", () => {
  const { assetBytes } = readProductionBundle("android");

  assert.ok(assetBytes <= 4_500_000, `assetBytes is ${assetBytes}`);
});
