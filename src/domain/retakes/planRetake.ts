import { markReplaced, saveCourse } from "../edits/courses";
import { inTurn, type Edit } from "../edits/edit";
import { gradeTable } from "../grades";
import type { CourseDraft } from "../records";
import { attemptSets } from "./attempts";
import { carrierOf } from "./hours";

/** Marks a course, unless the new attempt was made into another course or put before it. */
const markIfRetaken =
  (id: string): Edit =>
  (plan, context) => {
    const attempts = attemptSets(plan).find((set) => set.some((attempt) => attempt.id === id));
    const carrier = carrierOf(attempts ?? [], gradeTable(plan.scale));
    return carrier?.id === id ? plan : markReplaced(id)(plan, context);
  };

/** Saves a new attempt at a course. That it is a retake needs no asking. */
export const planRetake = (id: string, draft: CourseDraft) =>
  inTurn(saveCourse(draft), markIfRetaken(id));
