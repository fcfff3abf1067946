import { useNavigation } from "@react-navigation/native";
import { SideBySide } from "../../components/layout/SideBySide";
import { Picker } from "../../components/fields/Picker";
import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { useChoice } from "../../features/forms/useChoice";
import { groupName, semesterName } from "../../features/wording/wording";
import type { CourseForm } from "./courseValues";

/** No id is empty, so this can't be mistaken for one. */
const NEW_SEMESTER = "";

const optionsFor = <T extends { id: string }>(
  records: readonly T[],
  name: (one: T | null) => string,
) => [...records, null].map((record) => ({ value: record?.id ?? null, label: name(record) }));

export function PlacePickers({ form }: { form: CourseForm }) {
  const navigation = useNavigation();
  const groups = usePlan((state) => state.plan.groups);
  const semesters = usePlan((state) => state.plan.semesters);
  const group = useChoice(form, "groupId");
  const semester = useChoice(form, "semesterId");

  const label = t("course.newSemester");
  const face = (
    <>
      <Icon name="plus" color="accent" size={20} />
      <AppText variant="strong" color="accent" className="shrink">
        {label}
      </AppText>
    </>
  );

  return (
    <SideBySide>
      <Picker label={t("course.group")} options={optionsFor(groups, groupName)} {...group} />
      <Picker
        label={t("course.semester")}
        options={[...optionsFor(semesters, semesterName), { value: NEW_SEMESTER, label, face }]}
        value={semester.value}
        onChange={(id) =>
          id === NEW_SEMESTER
            ? navigation.navigate("SemesterEdit", { forCourse: true })
            : semester.onChange(id)
        }
      />
    </SideBySide>
  );
}
