import { useNavigation } from "@react-navigation/native";
import { memo, useMemo } from "react";
import { FlatList, Pressable, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useWindowing } from "../../components/layout/useWindowing";
import { SemesterHeading } from "../../components/rows/SemesterHeading";
import { usePlan } from "../../provider/usePlan";
import { AddCourseRow } from "../shared/courses/AddCourseRow";
import { CourseRow } from "../shared/courses/CourseRow";
import { keyOf } from "../shared/courses/listRows";
import { useStableItems } from "../shared/courses/useStableItems";
import { semesterItems, type SemestersItem } from "./semesterItems";

const ListRow = memo(function ListRow({ item }: { item: SemestersItem }) {
  const navigation = useNavigation();
  if (item.kind === "course") return <CourseRow item={item} />;
  if (item.kind === "add") {
    return (
      <View className="pb-3">
        <AddCourseRow item={item} presets="semesterId" />
      </View>
    );
  }

  const { sectionId: id, name, courses, hours, gpa } = item;
  const heading = <SemesterHeading name={name} courses={courses} hours={hours} gpa={gpa} />;
  return id === null ? (
    <View accessible testID="semester-row" className="pb-2 pt-1">
      {heading}
    </View>
  ) : (
    <Pressable
      role="button"
      testID="semester-row"
      onPress={() => navigation.navigate("SemesterEdit", { id })}
      className="pb-2 pt-1 active:opacity-60"
    >
      {heading}
    </Pressable>
  );
});

const renderItem = ({ item }: { item: SemestersItem }) => <ListRow item={item} />;

export function SemesterList() {
  const { plan, statistics } = usePlan((state) => state);
  const items = useStableItems(useMemo(() => semesterItems(plan, statistics), [plan, statistics]));
  return (
    <GestureHandlerRootView>
      <FlatList
        {...useWindowing()}
        testID="semester-list"
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
      />
    </GestureHandlerRootView>
  );
}
