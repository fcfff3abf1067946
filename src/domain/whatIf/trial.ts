import { setResults, type Result } from "../edits/courses";
import { inTurn } from "../edits/edit";
import { planAfter } from "../forecast";
import { gradeTable } from "../grades";
import type { Plan } from "../records";
import { settled } from "../retakes/settled";
import { excludeOldGrades } from "./replacing";

/** The tried letters that still apply. An Undo can complete or remove a course, or change the scale. */
export function stillTried(plan: Plan, letters: ReadonlyMap<string, string>) {
  const grades = gradeTable(plan.scale);
  const unfinished = plan.courses.filter(({ status }) => status !== "completed");
  const ids = new Set(unfinished.map(({ id }) => id));
  return new Map([...letters].filter(([id, letter]) => ids.has(id) && grades.has(letter)));
}

/**
 * A copy of the plan with `letters` entered, by course id. Each retake in `replacing` replaces its
 * old grade, once it has a letter of the scale.
 */
export function withTriedGrades(
  plan: Plan,
  letters: ReadonlyMap<string, string>,
  replacing: ReadonlySet<string>,
): Plan {
  const grades = gradeTable(plan.scale);
  const results = new Map<string, Result>();
  const retakes: string[] = [];
  for (const [id, grade] of letters) {
    results.set(id, { status: "completed", grade });
    if (replacing.has(id) && grades.get(grade)?.thousandths != null) retakes.push(id);
  }
  // The switches have said what is replaced, so any question that is left gets a no.
  return planAfter(
    plan,
    settled(inTurn(excludeOldGrades(retakes), setResults(results)), () => false),
  );
}
