import type { ZodMiniType } from "zod/mini";
import { gradeSpeller, letterKey } from "../grades";
import { groupsOf, inGroups } from "../membership";
import { inOrder } from "../order";
import type { Plan, TableName } from "../records";
import { semesterIdentity, semesterSortKey } from "../semesters";
import { refuse, type FieldFlaw, type RecordPlace } from "./format";
import { isObject, placeOf } from "./places";
import { SCHEMAS } from "./schema";

/** A plan's outline, from a file or the database, with anything at all in its records. */
export type UncheckedPlan = Record<TableName, readonly unknown[]> & { preferences: object };

export type Fields = Record<string, unknown>;

/** Gives fields to put in a flawed record, which is then checked again. Or it throws. */
type Mend = (flaw: FieldFlaw, record: Fields) => Fields;

type Breach = Pick<FieldFlaw, "cause" | "field" | "rule">;
type Rule<T> = (record: T) => Breach | false;

function checkRecord<T>(
  schema: ZodMiniType<T>,
  found: object,
  mend: Mend,
  rule?: Rule<T>,
  place?: () => RecordPlace,
): T {
  for (let record = found as Fields; ;) {
    const parsed = schema.safeParse(record);
    const issue = parsed.error?.issues[0];
    const breach = parsed.success
      ? rule?.(parsed.data)
      : ({
          cause: issue?.message === "menuHours" ? "menuHours" : "badValue",
          field: issue?.path[0],
          rule: issue?.message,
        } as Breach);
    if (!breach) return parsed.data as T;
    const flaw = { ...breach, found: record[breach.field], record: place?.() };
    record = { ...record, ...mend(flaw, record) };
  }
}

/** Holds every record to the rules. What courses refer to is left for `linkPlan`. */
export function checkPlan(plan: UncheckedPlan, mend: Mend): Plan {
  function checkList<T extends { id: string }>(
    table: TableName,
    schema: ZodMiniType<T>,
    { rule, unique }: { rule?: Rule<T>; unique?: Breach & { keyOf: (record: T) => string } } = {},
  ): T[] {
    const [ids, keys] = [new Set<string>(), new Set<string>()];
    function rules(record: T): Breach | false {
      if (ids.has(record.id)) return { cause: "repeatedId", field: "id" };
      if (unique && keys.has(unique.keyOf(record))) {
        return { cause: unique.cause, field: unique.field };
      }
      return !!rule && rule(record);
    }
    return plan[table].map((found, index) => {
      const place = () => placeOf(table, index, found);
      if (!isObject(found)) refuse({ cause: "notARecord", record: place() });
      const record = checkRecord(schema, found, mend, rules, place);
      ids.add(record.id);
      if (unique) keys.add(unique.keyOf(record));
      return record;
    });
  }

  const scale = checkList("scale", SCHEMAS.scale, {
    unique: { cause: "repeatedLetter", field: "letter", keyOf: ({ letter }) => letterKey(letter) },
  });
  const spell = gradeSpeller(scale);

  return {
    scale,
    groups: checkList("groups", SCHEMAS.groups),
    semesters: checkList("semesters", SCHEMAS.semesters, {
      unique: { cause: "repeatedSemester", field: "label", keyOf: semesterIdentity },
    }).map((semester) => ({ ...semester, sortKey: semesterSortKey(semester) })),
    courses: checkList("courses", SCHEMAS.courses, {
      rule({ status, grade, isReplaced }) {
        if (status === "completed") {
          return grade !== null && !spell(grade) && { cause: "unknownGrade", field: "grade" };
        }
        if (grade !== null) return { cause: "gradeTooEarly", field: "status" };
        return isReplaced && { cause: "replacedTooEarly", field: "isReplaced" };
      },
    }),
    preferences: checkRecord(SCHEMAS.preferences, plan.preferences, mend),
  };
}

export const idsOf = (records: readonly { id: string }[]) =>
  new Set<string | null>(records.map((record) => record.id));

/** Ties each course of a checked plan to the plan's own groups, semesters and letters. */
export function linkPlan(plan: Plan): Plan {
  const [groupIds, semesterIds] = [idsOf(plan.groups), idsOf(plan.semesters)];
  const spell = gradeSpeller(plan.scale);
  const courses = plan.courses.map((course) => ({
    ...course,
    grade: course.grade && (spell(course.grade) ?? null),
    ...inGroups(groupsOf(course).filter((id) => groupIds.has(id))),
    semesterId: semesterIds.has(course.semesterId) ? course.semesterId : null,
  }));
  return inOrder({ ...plan, courses });
}
