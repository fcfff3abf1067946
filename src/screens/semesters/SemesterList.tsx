import { useFocusEffect } from "@react-navigation/native";
import { memo, useCallback, useEffect, useMemo, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { LoadChart } from "../../components/charts/LoadChart";
import { COLUMN } from "../../components/layout/column";
import { currentSemester } from "../../domain/currentSemester";
import { findById } from "../../domain/records";
import { CourseList, type CourseListHandle } from "../../features/courseList/CourseList";
import type { ListedPlan } from "../../features/courseList/listing";
import { useReveal } from "../../features/courseList/useReveal";
import { semesterSummary } from "../../features/wording/summaries";
import { usePlanStore } from "../../provider/usePlan";
import { useTextScale } from "../../theme/useTextScale";
import { BY_SEMESTER } from "./bySemester";
import { SemesterRow } from "./SemesterRow";
import { barWords, spokenLoads, termLoads } from "./termLoads";

/** On a screen lower than this, at the normal text size, the chart scrolls with the list. */
const ROOM_FOR_CHART = 660;

/** Opens the list at Now: on the first visit, and again once another plan has come in. */
function useListAtNow() {
  const store = usePlanStore();
  const list = useRef<CourseListHandle>(null);
  const nowWhenLeft = useRef<string>(undefined);
  const open = useCallback(() => {
    const { plan } = store.getState();
    const now = !findById(plan.semesters, nowWhenLeft.current) && currentSemester(plan);
    if (now) list.current?.reveal(now.id);
  }, [store]);

  // A tab that is loaded ahead of its first visit draws the rows that it will show.
  useEffect(open, [open]);
  useFocusEffect(
    useCallback(() => {
      open();
      return () => void (nowWhenLeft.current = currentSemester(store.getState().plan)?.id);
    }, [open, store]),
  );
  return list;
}

export const SemesterList = memo(function SemesterList({ plan, statistics }: ListedPlan) {
  const now = useMemo(() => currentSemester(plan), [plan]);
  const chartStays = useWindowDimensions().height >= ROOM_FOR_CHART * useTextScale();
  const list = useListAtNow();
  useReveal(list);

  const loads = termLoads(plan.semesters, statistics, now);
  const goTo = useCallback((id: string | null) => list.current?.reveal(id), [list]);
  const chart = plan.semesters.length > 0 && (
    <View className="pb-1.5">
      <LoadChart bars={loads} wordsOf={barWords} summary={spokenLoads(loads)} onPress={goTo} />
    </View>
  );

  return (
    <>
      {chartStays && <View style={COLUMN}>{chart}</View>}
      <CourseList
        ref={list}
        plan={plan}
        listing={BY_SEMESTER}
        header={!chartStays && chart}
        renderHeading={(semester) => {
          const id = semester?.id ?? null;
          const summary = semesterSummary(semester, plan.preferences, statistics.semesters.get(id));
          return <SemesterRow id={id} isNow={semester === now} {...summary} />;
        }}
      />
    </>
  );
});
