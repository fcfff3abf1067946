import { useWatch } from "react-hook-form";
import { gradeTable } from "../../domain/grades";
import type { Course } from "../../domain/records";
import { useFormatGpa } from "../../features/gpa/useFormatGpa";
import { gpaAfterSaving } from "../../domain/statistics/gpaAfterSaving";
import { emptyTally, type Tally } from "../../domain/statistics/tally";
import { courseForm } from "../../domain/validation/forms";
import { usePlan } from "../../provider/usePlan";
import { GpaForecast } from "../../features/gpa/GpaForecast";
import type { CourseForm } from "./courseValues";

interface Props {
  form: CourseForm;
  stored?: Course;
  overall: Tally;
}

export function CourseForecast({ form: { control }, stored, overall }: Props) {
  const formatGpa = useFormatGpa();
  const grades = usePlan((state) => gradeTable(state.plan.scale));
  const [typedHours, grade = null, excludeFromGpa] = useWatch({
    control,
    name: ["creditHours", "grade", "excludeFromGpa"],
  });
  const creditHours = courseForm.shape.creditHours.safeParse(typedHours).data;
  const forecast =
    creditHours === undefined
      ? emptyTally()
      : gpaAfterSaving(overall, grades, stored, { creditHours, grade, excludeFromGpa });
  const [before, after] = [formatGpa(overall), formatGpa(forecast)];

  return <GpaForecast before={before} after={after} />;
}
