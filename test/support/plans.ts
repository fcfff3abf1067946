import { writeBackup } from "../../src/domain/backup/writeBackup";
import { isRefusal, type Edit } from "../../src/domain/edits/edit";
import { newPlan } from "../../src/domain/newPlan";
import { inOrder } from "../../src/domain/order";
import type {
  Course,
  CourseDraft,
  Group,
  Plan,
  Preferences,
  Semester,
} from "../../src/domain/records";
import { semesterSortKey } from "../../src/domain/semesters";

export const NOW = Date.UTC(2027, 0, 4, 12);

export function counter(prefix: string) {
  let count = 0;
  return () => `${prefix}${++count}`;
}

export const courseDraft = (fields: Partial<CourseDraft> = {}): CourseDraft => ({
  groupId: null,
  alsoGroupIds: [],
  semesterId: null,
  code: null,
  title: "Course",
  creditHours: 3,
  status: fields.grade ? "completed" : "planned",
  grade: null,
  excludeFromGpa: false,
  isTransfer: false,
  isReplaced: false,
  notes: null,
  ...fields,
});

export interface Sketch {
  groups?: Partial<Group>[];
  semesters?: Partial<Semester>[];
  courses?: Partial<Course>[];
  scale?: [letter: string, points: number][];
  preferences?: Partial<Preferences>;
}

/** A plan from only the fields that matter to a test. Ids run g1, s1, c1, e1 and on. */
export function planOf({
  groups = [],
  semesters = [],
  courses = [],
  scale,
  preferences,
}: Sketch): Plan {
  const base = newPlan(counter("e"));
  const stamp = (prefix: string, at: number) => ({
    id: `${prefix}${at + 1}`,
    createdAt: NOW,
    updatedAt: NOW,
  });
  return inOrder({
    preferences: { ...base.preferences, ...preferences },
    scale:
      scale?.map(([letter, points], at) => ({ id: `e${at + 1}`, letter, points, sortIndex: at })) ??
      base.scale,
    groups: groups.map((own, at) => ({
      ...stamp("g", at),
      name: `Group ${at + 1}`,
      requiredHours: null,
      isMenu: false,
      sortIndex: at,
      ...own,
    })),
    semesters: semesters.map((own, at) => {
      const semester = {
        ...stamp("s", at),
        term: "fall" as const,
        year: 2024 + at,
        label: null,
        ...own,
      };
      return { ...semester, sortKey: semesterSortKey(semester) };
    }),
    courses: courses.map((own, at) => ({
      ...stamp("c", at),
      sortIndex: at,
      ...courseDraft({ title: `Course ${at + 1}`, ...own }),
    })),
  });
}

export const backupOf = (plan: Plan) => writeBackup({ plan, exportedAt: NOW });

const newId = counter("new");

export const attempt = (plan: Plan, edit: Edit) => edit(plan, { now: NOW + 1, newId });

/** The plan after edits that must all be accepted. */
export const edited = (start: Plan, ...edits: Edit[]) =>
  edits.reduce((plan, edit) => {
    const next = attempt(plan, edit);
    if (isRefusal(next)) throw new Error(`Refused: ${next.refused}`);
    return next;
  }, start);
