import { startTransition, useEffect } from "react";
import { View } from "react-native";
import type { RenderItemParams } from "react-native-draggable-flatlist";
import { GroupHeading } from "../../components/headings/GroupHeading";
import { DragHighlight } from "../../components/rows/DragHighlight";
import { AddCourseRow } from "../../features/courseList/AddCourseRow";
import { CourseRow } from "../../features/courseList/CourseRow";
import { useItem } from "../../features/courseList/keyedList";
import { sectionKey, type CourseItem } from "../../features/courseList/listRows";
import { GroupRow } from "./GroupRow";
import type { PlanRows } from "./planRows";
import { useLiftedKey } from "./useLiftedKey";
import { useStepActions } from "./useStepActions";

function MovableCourse(row: { item: CourseItem; onLift: () => void; lifted: boolean }) {
  return <CourseRow {...row} moves={useStepActions("course", row.item.course.id)} />;
}

interface Props extends RenderItemParams<string> {
  rows: PlanRows;
}

export function PlanRow({ rows, item: key, drag, isActive }: Props) {
  const item = useItem(rows, key);
  const follows = useLiftedKey(
    (lifted) => item && lifted === sectionKey("heading", item.sectionId),
  );

  useEffect(() => {
    if (!isActive) return;
    useLiftedKey.setState(key, true);
    return () => useLiftedKey.setState(null, true);
  }, [isActive, key]);

  // A lift redraws every cell, which a transition does in short steps.
  const lift = () => startTransition(drag);

  if (!item) return null;
  if (item.kind !== "heading") {
    return (
      <DragHighlight lifted={isActive} follows={follows}>
        {item.kind === "add" ? (
          <AddCourseRow item={item} presets="groupId" />
        ) : (
          <MovableCourse item={item} onLift={lift} lifted={isActive} />
        )}
      </DragHighlight>
    );
  }

  const hours = { completedHours: item.completedHours, goalHours: item.goalHours };
  return (
    <View className="pb-0.5 pt-3">
      {item.group ? (
        <GroupRow group={item.group} {...hours} onLift={lift} lifted={isActive} />
      ) : (
        <View accessible testID="group-row" className="py-2">
          <GroupHeading name={item.name} {...hours} />
        </View>
      )}
    </View>
  );
}
