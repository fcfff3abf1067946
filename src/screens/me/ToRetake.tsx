import { useNavigation } from "@react-navigation/native";
import { Tappable } from "../../components/buttons/Tappable";
import { Icon } from "../../components/icons/Icon";
import { ask } from "../../components/sheets/ask";
import { AppText } from "../../components/text/AppText";
import type { Course } from "../../domain/records";
import { t } from "../../translations";
import { CoursesCard } from "../../features/editing/CoursesCard";

/** Leads to the course that is still owed, or to a list of them. */
export function ToRetake({ courses }: { courses: Course[] }) {
  const navigation = useNavigation();
  const label = t("me.toRetake", { count: courses.length });

  const chooseCourse = () =>
    ask<string>({
      title: label,
      subject: (answer) => <CoursesCard courses={courses} onOpen={answer} />,
      body: t("me.toRetakeBody"),
      cancel: t("common.close"),
    });

  async function open() {
    const id = courses.length === 1 ? courses[0]?.id : await chooseCourse();
    if (id) navigation.navigate("CourseEdit", { id });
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
