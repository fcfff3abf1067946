import { useState } from "react";
import { LinkButton } from "../../components/buttons/LinkButton";
import { Card } from "../../components/cards/Card";
import { GradeChip } from "../../components/chips/GradeChip";
import { CardSlice } from "../../components/rows/CardSlice";
import { Row } from "../../components/rows/Row";
import { gradeOf, gradeTable } from "../../domain/grades";
import type { Course, Plan } from "../../domain/records";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { courseDetails } from "../wording/wording";

const PAGE = 20;

interface Props {
  courses: readonly Course[];
  /** For courses that aren't stored yet: the plan that would hold them. */
  plan?: Plan;
  onOpen?: (id: string) => void;
}

/** The courses that a sheet is about. */
export function CoursesCard({ courses, plan: given, onOpen }: Props) {
  const plan = usePlan((state) => given ?? state.plan);
  const detailOf = courseDetails(plan);
  const [shown, setShown] = useState(PAGE);
  return (
    <Card>
      {courses.slice(0, shown).map((course, at) => (
        <CardSlice key={course.id} first={at === 0}>
          <Row
            title={course.title}
            detail={detailOf(course)}
            onPress={onOpen && (() => onOpen(course.id))}
          >
            <GradeChip status={course.status} grade={gradeOf(course, gradeTable(plan.scale))} />
          </Row>
        </CardSlice>
      ))}
      {courses.length > shown && (
        <CardSlice>
          <LinkButton
            label={t("common.showMore", { count: courses.length - shown })}
            onPress={() => setShown(shown + PAGE)}
            className="px-gutter"
          />
        </CardSlice>
      )}
    </Card>
  );
}
