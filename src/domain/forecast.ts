import { isRefusal, preview, type Edit } from "./edits/edit";
import type { Plan } from "./records";
import { formatGpa, NO_GPA } from "./statistics/figures";
import { computeStatistics } from "./statistics/statistics";

/** The plan that `edit` would leave. A refusal leaves it as it is. */
export function planAfter(plan: Plan, edit: Edit): Plan {
  const next = preview(plan, edit);
  return isRefusal(next) ? plan : next;
}

/** The overall GPA that `edit` would give. One that would be refused gives none. */
export function gpaAfter(plan: Plan, edit: Edit): string {
  const next = preview(plan, edit);
  return isRefusal(next) ? NO_GPA : formatGpa(computeStatistics(next).gpa, next.preferences);
}
