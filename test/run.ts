// Runs every check, and ends on a count of them all.
import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";

const REPORTS = "build/reports";
const total = { passed: 0, failed: 0 };

function succeeds(command: string): boolean {
  console.log(`\n$ ${command}`);
  return spawnSync(command, { shell: true, stdio: "inherit" }).status === 0;
}

/** A step that counts as one check. */
function check(command: string) {
  total[succeeds(command) ? "passed" : "failed"] += 1;
}

/** A step that counts its own tests. One that fails without a failed test counts as a failure too. */
function suite<Report>(command: string, report: string, count: (json: Report) => number[]) {
  const ok = succeeds(command);
  const file = `${REPORTS}/${report}`;
  const [passed, failed] = existsSync(file)
    ? count(JSON.parse(readFileSync(file, "utf8")))
    : [0, 1];
  total.passed += passed;
  total.failed += ok ? failed : Math.max(1, failed);
}

rmSync(REPORTS, { recursive: true, force: true });
mkdirSync(REPORTS, { recursive: true });

check("npm run --silent lint");
check("npm run --silent types");
suite<Record<string, number>>(
  `npx jest --json --outputFile ${REPORTS}/jest.json`,
  "jest.json",
  (json) => [json.numPassedTests, json.numFailedTests],
);
check("npm run --silent build:web");
suite<{ stats: Record<string, number> }>("npx playwright test", "playwright.json", ({ stats }) => [
  stats.expected,
  stats.unexpected,
]);

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
