import type { Plan } from "../records";
import { replacedGrade, type Reviewed } from "./review";
import type { Row } from "./rows";

/** Whether anything says how long the degree is. Without that, a transcript alone reads 100%. */
const knowsItsLength = ({ groups, preferences }: Plan) =>
  preferences.degreeHours !== null || groups.some((group) => group.requiredHours);

/** Whether saving now would call the degree done once its current courses are. */
export const wouldLookFinished = ({ answers, review: { after, statistics } }: Reviewed) =>
  answers.degreeHours === undefined && !knowsItsLength(after) && statistics.planned.courses === 0;

/** A row that only waits for a question's answer is left to that question. */
const doubtOf = ({ waitsFor, listed }: Row) =>
  waitsFor === null || waitsFor === "mark" || waitsFor === "firstTerm"
    ? listed.doubts.at(0)
    : waitsFor;

/** What the student is asked to check. A question stays once it is answered, to be changed. */
export function questionsOf({ plan, list, answers, review }: Reviewed) {
  const bringsHours = ![null, plan.preferences.degreeHours].includes(list.degreeHours);
  const lacksHours = !review.refusal && !knowsItsLength(review.after);
  return {
    firstTerm: list.courses.some((course) => course.ordinal !== null),
    marks: review.marks.filter((mark) => mark.isAsked),
    doubtful: review.rows.flatMap((row) => {
      const doubt = row.isChecked && doubtOf(row);
      return doubt ? { at: row.at, title: row.course.title, doubt } : [];
    }),
    unread: list.unread
      .map((text, place) => ({ at: list.courses.length + place, text }))
      .filter(({ at }) => !answers.corrections[at]),
    regraded: [...review.outcomes].flatMap(([{ at, course }, outcome]) => {
      const before = replacedGrade(outcome);
      return before ? { at, title: course.title, before, after: outcome.after.grade ?? "" } : [];
    }),
    repeats: review.repeats,
    degreeHours: bringsHours || answers.degreeHours !== undefined || lacksHours,
  };
}
