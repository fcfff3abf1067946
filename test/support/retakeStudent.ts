import type { Edit } from "../../src/domain/edits/edit";
import type { Plan } from "../../src/domain/records";
import type { RetakeQuestion } from "../../src/domain/retakes/questions";
import { settled } from "../../src/domain/retakes/settled";
import { exactFigures } from "./exactFigures";
import { edited } from "./plans";

export type Answers = Record<RetakeQuestion["kind"], boolean>;

/** A student who edits a plan, and always gives each question about retakes the same answer. */
export function retakeStudent(start: Plan, given: Partial<Answers> = {}) {
  const answers = { countOnce: true, replaceGrade: false, restoreGrade: true, ...given };
  const student = {
    plan: start,
    figures: () => exactFigures(student.plan),
    marked: () => student.plan.courses.filter((one) => one.isReplaced).map((one) => one.grade),
    excluded: () =>
      student.plan.courses.filter((one) => one.excludeFromGpa).map((one) => one.grade),
    newest: () => student.plan.courses.at(-1)!,

    /** Gives the questions that were asked. */
    does(...edits: Edit[]) {
      const asked: string[] = [];
      const answer = ({ kind }: RetakeQuestion) => (asked.push(kind), answers[kind]);
      student.plan = edited(student.plan, ...edits.map((edit) => settled(edit, answer)));
      return asked;
    },
  };
  return student;
}
