import type { UseFormReturn } from "react-hook-form";
import type { input } from "zod/mini";
import type { CourseDraft } from "../../domain/records";
import type { courseForm } from "../../domain/validation/forms";

type CourseValues = input<typeof courseForm>;
export type CourseForm = Omit<UseFormReturn<CourseValues, unknown, CourseDraft>, "formState">;

/** What "Save and add another" clears. It keeps the rest. */
export const CLEARED = {
  title: "",
  code: null,
  alsoGroupIds: [],
  grade: null,
  isReplaced: false,
  notes: null,
};

export const NEW_COURSE: CourseDraft = {
  ...CLEARED,
  groupId: null,
  semesterId: null,
  status: "planned",
  creditHours: 3,
  isTransfer: false,
  excludeFromGpa: false,
};

export const toValues = (course: CourseDraft): CourseValues => ({
  ...course,
  code: course.code ?? "",
  notes: course.notes ?? "",
  creditHours: String(course.creditHours),
});
