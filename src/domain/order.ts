import type { Plan, ScaleEntry, Semester, Stamped } from "./records";

export type Placed = Stamped & { sortIndex: number };

// Each order ends on the id, so a plan reads the same however its rows were stored.
const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : Number(a.id > b.id));

export const byPlace = (a: Placed, b: Placed) =>
  a.sortIndex - b.sortIndex || a.createdAt - b.createdAt || byId(a, b);

export const byCalendar = (a: Semester, b: Semester) =>
  a.sortKey - b.sortKey || a.createdAt - b.createdAt || byId(a, b);

export const byPoints = (a: ScaleEntry, b: ScaleEntry) =>
  b.points - a.points || a.sortIndex - b.sortIndex || byId(a, b);

export const inOrder = (plan: Plan): Plan => ({
  groups: [...plan.groups].sort(byPlace),
  semesters: [...plan.semesters].sort(byCalendar),
  courses: [...plan.courses].sort(byPlace),
  scale: [...plan.scale].sort(byPoints),
  preferences: plan.preferences,
});
