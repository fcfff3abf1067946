import { SideBySide } from "../../components/layout/SideBySide";
import { Picker } from "../../components/fields/Picker";
import { gradeTable } from "../../domain/grades";
import { STATUSES } from "../../domain/records";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { mayClearGrade } from "../../features/editing/mayClearGrade";
import { gradeOption } from "../../features/forms/gradeOption";
import { useChoice } from "../../features/forms/useChoice";
import type { CourseForm } from "./courseValues";

export function ResultPickers({ form }: { form: CourseForm }) {
  const grades = usePlan((state) => gradeTable(state.plan.scale));
  const status = useChoice(form, "status");
  const grade = useChoice(form, "grade");
  const completed = status.value === "completed";

  async function changeStatus(next: string) {
    if (completed) {
      if (!(await mayClearGrade(grade.value))) return;
      grade.onChange(null);
      form.setValue("isReplaced", false);
    }
    status.onChange(next);
  }

  return (
    <SideBySide>
      <Picker
        label={t("course.status")}
        options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
        value={status.value}
        onChange={changeStatus}
      />
      <Picker
        label={t("course.grade")}
        hint={completed ? undefined : t("course.gradeHint")}
        disabled={!completed}
        options={[
          { value: null, label: t("grade.none") },
          ...[...grades.values()].map(gradeOption),
        ]}
        {...grade}
      />
    </SideBySide>
  );
}
