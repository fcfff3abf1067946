import { newStamp, revise, withSaved, type EditContext } from "../edits/edit";
import { nextSortIndex } from "../edits/placement";
import { byCalendar, byPlace } from "../order";
import type { Group, Plan, Semester, SemesterDraft } from "../records";
import { codeKey, titleKey } from "../retakes/attempts";
import { groupSections } from "../sections";
import { findSemester, semesterIdentity, semesterSortKey } from "../semesters";
import type { ListedGroup } from "./reading/listedCourses";
import type { Arrival } from "./rows";

/** Gives out the places after the last of `records`. */
export function placesAfter(records: readonly { sortIndex: number }[]) {
  let next = nextSortIndex(records);
  return () => Math.min(next++, Number.MAX_SAFE_INTEGER);
}

/** Of two groups with one name, the first is meant. */
const groupsByName = ({ groups }: Plan) =>
  new Map([...groups].reverse().map((group) => [titleKey(group.name), group]));

interface Listed {
  groups: readonly ListedGroup[];
  courses: readonly Arrival[];
}

/** Finds a listed group under the student's own name for it: it has the same hours, and most of its courses. */
function renamedGroupFinder(plan: Plan, listed: Listed) {
  const names = new Set(listed.groups.map(({ name }) => titleKey(name)));
  const unnamed = new Map<Group, Set<string>>();
  for (const { owner, courses } of groupSections(plan)) {
    if (!owner?.requiredHours || names.has(titleKey(owner.name))) continue;
    unnamed.set(owner, new Set(courses.map(({ code }) => codeKey(code))));
  }
  return ({ name, requiredHours }: ListedGroup) => {
    for (const [group, held] of unnamed) {
      if (group.requiredHours !== requiredHours) continue;
      const rows = listed.courses.filter(({ groups, code }) => code && groups.includes(name));
      if (2 * rows.filter(({ code }) => held.has(codeKey(code))).length <= rows.length) continue;
      unnamed.delete(group);
      return group;
    }
    return undefined;
  };
}

/** Adds the groups that the plan lacks. One that it has keeps the hours that the student gave it. */
export function withGroups(plan: Plan, listed: Listed, context: EditContext) {
  const byName = groupsByName(plan);
  const findRenamed = renamedGroupFinder(plan, listed);
  const nextPlace = placesAfter(plan.groups);
  const idOf = new Map<string, string>();
  for (const { name, requiredHours } of listed.groups) {
    const stored = byName.get(titleKey(name)) ?? findRenamed({ name, requiredHours });
    const group: Group = stored
      ? revise(stored, { requiredHours: stored.requiredHours ?? requiredHours }, context.now)
      : { name, requiredHours, isMenu: false, sortIndex: nextPlace(), ...newStamp(context) };
    byName.set(titleKey(name), group);
    idOf.set(name, group.id);
  }
  return {
    groups: withSaved(plan.groups, [...byName.values()], byPlace),
    groupId: (name: string) => idOf.get(name) ?? null,
  };
}

/** Adds the semesters that the plan lacks. Its only semester of a term is meant, whatever its label. */
export function withSemesters(
  plan: Plan,
  named: readonly (SemesterDraft | null)[],
  context: EditContext,
) {
  const byIdentity = new Map(plan.semesters.map((one) => [semesterIdentity(one), one]));
  const added: Semester[] = [];

  function find(draft: SemesterDraft): Semester {
    const sortKey = semesterSortKey(draft);
    const sessions = plan.semesters.filter((semester) => semester.sortKey === sortKey);
    const stored =
      sessions.length === 1 && draft.label === null ? sessions[0] : findSemester(sessions, draft);
    if (stored) return stored;
    const made = { ...draft, sortKey, ...newStamp(context) };
    added.push(made);
    return made;
  }

  const semesterIds = named.map((draft) => {
    if (!draft) return null;
    const identity = semesterIdentity(draft);
    const semester = byIdentity.get(identity) ?? find(draft);
    byIdentity.set(identity, semester);
    return semester.id;
  });
  return { semesters: withSaved(plan.semesters, added, byCalendar), semesterIds };
}
