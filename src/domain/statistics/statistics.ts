import { gradeOf, gradeTable, type Grade } from "../grades";
import type { Course, Plan } from "../records";
import { addTo, courseTally, divideHalfUp, emptyTally, toHalfHours, type Tally } from "./tally";

export interface Load {
  courses: number;
  halfHours: number;
}

export interface GroupStatistics {
  gpa: Tally;
  completedHalfHours: number;
  listedHalfHours: number;
  requiredHalfHours: number;
}

interface SemesterStatistics extends Load {
  gpa: Tally;
  /** This semester and all before it. */
  cumulative: Tally;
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

const emptyGroupStatistics = (requiredHours: number | null): GroupStatistics => ({
  gpa: emptyTally(),
  completedHalfHours: 0,
  listedHalfHours: 0,
  requiredHalfHours: toHalfHours(requiredHours ?? 0),
});

export const emptySemesterStatistics = (): SemesterStatistics => ({
  ...emptyLoad(),
  gpa: emptyTally(),
  cumulative: emptyTally(),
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
  const toRetake: Course[] = [];
  const counts = new Map<Grade, number>();

  for (const course of plan.courses) {
    const group = groups.get(course.groupId) ?? ungrouped;
    const semester = semesters.get(course.semesterId) ?? unassigned;
    const halfHours = toHalfHours(course.creditHours);
    const grade = gradeOf(course, grades);
    count(semester, halfHours);

    if (grade) {
      counts.set(grade, (counts.get(grade) ?? 0) + 1);
      const share = courseTally(course, grade);
      if (!course.excludeFromGpa || course.isTransfer) addTo(gpaWithTransfer, share);
      if (!course.excludeFromGpa) {
        addTo(group.gpa, share);
        addTo(semester.gpa, share);
      }
    }

    if (course.isReplaced) continue;
    degree.courses += 1;
    group.listedHalfHours += halfHours;
    if (grade?.standing === "noCredit") {
      toRetake.push(course);
    } else {
      count(loads[course.status], halfHours);
      if (course.status === "completed") group.completedHalfHours += halfHours;
    }
  }

  for (const group of groups.values()) {
    degree.halfHours += Math.max(group.requiredHalfHours, group.listedHalfHours);
  }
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
    distribution: [...grades.values()].map((grade) => ({ grade, count: counts.get(grade) ?? 0 })),
    groups,
    semesters,
  };
}
