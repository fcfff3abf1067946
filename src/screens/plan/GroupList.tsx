import { useMemo, useRef } from "react";
import { View } from "react-native";
import { looksLikeMenu } from "../../domain/menuOffer";
import { CourseList, type CourseListHandle } from "../../features/courseList/CourseList";
import { useReveal } from "../../features/courseList/useReveal";
import { groupSummary } from "../../features/wording/summaries";
import { usePlan } from "../../provider/usePlan";
import { BY_GROUP } from "./byGroup";
import { GroupRow } from "./GroupRow";
import { MenuOffer } from "./MenuOffer";

export function GroupList() {
  const plan = usePlan((state) => state.plan);
  const statistics = usePlan((state) => state.statistics);
  const couldBeMenu = useMemo(() => looksLikeMenu(plan, statistics), [plan, statistics]);
  const list = useRef<CourseListHandle>(null);
  useReveal(list);

  return (
    <CourseList
      ref={list}
      listing={BY_GROUP}
      renderHeading={(group, lifting) => {
        const figures = statistics.groups.get(group?.id ?? null);
        return (
          <View className="pb-0.5 pt-1">
            <GroupRow group={group} {...groupSummary(group, figures)} {...lifting} />
            {group && figures && couldBeMenu(group) && (
              <MenuOffer group={group} listedHalfHours={figures.listedHalfHours} />
            )}
          </View>
        );
      }}
    />
  );
}
