import { gradeTable } from "../grades";
import { byCalendar } from "../order";
import type { Course, CourseDraft, Plan, Semester } from "../records";
import { isPoor } from "../retakes/attempts";

type Test = (course: CourseDraft) => boolean;

/** One way to pair rows with stored courses of the same name. */
export interface Pass {
  row?: Test;
  stored?: Test;
  /** What the two must have in common. */
  same?: (course: CourseDraft) => unknown;
  /** Asked of the last stored course that passes the rest. */
  fits?: (row: CourseDraft, stored: Course) => boolean;
}

export const isUnfinished: Test = ({ status }) => status !== "completed";
const isCompleted: Test = ({ status }) => status === "completed";
const isPlaced: Test = ({ semesterId }) => semesterId !== null;
const isCompletedNowhere: Test = (course) => isCompleted(course) && !isPlaced(course);

const resultOf = ({ semesterId, status, grade }: CourseDraft) => [semesterId, status, grade];

export const semestersById = ({ semesters }: Pick<Plan, "semesters">) =>
  new Map<string | null, Semester>(semesters.map((one) => [one.id, one]));

/** Tells whether a row is in progress as a further attempt at a course that is completed. */
export function retakeTest(plan: Plan) {
  const semesters = semestersById(plan);
  return (row: CourseDraft, stored: CourseDraft): boolean => {
    if (row.status !== "in_progress" || isUnfinished(stored)) return false;
    const [now, then] = [semesters.get(row.semesterId), semesters.get(stored.semesterId)];
    return now && then ? byCalendar(now, then) > 0 : isPoor(stored, gradeTable(plan.scale));
  };
}

/** The surest first. */
export function passesFor(plan: Plan): Pass[] {
  const [semesters, isRetake] = [semestersById(plan), retakeTest(plan)];
  const term = ({ semesterId }: CourseDraft) => semesters.get(semesterId)?.sortKey;
  const isUnlabelled: Test = ({ semesterId }) => semesters.get(semesterId)?.label === null;
  const isBeingRetaken = (row: CourseDraft, stored: Course) =>
    isPoor(row, gradeTable(plan.scale)) && [row, stored].every(isPlaced) && isRetake(stored, row);
  const grade = (course: CourseDraft) => course.grade;

  return [
    // What an earlier import left comes first.
    { same: (one) => [...resultOf(one), one.creditHours, one.isTransfer] },
    // The same semester, though only one of the two may name its session.
    { row: isPlaced, same: resultOf },
    { row: isPlaced, same: (one) => one.semesterId },
    { row: isUnlabelled, same: term },
    { stored: isUnlabelled, same: term },
    // The same grade, or none yet, where a semester is missing.
    { row: isCompletedNowhere, stored: isCompleted, same: (one) => [one.grade, one.creditHours] },
    { row: isCompletedNowhere, stored: isCompleted, same: grade },
    { row: isCompleted, stored: isCompletedNowhere, same: grade },
    {
      row: isCompleted,
      stored: (one) => isCompletedNowhere(one) && one.grade === null,
      same: (one) => one.isTransfer,
    },
    { stored: isUnfinished, fits: (row, one) => !isBeingRetaken(row, one) },
    // An older transcript, or a degree sheet, lists a course that has since been taken.
    { row: (one) => one.status === "in_progress", fits: (row, one) => !isRetake(row, one) },
    { row: (one) => one.status === "planned" },
  ];
}
