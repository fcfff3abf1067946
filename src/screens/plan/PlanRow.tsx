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
import { useStepActions } from "./useStepActions";

function MovableCourse(row: { item: CourseItem; onLift: () => void; lifted: boolean }) {
  const moves = useStepActions("course", row.item.course.id);
  return (
    <Lift lifted={row.lifted}>
      <CourseRow {...row} moves={moves} />
    </Lift>
  );
}

export function PlanRow({ item: key, drag, isActive }: RenderItemParams<string>) {
  const item = usePlanItem(key);
  if (!item) return null;
  if (item.kind === "add") return <AddCourseRow item={item} presets="groupId" />;
  if (item.kind === "course") return <MovableCourse item={item} onLift={drag} lifted={isActive} />;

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
