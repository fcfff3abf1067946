import { revise } from "../edits/edit";
import { gradeOf, gradeTable } from "../grades";
import type { Course, CourseDraft, Plan } from "../records";
import { codeKey, titleKey } from "../retakes/attempts";
import { mergedFields } from "./merging";
import { pairAll } from "./pairAll";
import { isUnfinished, passesFor, retakeTest, semestersById, type Pass } from "./passes";
import { groupBy } from "./reading/counting";

/** The surest name first. A title tells a lecture from its lab, and stands in for a missing code. */
function soughtNames(row: CourseDraft): string[] {
  const [code, title] = [codeKey(row.code), titleKey(row.title)];
  return code
    ? [`code ${code} ${title}`, `code ${code}`, `bare ${title}`]
    : [`bare ${title}`, `coded ${title}`];
}

function givenNames(stored: Course): string[] {
  const [code, title] = [codeKey(stored.code), titleKey(stored.title)];
  return code ? [`code ${code}`, `code ${code} ${title}`, `coded ${title}`] : [`bare ${title}`];
}

interface Named<T> {
  course: T;
  names: string[];
}

/** Earlier semesters first, then lower grades. What is unfinished comes last. */
function inOrderTaken<T extends CourseDraft>(plan: Plan, named: Named<T>[]) {
  const places = new Map(plan.semesters.map(({ id }, at) => [id as string | null, at]));
  const grades = gradeTable(plan.scale);
  const place = (course: T) => places.get(course.semesterId) ?? -1;
  const points = (course: T) => gradeOf(course, grades)?.thousandths ?? -1;
  return named.sort(
    ({ course: a }, { course: b }) =>
      Number(isUnfinished(a)) - Number(isUnfinished(b)) ||
      place(a) - place(b) ||
      points(a) - points(b),
  );
}

/**
 * The passes may pair several rows of one name otherwise than the import that stored them did.
 * Where the plan already holds every one of them, each keeps the course that holds it.
 */
function untangle(plan: Plan, matches: Map<CourseDraft, Course>): void {
  const [semesters, isRetake] = [semestersById(plan), retakeTest(plan)];
  const holds = (course: Course, row: CourseDraft) =>
    !isRetake(row, course) && revise(course, mergedFields(course, row, semesters), 0) === course;
  for (const pairs of groupBy([...matches], ([, course]) => givenNames(course)[0]).values()) {
    if (pairs.length === 1 || pairs.every(([row, course]) => holds(course, row))) continue;
    const [rows, courses] = [pairs.map(([row]) => row), pairs.map(([, course]) => course)];
    pairAll(rows, courses, holds)?.forEach((row, course) => matches.set(row, course));
  }
}

const ANY_GROUP = 0;
const always = () => true;

/** The stored course that each row updates, if any. No course is given to two rows. */
export function matchRows(plan: Plan, drafts: readonly CourseDraft[]): Map<CourseDraft, Course> {
  const rows = drafts.map((course) => ({ course, names: soughtNames(course) }));
  const sought = new Set(rows.flatMap(({ names }) => names));
  const candidates = plan.courses
    .map((course) => ({ course, names: givenNames(course).filter((name) => sought.has(name)) }))
    .filter(({ names }) => names.length > 0);
  const lastRowsFirst = inOrderTaken(plan, rows).reverse();
  const stored = inOrderTaken(plan, candidates);

  const matches = new Map<CourseDraft, Course>();
  const taken = new Set<Course>();

  function run({ row: isDue = always, stored: isOpen = always, same, fits = always }: Pass) {
    const keyOf = (course: CourseDraft, name: unknown, group: unknown) =>
      JSON.stringify([name, group, same?.(course)]);

    const piles = new Map<string, Course[]>();
    for (const { course, names } of stored) {
      if (taken.has(course) || !isOpen(course)) continue;
      const groups = [course.groupId, ...course.alsoGroupIds, ANY_GROUP];
      for (const key of names.flatMap((name) => groups.map((id) => keyOf(course, name, id)))) {
        const pile = piles.get(key) ?? [];
        pile.push(course);
        piles.set(key, pile);
      }
    }
    if (piles.size === 0) return;

    function take(row: CourseDraft, key: string) {
      const pile = piles.get(key) ?? [];
      // A course lies in several piles, and may have been taken from another.
      while (pile.slice(-1).some((top) => taken.has(top))) pile.pop();
      const last = pile.at(-1);
      if (!last || !fits(row, last)) return;
      matches.set(row, last);
      taken.add(last);
    }

    // Every row tries its surer name, and its own group, before any row settles for less.
    for (const rank of [0, 1, 2]) {
      for (const inOwnGroup of [true, false]) {
        for (const { course, names } of lastRowsFirst) {
          if (matches.has(course) || !isDue(course)) continue;
          take(course, keyOf(course, names[rank], inOwnGroup ? course.groupId : ANY_GROUP));
        }
      }
    }
  }

  passesFor(plan).forEach(run);
  untangle(plan, matches);
  return matches;
}
