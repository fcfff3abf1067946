import { execSync } from "node:child_process";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

const css = execSync("npx tailwindcss --input src/theme/global.css", {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: "utf8",
  stdio: "pipe",
});

/** Turns the app's classes into phone styles, as Metro does. Jest alone applies none. */
export function applyClasses(): void {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
