import type { Course, Group, Plan, Semester } from "./records";
import { groupSections, semesterSections, type Section } from "./sections";

// Plan and Semesters are each one flat list: a heading, its courses, then a row to add one.

interface Listed<Owner> {
  key: string;
  /** The group or semester that it is listed under. Null for Ungrouped or Unassigned. */
  owner: Owner | null;
}

export type SectionOwner = Group | Semester;

export interface CourseItem<Owner = SectionOwner> extends Listed<Owner> {
  kind: "course";
  course: Course;
  first: boolean;
  /** It is listed in a group other than its own. */
  shared: boolean;
}

interface AddItem<Owner> extends Listed<Owner> {
  kind: "add";
  first: boolean;
  /** How many courses the section has, where none of them shows. */
  hidden: number;
}

export type ListItem<Owner = SectionOwner> =
  (Listed<Owner> & { kind: "heading" }) | CourseItem<Owner> | AddItem<Owner>;

export const sectionIdOf = (item?: ListItem) => item?.owner?.id ?? null;

/** A course's own row has its id for a key. No id is empty or holds a NUL, so none can clash. */
const keyOf = (...parts: (string | null | undefined)[]) => parts.join("\0");

export const headingKey = (sectionId?: string | null) => keyOf("heading", sectionId);

function flatten<Owner extends SectionOwner>(
  sections: Section<Owner>[],
  isShown: (course: Course) => boolean,
  isShared: (course: Course, owner: Owner) => boolean,
): ListItem<Owner>[] {
  const items: ListItem<Owner>[] = [];
  for (const { owner, courses } of sections) {
    const shown = courses.filter(isShown);
    items.push({ kind: "heading", key: headingKey(owner?.id), owner });
    for (const course of shown) {
      const shared = owner !== null && isShared(course, owner);
      const key = shared ? keyOf("shared", owner.id, course.id) : course.id;
      items.push({ kind: "course", key, owner, course, shared, first: course === shown[0] });
    }
    const first = shown.length === 0;
    const hidden = first ? courses.length : 0;
    items.push({ kind: "add", key: keyOf("add", owner?.id), owner, first, hidden });
  }
  return items;
}

export const groupItems = (plan: Plan) =>
  flatten(
    groupSections(plan),
    (course) => !plan.preferences.hideTaken || course.status !== "completed",
    (course, group) => course.groupId !== group.id,
  );

export const semesterItems = (plan: Plan) =>
  flatten(
    semesterSections(plan),
    () => true,
    () => false,
  );
