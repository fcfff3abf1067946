import { workDiffers } from "../changes";
import { isRefusal, preview, type Refusal } from "../edits/edit";
import { matchSchool } from "../edits/scale";
import { planAfter } from "../forecast";
import type { Course, Plan, ScaleEntry } from "../records";
import { computeStatistics, type Statistics } from "../statistics/statistics";
import type { Answers } from "./answers";
import { importCourses, noFindings, type Incoming } from "./importCourses";
import { newLetters, type Mark } from "./markAnswers";
import type { CourseList, ListedGroup } from "./reading/listedCourses";
import { readList } from "./reading/readList";
import type { Repeat } from "./repeats";
import { isReady, rowsOf, type Row } from "./rows";

export interface Outcome {
  kind: "added" | "updated" | "unchanged";
  before: Course | undefined;
  after: Course;
}

export interface ReviewedGroup extends ListedGroup {
  courses: number;
  isChecked: boolean;
}

export interface Review {
  rows: Row[];
  groups: ReviewedGroup[];
  marks: Mark[];
  repeats: Repeat[];
  /** The letters that a mark can be answered with. */
  scale: readonly ScaleEntry[];
  incoming: Incoming;
  /** What becomes of each row that is ready. */
  outcomes: ReadonlyMap<Row, Outcome>;
  counts: Record<Outcome["kind"] | "waiting", number>;
  /** The plan once imported. Where the import is refused, the plan as it is. */
  after: Plan;
  statistics: Statistics;
  refusal: Refusal | undefined;
  changesPlan: boolean;
}

/** A review, with what it was made from. */
export interface Reviewed {
  plan: Plan;
  list: CourseList;
  answers: Answers;
  review: Review;
}

const lettersOf = (scale: readonly ScaleEntry[]) => scale.map((entry) => entry.letter);

/** Throws UnreadableListError. */
export const readListFor = (plan: Plan, text: string) => readList(text, lettersOf(plan.scale));

export const scaleWith = (plan: Plan, school: Answers["school"]) =>
  (school ? planAfter(plan, matchSchool(school)) : plan).scale;

function groupsOf(list: CourseList, ready: readonly Row[], answers: Answers): ReviewedGroup[] {
  const sizes = new Map<string, number>();
  for (const name of ready.flatMap((row) => row.course.groups)) {
    sizes.set(name, (sizes.get(name) ?? 0) + 1);
  }
  return list.groups.map((group) => {
    const courses = sizes.get(group.name) ?? 0;
    const isOfUse = courses > 0 || group.requiredHours !== null;
    return { ...group, courses, isChecked: answers.checkedGroups.get(group.name) ?? isOfUse };
  });
}

function outcomesOf(ready: readonly Row[], ids: readonly string[], plan: Plan, next: Plan) {
  const byId = ({ courses }: Plan) => new Map(courses.map((course) => [course.id, course]));
  const [stored, saved] = [byId(plan), byId(next)];
  const outcomes = new Map<Row, Outcome>();
  ids.forEach((id, at) => {
    const [row, before, after] = [ready[at], stored.get(id), saved.get(id)];
    const kind = !before ? "added" : before === after ? "unchanged" : "updated";
    if (row && after) outcomes.set(row, { kind, before, after });
  });
  return outcomes;
}

/** Tries the import on a copy of the plan, with the student's answers so far. */
export function reviewImport(plan: Plan, list: CourseList, answers: Answers): Review {
  const { school, repeats, degreeHours = list.degreeHours } = answers;
  const scale = scaleWith(plan, school);
  const { rows, marks } = rowsOf(list, lettersOf(scale), answers);
  const ready = rows.filter(isReady);
  const groups = groupsOf(list, ready, answers);
  const incoming: Incoming = {
    courses: ready.map((row) => row.course),
    groups: groups.filter((group) => group.isChecked),
    letters: newLetters(marks),
    school,
    degreeHours,
    repeats,
  };

  const findings = noFindings();
  const result = preview(plan, importCourses(incoming, findings));
  const [after, refusal] = isRefusal(result) ? [plan, result] : [result, undefined];
  const outcomes = outcomesOf(refusal ? [] : ready, findings.courseIds, plan, after);
  const waiting = rows.filter((row) => row.isChecked).length - ready.length;
  const counts = { added: 0, updated: 0, unchanged: 0, waiting };
  for (const { kind } of outcomes.values()) counts[kind] += 1;

  return {
    rows,
    groups,
    marks,
    repeats: findings.repeats,
    scale,
    incoming,
    outcomes,
    counts,
    after,
    statistics: computeStatistics(after),
    refusal,
    changesPlan: workDiffers(plan, after),
  };
}

/** The stored grade that a row takes the place of, if any. */
export const replacedGrade = ({ before, after }: Outcome) =>
  before && before.grade !== after.grade ? before.grade : null;
