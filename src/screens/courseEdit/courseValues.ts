import type { UseFormReturn } from "react-hook-form";
import type { input } from "zod/mini";
import type { CourseDraft } from "../../domain/records";
import type { courseForm } from "../../domain/validation/forms";

type CourseValues = input<typeof courseForm>;
export type CourseForm = Omit<UseFormReturn<CourseValues, unknown, CourseDraft>, "formState">;

/** No id is empty or holds a NUL, so neither can be mistaken for one. */
export const [NEW_SEMESTER, PROPOSED_SEMESTER] = ["", "\0"];

export const toValues = (course: CourseDraft): CourseValues => ({
  ...course,
  code: course.code ?? "",
  notes: course.notes ?? "",
  creditHours: String(course.creditHours),
});
