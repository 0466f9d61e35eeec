import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { dependencies } from "./package.json";

const MODULES_DIRECTORY = join(__dirname, "../../node_modules");

function introspectConfig(): string {
  return execFileSync(
    process.execPath,
    [
      join(MODULES_DIRECTORY, "expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      cwd: __dirname,
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1" },
    },
  );
}

/** Returns the permissions that Gradle merges in from each dependency's manifest. */
function readModulePermissions(): string[] {
  return Object.keys(dependencies)
    .map((name) =>
      join(MODULES_DIRECTORY, name, "android/src/main/AndroidManifest.xml"),
    )
    .filter((path) => existsSync(path))
    .flatMap(
      (path) =>
        readFileSync(path, "utf8").match(
          /(?<=<uses-permission[^>]*name=")[^"]+/g,
        ) ?? [],
    );
}

// The native files as the config plugins write them.
const { android, ios } = JSON.parse(introspectConfig())._internal.modResults;
const { manifest } = android.manifest;

test("Android asks only for network access and vibration", () => {
  const permissions = new Set(readModulePermissions());
  for (const { $: attributes } of manifest["uses-permission"]) {
    if (attributes["tools:node"] === "remove")
      permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }

  expect([...permissions].sort()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.INTERNET",
    "android.permission.VIBRATE",
  ]);
});

test("iOS asks for no permission or entitlement", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );

  expect(usageKeys).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test("device backups include the app's storage on both platforms", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(manifest.application[0].$["android:allowBackup"]).toBe("true");
});

test("Android's storage limit is raised to 200 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "200",
  });
});

test("a right-to-left system language does not mirror the Android layout", () => {
  expect(manifest.application[0].$["android:supportsRtl"]).toBe("false");
});
