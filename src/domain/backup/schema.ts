import { parseISO } from "date-fns/parseISO";
import * as z from "zod/mini";
import {
  courseFields,
  groupFields,
  id,
  menuHasHours,
  orNull,
  preferenceFields,
  scaleEntryFields,
  semesterFields,
} from "../validation/fields";

const LAST_DATE = 8.64e15;
const time = z.int().check(z.gte(0), z.lte(LAST_DATE));

const isoTime = z.pipe(
  z.pipe(
    z.string().check(z.trim(), z.regex(/^\d{4}-\d\d-\d\d/)),
    z.transform((text) => parseISO(text).getTime()),
  ),
  time,
);

const stamp = { id, createdAt: time, updatedAt: time };
const sortIndex = z.int();

export const exportTime = z.union([time, isoTime]);

/** Each record on its own. Unknown keys are left behind. */
export const SCHEMAS = {
  groups: z.object({ ...groupFields, ...stamp, sortIndex }).check(menuHasHours),
  semesters: z.object({ ...semesterFields, ...stamp }),
  courses: z.object({ ...courseFields, ...stamp, sortIndex }),
  scale: z.object({ ...scaleEntryFields, id, sortIndex }),
  preferences: z.object({
    hideTaken: z.boolean(),
    scaleVersion: z.int().check(z.gte(1)),
    lastBackupAt: orNull(time),
    ...preferenceFields,
  }),
};
