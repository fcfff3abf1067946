import * as fc from "fast-check";
import { readFileSync } from "node:fs";
import { disk } from "../../test/doubles/expoSqlite";
import { casePlan, fixturePath } from "../../test/support/cases";
import { onDisk, openStore, relaunch, restore, runSql } from "../../test/support/openStore";
import { backupOf } from "../../test/support/plans";
import { mendPlan, type Damage } from "../domain/backup/mendPlan";
import { readBackup } from "../domain/backup/readBackup";
import { deleteCourse } from "../domain/edits/courses";
import { TABLE_NAMES } from "../domain/records";
import { FIELDS } from "../domain/storedFields";
import { damagedRecord, damageInWords } from "../features/backup/damageWords";
import { prepareBackup } from "./backingUp";
import { openKept } from "./earlierPlans";
import type { FlawedPlanError } from "./launch";

const JUNIOR = casePlan("junior");
const FIRST = "pennant-1.db";
const CALCULUS = "MATH 151 Calculus I";

const inWords = (damage: Damage) => `${damagedRecord(damage)}: ${damageInWords(damage)}`;
const set = (table: string, change: string, id: string | number) =>
  `UPDATE "${table}" SET ${change} WHERE id = '${id}';`;
const calculus = (change: string) => set("courses", change, "c4");

async function launchAfter(sql: string) {
  await runSql(`PRAGMA ignore_check_constraints = ON; PRAGMA foreign_keys = OFF; ${sql}`);
  await disk.put(FIRST, disk.bytes(FIRST));
  return relaunch();
}

/** Answers each question as it comes, saves, and gives the store of the next launch. */
async function mend({ stored, keeper }: FlawedPlanError, given: unknown[]) {
  const answers: Record<string, unknown> = {};
  for (const answer of given) {
    const next = mendPlan(stored.plan, answers).damage.find(
      ({ key, asks }) => asks && !(key in answers),
    );
    answers[next!.key] = answer;
  }
  const { plan, damage } = mendPlan(stored.plan, answers);
  expect(damage.filter(({ open }) => open)).toEqual([]);
  await keeper.replaceAll({ plan, device: stored.device }, stored);
  return (await relaunch()).store;
}

const { grade, creditHours, groupId, semesterId } = JUNIOR.courses.find(({ id }) => id === "c4")!;

beforeEach(() => openStore(JUNIOR));

test.each<[string, string, unknown[]]>([
  [calculus("grade = 'J'"), `${CALCULUS}: Its grade reads J, which isn't on your scale.`, [grade]],
  [
    calculus("creditHours = 77"),
    `${CALCULUS}: “Credit hours” can't be read.`,
    [`${creditHours},0`],
  ],
  [calculus("title = ''"), "MATH 151: “Title” can't be read.", ["Calculus I"]],
  [calculus("title = 'Calculus' || char(0) || ' I'"), `${CALCULUS}: “Title”`, []],
  [calculus("status = 'complxted'"), `${CALCULUS}: “Status”`, ["completed"]],
  [calculus("status = 'planned'"), "It has a grade but isn't completed.", ["completed"]],
  [calculus("excludeFromGpa = 7"), "“Exclude from GPA” can't be read.", [false]],
  [calculus("groupId = 'x'"), `${CALCULUS}: Its group can't be found.`, [groupId]],
  [calculus("semesterId = 'x'"), `${CALCULUS}: Its semester can't be found.`, [semesterId]],
  [calculus(`alsoGroupIds = '["x"]'`), "Its group can't be found.", [null]],
  [calculus("alsoGroupIds = '[}'"), "“Also in” can't be read.", []],
  [set("courses", "isReplaced = 1", "c39"), "It is marked as retaken but isn't completed.", []],
  [
    "UPDATE courses SET semesterId = 'x' WHERE semesterId = 'f25'",
    "more courses: Their semester",
    ["f25"],
  ],
  [set("semesters", "year = 24", "f24"), "Fall 24: “Year” can't be read.", ["2024"]],
  [set("semesters", "term = 'fell'", "f24"), "Fell 2024: “Term”", ["fall"]],
  [set("scale", "points = 400", "e1"), "The letter A: “Points”", ["4"]],
  [set("scale", "letter = 'P'", "e1"), "The letter worth 4 points: “Letter”", []],
  [set("scale", "letter = ''", "e4"), "The letter worth 3 points: “Letter”", ["B"]],
  [set("scale", "letter = 'C'", "e4"), "The letter worth 3 points: “Letter”", ["B", "C"]],
  [set("preferences", "degreeHours = 601", 1), "Your settings: “Hours your degree needs”", []],
  [set("preferences", "gpaRounding = 'rqund'", 1), "Your settings: “GPA rounding”", ["round"]],
])(
  "after “%s” the app says “%s”, and the right answer gives the whole plan back",
  async (sql, words, answers) => {
    const { error } = await launchAfter(sql);
    expect(inWords(mendPlan(error!.stored.plan).damage[0])).toContain(words);
    expect((await mend(error!, answers)).getState().plan).toEqual(JUNIOR);
  },
);

test("several flaws are named together, and mended beside the damaged file with the earlier plans", async () => {
  await restore((await openStore(casePlan("retakes"))).store, JUNIOR);
  const { error } = await launchAfter(
    calculus("grade = 'J', creditHours = -1, groupId = 'x'") + set("semesters", "year = 0", "f24"),
  );
  expect(mendPlan(error!.stored.plan).damage.map(({ field }) => field)).toEqual([
    "year",
    "creditHours",
    "grade",
    "groupId",
  ]);

  disk.log = [];
  const store = await mend(error!, ["2024", String(creditHours), grade, groupId]);
  expect(store.getState().plan).toEqual(JUNIOR);
  expect((await openKept(store, store.getState().kept[0])).plan).toEqual(casePlan("retakes"));
  expect(
    disk.log.filter(({ name, sql }) => name === FIRST && !/^(SELECT|PRAGMA)/.test(sql)),
  ).toEqual([]);
  await expect(prepareBackup(store)).resolves.toMatchObject({
    name: "degree-plan-2027-01-04.json",
  });
});

test.each([
  [calculus("creditHours = 77"), "13", "creditHours"],
  [calculus("grade = 'J'"), "Q", "unanswered"],
  [set("scale", "letter = ''", "e12"), "a", "repeatedLetter"],
  [set("semesters", "year = 2024", "f25"), " ", "repeatedSemester"],
  [set("groups", "isMenu = 1, requiredHours = NULL", "core"), "0", "menuHours"],
])("after “%s” the answer “%s” is refused as %s", async (sql, answer, open) => {
  const { plan } = (await launchAfter(sql)).error!.stored;
  const [{ key }] = mendPlan(plan).damage;
  expect(mendPlan(plan, { [key]: answer }).damage[0].open).toBe(open);
});

test("a letter that the scale lost is asked about once, and not for each of its courses", async () => {
  const { error } = await launchAfter("DELETE FROM scale WHERE letter = 'A'");
  expect(mendPlan(error!.stored.plan).damage.map(inWords)).toEqual([
    "The letter A: Courses have this grade, but it is missing from your scale.",
  ]);
  const { plan } = (await mend(error!, ["4"])).getState();
  expect(plan.courses).toEqual(JUNIOR.courses);
  expect(plan.scale[0]).toMatchObject({ letter: "A", points: 4 });
});

test("what a restore would take without loss opens without a question", async () => {
  const { store } = await launchAfter(
    calculus("grade = lower(grade), status = 'Completed'") + set("semesters", "sortKey = 1", "f25"),
  );
  expect(store.getState().plan).toEqual(JUNIOR);
});

test.each([
  ["'completed')", "'complxted')"],
  ['REFERENCES "groups"', 'REFERENCES "grouxs"'],
])(
  "a whole plan whose table reads %s as %s moves to a new database, and saves",
  async (sound, spoilt) => {
    await runSql("VACUUM");
    const bytes = Buffer.from(disk.bytes(FIRST));
    bytes.write(spoilt, bytes.indexOf(sound));
    await disk.put(FIRST, bytes);
    const { store } = await relaunch();
    expect(store.getState().plan).toEqual(JUNIOR);
    await restore(store, casePlan("retakes"));
    expect((await onDisk()).plan).toEqual(casePlan("retakes"));
  },
);

test("a released database with a bad value is brought up to date, and then mended", async () => {
  await disk.put(FIRST, readFileSync(fixturePath("released/database-v2.db")));
  const { error } = await launchAfter(calculus("status = 'complxted'"));
  expect((await mend(error!, ["completed"])).getState().plan).toEqual(
    readBackup(readFileSync(fixturePath("released/backup-v1.json"), "utf8")).plan,
  );
});

describe("a course's id changed in its row and not in the index", () => {
  async function launchWithId(id: string) {
    const bytes = Buffer.from(disk.bytes(FIRST));
    bytes.write(id, bytes.indexOf(`c4${groupId}${semesterId}`));
    await disk.put(FIRST, bytes);
    return relaunch();
  }

  test("can still be deleted", async () => {
    await (await launchWithId("x4")).store.edit(deleteCourse("x4"));
    expect((await onDisk()).plan.courses).toHaveLength(38);
  });

  test("to another's is named, and both courses stay", async () => {
    const { error } = await launchWithId("c3");
    expect(mendPlan(error!.stored.plan).damage).toMatchObject([{ cause: "repeatedId" }]);
    expect((await mend(error!, [])).getState().plan.courses).toHaveLength(39);
  });
});

test("with any values in any fields, the damage has words and every record stays in a valid plan", () => {
  const spoilt = fc.record({
    table: fc.constantFrom(...TABLE_NAMES, "preferences"),
    row: fc.nat(3),
    field: fc.nat(),
    value: fc.oneof(
      fc.jsonValue({ maxDepth: 0 }),
      fc.constantFrom(-1, "c1", "A", "?", "\0", 2024, true),
    ),
  });
  fc.assert(
    fc.property(fc.array(spoilt, { minLength: 1, maxLength: 30, size: "max" }), (changes) => {
      const stored = JSON.parse(JSON.stringify(JUNIOR));
      for (const { table, row, field, value } of changes) {
        const fields = Object.keys(FIELDS[table]);
        (stored[table][row] ?? stored[table])[fields[field % fields.length]] = value;
      }
      const { plan, damage } = mendPlan(stored);
      expect(damage.map(inWords).join()).not.toMatch(/mend\.|undefined/);
      expect(backupOf(readBackup(backupOf(plan)).plan)).toBe(backupOf(plan));
      for (const table of TABLE_NAMES)
        expect(plan[table].length).toBeGreaterThanOrEqual(JUNIOR[table].length);
    }),
  );
});
