import { gradeOf, gradeTable, type Grade } from "../grades";
import { groupsOf, optionTest } from "../membership";
import type { Course, Plan, Status } from "../records";
import { addTo, courseTally, divideHalfUp, emptyTally, toHalfHours, type Tally } from "./tally";

export interface Load {
  courses: number;
  halfHours: number;
}

/** Half-hours by how far along they are. */
export type Progress = Record<"completed" | "inProgress" | "planned" | "toRetake", number>;

export interface GroupStatistics {
  gpa: Tally;
  progress: Progress;
  /** The sum of `progress`. A shared course fills each of its groups. */
  listedHalfHours: number;
  requiredHalfHours: number;
}

export interface SemesterStatistics extends Load {
  gpa: Tally;
  /** This semester and all before it. */
  cumulative: Tally;
  /** Half-hours by status alone, so that they add up to the load. */
  byStatus: Record<Status, number>;
}

export interface Statistics {
  gpa: Tally;
  gpaWithTransfer: Tally;
  completionPercent: number;
  /** The whole degree: every course that still counts, and the planned hours. */
  degree: Load;
  completed: Load;
  inProgress: Load;
  planned: Load;
  toRetake: Course[];
  /** With `toChooseHalfHours`, it adds up to the degree's hours. */
  progress: Progress;
  toChooseHalfHours: number;
  distribution: { grade: Grade; count: number }[];
  /** In the plan's order. Null, which comes last, is Ungrouped. */
  groups: ReadonlyMap<string | null, GroupStatistics>;
  /** In the calendar's order. Null, which comes last, is Unassigned. */
  semesters: ReadonlyMap<string | null, SemesterStatistics>;
}

const emptyLoad = (): Load => ({ courses: 0, halfHours: 0 });

function count(load: Load, halfHours: number): void {
  load.courses += 1;
  load.halfHours += halfHours;
}

const emptyProgress = (): Progress => ({ completed: 0, inProgress: 0, planned: 0, toRetake: 0 });

const STAGES = { completed: "completed", in_progress: "inProgress", planned: "planned" } as const;

export const halfHoursToChoose = (group: GroupStatistics) =>
  Math.max(0, group.requiredHalfHours - group.listedHalfHours);

export const emptyGroupStatistics = (requiredHours: number | null): GroupStatistics => ({
  gpa: emptyTally(),
  progress: emptyProgress(),
  listedHalfHours: 0,
  requiredHalfHours: toHalfHours(requiredHours ?? 0),
});

export const emptySemesterStatistics = (): SemesterStatistics => ({
  ...emptyLoad(),
  gpa: emptyTally(),
  cumulative: emptyTally(),
  byStatus: { completed: 0, in_progress: 0, planned: 0 },
});

function completionPercent(completed: number, planned: number): number {
  if (planned === 0) return 0;
  return completed >= planned ? 100 : Math.min(99, divideHalfUp(completed * 100, planned));
}

/** Every figure in the app, from one pass over the courses. */
export function computeStatistics(plan: Plan): Statistics {
  const grades = gradeTable(plan.scale);
  const groups = new Map<string | null, GroupStatistics>();
  for (const group of plan.groups) groups.set(group.id, emptyGroupStatistics(group.requiredHours));
  const semesters = new Map<string | null, SemesterStatistics>();
  for (const semester of plan.semesters) semesters.set(semester.id, emptySemesterStatistics());
  const ungrouped = emptyGroupStatistics(null);
  const unassigned = emptySemesterStatistics();
  groups.set(null, ungrouped);
  semesters.set(null, unassigned);

  const [gpa, gpaWithTransfer] = [emptyTally(), emptyTally()];
  const loads = { completed: emptyLoad(), in_progress: emptyLoad(), planned: emptyLoad() };
  const degree = emptyLoad();
  const progress = emptyProgress();
  const toRetake: Course[] = [];
  const isOption = optionTest(plan);
  const counts = new Map<Grade, number>();

  for (const course of plan.courses) {
    if (isOption(course)) continue;
    const itsGroups =
      course.groupId === null
        ? [ungrouped]
        : groupsOf(course).map((id) => groups.get(id) ?? ungrouped);
    const semester = semesters.get(course.semesterId) ?? unassigned;
    const halfHours = toHalfHours(course.creditHours);
    const grade = gradeOf(course, grades);
    count(semester, halfHours);
    semester.byStatus[course.status] += halfHours;

    if (grade) {
      counts.set(grade, (counts.get(grade) ?? 0) + 1);
      const share = courseTally(course, grade);
      if (!course.excludeFromGpa || course.isTransfer) addTo(gpaWithTransfer, share);
      if (!course.excludeFromGpa) {
        for (const group of itsGroups) addTo(group.gpa, share);
        addTo(semester.gpa, share);
      }
    }

    if (course.isReplaced) continue;
    const stage = grade?.standing === "noCredit" ? "toRetake" : STAGES[course.status];
    if (stage === "toRetake") toRetake.push(course);
    else count(loads[course.status], halfHours);
    count(degree, halfHours);
    progress[stage] += halfHours;
    for (const group of itsGroups) {
      group.listedHalfHours += halfHours;
      group.progress[stage] += halfHours;
    }
  }

  const toChooseHalfHours = Math.max(
    [...groups.values()].reduce((sum, group) => sum + halfHoursToChoose(group), 0),
    toHalfHours(plan.preferences.degreeHours ?? 0) - degree.halfHours,
  );
  degree.halfHours += toChooseHalfHours;
  for (const semester of semesters.values()) {
    addTo(gpa, semester.gpa);
    semester.cumulative = { ...gpa };
  }

  return {
    gpa,
    gpaWithTransfer,
    completionPercent: completionPercent(loads.completed.halfHours, degree.halfHours),
    degree,
    completed: loads.completed,
    inProgress: loads.in_progress,
    planned: loads.planned,
    toRetake,
    progress,
    toChooseHalfHours,
    distribution: [...grades.values()].map((grade) => ({ grade, count: counts.get(grade) ?? 0 })),
    groups,
    semesters,
  };
}
