import { revise } from "../edits/edit";
import type { GradeTable } from "../grades";
import type { Course } from "../records";
import { codeKey, isPass, isPoor } from "./attempts";
import type { Settling } from "./questions";

/** The attempt that carries the hours: the last if unfinished, else the last pass, else the last. */
export function carrierOf(attempts: readonly Course[], grades: GradeTable): Course | undefined {
  const last = attempts.at(-1);
  if (last?.status !== "completed") return last;
  return attempts.filter((attempt) => isPass(attempt, grades)).at(-1) ?? last;
}

export const unmarked = (attempts: readonly Course[]) => attempts.filter((one) => !one.isReplaced);

/** The marked attempts that no counting one follows. */
const unfollowed = (attempts: readonly Course[]) =>
  attempts.slice(attempts.map((one) => one.isReplaced).lastIndexOf(false) + 1);

/** The attempts that are marked where the course is counted once. */
function superseded(attempts: readonly Course[], grades: GradeTable): Course[] {
  const carrier = carrierOf(attempts, grades);
  return attempts.filter((attempt) => {
    if (!carrier || attempt === carrier || attempt.status !== "completed") return false;
    const both = [attempt, carrier];
    if (both.every((one) => one.isTransfer)) return false;
    // A title alone is weak evidence: many a plan has several courses called "Elective".
    return (
      both.every((one) => codeKey(one.code)) ||
      both.some((one) => one.isReplaced || isPoor(one, grades))
    );
  });
}

function isCountedOnce(attempts: readonly Course[], grades: GradeTable): boolean {
  const due = new Set(superseded(attempts, grades));
  return due.size > 0 && attempts.every((attempt) => attempt.isReplaced === due.has(attempt));
}

function countsTwoPasses(attempts: readonly Course[], grades: GradeTable): boolean {
  const passes = unmarked(attempts).filter((attempt) => isPass(attempt, grades));
  return passes.length > 1 && passes.some((pass) => !pass.isTransfer);
}

/** Keeps the marks of one course's attempts right after an edit. */
export function settleHours(attempts: readonly Course[], settling: Settling): readonly Course[] {
  const { before, earlier, grades, gradesBefore, answer, now } = settling;
  const carrier = carrierOf(attempts, grades);
  if (!carrier || settling.isMarkedByHand) return attempts;

  const due = new Set(superseded(attempts, grades));
  const doubled = unmarked([...due]);
  const countedOnce = attempts.map((one) => revise(one, { isReplaced: due.has(one) }, now));
  const counting = (chosen?: Course) =>
    attempts.map((one) => (one === chosen ? revise(one, { isReplaced: false }, now) : one));
  const agreesToOnce = () => answer({ kind: "countOnce", attempts, affected: doubled });

  const isNewlyDoubled =
    doubled.length > unmarked(superseded(before, gradesBefore)).length ||
    (doubled.length > 0 && unmarked(attempts).some((attempt) => !earlier(attempt)));
  if (isNewlyDoubled && !carrier.isReplaced) {
    return !countsTwoPasses(before, gradesBefore) && agreesToOnce() ? countedOnce : attempts;
  }

  if (isCountedOnce(before, gradesBefore)) {
    const movesBetweenPasses =
      isPass(carrier, grades) && doubled.some((one) => isPass(one, grades));
    return !movesBetweenPasses || agreesToOnce() ? countedOnce : counting(carrier);
  }

  // A mark falls with its reason: the retake has gone, or a course that wasn't owed is now a pass.
  const wereUnfollowed = new Set(unfollowed(before));
  const stranded = unfollowed(attempts).filter((attempt) => {
    const was = earlier(attempt);
    return (
      !was || !wereUnfollowed.has(was) || (isPass(attempt, grades) && !isPass(was, gradesBefore))
    );
  });
  return counting(carrierOf(stranded, grades));
}
