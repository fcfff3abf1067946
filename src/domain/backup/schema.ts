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
import { BACKUP_VERSION } from "./format";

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

/** Each value on its own. Unknown keys are left behind. */
export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: z.union([time, isoTime]),
  groups: z.array(z.object({ ...groupFields, ...stamp, sortIndex }).check(menuHasHours)),
  semesters: z.array(z.object({ ...semesterFields, ...stamp })),
  courses: z.array(z.object({ ...courseFields, ...stamp, sortIndex })),
  scale: z.array(z.object({ ...scaleEntryFields, id, sortIndex })).check(z.minLength(1)),
  preferences: z.object({
    hideTaken: z.boolean(),
    scaleVersion: z.int().check(z.gte(1)),
    lastBackupAt: orNull(time),
    ...preferenceFields,
  }),
});
