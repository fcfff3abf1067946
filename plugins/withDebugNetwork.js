const { readdirSync } = require("node:fs");
const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

/** app.json blocks the internet permission. Debug builds get it back, to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (project) => {
      const sources = path.join(project.modRequest.platformProjectRoot, "app/src");
      for (const variant of readdirSync(sources).filter((name) => name.startsWith("debug"))) {
        const file = path.join(sources, variant, "AndroidManifest.xml");
        const manifest = await readAndroidManifestAsync(file);
        AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.INTERNET");
        await writeAndroidManifestAsync(file, manifest);
      }
      return project;
    },
  ]);
