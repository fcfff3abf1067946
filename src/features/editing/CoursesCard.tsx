import { useState } from "react";
import { LinkButton } from "../../components/buttons/LinkButton";
import { Card } from "../../components/cards/Card";
import { GradeChip } from "../../components/chips/GradeChip";
import { CardSlice } from "../../components/rows/CardSlice";
import { Row } from "../../components/rows/Row";
import { gradeOf, gradeTable } from "../../domain/grades";
import type { Course } from "../../domain/records";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import { courseDetail, semesterNameOf } from "../wording/wording";

const PAGE = 20;

interface Props {
  courses: readonly Course[];
  onOpen?: (id: string) => void;
}

/** The courses that a sheet is about. */
export function CoursesCard({ courses, onOpen }: Props) {
  const { scale, semesters } = usePlan((state) => state.plan);
  const [shown, setShown] = useState(PAGE);
  return (
    <Card>
      {courses.slice(0, shown).map((course, at) => (
        <CardSlice key={course.id} first={at === 0}>
          <Row
            title={course.title}
            detail={courseDetail(course, semesterNameOf(course, semesters))}
            onPress={onOpen && (() => onOpen(course.id))}
          >
            <GradeChip status={course.status} grade={gradeOf(course, gradeTable(scale))} />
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
