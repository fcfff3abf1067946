import { withCourses } from "../edits/courses";
import { inTurn, newStamp, revise, type Edit } from "../edits/edit";
import { setPreferences } from "../edits/preferences";
import { matchSchool, saveLetter } from "../edits/scale";
import { LIMITS } from "../limits";
import { inGroups } from "../membership";
import type { SchoolChoice } from "../presets";
import { TABLE_NAMES, type Course, type CourseDraft, type ScaleEntryDraft } from "../records";
import { matchRows } from "./matching";
import { mergedFields } from "./merging";
import { semestersById } from "./passes";
import { placesAfter, withGroups, withSemesters } from "./places";
import type { ListedGroup } from "./reading/listedCourses";
import { countingRepeats, type Counting, type Repeat } from "./repeats";
import type { Arrival } from "./rows";

/** All that an import brings. Nothing else of the text reaches the plan. */
export interface Incoming {
  courses: readonly Arrival[];
  groups: readonly ListedGroup[];
  letters: readonly ScaleEntryDraft[];
  school: SchoolChoice | null;
  degreeHours: number | null;
  repeats: ReadonlyMap<string, Counting>;
}

/** What the edit found on its way, for the review to show. */
export interface Findings {
  /** The course that each arrival became or updated. */
  courseIds: string[];
  repeats: Repeat[];
}

export const noFindings = (): Findings => ({ courseIds: [], repeats: [] });

const takeCourses =
  (incoming: Incoming, findings: Findings): Edit =>
  (plan, context) => {
    const { groups, groupId } = withGroups(plan, incoming, context);
    const named = incoming.courses.map((course) => course.semester);
    const { semesters, semesterIds } = withSemesters(plan, named, context);
    const drafts = incoming.courses.map(
      ({ semester: _, groups: names, ...fields }, at): CourseDraft => ({
        ...fields,
        ...inGroups(names.map(groupId)),
        semesterId: semesterIds[at] ?? null,
      }),
    );

    const matches = matchRows({ ...plan, semesters }, drafts);
    const semesterById = semestersById({ semesters });
    const nextPlace = placesAfter(plan.courses);
    const saved = drafts.map((draft): Course => {
      const stored = matches.get(draft);
      if (!stored) return { ...draft, sortIndex: nextPlace(), ...newStamp(context) };
      const fields = mergedFields(stored, draft, semesterById);
      const sortIndex = fields.groupId === stored.groupId ? stored.sortIndex : nextPlace();
      return revise(stored, { ...fields, sortIndex }, context.now);
    });
    findings.courseIds = saved.map((course) => course.id);

    // A term whose courses were all taken at other times is no semester of this student's.
    const wanted = new Set([
      ...plan.semesters.map((semester) => semester.id),
      ...saved.map((course) => course.semesterId),
    ]);
    return withCourses(
      { ...plan, groups, semesters: semesters.filter(({ id }) => wanted.has(id)) },
      saved,
    );
  };

const checkLimits: Edit = (plan) => {
  const table = TABLE_NAMES.find((name) => plan[name].length > LIMITS[name]);
  return table ? { refused: "full", table } : plan;
};

/** The whole import, as one edit. */
export function importCourses(incoming: Incoming, findings = noFindings()): Edit {
  const { school, letters, degreeHours, repeats } = incoming;
  return inTurn(
    ...(school ? [matchSchool(school)] : []),
    ...letters.map((letter) => saveLetter(letter)),
    ...(degreeHours ? [setPreferences({ degreeHours })] : []),
    countingRepeats(takeCourses(incoming, findings), repeats, (one) => findings.repeats.push(one)),
    checkLimits,
  );
}
