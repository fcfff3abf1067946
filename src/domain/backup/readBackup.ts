import { gradeSpeller, letterKey } from "../grades";
import { LIMITS } from "../limits";
import { groupsOf, inGroups } from "../membership";
import { inOrder } from "../order";
import { TABLE_NAMES, type Course, type Plan, type TableName } from "../records";
import { semesterIdentity, semesterSortKey } from "../semesters";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  InvalidBackupError,
  type Backup,
  type Flaw,
} from "./format";
import { parseJson } from "./json";
import { excerpt, flawAt, isObject, placeOf } from "./places";
import { backupSchema } from "./schema";

function refuse(flaw: Flaw): never {
  throw new InvalidBackupError(flaw);
}

/** The checks that need no look at a record, so that a wrong or oversized file fails at once. */
function checkOutline(file: unknown): asserts file is Record<string, unknown> {
  if (!isObject(file) || file.format !== BACKUP_FORMAT) refuse({ cause: "otherFormat" });
  if (typeof file.version === "number" && file.version > BACKUP_VERSION) {
    refuse({ cause: "newerVersion" });
  }
  for (const table of TABLE_NAMES) {
    const list = file[table];
    if (!Array.isArray(list)) refuse({ cause: "missingList", table });
    if (list.length > LIMITS[table]) refuse({ cause: "tooMany", table });
  }
}

function checkUnique<T>(
  table: TableName,
  records: readonly T[],
  keyOf: (record: T) => string,
  cause: "repeatedId" | "repeatedLetter" | "repeatedSemester",
): void {
  const seen = new Set<string>();
  records.forEach((record, index) => {
    const key = keyOf(record);
    if (seen.has(key)) refuse({ cause, record: placeOf(table, index, record) });
    seen.add(key);
  });
}

/** Ties each course to the file's own groups, semesters and letters. */
function linkCourses(plan: Plan): Course[] {
  const idsOf = (records: readonly { id: string }[]) =>
    new Set<string | null>(records.map((record) => record.id));
  const [groupIds, semesterIds] = [idsOf(plan.groups), idsOf(plan.semesters)];
  const spell = gradeSpeller(plan.scale);

  return plan.courses.map((course, index) => {
    const place = () => placeOf("courses", index, course);
    if (course.status !== "completed") {
      if (course.grade !== null) refuse({ cause: "gradeTooEarly", record: place() });
      if (course.isReplaced) refuse({ cause: "replacedTooEarly", record: place() });
    }
    return {
      ...course,
      grade:
        course.grade &&
        (spell(course.grade) ??
          refuse({ cause: "unknownGrade", record: place(), grade: excerpt(course.grade) })),
      ...inGroups(groupsOf(course).filter((id) => groupIds.has(id))),
      semesterId: semesterIds.has(course.semesterId) ? course.semesterId : null,
    };
  });
}

/** Validates all of a backup. Throws InvalidBackupError with the first flaw. */
export function readBackup(text: string): Backup {
  const file = parseJson(text);
  checkOutline(file);
  const parsed = backupSchema.safeParse(file);
  if (!parsed.success) refuse(flawAt(file, parsed.error.issues[0]?.path ?? []));

  const plan: Plan = {
    ...parsed.data,
    semesters: parsed.data.semesters.map((one) => ({ ...one, sortKey: semesterSortKey(one) })),
  };
  for (const table of TABLE_NAMES) {
    checkUnique<{ id: string }>(table, plan[table], (record) => record.id, "repeatedId");
  }
  checkUnique("scale", plan.scale, (entry) => letterKey(entry.letter), "repeatedLetter");
  checkUnique("semesters", plan.semesters, semesterIdentity, "repeatedSemester");

  return {
    exportedAt: parsed.data.exportedAt,
    plan: inOrder({ ...plan, courses: linkCourses(plan) }),
  };
}
