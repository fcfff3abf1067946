import { expect, test } from "@playwright/test";
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

/** Exports the app, and gives the source files of each bundle by the bundle's name. */
function exportBundles(platform: string, services = ""): Record<string, string[]> {
  const folder = `build/export/${platform}${services}`;
  const command = platform === "web" ? "build:web --" : `expo -- export --platform ${platform}`;
  execSync(`npm run ${command} --source-maps --output-dir ${folder}`, {
    env: { ...process.env, PENNANT_SERVICES: services },
    stdio: "pipe",
  });
  const maps = readdirSync(folder, { recursive: true, encoding: "utf8" }).filter((file) =>
    file.endsWith(".map"),
  );
  return Object.fromEntries(
    maps.map((map) => [
      path.basename(map).split("-")[0],
      JSON.parse(readFileSync(path.join(folder, map), "utf8")).sources,
    ]),
  );
}

const matching = (sources: string[], pattern: RegExp) =>
  sources.filter((source) => pattern.test(source));

for (const platform of ["ios", "android", "web"]) {
  test(`the ${platform} bundle exports, with nothing from test/ or dev/`, () => {
    const sources = Object.values(exportBundles(platform)).flat();
    expect(sources).toContain("/src/screens/plan/PlanScreen.tsx");
    expect(matching(sources, /react-hook-form\/dist/)).toHaveLength(1);
    expect(matching(sources, /^\/(test|dev)\/|\.test\.tsx?$/)).toEqual([]);
  });
}

test("PENNANT_SERVICES=fake builds the app on the fakes", () => {
  const { index } = exportBundles("web", "fake");
  expect(index).toContain("/test/fakes/memoryStorage.ts");
  expect(matching(index, /^\/src\/services\//)).toEqual([]);
});
