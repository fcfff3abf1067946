import { ask } from "../../components/sheets/ask";
import { saveCourse } from "../../domain/edits/courses";
import { preview, type Edit } from "../../domain/edits/edit";
import type { CourseDraft, Plan } from "../../domain/records";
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
  id?: string,
): Promise<Saving | undefined> {
  const edit = saveCourse(draft, id);
  const same = id === undefined && findSameCourse(plan, draft);
  if (!same) return { edit };

  const another = (label: string, answers?: boolean[]) => ({
    label,
    value: { edit, answers },
    look: "second" as const,
  });
  return ask<Saving>({
    title: t("sameCourse.title"),
    subject: () => <CoursesCard courses={[same]} />,
    body: t("sameCourse.body"),
    choices: [
      { label: t("sameCourse.yes"), value: { edit: fillInCourse(same.id, draft) } },
      ...(asksAboutRetake(plan, edit)
        ? [another(t("retake.countOnce.yes"), [true]), another(t("retake.countOnce.no"), [false])]
        : [another(t("sameCourse.no"))]),
    ],
  });
}
