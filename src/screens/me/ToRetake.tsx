import { useNavigation } from "@react-navigation/native";
import { Tappable } from "../../components/buttons/Tappable";
import { Icon } from "../../components/icons/Icon";
import { ask } from "../../components/sheets/ask";
import { AppText } from "../../components/text/AppText";
import { findById, type Course } from "../../domain/records";
import { CoursesCard } from "../../features/editing/CoursesCard";
import { offerRetake } from "../../features/editing/offerRetake";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";

/** Offers to plan the retake of a course that is still owed, asking which where there are several. */
export function ToRetake({ courses }: { courses: Course[] }) {
  const navigation = useNavigation();
  const store = usePlanStore();
  const label = t("me.toRetake", { count: courses.length });

  const chooseCourse = () =>
    ask<string>({
      title: label,
      subject: (answer) => <CoursesCard courses={courses} onOpen={answer} />,
      body: t("me.toRetakeBody"),
      cancel: t("common.close"),
    });

  async function open() {
    const course = courses.length === 1 ? courses[0] : findById(courses, await chooseCourse());
    if (course) await offerRetake(store, course, navigation);
  }

  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={open}
      className="min-h-touch flex-row items-center gap-2 rounded-b-card bg-shade px-gutter active:opacity-70"
    >
      <Icon name="restart" color="gold" size={20} />
      <AppText variant="strong" color="white" className="flex-1">
        {label}
      </AppText>
      <Icon name="chevron-right" color="white" />
    </Tappable>
  );
}
