import type { NavigationProp } from "@react-navigation/native";
import { ask } from "../../components/sheets/ask";
import { markReplaced } from "../../domain/edits/courses";
import type { Course } from "../../domain/records";
import type { PlanStore } from "../../provider/planStore";
import { t } from "../../translations";
import { CoursesCard } from "./CoursesCard";
import { runEdit } from "./runEdit";

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, "navigate">;

/** The two ways to settle a course that earned no credit. */
export async function offerRetake(store: PlanStore, course: Course, navigation: Navigation) {
  const choice = await ask({
    title: t("retake.owed.title"),
    subject: () => <CoursesCard courses={[course]} />,
    body: t("retake.owed.body"),
    choices: [
      { label: t("retake.plan"), value: "plan" },
      { label: t("retake.owed.waive"), value: "waive", look: "second" },
    ],
  });
  if (choice === "plan") navigation.navigate("CourseEdit", { retakeOf: course.id });
  if (choice === "waive")
    await runEdit(store, markReplaced(course.id), t("retake.owed.waived", { title: course.title }));
}
