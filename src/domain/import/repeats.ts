import { withCourses } from "../edits/courses";
import { inTurn, revise, type Edit } from "../edits/edit";
import { gradeOf, gradeTable, type GradeTable } from "../grades";
import type { Course } from "../records";
import { attemptSets, codeKey, isPass, isPoor, titleKey } from "../retakes/attempts";
import type { RetakeQuestion } from "../retakes/questions";
import { settled } from "../retakes/settled";

/**
 * How a repeated course counts. "replace" is once, without the old grades. "mixed" is for three
 * attempts or more: the poor ones are retaken, and the rest count each.
 */
export type Counting = "once" | "replace" | "mixed" | "both";

export interface Repeat {
  /** What the answers know it by. */
  key: string;
  attempts: readonly Course[];
  counting: Counting;
  choices: Counting[];
}

const keyOf = ({ code, title }: Course) => codeKey(code) || titleKey(title);

const isStruckOut = (attempt: Course) => attempt.excludeFromGpa && !attempt.isTransfer;

/** The attempts before the last that still count, and those of them that call for a retake. */
function earlierAttempts(attempts: readonly Course[], grades: GradeTable) {
  const all = attempts.slice(0, -1).filter((one) => one.status === "completed" && !one.isReplaced);
  // A pass in the last attempt's own term is rather its lecture or its lab.
  const isAlongside = (one: Course) =>
    isPass(one, grades) &&
    one.semesterId !== null &&
    one.semesterId === attempts.at(-1)?.semesterId;
  return {
    all,
    retaken: all.filter((one) => (isPoor(one, grades) && !isAlongside(one)) || isStruckOut(one)),
  };
}

function usualCounting({ kind, attempts }: RetakeQuestion, grades: GradeTable): Counting {
  const { all, retaken } = earlierAttempts(attempts, grades);
  const isExtra = attempts.slice(-1).some(isStruckOut);
  if (kind !== "countOnce" || isExtra || retaken.length === all.length) return "once";
  return retaken.length > 0 ? "mixed" : "both";
}

function choicesFor(question: RetakeQuestion, grades: GradeTable): Counting[] {
  const inGpa = question.attempts.filter(
    (one) => !one.excludeFromGpa && gradeOf(one, grades)?.thousandths != null,
  );
  const isOffered: Record<Counting, boolean> = {
    once: true,
    replace: inGpa.length > 1,
    mixed: usualCounting(question, grades) === "mixed",
    both: question.kind === "countOnce",
  };
  return (Object.keys(isOffered) as Counting[]).filter((counting) => isOffered[counting]);
}

const markAll =
  (ids: ReadonlySet<string>): Edit =>
  (plan, { now }) =>
    withCourses(
      plan,
      plan.courses.flatMap((one) =>
        ids.has(one.id) ? revise(one, { isReplaced: true }, now) : [],
      ),
    );

/** `edit` under the rules for retakes, with every question answered. It tells of each repeat. */
export const countingRepeats =
  (edit: Edit, given: ReadonlyMap<string, Counting>, tell: (repeat: Repeat) => void): Edit =>
  (plan, context) => {
    const grades = gradeTable(plan.scale);
    const countings = new Map<string, Counting>();
    const retakenAmongOthers = new Set<string>();

    function decide(key: string, question: RetakeQuestion): Counting {
      const { attempts } = question;
      const choices = choicesFor(question, grades);
      const counting =
        choices.find((one) => one === given.get(key)) ?? usualCounting(question, grades);
      if (counting === "mixed") {
        const retaken = new Set(earlierAttempts(attempts, grades).retaken);
        for (const one of question.affected) if (retaken.has(one)) retakenAmongOthers.add(one.id);
      }
      countings.set(key, counting);
      tell({ key, attempts, counting, choices });
      return counting;
    }

    function answer(question: RetakeQuestion): boolean {
      const [first] = question.attempts;
      if (!first || question.kind === "restoreGrade") return false;
      const key = keyOf(first);
      const counting = countings.get(key) ?? decide(key, question);
      return counting === "replace" || (counting === "once" && question.kind === "countOnce");
    }

    // An exclusion that is printed only once the retake is graded overrules an earlier "both".
    const markRetaken: Edit = (next) => {
      const counted = new Set(
        plan.courses.filter((one) => !one.excludeFromGpa).map(({ id }) => id),
      );
      const newlyStruckOut = attemptSets(next)
        .flatMap((attempts) => earlierAttempts(attempts, grades).all)
        .filter((one) => isStruckOut(one) && counted.has(one.id) && !countings.has(keyOf(one)));
      return markAll(new Set([...retakenAmongOthers, ...newlyStruckOut.map(({ id }) => id)]))(
        next,
        context,
      );
    };

    return inTurn(
      settled(edit, answer),
      settled(markRetaken, () => false),
    )(plan, context);
  };
