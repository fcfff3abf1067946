import { ask } from "../../components/sheets/ask";
import { saveCourse } from "../../domain/edits/courses";
import { preview, type Edit } from "../../domain/edits/edit";
import { gradeTable } from "../../domain/grades";
import type { CourseDraft, Plan } from "../../domain/records";
import { isPoor } from "../../domain/retakes/attempts";
import { settled } from "../../domain/retakes/settled";
import { fillInCourse, findSameCourse } from "../../domain/sameCourse";
import { CoursesCard } from "../../features/editing/CoursesCard";
import { t } from "../../translations";

export interface Saving {
  edit: Edit;
  /** Given already, to the first questions about retakes. */
  answers?: boolean[];
}

function asksAboutRetake(plan: Plan, edit: Edit): boolean {
  let asks = false;
  preview(
    plan,
    settled(edit, ({ kind }) => (asks ||= kind === "countOnce")),
  );
  return asks;
}

/** It asks only where a new course may be one that the plan has. Undefined on cancel. */
export async function askHowToSave(
  plan: Plan,
  draft: CourseDraft,
  offeredHours: number,
): Promise<Saving | undefined> {
  const edit = saveCourse(draft);
  const same = findSameCourse(plan, draft);
  if (!same) return { edit };

  const asOne = {
    label: t("sameCourse.yes"),
    value: { edit: fillInCourse(same.id, draft, offeredHours) },
  };
  const asTwo = (label: string, answers?: boolean[]) => ({ label, value: { edit, answers } });
  const asRetake = [
    asTwo(t("retake.countOnce.yes"), [true]),
    asTwo(t("retake.countOnce.no"), [false]),
  ];
  const likeliestFirst = !asksAboutRetake(plan, edit)
    ? [asOne, asTwo(t("sameCourse.no"))]
    : isPoor(same, gradeTable(plan.scale))
      ? [...asRetake, asOne]
      : [asOne, ...asRetake];

  return ask<Saving>({
    title: t(likeliestFirst[0] === asOne ? "sameCourse.title" : "retake.countOnce.title"),
    subject: () => <CoursesCard courses={[same]} />,
    body: t(likeliestFirst.length > 2 ? "sameCourse.orRetake" : "sameCourse.body"),
    choices: likeliestFirst.map((choice, at) => ({
      ...choice,
      look: at === 0 ? "main" : "second",
    })),
  });
}
