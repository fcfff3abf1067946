import * as fc from "fast-check";
import { deleteCourse, saveCourse, setResult } from "../../src/domain/edits/courses";
import { moveCourse } from "../../src/domain/edits/moves";
import type { Edit } from "../../src/domain/edits/edit";
import { deleteGroup, moveGroup, saveGroup } from "../../src/domain/edits/groups";
import { setHideTaken } from "../../src/domain/edits/preferences";
import { deleteLetter, resetScale, saveLetter } from "../../src/domain/edits/scale";
import { deleteSemester, saveSemester } from "../../src/domain/edits/semesters";
import type { TableName } from "../../src/domain/records";
import {
  anyCourseDraft,
  anyGroupDraft,
  anyLetterDraft,
  anySemesterDraft,
  nth,
} from "./arbitraries";

/** Any edit that a screen can make, aimed at whatever the plan holds by then. */
export const anyEdit = fc
  .record({
    kind: fc.noBias(fc.nat()),
    which: fc.nat(),
    where: fc.nat(),
    flag: fc.boolean(),
    courseFor: anyCourseDraft,
    group: anyGroupDraft,
    semester: anySemesterDraft,
    letter: anyLetterDraft,
  })
  .map(
    ({ kind, which, where, flag, courseFor, group, semester, letter }): Edit =>
      (plan, context) => {
        const oneOf = (table: TableName) => nth(plan[table], which)?.id ?? "missing";
        const oneOrNone = (table: TableName) => nth([...plan[table], undefined], where)?.id;
        const { status, grade } = courseFor(plan);
        const edits = [
          saveCourse(courseFor(plan), undefined, flag),
          saveCourse(courseFor(plan), oneOf("courses"), flag),
          setResult(oneOf("courses"), { status, grade }),
          deleteCourse(oneOf("courses")),
          moveCourse(oneOf("courses"), {
            groupId: oneOrNone("groups") ?? null,
            afterId: oneOrNone("courses") ?? null,
          }),
          saveGroup(group, oneOrNone("groups")),
          deleteGroup(oneOf("groups"), flag ? "delete" : "ungroup"),
          moveGroup(oneOf("groups"), where % plan.groups.length),
          saveSemester(semester, oneOrNone("semesters")),
          deleteSemester(oneOf("semesters")),
          saveLetter(letter, oneOrNone("scale")),
          deleteLetter(oneOf("scale")),
          resetScale,
          setHideTaken(flag),
        ];
        return nth(edits, kind)(plan, context);
      },
  );
