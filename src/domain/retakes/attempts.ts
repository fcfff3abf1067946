import { gradeOf, gradeTable, type GradeTable } from "../grades";
import { optionTest } from "../membership";
import type { Course, CourseDraft, Plan } from "../records";
import { attemptSorter } from "./attemptOrder";

const NEITHER_LETTER_NOR_DIGIT = /[^\p{L}\p{N}]/gu;

/** "MATH-101" and "math 101" have one key. It is empty where there is no code. */
export const codeKey = (code: string | null) =>
  (code ?? "").normalize("NFKC").replace(NEITHER_LETTER_NOR_DIGIT, "").toLowerCase();

/** Signs stay, since "C" and "C++" are two courses. */
export const titleKey = (title: string) => title.normalize("NFKC").replace(/\s/g, "").toLowerCase();

export const isPass = (course: CourseDraft, grades: GradeTable) =>
  course.status === "completed" && gradeOf(course, grades)?.standing !== "noCredit";

/** No credit, or under 60% of the scale's top. */
export function isPoor(course: Pick<Course, "grade">, grades: GradeTable): boolean {
  const grade = gradeOf(course, grades);
  return (
    grade?.standing === "noCredit" || (grade?.standing === "low" && grade.thousandths !== null)
  );
}

const knownKeys = new WeakMap<Course, { code: string; title: string }>();

function keysOf(course: Course) {
  const keys = knownKeys.get(course) ?? {
    code: codeKey(course.code),
    title: titleKey(course.title),
  };
  knownKeys.set(course, keys);
  return keys;
}

function gather(plan: Plan): Course[][] {
  const [grades, isOption] = [gradeTable(plan.scale), optionTest(plan)];
  const courses = plan.courses.filter((course) => !isOption(course));

  // Where several codes share a title, a course without a code goes with one that was graded poorly.
  const codeByTitle = new Map<string, string>();
  for (const course of courses) {
    const { code, title } = keysOf(course);
    if (code && (!codeByTitle.has(title) || isPoor(course, grades))) codeByTitle.set(title, code);
  }

  const sets = new Map<string, Course[]>();
  for (const course of courses) {
    const { code, title } = keysOf(course);
    const key = code || (codeByTitle.get(title) ?? `title ${title}`);
    const attempts = sets.get(key) ?? [];
    attempts.push(course);
    sets.set(key, attempts);
  }

  const inOrder = attemptSorter(plan);
  return [...sets.values()].flatMap((attempts) =>
    attempts.every((attempt) => attempt.isTransfer)
      ? attempts.map((attempt) => [attempt])
      : [inOrder(attempts)],
  );
}

const gathered = new WeakMap<Plan, Course[][]>();

/** Each course's attempts, the earliest first. Most have only one, and an option has none. */
export function attemptSets(plan: Plan): readonly (readonly Course[])[] {
  const sets = gathered.get(plan) ?? gather(plan);
  gathered.set(plan, sets);
  return sets;
}

/** The ids of the no-credit courses that are marked although no later attempt takes their place. */
export function notOwed(plan: Plan): ReadonlySet<string> {
  const ids = new Set<string>();
  for (const attempts of attemptSets(plan)) {
    const last = attempts.at(-1);
    if (last?.isReplaced && !isPass(last, gradeTable(plan.scale))) ids.add(last.id);
  }
  return ids;
}
