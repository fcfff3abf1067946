import { gradeOf, gradeTable } from "../grades";
import type { Course, CourseDraft, Plan } from "../records";
import { codeKey, isPoor, titleKey } from "../retakes/attempts";

type Test = (course: CourseDraft) => boolean;

/** One way to pair rows with stored courses of the same name. */
interface Pass {
  row?: Test;
  stored?: Test;
  /** What the two must have in common. */
  same?: (course: CourseDraft) => unknown;
  /** Asked of the last stored course that passes the rest. */
  fits?: (row: CourseDraft, stored: Course) => boolean;
}

const isUnfinished: Test = ({ status }) => status !== "completed";
const isCompleted: Test = ({ status }) => status === "completed";
const isPlaced: Test = ({ semesterId }) => semesterId !== null;
const isCompletedNowhere: Test = (course) => isCompleted(course) && !isPlaced(course);

function passesFor({ semesters, scale }: Plan): Pass[] {
  const byId = new Map(semesters.map((one) => [one.id as string | null, one]));
  const term = ({ semesterId }: CourseDraft) => byId.get(semesterId)?.sortKey ?? 0;
  const isUnlabelled: Test = ({ semesterId }) => byId.get(semesterId)?.label === null;
  const grade = (course: CourseDraft) => course.grade;
  const mayBeRetakeOf = (row: CourseDraft, stored: Course) =>
    isPlaced(row) && isPlaced(stored)
      ? term(row) > term(stored)
      : isPoor(stored, gradeTable(scale));

  return [
    // What an earlier import left comes first, so that rows of one name never change places.
    { same: (one) => [one.semesterId, one.status, one.grade, one.creditHours, one.isTransfer] },
    // The same semester, though only one of the two may name its session.
    { row: isPlaced, same: (one) => [one.semesterId, one.status, one.grade] },
    { row: isPlaced, same: (one) => one.semesterId },
    { row: isUnlabelled, same: term },
    { stored: isUnlabelled, same: term },
    // The same grade, or none yet, where a semester is missing.
    { row: isCompletedNowhere, stored: isCompleted, same: grade },
    { row: isCompleted, stored: isCompletedNowhere, same: grade },
    {
      row: isCompleted,
      stored: (one) => isCompletedNowhere(one) && one.grade === null,
      same: (one) => one.isTransfer,
    },
    { stored: isUnfinished },
    // A degree sheet, or an older transcript, lists a course that has since been taken.
    { row: isUnfinished, fits: (row, one) => row.status === "planned" || !mayBeRetakeOf(row, one) },
  ];
}

/** Titles are compared only where a code is missing. The surer name comes first. */
function soughtNames(row: CourseDraft): string[] {
  const [code, title] = [codeKey(row.code), titleKey(row.title)];
  return code ? [`code ${code}`, `bare ${title}`] : [`bare ${title}`, `coded ${title}`];
}

function givenNames(stored: Course): string[] {
  const [code, title] = [codeKey(stored.code), titleKey(stored.title)];
  return code ? [`code ${code}`, `coded ${title}`] : [`bare ${title}`];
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
    for (const rank of [0, 1]) {
      for (const inOwnGroup of [true, false]) {
        for (const { course, names } of lastRowsFirst) {
          if (matches.has(course) || !isDue(course)) continue;
          take(course, keyOf(course, names[rank], inOwnGroup ? course.groupId : ANY_GROUP));
        }
      }
    }
  }

  passesFor(plan).forEach(run);
  return matches;
}
