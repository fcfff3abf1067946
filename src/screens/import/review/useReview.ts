import { useCallback, useMemo, useState } from "react";
import { NO_ANSWERS, type Answers } from "../../../domain/import/answers";
import { checkGpa } from "../../../domain/import/gpaCheck";
import type { CourseList } from "../../../domain/import/reading/listedCourses";
import { reviewImport } from "../../../domain/import/review";
import { usePlanStore } from "../../../provider/usePlan";

export function useReview(list: CourseList, corrections = NO_ANSWERS.corrections) {
  // Not live: while the saved review slides away, every row would turn to "In your plan".
  const [{ plan }] = useState(usePlanStore().getState);
  const [given, setGiven] = useState(NO_ANSWERS);
  const answer = useCallback(
    (change: (answers: Answers) => Partial<Answers>) =>
      setGiven((answers) => ({ ...answers, ...change(answers) })),
    [],
  );

  return useMemo(() => {
    const answers = { ...given, corrections };
    const review = reviewImport(plan, list, answers);
    const isAnswered = given !== NO_ANSWERS || corrections !== NO_ANSWERS.corrections;
    const gpaCheck = checkGpa({ plan, list, answers, review });
    return { plan, list, answers, answer, isAnswered, review, gpaCheck };
  }, [plan, list, given, corrections, answer]);
}

/** What each part of the review is given. */
export type Reviewing = ReturnType<typeof useReview>;
