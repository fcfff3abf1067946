import { ChipCell } from "../../components/chips/ChipGrid";
import { ask } from "../../components/sheets/ask";
import { AppText } from "../../components/text/AppText";
import { setResult, type Result } from "../../domain/edits/courses";
import { gradeTable, type GradeTable } from "../../domain/grades";
import { STATUSES, type Course } from "../../domain/records";
import type { PlanStore } from "../../provider/planStore";
import { t } from "../../translations";
import { runEdit } from "./runEdit";
import { GradeChoices } from "../gpa/GradeChoices";
import { dotted, gradeName } from "../wording/wording";
import { mayClearGrade } from "./mayClearGrade";

interface Props {
  course: Course;
  grades: GradeTable;
  onChoose: (result: Result) => void;
}

function Results({ course, grades, onChoose }: Props) {
  return (
    <>
      <AppText variant="strong">{dotted(course.title, course.code)}</AppText>
      <GradeChoices
        grades={grades}
        chosen={course.grade}
        onChoose={(grade) => onChoose({ status: "completed", grade })}
      >
        {STATUSES.map((status) => (
          <ChipCell
            key={status}
            status={status}
            caption={status === "completed" ? t("quickGrade.noGrade") : t(`status.${status}`)}
            selected={status === course.status && course.grade === null}
            onPress={() => onChoose({ status, grade: null })}
          />
        ))}
      </GradeChoices>
    </>
  );
}

/** The sheet behind a row's chip, where one tap completes the course with a grade. */
export async function askForGrade(store: PlanStore, course: Course): Promise<void> {
  const grades = gradeTable(store.getState().plan.scale);
  const result = await ask<Result>({
    title: t("quickGrade.title"),
    subject: (answer) => <Results course={course} grades={grades} onChoose={answer} />,
  });
  if (!result || (result.status !== "completed" && !(await mayClearGrade(course.grade)))) return;

  const { title } = course;
  const done = result.grade
    ? t("quickGrade.graded", { title, result: gradeName(result.grade) })
    : t(`quickGrade.${result.status}`, { title });
  await runEdit(store, setResult(course.id, result), done);
}
