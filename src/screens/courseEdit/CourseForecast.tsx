import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { saveCourse } from "../../domain/edits/courses";
import { gpaAfter } from "../../domain/forecast";
import { NEW_COURSE } from "../../domain/newCourse";
import type { Course } from "../../domain/records";
import { formatGpa, NO_GPA } from "../../domain/statistics/figures";
import { courseForm } from "../../domain/validation/forms";
import { GpaForecast } from "../../features/gpa/GpaForecast";
import type { PlanState } from "../../provider/planStore";
import type { CourseForm } from "./courseValues";

interface Props {
  form: CourseForm;
  stored?: Course;
  /** What the course will be saved into. */
  base: PlanState;
}

export function CourseForecast({ form: { control }, stored, base: { plan, statistics } }: Props) {
  const [typedHours, grade = null, excludeFromGpa] = useWatch({
    control,
    name: ["creditHours", "grade", "excludeFromGpa"],
  });
  const creditHours = courseForm.shape.creditHours.safeParse(typedHours).data;
  const after = useMemo(() => {
    if (creditHours === undefined) return NO_GPA;
    const typed = { creditHours, grade, excludeFromGpa, status: "completed" as const };
    return gpaAfter(plan, saveCourse({ ...(stored ?? NEW_COURSE), ...typed }, stored?.id));
  }, [plan, stored, creditHours, grade, excludeFromGpa]);

  return <GpaForecast before={formatGpa(statistics.gpa, plan.preferences)} after={after} />;
}
