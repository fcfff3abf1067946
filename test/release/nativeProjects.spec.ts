import { expect, test } from "@playwright/test";
import { execSync } from "node:child_process";
import { cpSync, existsSync, readdirSync, readFileSync, rmSync } from "node:fs";

const PROJECT = "build/prebuild";
const INFO_PLIST = `${PROJECT}/ios/Pennant/Info.plist`;
const read = (file: string) => readFileSync(file, "utf8");
const readJson = (file: string) => JSON.parse(read(file));
const ownManifest = (variant: string) =>
  `${PROJECT}/android/app/src/${variant}/AndroidManifest.xml`;

function permissions(manifest: string, removed = false): string[] {
  return [...read(manifest).matchAll(/<uses-permission[^>]*?permission\.(\w+)[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name);
}

test.beforeAll(() => {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const part of ["package.json", "app.json", "assets", "plugins"]) {
    cpSync(part, `${PROJECT}/${part}`, { recursive: true });
  }
  execSync(`npm run expo -- prebuild ${PROJECT} --no-install`, { stdio: "pipe" });
});

test("an Android release asks for no permission, whatever its libraries ask for", () => {
  const libraries = Object.keys(readJson("package-lock.json").packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const asked = new Set(
    [ownManifest("main"), ...libraries].flatMap((manifest) => permissions(manifest)),
  );
  expect(asked).toContain("INTERNET");
  for (const blocked of permissions(ownManifest("main"), true)) asked.delete(blocked);
  expect([...asked]).toEqual([]);
});

test("an Android debug build can reach Metro", () => {
  expect(permissions(ownManifest("debug"))).toContain("INTERNET");
});

test("iOS has the scene life cycle, which a current Xcode's build needs to launch", () => {
  expect(read(INFO_PLIST)).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  expect(read(`${PROJECT}/ios/Pennant/AppDelegate.swift`)).toContain(
    "ExpoReactNativeFactoryProvider",
  );
});

test("phones stay in portrait, and an iPad turns every way", () => {
  const orientations = (device: string) =>
    read(INFO_PLIST)
      .split(`<key>UISupportedInterfaceOrientations${device}</key>`)[1]
      .split("</array>")[0]
      .match(/(?<=UIInterfaceOrientation)\w+/g);
  const upright = ["Portrait", "PortraitUpsideDown"];
  expect(orientations("")).toEqual(upright);
  expect(orientations("~ipad")).toEqual([...upright, "LandscapeLeft", "LandscapeRight"]);
  expect(read(ownManifest("main"))).toContain('android:screenOrientation="portrait"');
});

test("both projects get the icons and the splash screen", () => {
  const files = readdirSync(PROJECT, { recursive: true }).join("\n");
  for (const picture of [
    "App-Icon",
    "SplashScreenLogo",
    "ic_launcher_monochrome",
    "night-xxhdpi.splashscreen_logo",
  ]) {
    expect(files).toMatch(new RegExp(picture));
  }
});

test("About shows this version and every dependency (npm run licenses renews the list)", () => {
  const { version, dependencies } = readJson("package.json");
  expect(readJson("app.json").expo.version).toBe(version);
  expect(readJson("src/screens/about/licenses.json").libraries).toMatchObject(
    Object.keys(dependencies).map((name) => ({
      name,
      version: readJson(`node_modules/${name}/package.json`).version,
    })),
  );
});
