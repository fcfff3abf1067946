import { gradeOf, gradeTable, type Standing } from "../../../domain/grades";
import type { Course, Plan } from "../../../domain/records";

// Plan and Semesters are each one flat list: a heading, its courses, then a row to add one.

export interface CourseItem {
  kind: "course";
  key: string;
  /** The id of the group or semester that it is listed under. */
  sectionId: string | null;
  course: Course;
  standing?: Standing;
  place?: string;
  first: boolean;
}

export interface AddItem {
  kind: "add";
  key: string;
  sectionId: string | null;
  name: string;
  first: boolean;
  /** How many courses the section has, where none of them shows. */
  hidden: number;
}

/** No id is empty, so the section of courses without one can't clash with another. */
export const sectionKey = (kind: string, id: string | null) => `${kind}:${id ?? ""}`;

interface Listing {
  sectionId: string | null;
  name: string;
  shown: Course[];
  total: number;
  placeOf: (course: Course) => string | undefined;
}

export function sectionItems(plan: Plan, listing: Listing): (CourseItem | AddItem)[] {
  const { sectionId, name, shown, total, placeOf } = listing;
  const grades = gradeTable(plan.scale);
  const first = shown.length === 0;
  return [
    ...shown.map((course, at) => ({
      kind: "course" as const,
      key: `course:${course.id}`,
      sectionId,
      course,
      standing: gradeOf(course, grades)?.standing,
      place: placeOf(course),
      first: at === 0,
    })),
    {
      kind: "add",
      key: sectionKey("add", sectionId),
      sectionId,
      name,
      first,
      hidden: first ? total : 0,
    },
  ];
}
