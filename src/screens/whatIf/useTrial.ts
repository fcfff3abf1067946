import { useMemo, useState } from "react";
import type { GradeTable } from "../../domain/grades";
import type { Course } from "../../domain/records";
import { askForTriedGrade } from "./askForTriedGrade";

/** What the student is trying. It lives and dies with the screen. */
export function useTrial(grades: GradeTable) {
  const [letters, setLetters] = useState<ReadonlyMap<string, string>>(new Map());
  const [replacing, setReplacing] = useState<ReadonlySet<string>>(new Set());

  const actions = useMemo(() => {
    const setLetter = (courses: readonly Course[], letter: string | null) =>
      setLetters((before) => {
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
