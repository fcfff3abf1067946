import { revise } from "../edits/edit";
import { gradeOf, type GradeTable } from "../grades";
import type { Course } from "../records";
import { carrierOf } from "./hours";
import type { Settling } from "./questions";

const idsOf = (attempts: readonly Course[]) => new Set(attempts.map((attempt) => attempt.id));

/** Transfer credit is excluded for a reason of its own. */
const isForgiven = (attempt: Course) => attempt.excludeFromGpa && !attempt.isTransfer;

/** The letters of the attempts that are counted once, the earliest first. */
function lettersOf(attempts: readonly Course[], grades: GradeTable) {
  const carrier = carrierOf(attempts, grades);
  const all = attempts.filter(
    (one) => (one.isReplaced || one === carrier) && gradeOf(one, grades)?.thousandths != null,
  );
  const newestInGpa = all.map((one) => one.excludeFromGpa).lastIndexOf(false);
  return {
    /** Those that another letter follows. */
    retaken: all.slice(0, -1),
    /** Those before, and those after, the newest letter in the GPA. */
    old: all.slice(0, Math.max(newestInGpa, 0)),
    newer: newestInGpa < 0 ? [] : all.slice(newestInGpa + 1),
  };
}

function excluding(
  attempts: readonly Course[],
  chosen: readonly Course[],
  excludeFromGpa: boolean,
  now: number,
) {
  const ids = idsOf(chosen);
  return attempts.map((one) => (ids.has(one.id) ? revise(one, { excludeFromGpa }, now) : one));
}

/** Asks whether a new letter replaces the old ones, when they first stand in the GPA together. */
export function replaceOldGrades(given: readonly Course[], settling: Settling): readonly Course[] {
  const { before, grades, gradesBefore, answer, now } = settling;
  const wereOld = lettersOf(before, gradesBefore).old;

  // A replaced grade that turns out to be the newer one opens the question again.
  const wereReplaced = idsOf(wereOld.filter(isForgiven));
  const overtaking = lettersOf(given, grades).newer.filter(({ id }) => wereReplaced.has(id));
  const attempts = excluding(given, overtaking, false, now);

  const wereKept = idsOf(wereOld.filter((one) => !one.excludeFromGpa));
  const affected = lettersOf(attempts, grades).old.filter((one) => !one.excludeFromGpa);
  // Letting a later failure go puts no question over an earlier pass.
  const isOpen = affected.some(
    (one) => !wereKept.has(one.id) && (one.isReplaced || !settling.isMarkedByHand),
  );
  return isOpen && answer({ kind: "replaceGrade", attempts, affected })
    ? excluding(attempts, affected, true, now)
    : attempts;
}

/** Asks whether a replaced grade counts again, when the retake or its letter has gone. */
export function restoreOldGrades(
  attempts: readonly Course[],
  settling: Settling,
): readonly Course[] {
  const { before, grades, gradesBefore, answer, now } = settling;
  const wereReplaced = idsOf(lettersOf(before, gradesBefore).retaken.filter(isForgiven));
  const stillRetaken = idsOf(lettersOf(attempts, grades).retaken);
  const affected = attempts.filter(
    (one) =>
      wereReplaced.has(one.id) &&
      !stillRetaken.has(one.id) &&
      isForgiven(one) &&
      gradeOf(one, grades)?.thousandths != null,
  );
  return affected.length > 0 && answer({ kind: "restoreGrade", attempts, affected })
    ? excluding(attempts, affected, false, now)
    : attempts;
}
