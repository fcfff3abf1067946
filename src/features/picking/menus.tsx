import { Card } from "../../components/cards/Card";
import { CardSlice } from "../../components/rows/CardSlice";
import { Row } from "../../components/rows/Row";
import { ask } from "../../components/sheets/ask";
import { confirm } from "../../components/sheets/confirm";
import { saveGroup } from "../../domain/edits/groups";
import { usingSemester } from "../../domain/edits/semesters";
import { addToSemester } from "../../domain/picking";
import type { Course, Group, SemesterDraft } from "../../domain/records";
import {
  findSemester,
  nextSemester,
  proposeSemester,
  semesterSortKey,
} from "../../domain/semesters";
import type { PlanStore } from "../../provider/planStore";
import { t } from "../../translations";
import { runEdit } from "../editing/runEdit";
import { hoursInWords, semesterName } from "../wording/wording";

/** The semesters ahead, then a new one, then those that have begun, the latest first. */
function semesterChoices(store: PlanStore) {
  const { plan, statistics } = store.getState();
  const today = new Date(store.services.now());
  const firstAhead = semesterSortKey(nextSemester(plan, today));
  const proposed = proposeSemester(plan.semesters, today);
  const stored = plan.semesters.map((semester) => ({
    semester,
    detail: hoursInWords(statistics.semesters.get(semester.id)?.halfHours ?? 0),
  }));
  return [
    ...stored.filter(({ semester }) => semester.sortKey >= firstAhead),
    ...(findSemester(plan.semesters, proposed)
      ? []
      : [{ semester: proposed, detail: t("course.newSemester") }]),
    ...stored.filter(({ semester }) => semester.sortKey < firstAhead).reverse(),
  ];
}

/** Makes an option part of the plan, by giving it a semester. */
export async function chooseOption(store: PlanStore, { id, title }: Course): Promise<void> {
  const chosen = await ask<SemesterDraft>({
    title: t("menu.chooseTitle", { title }),
    subject: (answer) => (
      <Card>
        {semesterChoices(store).map(({ semester, detail }, at) => (
          <CardSlice key={at} first={at === 0}>
            <Row title={semesterName(semester)} detail={detail} onPress={() => answer(semester)} />
          </CardSlice>
        ))}
      </Card>
    ),
  });
  if (!chosen) return;
  const place = usingSemester(chosen, (semesterId) => addToSemester(semesterId, new Set([id])));
  await runEdit(store, place, t("menu.chosen", { title, name: semesterName(chosen) }));
}

export async function offerMenu(
  store: PlanStore,
  { id, name, requiredHours }: Group,
): Promise<void> {
  const sure = await confirm({
    title: t("menu.offerTitle"),
    body: t("menu.offerBody", { name, hours: t("count.hours", { count: requiredHours ?? 0 }) }),
    action: t("menu.switch"),
  });
  if (sure)
    await runEdit(
      store,
      saveGroup({ name, requiredHours, isMenu: true }, id),
      t("menu.made", { name }),
    );
}
