import * as fc from "fast-check";
import { isReservedLetter, letterKey, tidyLetter } from "../../src/domain/grades";
import { LIMITS } from "../../src/domain/limits";
import { inGroups } from "../../src/domain/membership";
import { inOrder } from "../../src/domain/order";
import {
  STATUSES,
  TERMS,
  type CourseDraft,
  type GroupDraft,
  type Plan,
} from "../../src/domain/records";
import { semesterIdentity, semesterSortKey } from "../../src/domain/semesters";

export const AWKWARD_TEXTS = [
  "🎓👩🏽‍🔬",
  "מבוא לפיזיקה مقدمة",
  `"it's" \\ \\u0000`,
  "one\ntwo\r\nthree\u2028\tfour",
  "'); DROP TABLE courses;--",
  "<img src=x onerror=alert(1)>&amp;",
  "{{count}} {{name}} $t(appName) $& $1",
  '{"a":[[[1',
  "__proto__",
  "null",
  "007",
  "1e3",
];

const record = <T>(model: { [K in keyof T]: fc.Arbitrary<T[K]> }) =>
  fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<T>;

const text = (most: number) =>
  fc
    .oneof(
      fc.constantFrom(...AWKWARD_TEXTS, "x".repeat(most), "🎓".repeat(most)),
      fc.string({ unit: "binary", maxLength: most }),
    )
    .map((raw) => [...raw.replaceAll("\0", "")].slice(0, most).join("").trim())
    .filter((tidy) => tidy !== "");

const steps = (most: number, parts: number) => fc.nat(most * parts).map((count) => count / parts);
const time = fc.integer({ min: 0, max: 8.64e15 });
const sortIndex = fc.oneof(
  { arbitrary: fc.nat(8), weight: 5 },
  { arbitrary: fc.maxSafeInteger(), weight: 1 },
);
const id = text(LIMITS.idLength);
const stamp = { id, createdAt: time, updatedAt: time };

const group = {
  name: text(LIMITS.nameLength),
  requiredHours: fc.option(steps(LIMITS.requiredHours, 2)),
  isMenu: fc.boolean(),
};
const asValidGroup = <T extends GroupDraft>(one: T): T => ({
  ...one,
  isMenu: one.isMenu && !!one.requiredHours,
});
const semester = {
  term: fc.constantFrom(...TERMS),
  year: fc.oneof(fc.constant(2026), fc.integer({ min: LIMITS.firstYear, max: LIMITS.lastYear })),
  label: fc.option(text(LIMITS.labelLength), { freq: 2 }),
};
const entry = {
  letter: fc
    .oneof(
      fc.constantFrom("A", "a", "A-", "B", "F", "E"),
      text(LIMITS.letterLength).map(tidyLetter),
    )
    .filter((letter) => !isReservedLetter(letter)),
  points: fc.oneof(fc.constantFrom(0, 3.67, 4), steps(LIMITS.points, 1000)),
};

export const anyGroupDraft = record(group).map(asValidGroup);
export const anySemesterDraft = record(semester);
export const anyLetterDraft = record(entry);

export const nth = <T>(list: readonly T[], at: number): T => list[at % list.length];

/** A course for whichever plan it is then given. */
export const anyCourseDraft = record({
  picks: fc.tuple(fc.array(fc.nat(), { maxLength: 3 }), fc.nat(), fc.nat()),
  code: fc.option(fc.oneof(fc.constantFrom("CS 101", "cs101"), text(LIMITS.codeLength))),
  title: text(LIMITS.titleLength),
  creditHours: steps(LIMITS.creditHours, 2),
  status: fc.constantFrom("completed", "completed", ...STATUSES),
  excludeFromGpa: fc.constantFrom(false, false, true),
  isTransfer: fc.boolean(),
  isReplaced: fc.constantFrom(false, false, true),
  notes: fc.option(text(LIMITS.notesLength)),
}).map(({ picks, ...fields }) => (plan: Omit<Plan, "courses">): CourseDraft => {
  const completed = fields.status === "completed";
  const grades = [...plan.scale.map(({ letter }) => letter), "P", "W", null];
  return {
    ...fields,
    ...inGroups(picks[0].map((pick) => nth([...plan.groups, null], pick)?.id ?? null)),
    semesterId: nth([...plan.semesters, null], picks[1])?.id ?? null,
    grade: completed ? nth(grades, picks[2]) : null,
    isReplaced: completed && fields.isReplaced,
  };
});

const distinct = <T>(list: T[], key: (item: T) => string) => [
  ...new Map(list.map((item) => [key(item), item])).values(),
];

const table = <T extends { id: string }>(row: fc.Arbitrary<T>, maxLength: number, minLength = 0) =>
  fc.uniqueArray(row, { selector: (one) => one.id, minLength, maxLength, size: "max" });

export const anyPlan: fc.Arbitrary<Plan> = record({
  groups: table(record({ ...stamp, ...group, sortIndex }).map(asValidGroup), 4),
  semesters: table(record({ ...stamp, ...semester }), 4).map((all) =>
    distinct(all, semesterIdentity).map((one) => ({ ...one, sortKey: semesterSortKey(one) })),
  ),
  scale: table(record({ id, ...entry, sortIndex }), 8, 1).map((all) =>
    distinct(all, ({ letter }) => letterKey(letter)),
  ),
  courses: table(record({ ...stamp, sortIndex, draftFor: anyCourseDraft }), 20),
  preferences: record({
    hideTaken: fc.boolean(),
    scaleVersion: fc.integer({ min: 1 }),
    lastBackupAt: fc.option(time),
    degreeHours: fc.option(steps(LIMITS.degreeHours, 2).filter(Boolean), { freq: 2 }),
    gpaDecimals: fc.constantFrom(2, 3),
    gpaRounding: fc.constantFrom("round", "cut"),
    goalGpa: fc.option(steps(LIMITS.goalGpa, 1000).filter((goal) => goal >= LIMITS.leastGoalGpa)),
  }),
}).map(({ courses, ...rest }) =>
  inOrder({
    ...rest,
    courses: courses.map(({ draftFor, ...own }) => ({ ...own, ...draftFor(rest) })),
  }),
);
