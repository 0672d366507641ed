import { pickBy } from "es-toolkit";
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { readFile, readdir } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { installed } from "../stack/Programs";
import { fromRoot } from "../stack/Tool";
import { assertNothingFromDev } from "./Sources";

const SETTINGS = {
  GOOGLE_MAPS_ANDROID_KEY: "sample-android-key",
  GOOGLE_MAPS_IOS_KEY: "sample-ios-key",
  FIREBASE_API_KEY: "sample-firebase-key",
  FIREBASE_PROJECT_ID: "demo-hailstep",
};

type Element = { $: Record<string, string> };
type Resolved = {
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
  android: {
    gradleProperties: { key?: string; value?: string }[];
    manifest: {
      manifest: {
        "uses-permission": Element[];
        application: [Element & { "meta-data": Element[] }];
      };
    };
  };
};

async function expo(
  project: string,
  args: string[],
  settings: object = SETTINGS,
): Promise<string> {
  const env = { ...process.env, EXPO_NO_DOTENV: "1", ...settings };
  const options = { cwd: fromRoot(project), env, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(installed("expo"), args, options)).stdout;
}

function checkIos({ infoPlist, entitlements }: Resolved["ios"]): void {
  // The development launcher's text is stripped from a release build.
  const asked = pickBy(infoPlist, (_, key) =>
    /(?<!LocalNetwork)UsageDescription$/.test(key),
  );
  assert.deepEqual(Object.keys(asked).sort(), [
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  Object.values(asked).forEach((text) => assert.match(`${text}`, /^Hailstep /));
  assert.equal(infoPlist.GMSApiKey, SETTINGS.GOOGLE_MAPS_IOS_KEY);
  assert.match(JSON.stringify(infoPlist.CFBundleURLTypes), /"hailstep"/);
  assert.match(JSON.stringify(infoPlist), /"NSAllowsArbitraryLoads":false/);
  assert.deepEqual(entitlements, {});
}

function checkAndroid(android: Resolved["android"]): void {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));
  // The image picker needs the two for storage, on Android 12 and older only.
  assert.deepEqual(asked.sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  assert.equal(application.$["android:allowBackup"], "false");
  const values = application["meta-data"].map(({ $ }) => $["android:value"]);
  assert(values.includes(SETTINGS.GOOGLE_MAPS_ANDROID_KEY), "No Maps key");
  const storageCap = android.gradleProperties.find(
    ({ key }) => key === "AsyncStorage_db_size_in_MB",
  );
  assert(Number(storageCap?.value) > 6, "The storage cap is not raised");
}

export async function checkPhoneConfiguration(): Promise<void> {
  const args = ["config", "--type", "introspect", "--json"];
  const config = JSON.parse(await expo("apps/mobile", args)) as {
    _internal: { modResults: Resolved };
  };
  checkIos(config._internal.modResults.ios);
  checkAndroid(config._internal.modResults.android);
  await assert.rejects(
    expo("apps/mobile", ["config"], { ...SETTINGS, GOOGLE_MAPS_IOS_KEY: "" }),
    /The setting GOOGLE_MAPS_IOS_KEY is missing/,
  );
}

/** Hermes' compiler has no build for Arm Linux, so the bundles stay as text. */
async function exportApp(project: string, ...args: string[]): Promise<string> {
  const folder = fromRoot(".local", "release", project);
  const asText = ["--no-bytecode", "--no-minify", "--output-dir", folder];
  await expo(project, ["export", ...asText, ...args]);
  return folder;
}

export async function checkPhoneBundles(): Promise<void> {
  const folder = await exportApp("apps/mobile", "--source-maps");
  const files = await readdir(folder, { recursive: true });
  const maps = files.filter((file) => file.endsWith(".map"));
  assert.equal(maps.length, 2, "Expected an Android and an iOS bundle");
  for (const map of maps) {
    const text = await readFile(path.join(folder, map), "utf8");
    const { sources } = JSON.parse(text) as { sources: string[] };
    assertNothingFromDev(map, sources);
  }
}

export async function checkDevPhoneBundle(): Promise<void> {
  await exportApp("dev/phone", "-p", "ios");
}
