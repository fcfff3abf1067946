import { useState } from "react";
import { usingSemester } from "../../domain/edits/semesters";
import { newAttemptAt } from "../../domain/newCourse";
import { findById, type CourseDraft } from "../../domain/records";
import { planRetake } from "../../domain/retakes/planRetake";
import { findSemester, nextSemester } from "../../domain/semesters";
import type { PlanStore } from "../../provider/planStore";
import { usePlanStore } from "../../provider/usePlan";
import { PROPOSED_SEMESTER } from "./courseValues";

function retakeOf(store: PlanStore, id: string | undefined) {
  const { plan } = store.getState();
  const original = findById(plan.courses, id);
  if (!original) return undefined;
  const semester = nextSemester(plan, new Date(store.services.now()));
  const stored = findSemester(plan.semesters, semester);
  return {
    draft: { ...newAttemptAt(original), semesterId: stored?.id ?? PROPOSED_SEMESTER },
    proposedSemester: stored ? undefined : semester,
    editFor: (draft: CourseDraft) =>
      draft.semesterId === PROPOSED_SEMESTER
        ? usingSemester(semester, (semesterId) => planRetake(original.id, { ...draft, semesterId }))
        : planRetake(original.id, draft),
  };
}

/** A new attempt at a course, in the next semester. Where the plan lacks that, saving adds it. */
export function usePlannedRetake(id: string | undefined) {
  const store = usePlanStore();
  return useState(() => retakeOf(store, id))[0];
}
