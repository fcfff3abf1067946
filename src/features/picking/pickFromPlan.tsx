import { present } from "../../components/sheets/present";
import type { Edit } from "../../domain/edits/edit";
import { planAfter } from "../../domain/forecast";
import {
  addToGroup,
  addToSemester,
  pickableForGroup,
  pickableForSemester,
  takeOutOfGroup,
} from "../../domain/picking";
import { findById, type Course } from "../../domain/records";
import { groupSections } from "../../domain/sections";
import { computeStatistics, type Statistics } from "../../domain/statistics/statistics";
import type { PlanStore } from "../../provider/planStore";
import { t } from "../../translations";
import { runEdit } from "../editing/runEdit";
import { courseDetails, groupName, semesterName } from "../wording/wording";
import { Checklist } from "./Checklist";

interface Destination {
  name: string;
  candidates: readonly Course[];
  add: (ids: ReadonlySet<string>) => Edit;
  halfHoursIn: (statistics: Statistics) => number | undefined;
}

async function pickFromPlan(store: PlanStore, { name, candidates, add, halfHoursIn }: Destination) {
  const { plan } = store.getState();
  const detailOf = courseDetails(plan);
  // Each course once, under its own group. Ungrouped comes first, as the likeliest to be wanted.
  const sections = groupSections({ ...plan, courses: candidates })
    .map(({ owner, courses }) => ({
      owner,
      courses: courses.filter(({ groupId }) => groupId === (owner?.id ?? null)),
    }))
    .sort((a, b) => Number(!!a.owner) - Number(!!b.owner));

  const ids = await present<ReadonlySet<string>>((close) => (
    <Checklist
      title={t("picking.title", { name })}
      sections={sections}
      detailOf={(course) => detailOf(course, course)}
      halfHoursWith={(checked) =>
        halfHoursIn(computeStatistics(planAfter(plan, add(checked)))) ?? 0
      }
      close={close}
    />
  ));
  if (ids) await runEdit(store, add(ids), t("picking.added", { count: ids.size, name }));
}

export function pickForGroup(store: PlanStore, id: string) {
  const { plan } = store.getState();
  return pickFromPlan(store, {
    name: groupName(findById(plan.groups, id)),
    candidates: pickableForGroup(plan, id),
    add: (ids) => addToGroup(id, ids),
    halfHoursIn: ({ groups }) => groups.get(id)?.listedHalfHours,
  });
}

export function pickForSemester(store: PlanStore, id: string) {
  const { plan } = store.getState();
  return pickFromPlan(store, {
    name: semesterName(findById(plan.semesters, id)),
    candidates: pickableForSemester(plan),
    add: (ids) => addToSemester(id, ids),
    halfHoursIn: ({ semesters }) => semesters.get(id)?.halfHours,
  });
}

/** For a shared course, which stays in its other groups. */
export function removeFromGroup(store: PlanStore, { id, title }: Course, groupId: string) {
  const name = groupName(findById(store.getState().plan.groups, groupId));
  return runEdit(store, takeOutOfGroup(id, groupId), t("picking.removed", { title, name }));
}
