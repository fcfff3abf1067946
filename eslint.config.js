const { readdirSync } = require("node:fs");
const path = require("node:path");
const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const BELOW_FEATURES = ["components", "theme", "translations", "provider", "interfaces", "domain"];

/** What each folder of src may import, besides itself. */
const MAY_IMPORT = {
  routes: ["screens", "features", ...BELOW_FEATURES],
  screens: ["features", ...BELOW_FEATURES],
  features: BELOW_FEATURES,
  components: ["theme", "translations", "domain"],
  provider: ["interfaces", "domain"],
  services: ["interfaces", "domain"],
  interfaces: ["domain"],
  translations: ["domain"],
  theme: [],
  domain: [],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    from: "./src",
    except: [folder, ...allowed].map((name) => `./${name}`),
  })),
  // No screen imports another.
  ...readdirSync(path.join(__dirname, "src/screens"))
    .filter((name) => !path.extname(name))
    .map((screen) => ({
      target: `./src/screens/${screen}`,
      from: "./src/screens",
      except: [`./${screen}`, "./navigation.ts"],
    })),
  { target: "./src", from: ["./test", "./dev"] },
];

const NOT_FROM_REACT_NATIVE = [
  { importNames: ["Animated", "LayoutAnimation"], message: "Motion is Reanimated's." },
  {
    importNames: [
      "Pressable",
      "TouchableOpacity",
      "TouchableHighlight",
      "TouchableWithoutFeedback",
    ],
    message: "Use components/buttons/Tappable, which takes a double tap as one.",
  },
].map((names) => ({ name: "react-native", ...names }));

const DRAG_LIBRARY = {
  group: ["react-native-draggable-flatlist"],
  message: "Only features/courseList drags.",
};

const TESTS = ["**/*.test.ts"];

module.exports = defineConfig([
  { ignores: ["dist", "build", ".expo", "android", "ios"] },
  expo,
  { files: ["*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  // Playwright reads a fixture's needs from its first parameter's pattern, even an empty one.
  { files: ["test/browser/fixtures.ts"], rules: { "no-empty-pattern": "off" } },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-restricted-imports": [
        "error",
        { paths: NOT_FROM_REACT_NATIVE, patterns: [DRAG_LIBRARY] },
      ],
      "no-restricted-properties": ["error", { property: "toSorted", message: "Hermes lacks it." }],
      "no-restricted-syntax": [
        "error",
        { selector: "JSXText[value=/[A-Za-z]/]", message: "Words come from src/translations." },
      ],
    },
  },
  {
    files: ["src/features/courseList/**/*.{ts,tsx}"],
    rules: { "no-restricted-imports": ["error", { paths: NOT_FROM_REACT_NATIVE }] },
  },
  {
    files: ["src/domain/**/*.ts"],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "zustand*"] }] },
  },
]);
