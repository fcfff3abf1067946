import { View } from "react-native";
import type { RenderItemParams } from "react-native-draggable-flatlist";
import { GroupHeading } from "../../components/rows/GroupHeading";
import { Lift } from "../../components/rows/Lift";
import { t } from "../../translations";
import { AddCourseRow } from "../shared/courses/AddCourseRow";
import { CourseRow } from "../shared/courses/CourseRow";
import type { CourseItem } from "../shared/courses/listRows";
import { GroupRow } from "./GroupRow";
import { usePlanItem } from "./planItems";
import { useLiftedGroup } from "./useLiftedGroup";
import { useStepActions } from "./useStepActions";

function MovableCourse(row: { item: CourseItem; onLift: () => void; lifted: boolean }) {
  return <CourseRow {...row} moves={useStepActions("course", row.item.course.id)} />;
}

export function PlanRow({ item: key, drag, isActive }: RenderItemParams<string>) {
  const item = usePlanItem(key);
  const follows = useLiftedGroup((lifted) => item && lifted === item.sectionId);
  if (!item) return null;
  if (item.kind !== "group") {
    return (
      <Lift lifted={isActive} follows={follows}>
        {item.kind === "add" ? (
          <AddCourseRow item={item} presets="groupId" />
        ) : (
          <MovableCourse item={item} onLift={drag} lifted={isActive} />
        )}
      </Lift>
    );
  }

  const hours = { completedHours: item.completedHours, goalHours: item.goalHours };
  return (
    <View className="pb-0.5 pt-3">
      {item.group ? (
        <GroupRow group={item.group} {...hours} onLift={drag} lifted={isActive} />
      ) : (
        <View accessible testID="group-row" className="py-2">
          <GroupHeading name={t("common.ungrouped")} {...hours} />
        </View>
      )}
    </View>
  );
}
