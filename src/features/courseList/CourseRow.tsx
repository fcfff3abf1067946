import { useNavigation } from "@react-navigation/native";
import { Pressable } from "react-native";
import { GradeChip } from "../../components/chips/GradeChip";
import { CardSlice } from "../../components/rows/CardSlice";
import {
  RowActionsButton,
  screenReaderActions,
  type RowActions,
} from "../../components/rows/RowActions";
import { RowText } from "../../components/rows/RowText";
import { SwipeRow } from "../../components/rows/SwipeRow";
import { usePlanStore } from "../../provider/usePlan";
import { MOTION } from "../../theme/tokens";
import { t } from "../../translations";
import { askToDeleteCourse } from "../editing/deleting";
import { courseDetail, gradeName } from "../wording/wording";
import type { CourseItem } from "./listRows";
import { askForGrade } from "../editing/quickGrade";

interface Props {
  item: CourseItem;
  /** For a list that can be reordered. */
  moves?: RowActions;
  onLift?: () => void;
  lifted?: boolean;
}

export function CourseRow({
  item: { course, standing, place, first },
  moves,
  onLift,
  lifted,
}: Props) {
  const store = usePlanStore();
  const navigation = useNavigation();
  const { title, grade, status } = course;
  const detail = courseDetail(course, place);
  const result = grade ? gradeName(grade) : t(`status.${status}`);
  const actions = {
    ...moves,
    edit: () => navigation.navigate("CourseEdit", { id: course.id }),
    delete: () => void askToDeleteCourse(store, course),
  };

  return (
    <CardSlice first={first || lifted} last={lifted}>
      <SwipeRow actions={actions} testID="course-row" className="min-h-row flex-row bg-card">
        <Pressable
          role="button"
          aria-label={`${title}, ${detail}`}
          {...screenReaderActions(actions)}
          onPress={actions.edit}
          onLongPress={onLift}
          delayLongPress={MOTION.hold}
          className="flex-1 flex-row items-center py-2 pl-gutter active:opacity-60"
        >
          <RowText title={title} detail={detail} />
        </Pressable>
        <Pressable
          role="button"
          aria-label={t("courseRow.gradeOf", { title, result })}
          onPress={() => askForGrade(store, course)}
          onLongPress={onLift}
          delayLongPress={MOTION.hold}
          className="justify-center pl-2 pr-gutter active:opacity-60"
        >
          <GradeChip
            status={status}
            grade={grade && standing ? { letter: grade, standing } : undefined}
          />
        </Pressable>
        <RowActionsButton title={title} actions={actions} />
      </SwipeRow>
    </CardSlice>
  );
}
