import { newStamp, revise, withSaved, type EditContext } from "../edits/edit";
import { nextSortIndex } from "../edits/placement";
import { byCalendar, byPlace } from "../order";
import type { Group, Plan, Semester, SemesterDraft } from "../records";
import { titleKey } from "../retakes/attempts";
import { findSemester, semesterIdentity, semesterSortKey } from "../semesters";
import type { ListedGroup } from "./reading/listedCourses";

/** Gives out the places after the last of `records`. */
export function placesAfter(records: readonly { sortIndex: number }[]) {
  let next = nextSortIndex(records);
  return () => Math.min(next++, Number.MAX_SAFE_INTEGER);
}

/** Of two groups with one name, the first is meant. */
const groupsByName = ({ groups }: Plan) =>
  new Map([...groups].reverse().map((group) => [titleKey(group.name), group]));

/** Adds the groups that the plan lacks. One that it has keeps the hours that the student gave it. */
export function withGroups(plan: Plan, listed: readonly ListedGroup[], context: EditContext) {
  const byName = groupsByName(plan);
  const nextPlace = placesAfter(plan.groups);
  const idOf = new Map<string, string>();
  for (const { name, requiredHours } of listed) {
    const stored = byName.get(titleKey(name));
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
