import { useWatch } from "react-hook-form";
import { gradeTable } from "../../domain/grades";
import type { Course } from "../../domain/records";
import { gpaAfterSaving } from "../../domain/statistics/gpaAfterSaving";
import { emptyTally, type Tally } from "../../domain/statistics/tally";
import { courseForm } from "../../domain/validation/forms";
import { usePlan } from "../../provider/usePlan";
import { GpaForecast } from "../shared/forms/GpaForecast";
import type { CourseForm } from "./courseValues";

interface Props {
  form: CourseForm;
  stored?: Course;
  overall: Tally;
}

export function CourseForecast({ form: { control }, stored, overall }: Props) {
  const grades = usePlan((state) => gradeTable(state.plan.scale));
  const [typedHours, grade = null, excludeFromGpa] = useWatch({
    control,
    name: ["creditHours", "grade", "excludeFromGpa"],
  });
  const creditHours = courseForm.shape.creditHours.safeParse(typedHours).data;
  const after =
    creditHours === undefined
      ? emptyTally()
      : gpaAfterSaving(overall, grades, stored, { creditHours, grade, excludeFromGpa });
  return <GpaForecast before={overall} after={after} />;
}
