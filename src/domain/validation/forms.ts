import * as z from "zod/mini";
import {
  courseFields,
  groupFields,
  menuHasHours,
  scaleEntryFields,
  semesterFields,
} from "./fields";
import { readTypedNumber } from "./typedNumber";

/** A number field as a form holds it: as text. */
export const typed = <T>(field: z.ZodMiniType<T>) =>
  z.pipe(
    z.pipe(
      z.string(),
      z.transform((text): unknown => readTypedNumber(text)),
    ),
    field,
  );

export const groupForm = z
  .object({
    ...groupFields,
    requiredHours: typed(groupFields.requiredHours),
  })
  .check(menuHasHours);

export const semesterForm = z.object({ ...semesterFields, year: typed(semesterFields.year) });

export const courseForm = z.object({
  ...courseFields,
  creditHours: typed(courseFields.creditHours),
});

export const letterForm = z.object({ ...scaleEntryFields, points: typed(scaleEntryFields.points) });
