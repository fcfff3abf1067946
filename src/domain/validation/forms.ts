import * as z from "zod/mini";
import {
  courseFields,
  groupFields,
  menuHasHours,
  scaleEntryFields,
  semesterFields,
} from "./fields";
import { readTypedNumber } from "./typedNumber";
import { visiblePart } from "./visibleText";

const fromText =
  (read: (text: string) => unknown) =>
  <T>(field: z.ZodMiniType<T>) =>
    z.pipe(z.pipe(z.string(), z.transform(read)), field);

/** A number field as a form holds it: as text. */
export const typed = fromText(readTypedNumber);

/** A text field that counts as empty while nothing in it can be seen. */
const visible = fromText((text) => visiblePart(text) && text);

export const groupForm = z
  .object({
    ...groupFields,
    name: visible(groupFields.name),
    requiredHours: typed(groupFields.requiredHours),
  })
  .check(menuHasHours);

export const semesterForm = z.object({
  ...semesterFields,
  year: typed(semesterFields.year),
  label: visible(semesterFields.label),
});

export const courseForm = z.object({
  ...courseFields,
  title: visible(courseFields.title),
  code: visible(courseFields.code),
  notes: visible(courseFields.notes),
  creditHours: typed(courseFields.creditHours),
});

export const letterForm = z.object({
  ...scaleEntryFields,
  letter: visible(scaleEntryFields.letter),
  points: typed(scaleEntryFields.points),
});
