import type { Plan, Preferences } from "../records";
import type { Edit } from "./edit";

export const withPreferences = (plan: Plan, changed: Partial<Preferences>): Plan => ({
  ...plan,
  preferences: { ...plan.preferences, ...changed },
});

export const setHideTaken =
  (hideTaken: boolean): Edit =>
  (plan) =>
    withPreferences(plan, { hideTaken });
