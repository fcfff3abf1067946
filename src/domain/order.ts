import type { Plan, ScaleEntry, Semester, Stamped } from "./records";

export type Placed = Stamped & { sortIndex: number };

const byText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

// Each order ends on the id, so a plan reads the same however its rows were stored.
const byId = (a: { id: string }, b: { id: string }) => byText(a.id, b.id);

export const byPlace = (a: Placed, b: Placed) =>
  a.sortIndex - b.sortIndex || a.createdAt - b.createdAt || byId(a, b);

const ROMAN = ["i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix", "x", "xi", "xii"];

/** Pads a label's numbers, Roman ones too, so that "Session 2" sorts before "Session 10". */
const sessionKey = ({ label }: Semester) =>
  (label ?? "")
    .toLowerCase()
    .replace(/\b[ivx]+\b/g, (word) => String(ROMAN.indexOf(word) + 1 || word))
    .replace(/\s*(\d+)/g, (_, digits: string) => digits.padStart(9, "0"));

export const byCalendar = (a: Semester, b: Semester) =>
  a.sortKey - b.sortKey ||
  byText(sessionKey(a), sessionKey(b)) ||
  a.createdAt - b.createdAt ||
  byId(a, b);

export const byPoints = (a: ScaleEntry, b: ScaleEntry) =>
  b.points - a.points || a.sortIndex - b.sortIndex || byId(a, b);

export const inOrder = (plan: Plan): Plan => ({
  groups: [...plan.groups].sort(byPlace),
  semesters: [...plan.semesters].sort(byCalendar),
  courses: [...plan.courses].sort(byPlace),
  scale: [...plan.scale].sort(byPoints),
  preferences: plan.preferences,
});
