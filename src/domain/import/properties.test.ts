import * as fc from "fast-check";
import { anyPlan, AWKWARD_TEXTS } from "../../../test/support/arbitraries";
import { imported, reviewing } from "../../../test/support/importing";
import { backupOf, planOf } from "../../../test/support/plans";
import { readBackup } from "../backup/readBackup";
import { STATUSES, type Plan } from "../records";
import { computeStatistics } from "../statistics/statistics";
import { unreadCourse } from "./corrections";
import type { CourseList, ListedCourse } from "./reading/listedCourses";

// Few names and few terms, so that rows and stored courses meet in every way.

const GROUPS = [
  { name: "Core", requiredHours: 9 },
  { name: "Major", requiredHours: null },
];
const NAMES = [
  { code: "CS 101", title: "Programming" },
  { code: "ART 101", title: "Drawing" },
  { code: null, title: "Seminar" },
];
const TERMS = [2024, 2025, 2026, 2027].map((year) => ({ term: "fall", year }) as const);
const NO_TERM = { term: null, year: null };

const one = <T>(...values: T[]) => fc.constantFrom(...values);
const anyGroups = fc.subarray(GROUPS.map(({ name }) => name));

const rowOf = (...parts: fc.Arbitrary<Partial<ListedCourse>>[]) =>
  fc.tuple(...parts).map((fields): ListedCourse => Object.assign(unreadCourse(""), ...fields));

const anyHours = fc.record({ hours: one(3, 3, 4) });
const anyResult = one("A", "B", "D", "F", "W", "NC", "S", "TR", "TB", "IP").map(
  (grade) => ({ grade, status: "completed", isTransfer: grade.startsWith("T") }) as const,
);

const listOf = (courses: ListedCourse[], more: Partial<CourseList> = {}): CourseList => ({
  ...{ courses, groups: [], degreeHours: null, printedGpa: null, letterPoints: [], unread: [] },
  ...more,
});

/** It prints a term for every course that was taken at the school, or for none. */
const anyTranscript = fc
  .tuple(
    fc.uniqueArray(rowOf(one(...NAMES), one(...TERMS), anyHours, anyResult), {
      selector: ({ title, year }) => `${title} ${year}`,
    }),
    one<(row: ListedCourse) => boolean>(
      () => true,
      (row) => !row.isTransfer,
      () => false,
    ),
  )
  .map(([rows, hasTerm]) =>
    listOf(rows.map((row) => (hasTerm(row) ? row : { ...row, ...NO_TERM }))),
  );

const anySheet = fc
  .uniqueArray(
    rowOf(
      one(...NAMES),
      one<Partial<ListedCourse>>(...TERMS, NO_TERM, NO_TERM, NO_TERM),
      anyHours,
      fc.record({ groups: anyGroups }),
    ),
    { selector: ({ title }) => title },
  )
  .map((rows) => listOf(rows, { groups: GROUPS, degreeHours: 15 }));

const anyRow = rowOf(
  one(...NAMES),
  one<Partial<ListedCourse>>(...TERMS.slice(2), NO_TERM),
  anyHours,
  fc.oneof(anyResult, fc.record({ status: one(...STATUSES) })),
  fc.record({ groups: anyGroups }),
  one({}, {}, {}, { isExcluded: true }, { isTransfer: true }),
);

const anyList = fc.array(anyRow).map((rows) => listOf(rows, { groups: GROUPS }));

const anyAwkwardList = fc
  .array(
    rowOf(
      anyRow,
      one<Partial<ListedCourse>>(
        ...[...AWKWARD_TEXTS, "x".repeat(101), "a\0b"].map((title) => ({ title })),
        ...[null, 0.75, 13].map((hours) => ({ hours })),
        ...[{ code: "X".repeat(21) }, { year: 2101 }, { grade: "93" }, { label: "y".repeat(61) }],
      ),
    ),
  )
  .map((rows) => listOf(rows, { groups: GROUPS }));

const anyStart = fc.oneof(
  anyPlan,
  anyList.map((list) => imported(planOf({}), list)),
);

test("importing twice changes nothing", () => {
  fc.assert(
    fc.property(anyStart, anyList, (start, list) => {
      const once = imported(start, list);
      expect(imported(once, list)).toEqual(once);
      expect(reviewing(once, list).review.changesPlan).toBe(false);
    }),
  );
});

test("a transcript and a degree sheet give the same figures in either order", () => {
  function figuresOf(plan: Plan) {
    const { groups, semesters, toRetake, ...overall } = computeStatistics(plan);
    // A term that the sheet suggested stays, empty, when its courses turn out to be taken.
    const terms = [...semesters.values()].filter(({ courses }) => courses > 0);
    return [overall, toRetake.length, [...groups.values()], terms];
  }
  const after = (first: CourseList, second: CourseList) =>
    figuresOf(imported(imported(planOf({}), first), second));
  fc.assert(
    fc.property(anyTranscript, anySheet, (transcript, sheet) => {
      expect(after(transcript, sheet)).toEqual(after(sheet, transcript));
    }),
  );
});

test("an import deletes no course, clears no grade, moves no status back, and backs up", () => {
  fc.assert(
    fc.property(anyStart, fc.oneof(anyList, anyAwkwardList), (start, list) => {
      const plan = imported(start, list);
      for (const { id, title, grade, status, groupId, alsoGroupIds } of start.courses) {
        expect(plan.courses.find((course) => course.id === id)).toMatchObject({
          title,
          status: expect.stringMatching(STATUSES.slice(STATUSES.indexOf(status)).join("|")),
          alsoGroupIds: expect.arrayContaining([...alsoGroupIds]),
          ...(groupId !== null && { groupId }),
          ...(grade !== null && { grade: expect.any(String) }),
        });
      }
      expect(readBackup(backupOf(plan)).plan).toEqual(plan);
    }),
  );
});
