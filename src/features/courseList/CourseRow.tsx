import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Tappable } from "../../components/buttons/Tappable";
import { GradeChip } from "../../components/chips/GradeChip";
import { CardSlice } from "../../components/rows/CardSlice";
import { DragHighlight } from "../../components/rows/DragHighlight";
import {
  RowActionsButton,
  screenReaderActions,
  type RowActions,
} from "../../components/rows/RowActions";
import { RowText } from "../../components/rows/RowText";
import { SwipeRow } from "../../components/rows/SwipeRow";
import { FittedText } from "../../components/text/FittedText";
import type { Standing } from "../../domain/grades";
import type { Course } from "../../domain/records";
import { usePlanStore } from "../../provider/usePlan";
import { MOTION } from "../../theme/tokens";
import { t } from "../../translations";
import { askToDeleteCourse } from "../editing/deleting";
import { askForGrade } from "../editing/quickGrade";
import { chooseOption } from "../picking/menus";
import { removeFromGroup } from "../picking/pickFromPlan";
import { gradeName } from "../wording/wording";
import type { Liftable, Listing } from "./listing";
import { runMove } from "./runMove";

const ChoosePill = () => (
  <View className="h-9 justify-center rounded-full bg-tint px-3">
    <FittedText variant="label" most={1.4}>
      {t("courseList.choose")}
    </FittedText>
  </View>
);

interface Props extends Liftable {
  listing: Pick<Listing, "steps" | "placeInWords">;
  course: Course;
  detail: string;
  standing?: Standing;
  isOption: boolean;
  /** The group that it is listed in, where that isn't its own. */
  sharedInto?: string;
  first: boolean;
}

export const CourseRow = memo(function CourseRow(props: Props) {
  const { listing, course, detail, standing, isOption, sharedInto, first, lifted } = props;
  const store = usePlanStore();
  const navigation = useNavigation();
  const { id, title, grade, status } = course;
  const result = grade ? gradeName(grade) : t(`status.${status}`);
  const holding = {
    onLongPress: sharedInto ? undefined : props.onLift,
    delayLongPress: MOTION.hold,
  };
  const steps = Object.entries(listing.steps).map(([name, step]) => [
    name,
    () => runMove(store, step(id), (plan) => listing.placeInWords(plan, id)),
  ]);
  const actions: RowActions = {
    ...(!sharedInto && Object.fromEntries(steps)),
    edit: () => navigation.navigate("CourseEdit", { id }),
    ...(sharedInto
      ? { remove: () => void removeFromGroup(store, course, sharedInto) }
      : { delete: () => void askToDeleteCourse(store, course) }),
  };

  return (
    <DragHighlight lifted={lifted}>
      <CardSlice first={first || lifted} last={lifted}>
        <SwipeRow
          actions={actions}
          disabled={lifted}
          testID="course-row"
          className="min-h-row flex-row bg-card"
        >
          {(swiped) => (
            <>
              <Tappable
                role="button"
                disabled={swiped}
                aria-label={`${title}, ${detail}`}
                {...screenReaderActions(actions)}
                {...holding}
                onPress={actions.edit}
                className="flex-1 flex-row items-center py-2 pl-gutter active:opacity-60"
              >
                <RowText title={title} detail={detail} quiet={isOption} />
              </Tappable>
              <Tappable
                role="button"
                disabled={swiped}
                aria-label={
                  isOption
                    ? t("courseList.chooseCourse", { title })
                    : t("courseRow.gradeOf", { title, result })
                }
                {...holding}
                onPress={() => (isOption ? chooseOption : askForGrade)(store, course)}
                className="justify-center pl-2 pr-gutter active:opacity-60"
              >
                {isOption ? (
                  <ChoosePill />
                ) : (
                  <GradeChip
                    status={status}
                    grade={grade && standing ? { letter: grade, standing } : undefined}
                  />
                )}
              </Tappable>
              <RowActionsButton title={title} actions={actions} />
            </>
          )}
        </SwipeRow>
      </CardSlice>
    </DragHighlight>
  );
});
