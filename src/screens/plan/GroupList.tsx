import { memo, useMemo, useRef } from "react";
import { View } from "react-native";
import { looksLikeMenu } from "../../domain/menuOffer";
import { CourseList, type CourseListHandle } from "../../features/courseList/CourseList";
import type { ListedPlan } from "../../features/courseList/listing";
import { useReveal } from "../../features/courseList/useReveal";
import { groupSummary } from "../../features/wording/summaries";
import { BY_GROUP } from "./byGroup";
import { GroupRow } from "./GroupRow";
import { MenuOffer } from "./MenuOffer";

export const GroupList = memo(function GroupList({ plan, statistics }: ListedPlan) {
  const couldBeMenu = useMemo(() => looksLikeMenu(plan, statistics), [plan, statistics]);
  const list = useRef<CourseListHandle>(null);
  useReveal(list);

  return (
    <CourseList
      ref={list}
      plan={plan}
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
});
