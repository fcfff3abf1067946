import { expect, test } from "@playwright/test";
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { startOnAndroid } from "./androidInNode";

const COMMANDS = {
  // With bytecode, which shows that Hermes compiles the app.
  ios: "expo -- export --platform ios",
  android: "expo -- export --platform android --no-bytecode",
  web: "build:web --",
};

const exported = new Set<string>();

/** Exports the app, once, and gives the text of its files that have this ending. */
function exportedFiles(platform: keyof typeof COMMANDS, ending: string, services = ""): string[] {
  const folder = `build/export/${platform}${services}`;
  if (!exported.has(folder)) {
    execSync(`npm run ${COMMANDS[platform]} --source-maps --output-dir ${folder}`, {
      env: { ...process.env, PENNANT_SERVICES: services },
      stdio: "pipe",
    });
    exported.add(folder);
  }
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(path.join(folder, file), "utf8"));
}

const sourcesOf = (platform: keyof typeof COMMANDS, services?: string): string[] =>
  exportedFiles(platform, ".map", services).flatMap((map) => JSON.parse(map).sources);

const matching = (sources: string[], pattern: RegExp) =>
  sources.filter((source) => pattern.test(source));

for (const platform of ["ios", "android", "web"] as const) {
  test(`the ${platform} bundle exports, with nothing from test/ or dev/`, () => {
    const sources = sourcesOf(platform);
    expect(sources).toContain("/src/screens/plan/PlanScreen.tsx");
    expect(matching(sources, /react-hook-form\/dist/)).toHaveLength(1);
    expect(matching(sources, /^\/(test|dev)\/|\.test\.tsx?$/)).toEqual([]);
  });
}

test("PENNANT_SERVICES=fake builds the app on the fakes", () => {
  const sources = sourcesOf("web", "fake");
  expect(sources).toContain("/test/fakes/memoryStorage.ts");
  expect(matching(sources, /^\/src\/services\//)).toEqual([]);
});

test("the Android bundle starts, and saves a graded course", async () => {
  const phone = await startOnAndroid(exportedFiles("android", ".js")[0]);
  async function find(name: string) {
    const view = () =>
      phone
        .views()
        .findLast(({ props }) => [props.accessibilityLabel, props.testID].includes(name));
    await expect.poll(() => !!view() || phone.complaints, name).toBe(true);
    return view()!;
  }
  async function tap(...names: string[]) {
    for (const name of names) phone.send(await find(name), "topClick");
  }

  await tap("Add your first group", "Major", "Save", "Plan", "Add course to Major");
  phone.send(await find("Title"), "topChange", { text: "Algorithms", eventCount: 1 });
  await tap("Save", "Grade Algorithms, now Planned", "A-", "Dismiss", "Me");

  const gpa = await find("stat-gpa");
  expect(phone.textOf(gpa)).toBe("3.67");
  expect(gpa.props.fontFamily).toBe("BricolageGrotesque_800ExtraBold");
  const [stored] = phone.databases["/data/pennant-1.db"].exec("SELECT title, grade FROM courses");
  expect(stored.values).toEqual([["Algorithms", "A-"]]);
  expect(phone.complaints).toEqual([]);
  phone.stop();
});
