import { markReplaced, saveCourse } from "../edits/courses";
import { inTurn, type Edit } from "../edits/edit";
import { gradeTable } from "../grades";
import type { Course, CourseDraft, Plan } from "../records";
import { attemptSets } from "./attempts";
import { carrierOf } from "./hours";

const attemptsAt = (plan: Plan, id: string) =>
  attemptSets(plan).find((set) => set.some((attempt) => attempt.id === id)) ?? [];

/** The retake of a course that is already in the plan. A title alone doesn't show that one is. */
export function retakeUnderway(plan: Plan, { id, code, isReplaced }: Course) {
  const last = attemptsAt(plan, id).at(-1);
  return last?.status !== "completed" && (code || isReplaced) ? last : undefined;
}

/** Marks a course, unless the new attempt was made into another course or put before it. */
const markIfRetaken =
  (id: string): Edit =>
  (plan, context) => {
    const carrier = carrierOf(attemptsAt(plan, id), gradeTable(plan.scale));
    return carrier?.id === id ? plan : markReplaced(id)(plan, context);
  };

/** Saves a further attempt at a course. That it is a retake needs no asking. */
export const planRetake = (id: string, draft: CourseDraft, retakeId?: string) =>
  inTurn(saveCourse(draft, retakeId), markIfRetaken(id));
