const path = require("node:path");

const double = (name) => path.join(__dirname, "test/doubles", name);

const shared = {
  modulePathIgnorePatterns: ["<rootDir>/build/"],
  moduleNameMapper: {
    "^expo-sqlite$": double("expoSqlite.ts"),
    "^expo-(file-system|sharing|document-picker)$": double("expoFiles.ts"),
    "\\.css$": double("stylesheet.ts"),
    // Its sources, as Metro takes them. Babel can't find the worklets in its compiled copy.
    "^react-native-gesture-handler$": "react-native-gesture-handler/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "^react-native-gesture-handler/jest-utils$": "react-native-gesture-handler/src/jestUtils",
  },
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/phone/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/phone/setup.ts"],
  transformIgnorePatterns: [
    "node_modules/(?!@?(react-native|expo|react-navigation)|nativewind|standard-navigation)",
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testMatch: ["<rootDir>/src/**/*.test.ts"],
      setupFilesAfterEnv: ["<rootDir>/test/support/seed.ts"],
    },
    phone("ios"),
    phone("android"),
  ],
};
