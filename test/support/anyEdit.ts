import * as fc from "fast-check";
import { deleteCourse, saveCourse, setResult } from "../../src/domain/edits/courses";
import { moveCourse } from "../../src/domain/edits/moves";
import type { Edit } from "../../src/domain/edits/edit";
import { deleteGroup, moveGroup, saveGroup } from "../../src/domain/edits/groups";
import { setHideTaken } from "../../src/domain/edits/preferences";
import { deleteLetter, matchSchool, resetScale, saveLetter } from "../../src/domain/edits/scale";
import { deleteSemester, saveSemester, usingSemester } from "../../src/domain/edits/semesters";
import { addToGroup, addToSemester, takeOutOfGroup } from "../../src/domain/picking";
import { SCHOOL_CHOICES } from "../../src/domain/presets";
import type { TableName } from "../../src/domain/records";
import { planRetake } from "../../src/domain/retakes/planRetake";
import { settled } from "../../src/domain/retakes/settled";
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
          saveCourse(courseFor(plan)),
          saveCourse(courseFor(plan), oneOf("courses")),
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
          resetScale(),
          setHideTaken(flag),
          addToGroup(oneOrNone("groups") ?? "missing", new Set([oneOf("courses")])),
          takeOutOfGroup(oneOf("courses"), oneOrNone("groups") ?? "missing"),
          usingSemester(semester, (id) => addToSemester(id, new Set([oneOf("courses")]))),
          planRetake(oneOf("courses"), courseFor(plan)),
          matchSchool(
            nth(SCHOOL_CHOICES, which),
            new Map(plan.scale.map((one) => [one.letter, "B"])),
          ),
        ];
        return settled(nth(edits, kind), () => flag)(plan, context);
      },
  );
