import { useState } from "react";
import { usingSemester } from "../../domain/edits/semesters";
import { newAttemptAt } from "../../domain/newCourse";
import { findById, type CourseDraft } from "../../domain/records";
import { planRetake, retakeUnderway } from "../../domain/retakes/planRetake";
import { findSemester, nextSemester } from "../../domain/semesters";
import type { PlanStore } from "../../provider/planStore";
import { usePlanStore } from "../../provider/usePlan";
import { PROPOSED_SEMESTER } from "./courseValues";

function retakeOf(store: PlanStore, id: string | undefined) {
  const { plan } = store.getState();
  const original = findById(plan.courses, id);
  if (!original) return undefined;
  const underway = retakeUnderway(plan, original);
  const save = (draft: CourseDraft) => planRetake(original.id, draft, underway?.id);
  const semester = nextSemester(plan, new Date(store.services.now()));
  const stored = findSemester(plan.semesters, semester);
  return {
    draft: underway ?? { ...newAttemptAt(original), semesterId: stored?.id ?? PROPOSED_SEMESTER },
    proposedSemester: stored ? undefined : semester,
    editFor: (draft: CourseDraft) =>
      draft.semesterId === PROPOSED_SEMESTER
        ? usingSemester(semester, (semesterId) => save({ ...draft, semesterId }))
        : save(draft),
  };
}

/** The retake already planned, or a new one in the next semester, which saving adds if need be. */
export function usePlannedRetake(id: string | undefined) {
  const store = usePlanStore();
  return useState(() => retakeOf(store, id))[0];
}
