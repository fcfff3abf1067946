import type { Plan, Preferences } from "../records";
import type { Edit } from "./edit";

export const withPreferences = (plan: Plan, changed: Partial<Preferences>): Plan => ({
  ...plan,
  preferences: { ...plan.preferences, ...changed },
});

export const setPreferences =
  (changed: Partial<Preferences>): Edit =>
  (plan) =>
    withPreferences(plan, changed);

export const setHideTaken = (hideTaken: boolean) => setPreferences({ hideTaken });
