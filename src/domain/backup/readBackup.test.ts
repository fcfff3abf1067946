import * as fc from "fast-check";
import { anyPlan } from "../../../test/support/arbitraries";
import { alteredCase, caseText } from "../../../test/support/cases";
import { backupOf } from "../../../test/support/plans";
import { causeOf } from "../../features/editing/causes";
import { computeStatistics } from "../statistics/statistics";
import { readBackupText } from "./bytes";
import { InvalidBackupError } from "./format";
import { readBackup } from "./readBackup";
import { writeBackup } from "./writeBackup";

const JUNIOR = caseText("junior");
const altered = alteredCase.bind(null, "junior");
const withPreferences = (changed: object) =>
  altered((file) => Object.assign(file.preferences, changed));
const open = async (file: string | Uint8Array) =>
  readBackup(await readBackupText(null, async () => Buffer.from(file)));
const rewritten = (change: (key: string, value: unknown) => unknown) =>
  JSON.stringify(JSON.parse(JUNIOR, change));
const isRecord = (value: unknown): value is object =>
  !!value && typeof value === "object" && !Array.isArray(value);

test.each<[string, string]>([
  ["a byte-order mark", `\ufeff${JUNIOR}`],
  ["Windows line ends", JUNIOR.replaceAll("\n", "\r\n")],
  ["old Mac line ends and tabs", JUNIOR.replaceAll("\n", "\r").replaceAll("  ", "\t")],
  [
    "keys in another order",
    rewritten((_, value) =>
      isRecord(value) ? Object.fromEntries(Object.entries(value).reverse()) : value,
    ),
  ],
  ["unknown keys", rewritten((_, value) => (isRecord(value) ? { ...value, colour: [{}] } : value))],
  ["no nullable fields", rewritten((_, value) => value ?? undefined)],
  [
    "capitals and spaces in terms and statuses",
    rewritten((key, value) =>
      ["term", "status"].includes(key) ? ` ${value} `.toUpperCase() : value,
    ),
  ],
  [
    "small letters, spaces and dashes in grades",
    rewritten((key, value) =>
      key === "grade" && value ? ` ${value} `.toLowerCase().replace("-", "–") : value,
    ),
  ],
  [
    "empty text for none",
    rewritten((key, value) =>
      ["grade", "notes", "label", "semesterId"].includes(key) ? (value ?? "") : value,
    ),
  ],
  ["a status as the app shows it", JUNIOR.replaceAll("in_progress", "In progress")],
  ["an ISO date", altered((file) => (file.exportedAt = "2027-01-06T16:00:00-08:00"))],
  ["wrong sort keys", rewritten((key, value) => (key === "sortKey" ? 0 : value))],
  [
    "its lists in another order",
    rewritten((_, value) => (Array.isArray(value) ? value.reverse() : value)),
  ],
])("a file with %s restores like a clean one", async (_, file) => {
  expect(await open(file)).toStrictEqual(readBackup(JUNIOR));
});

test("dangling references become null, and the course stays", () => {
  const { plan } = readBackup(
    altered((file) => Object.assign(file.courses[0], { groupId: "x", semesterId: "y" })),
  );
  expect(plan.courses[0]).toMatchObject({ id: "c1", groupId: null, semesterId: null });
});

test.each([
  [
    "repeats, its own and missing ones are dropped",
    "core",
    ["major", "core", "x", "major"],
    "core",
    ["major"],
  ],
  ["the first becomes its own where it has none", null, ["major", "math"], "major", ["math"]],
  ["the first that exists takes a missing own group's place", "x", ["y", "math"], "math", []],
  ["null is none", "core", null, "core", []],
])("of a course's other groups, %s", (_, groupId, alsoGroupIds, own, others) => {
  const { plan } = readBackup(
    altered((file) => Object.assign(file.courses[0], { groupId, alsoGroupIds })),
  );
  expect(plan.courses[0]).toMatchObject({ groupId: own, alsoGroupIds: others });
});

test.each([
  { degreeHours: 0.5, goalGpa: 0.01, gpaDecimals: 3, gpaRounding: "cut" },
  { degreeHours: 600, goalGpa: 10, gpaDecimals: 2, gpaRounding: "round" },
])("the preferences %j restore", (preferences) => {
  expect(readBackup(withPreferences(preferences)).plan.preferences).toMatchObject(preferences);
});

test("a backup is written as the examples are, with isReplaced only where it is true", () => {
  expect(writeBackup(readBackup(JUNIOR)).trim()).toBe(JUNIOR.trim());
});

test.each<[string | Uint8Array, string]>(
  [
    [" \n", "The file is empty."],
    ["Dear diary", "some other kind of file"],
    [Buffer.from("ffd8ffe000104a464946", "hex"), "This is a photo"],
    ["%PDF-1.7", "This is a PDF"],
    ["PK\x03\x04", "spreadsheet"],
    ["Fall 2025\nBIO 101 General Biology 4 A-", "a list of courses, not a backup. Import courses"],
    [JUNIOR.replace('"version": 1,', '"version": 1'), "look for a stray comma"],
    [`My plan:\n${JUNIOR}`, "text is damaged"],
    [JUNIOR.slice(0, 5000), "cut short"],
    [Buffer.from(`\ufeff${JUNIOR}`, "utf16le"), "as UTF-8"],
    [Buffer.from(JUNIOR.replace("Spanish", "Español"), "latin1"), "as UTF-8"],
    ["[".repeat(1e6), "nested far too deeply"],
    [Buffer.alloc(25 * 2 ** 20 + 1), "over 25 MB"],
    ["[]", "another format"],
    [altered((file) => (file.format = "recipes")), "another format"],
    [altered((file) => Object.assign(file, { version: 2, courses: {} })), "update Pennant"],
    [altered((file) => (file.version = 0)), "the version must be 1"],
    [altered((file) => (file.exportedAt = "2027-02-31")), "must be a date"],
    [altered((file) => delete file.semesters), "no list of semesters"],
    [altered((file) => delete file.preferences), "the preferences are missing"],
    [altered((file) => (file.scale = [])), "at least one letter"],
    [altered((file) => (file.courses = Array(5001).fill(0))), "more than 5000 courses"],
    [altered((file) => (file.courses[1] = null)), "Course 2 is empty"],
    [
      altered((file) => (file.courses[3].creditHours = 13)),
      "Course 4 (“MATH 151 Calculus I”): its credit hours must be a number from 0 to 12",
    ],
    [altered((file) => delete file.courses[3].excludeFromGpa), "must be true or false"],
    [altered((file) => (file.groups[0].name = " ")), "Group 1: it needs a name"],
    [altered((file) => (file.semesters[1].year = 1900)), "Semester 2 (“fall 1900”): its year"],
    [altered((file) => (file.scale[11].letter = "w")), "other than P and W"],
    [altered((file) => (file.courses[1].id = "c1")), "World History to 1500”) repeats the id"],
    [altered((file) => (file.scale[2].letter = "a−")), "is on the scale twice"],
    [
      altered((file) => (file.semesters[3].year = 2024)),
      "Semester 4 (“fall 2024”) is in the file twice",
    ],
    [
      altered((file) => (file.courses[0].grade = "AB")),
      "has the grade AB, which isn't on the file's scale",
    ],
    [
      altered((file) => (file.courses[38].grade = "A")),
      "The Night Sky”) has a grade but isn't completed",
    ],
    [
      altered((file) => (file.courses[38].isReplaced = true)),
      "is marked as retaken but isn't completed",
    ],
    [altered((file) => (file.courses[0].isReplaced = "yes")), "(isReplaced) must be true or false"],
    [
      altered((file) => (file.courses[0].alsoGroupIds = "major")),
      "(alsoGroupIds) must be a list of ids",
    ],
    [altered((file) => (file.courses[3].alsoGroupIds = [7])), "Calculus I”): its other groups"],
    [altered((file) => (file.groups[0].isMenu = 1)), "(isMenu) must be true or false"],
    ...[null, 0].map((requiredHours) => [
      altered((file) =>
        Object.assign(file.groups[0], { name: "Arts", isMenu: true, requiredHours }),
      ),
      "Group 1 (“Arts”) has “Choose from these” (isMenu) on, which needs required hours.",
    ]),
    ...[0, 601, 120.25, "120"].map((degreeHours) => [
      withPreferences({ degreeHours }),
      "(degreeHours) must be a number from 0.5 to 600, in steps of 0.5",
    ]),
    ...[0, 10.001, 3.1234].map((goalGpa) => [
      withPreferences({ goalGpa }),
      "(goalGpa) must be a number from 0.01 to 10",
    ]),
    [withPreferences({ gpaDecimals: 4 }), "(gpaDecimals) must be 2 or 3"],
    [withPreferences({ gpaRounding: "floor" }), "(gpaRounding) must be “round” or “cut”"],
  ].map(([file, cause]) => [cause, file]),
)("a bad file is refused with “%s”", async (cause, file) => {
  const error = await open(file).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(InvalidBackupError);
  expect(causeOf(error)).toContain(cause);
});

test("brackets in a student's text are not nesting", () => {
  const notes = `\\"${"[".repeat(400)}\\`;
  expect(readBackup(altered((file) => (file.courses[0].notes = notes))).plan.courses[0].notes).toBe(
    notes,
  );
});

describe("a damaged backup is refused with a cause, or gives a valid plan", () => {
  async function expectRefusedOrValid(file: string | Uint8Array) {
    const outcome = await open(file).catch((error) => error);
    if (outcome instanceof InvalidBackupError) {
      expect(causeOf(outcome)).not.toMatch(/flaw\.|undefined/);
    } else {
      expect(readBackup(writeBackup(outcome))).toEqual(outcome);
      expect(computeStatistics(outcome.plan).completionPercent).toBeLessThanOrEqual(100);
    }
  }

  test("cut short anywhere, it is always refused", () =>
    fc.assert(
      fc.asyncProperty(anyPlan, fc.nat(), async (plan, at) => {
        const bytes = Buffer.from(backupOf(plan).trim());
        await expect(open(bytes.subarray(0, at % bytes.length))).rejects.toThrow(
          InvalidBackupError,
        );
      }),
    ));

  test("with any byte changed", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(JUNIOR.length - 1), fc.nat(255), (at, byte) =>
        expectRefusedOrValid(Buffer.from(JUNIOR).fill(byte, at, at + 1)),
      ),
      { numRuns: 1000, unbiased: true },
    ));

  test("with any value changed", () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(760),
        fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined }),
        (at, other) => {
          let seen = 0;
          return expectRefusedOrValid(
            rewritten((_, value) => (seen++ === at ? other : value)) ?? "",
          );
        },
      ),
      { numRuns: 1000, unbiased: true },
    ));
});
