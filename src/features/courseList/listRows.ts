import { gradeOf, gradeTable, type Standing } from "../../domain/grades";
import type { Course, Plan } from "../../domain/records";
import type { Section } from "../../domain/sections";

// Plan and Semesters are each one flat list: a heading, its courses, then a row to add one.

interface Listed {
  /** The id of the group or semester that it is listed under. */
  sectionId: string | null;
}

export interface HeadingItem extends Listed {
  kind: "heading";
  name: string;
}

export interface CourseItem extends Listed {
  kind: "course";
  course: Course;
  standing?: Standing;
  place?: string;
  first: boolean;
}

export interface AddItem extends Listed {
  kind: "add";
  name: string;
  first: boolean;
  /** How many courses the section has, where none of them shows. */
  hidden: number;
}

/** An item is made only when it is asked for, since few of a long plan's rows are ever drawn. */
export interface Rows<Heading = unknown> {
  keys: string[];
  itemAt: (index: number) => (HeadingItem & Heading) | CourseItem | AddItem | undefined;
}

/** A course's key is its id. No id is empty or holds a NUL, so no two keys can clash. */
export const sectionKey = (kind: "heading" | "add", id: string | null) => `${kind}\0${id ?? ""}`;

interface Listing<Owner, Heading> {
  sections: Section<Owner>[];
  shows?: (course: Course) => boolean;
  headingOf: (owner: Owner | null) => Heading;
  placeOf: (course: Course) => string | undefined;
}

export function listRows<Owner extends { id: string }, Heading extends { name: string }>(
  plan: Plan,
  { sections, shows, headingOf, placeOf }: Listing<Owner, Heading>,
): Rows<Heading> {
  const keys: string[] = [];
  const spans = sections.map(({ owner, courses }) => {
    const sectionId = owner?.id ?? null;
    const shown = shows ? courses.filter(shows) : courses;
    const start = keys.push(sectionKey("heading", sectionId));
    for (const course of shown) keys.push(course.id);
    const end = keys.push(sectionKey("add", sectionId));
    return { owner, sectionId, shown, total: courses.length, start, end };
  });

  return {
    keys,
    itemAt(index) {
      const span = spans.find(({ start, end }) => index >= start - 1 && index < end);
      if (!span) return undefined;
      const { owner, sectionId, shown, total, start } = span;
      if (index < start) return { ...headingOf(owner), kind: "heading", sectionId };

      const [course, first] = [shown[index - start], index === start];
      if (!course) {
        const { name } = headingOf(owner);
        return { kind: "add", sectionId, name, first, hidden: first ? total : 0 };
      }
      const standing = gradeOf(course, gradeTable(plan.scale))?.standing;
      return { kind: "course", sectionId, course, standing, place: placeOf(course), first };
    },
  };
}
