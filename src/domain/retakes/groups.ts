import { revise } from "../edits/edit";
import { groupsOf, inGroups } from "../membership";
import type { Course, CourseDraft } from "../records";
import { carrierOf, unmarked } from "./hours";
import type { Settling } from "./questions";

/**
 * A retake counts where the attempts that it replaces did, and none of them is left in Ungrouped.
 * Only what an edit brings is joined, so a retake that is taken out of a group stays out.
 */
export function settleGroups(
  attempts: readonly Course[],
  { before, earlier, grades, gradesBefore, now }: Settling,
  isOption: (course: CourseDraft) => boolean,
): readonly Course[] {
  const carrier = carrierOf(unmarked(attempts), grades);
  if (!carrier || !attempts.some((attempt) => attempt.isReplaced)) return attempts;

  const isRecounted =
    carrier.id !== carrierOf(unmarked(before), gradesBefore)?.id ||
    attempts.some((attempt) => attempt.isReplaced !== earlier(attempt)?.isReplaced);
  const known = new Set(isRecounted ? [] : before.flatMap(groupsOf));
  const brought = new Set(attempts.flatMap(groupsOf).filter((id) => !known.has(id)));

  return attempts.map((attempt) => {
    if (attempt !== carrier && attempt.groupId !== null) return attempt;
    const joined = revise(attempt, inGroups([...groupsOf(attempt), ...brought]), now);
    return isOption(joined) ? attempt : joined;
  });
}
