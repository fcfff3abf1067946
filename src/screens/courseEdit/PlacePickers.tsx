import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { SideBySide } from "../../components/layout/SideBySide";
import { Picker } from "../../components/fields/Picker";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import type { SemesterDraft } from "../../domain/records";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { useChoice } from "../../features/forms/useChoice";
import { groupName, hoursInWords, semesterName } from "../../features/wording/wording";
import { NEW_SEMESTER, PROPOSED_SEMESTER, type CourseForm } from "./courseValues";

/** Past this many characters, a name needs the form's whole width. */
const LONG_NAME = 32;

const NEW_SEMESTER_OPTION = {
  value: NEW_SEMESTER,
  label: t("course.newSemester"),
  face: (
    <>
      <Icon name="plus" color="accent" size={20} />
      <AppText variant="strong" color="accent" className="shrink">
        {t("course.newSemester")}
      </AppText>
    </>
  ),
};

interface Props {
  form: CourseForm;
  /** A semester that the plan doesn't have yet. */
  proposed?: SemesterDraft;
}

export function PlacePickers({ form, proposed }: Props) {
  const navigation = useNavigation();
  const { plan, statistics } = usePlan((state) => state);
  const group = useChoice(form, "groupId");
  const semester = useChoice(form, "semesterId");

  const groups = [...plan.groups, null].map((one) => ({
    value: one?.id ?? null,
    label: groupName(one),
  }));
  const semesters = [
    ...plan.semesters.map((one) => ({
      value: one.id,
      label: semesterName(one),
      detail: hoursInWords(statistics.semesters.get(one.id)?.halfHours ?? 0),
    })),
    ...(proposed
      ? [{ value: PROPOSED_SEMESTER, label: semesterName(proposed), detail: hoursInWords(0) }]
      : []),
    { value: null, label: semesterName(null) },
    NEW_SEMESTER_OPTION,
  ];
  const hasLongName = [...groups, ...semesters].some(({ label }) => label.length > LONG_NAME);
  const Layout = hasLongName ? Fragment : SideBySide;

  function changeGroup(id: string | null | undefined) {
    group.onChange(id);
    if (!id) form.setValue("alsoGroupIds", [], { shouldDirty: true });
  }

  return (
    <Layout>
      <Picker
        label={t("course.group")}
        options={groups}
        value={group.value}
        onChange={changeGroup}
      />
      <Picker
        label={t("course.semester")}
        options={semesters}
        value={semester.value}
        onChange={(id) =>
          id === NEW_SEMESTER
            ? navigation.navigate("SemesterEdit", { forCourse: true })
            : semester.onChange(id)
        }
      />
    </Layout>
  );
}
