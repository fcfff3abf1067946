import { useMemo, useState } from "react";
import { gradeTable } from "../../domain/grades";
import type { Course, Plan } from "../../domain/records";
import { stillTried } from "../../domain/whatIf/trial";
import { askForTriedGrade } from "./askForTriedGrade";

/** What the student is trying. It lives and dies with the screen. */
export function useTrial(plan: Plan) {
  const grades = gradeTable(plan.scale);
  const [chosen, setChosen] = useState<ReadonlyMap<string, string>>(new Map());
  const [replacing, setReplacing] = useState<ReadonlySet<string>>(new Set());
  const letters = useMemo(() => stillTried(plan, chosen), [plan, chosen]);

  const actions = useMemo(() => {
    const setLetter = (courses: readonly Course[], letter: string | null) =>
      setChosen((before) => {
        const next = new Map(before);
        for (const { id } of courses) {
          if (letter === null) next.delete(id);
          else next.set(id, letter);
        }
        return next;
      });

    return {
      async askGrade(courses: readonly Course[], subject: string, tried?: string) {
        const letter = await askForTriedGrade(subject, grades, tried);
        if (letter !== undefined) setLetter(courses, letter);
      },
      clear: (courses: readonly Course[]) => setLetter(courses, null),
      setReplaces: ({ id }: Course, on: boolean) =>
        setReplacing(
          (ids) => new Set(on ? [...ids, id] : [...ids].filter((other) => other !== id)),
        ),
    };
  }, [grades]);

  return { letters, replacing, actions };
}

export type TrialActions = ReturnType<typeof useTrial>["actions"];
