import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const LANGUAGES = ["en", "de", "fr", "es", "it", "nl", "pl"];
const USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

let outputDirectory: string;

function runCli(packageName: string, args: string[], cwd: string) {
  const packageDirectory = path.join(PROJECT_DIRECTORY, "node_modules", packageName);
  const { bin } = JSON.parse(readFileSync(path.join(packageDirectory, "package.json"), "utf8"));
  return execFileSync(process.execPath, [path.join(packageDirectory, bin[packageName]), ...args], {
    cwd,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

function readOutput(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), "utf8");
}

async function readManifest(sourceSet: "main" | "release") {
  const manifestPath = path.join(outputDirectory, "android/app/src", sourceSet, "AndroidManifest.xml");
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function getApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest("main"));
}

async function getPermission(name: string, sourceSet: "main" | "release" = "main") {
  const { manifest } = await readManifest(sourceSet);
  return manifest["uses-permission"]?.find(({ $ }) => $["android:name"] === `android.permission.${name}`)?.$;
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "nidelo-prebuild-"));
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(outputDirectory, "node_modules"),
    "junction",
  );
  runCli("expo", ["prebuild", "--no-install"], outputDirectory);
}, 300_000);

afterAll(() => {
  rmSync(outputDirectory, { recursive: true, force: true });
});

describe("Android", () => {
  test("a release build has no INTERNET permission", async () => {
    expect(await getPermission("INTERNET", "release")).toMatchObject({ "tools:node": "remove" });
  });

  test("a debug build keeps INTERNET for Metro", async () => {
    expect(await getPermission("INTERNET")).toEqual({ "android:name": "android.permission.INTERNET" });
  });

  test("automatic backup is off", async () => {
    expect((await getApplication()).$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test.each(["cloud-backup", "device-transfer"])("%s excludes files and databases", (section) => {
    const rules = readOutput("android/app/src/main/res/xml/data_extraction_rules.xml");
    const exclusions = rules.slice(rules.indexOf(`<${section}>`), rules.indexOf(`</${section}>`));

    expect(exclusions).toContain('<exclude domain="file" path="."/>');
    expect(exclusions).toContain('<exclude domain="database" path="."/>');
  });

  test("Firebase does not register the device for push", async () => {
    expect((await getApplication())["meta-data"]).toContainEqual({
      $: { "android:name": "firebase_messaging_auto_init_enabled", "android:value": "false" },
    });
  });

  test("exact alarms are permitted on every API level", async () => {
    expect(await getPermission("USE_EXACT_ALARM")).toEqual({
      "android:name": "android.permission.USE_EXACT_ALARM",
    });
    expect(await getPermission("SCHEDULE_EXACT_ALARM")).toMatchObject({ "android:maxSdkVersion": "32" });
  });

  test.each(["READ_EXTERNAL_STORAGE", "READ_MEDIA_IMAGES", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"])(
    "%s is removed",
    async (name) => {
      expect(await getPermission(name)).toMatchObject({ "tools:node": "remove" });
    },
  );

  test("the storage permission remains only where the camera needs it", async () => {
    expect(await getPermission("WRITE_EXTERNAL_STORAGE")).toMatchObject({ "android:maxSdkVersion": "28" });
  });

  test("DETECT_SCREEN_CAPTURE is not removed, because expo-screen-capture uses it at start-up", async () => {
    expect(await getPermission("DETECT_SCREEN_CAPTURE")).toBeUndefined();
  });

  test("a camera is optional", async () => {
    expect((await readManifest("main")).manifest["uses-feature"]).toContainEqual({
      $: { "android:name": "android.hardware.camera", "android:required": "false" },
    });
  });

  test("AsyncStorage may hold 256 MB", () => {
    expect(readOutput("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });

  test("the appearance follows the system", () => {
    expect(readOutput("android/app/src/main/res/values/strings.xml")).toMatch(
      /user_interface_style.*>automatic</,
    );
  });

  test("the launcher and notification icons are generated", () => {
    const resourceDirectory = path.join(outputDirectory, "android/app/src/main/res");

    expect(readOutput("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome");
    expect(readdirSync(path.join(resourceDirectory, "drawable-xxhdpi"))).toContain("notification_icon.png");
  });
});

describe("iOS", () => {
  const readInfoPlist = () => readOutput("ios/Nidelo/Info.plist");

  test("the app has no push entitlement", () => {
    expect(readOutput("ios/Nidelo/Nidelo.entitlements")).not.toContain("aps-environment");
  });

  test("the photo directory is excluded from iCloud backups at launch", () => {
    expect(readOutput("ios/Nidelo/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions[^}]*"photos"[^}]*isExcludedFromBackup = true[^}]*setResourceValues/,
    );
  });

  test("the app adopts the scene life cycle", () => {
    expect(readInfoPlist()).toContain("EXExpoAppSceneDelegate");
  });

  test("the appearance follows the system", () => {
    expect(readInfoPlist()).toMatch(/<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
  });

  test("the app runs on iPad", () => {
    expect(readOutput("ios/Nidelo.xcodeproj/project.pbxproj")).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test("the app asks only for the camera, photos and Face ID, in its own words", () => {
    expect(
      readInfoPlist()
        .match(/NS\w+UsageDescription/g)
        ?.sort(),
    ).toEqual(USAGE_KEYS);
    expect(readInfoPlist()).not.toContain("Allow $(PRODUCT_NAME)");
  });

  test.each(LANGUAGES)("every usage description exists in %s", (language) => {
    const strings = readOutput(`ios/Nidelo/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings.match(/NS\w+UsageDescription/g)?.sort()).toEqual(USAGE_KEYS);
  });

  test("expo-image-picker checks mediaTypes before it probes for a live photo", () => {
    expect(readOutput("node_modules/expo-image-picker/ios/MediaHandler.swift")).toContain(
      "if options.mediaTypes.contains(.livePhotos) && itemProvider.canLoadObject(ofClass: PHLivePhoto.self)",
    );
  });

  test("expo-image-picker is built from its patched source", () => {
    const output = runCli(
      "expo-modules-autolinking",
      ["resolve", "--platform", "apple", "--json"],
      PROJECT_DIRECTORY,
    );

    expect(JSON.parse(output).configuration.buildFromSource).toEqual(["expo-image-picker"]);
  });
});
