import type { Plan, ScaleEntry } from "./records";
import { UNUSED } from "./storedFields";

const DEFAULT_POINTS = Object.entries({
  A: 4,
  "A-": 3.67,
  "B+": 3.33,
  B: 3,
  "B-": 2.67,
  "C+": 2.33,
  C: 2,
  "C-": 1.67,
  "D+": 1.33,
  D: 1,
  "D-": 0.67,
  F: 0,
});

export const defaultScale = (newId: () => string): ScaleEntry[] =>
  DEFAULT_POINTS.map(([letter, points], sortIndex) => ({ id: newId(), letter, points, sortIndex }));

export const newPlan = (newId: () => string): Plan => ({
  groups: [],
  semesters: [],
  courses: [],
  scale: defaultScale(newId),
  preferences: {
    hideTaken: false,
    scaleVersion: 1,
    lastBackupAt: null,
    degreeHours: UNUSED.degreeHours,
    gpaDecimals: UNUSED.gpaDecimals,
    gpaRounding: UNUSED.gpaRounding,
    goalGpa: UNUSED.goalGpa,
  },
});

export const isUnstarted = (plan: Plan) => plan.groups.length === 0 && plan.courses.length === 0;

/** Whether the plan holds none of the student's work. A changed scale is work too. */
export const isEmptyPlan = (plan: Plan) =>
  isUnstarted(plan) &&
  plan.semesters.length === 0 &&
  plan.scale.length === DEFAULT_POINTS.length &&
  DEFAULT_POINTS.every(
    ([letter, points], at) => plan.scale[at]?.letter === letter && plan.scale[at].points === points,
  );
