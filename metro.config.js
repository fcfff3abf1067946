const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// SQLite is WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// A module runs when it is first used, so Me does not wait for other screens' code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

if (process.env.PENNANT_SERVICES === "fake") {
  const real = path.join(__dirname, "src/services/index.ts");
  const fake = path.join(__dirname, "test/fakes/index.ts");
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    return found.filePath === real ? { type: "sourceFile", filePath: fake } : found;
  };
}

module.exports = withNativeWind(config, { input: "./src/theme/global.css", inlineRem: 16 });
