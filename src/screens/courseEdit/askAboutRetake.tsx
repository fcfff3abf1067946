import { ask } from "../../components/sheets/ask";
import { findEarlierAttempts } from "../../domain/edits/courses";
import type { CourseDraft, Plan } from "../../domain/records";
import { t } from "../../translations";
import { CoursesCard } from "../../features/editing/CoursesCard";

/** How to count the course's hours. It asks only where the course looks like a retake. */
export async function askAboutRetake(plan: Plan, draft: CourseDraft, id?: string) {
  const earlier = findEarlierAttempts(plan, draft, id);
  if (earlier.length === 0) return "both";
  return ask({
    title: t("retake.title"),
    subject: () => <CoursesCard courses={earlier} />,
    body: t("retake.body", { count: earlier.length }),
    choices: [
      { label: t("retake.once"), value: "once" },
      { label: t("retake.both"), value: "both", look: "second" },
    ],
  });
}
