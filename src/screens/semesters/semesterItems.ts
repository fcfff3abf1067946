import type { SemesterSummary } from "../../components/rows/SemesterHeading";
import type { Plan } from "../../domain/records";
import { semesterSections } from "../../domain/sections";
import type { Statistics } from "../../domain/statistics/statistics";
import { keyedList } from "../shared/courses/keyedList";
import {
  sectionItems,
  sectionKey,
  type AddItem,
  type CourseItem,
} from "../shared/courses/listRows";
import { semesterSummary } from "../shared/summaries";

interface SemesterItem extends SemesterSummary {
  kind: "semester";
  key: string;
  sectionId: string | null;
}

type SemestersItem = SemesterItem | CourseItem | AddItem;

function semesterItems(plan: Plan, statistics: Statistics): SemestersItem[] {
  const groups = new Map<string | null, string>(plan.groups.map(({ id, name }) => [id, name]));
  return semesterSections(plan).flatMap(({ owner, courses }) => {
    const sectionId = owner?.id ?? null;
    const summary = semesterSummary(owner, statistics.semesters.get(sectionId));
    return [
      { kind: "semester" as const, key: sectionKey("semester", sectionId), sectionId, ...summary },
      ...sectionItems(plan, {
        sectionId,
        name: summary.name,
        shown: courses,
        total: courses.length,
        placeOf: (course) => groups.get(course.groupId),
      }),
    ];
  });
}

export const { useKeys: useSemesterKeys, useItem: useSemesterItem } = keyedList(semesterItems);
