import { DEFAULT_LETTERS, hasSameLetters } from "./presets";
import type { Plan, ScaleEntry, ScaleEntryDraft } from "./records";
import { UNUSED } from "./storedFields";

export const newScale = (letters: readonly ScaleEntryDraft[], newId: () => string): ScaleEntry[] =>
  letters.map((entry, sortIndex) => ({ id: newId(), ...entry, sortIndex }));

export const newPlan = (newId: () => string): Plan => ({
  groups: [],
  semesters: [],
  courses: [],
  scale: newScale(DEFAULT_LETTERS, newId),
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

/** Whether the plan holds none of the student's work. A changed scale, or a goal, is work too. */
export const isEmptyPlan = (plan: Plan) =>
  isUnstarted(plan) &&
  plan.semesters.length === 0 &&
  hasSameLetters(plan.scale, DEFAULT_LETTERS) &&
  Object.entries(plan.preferences).every(
    ([field, value]) => !(field in UNUSED) || value === UNUSED[field as keyof typeof UNUSED],
  );
