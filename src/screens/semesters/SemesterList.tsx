import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { FlatList, Pressable, View } from "react-native";
import { useWindowing } from "../../components/layout/useWindowing";
import { SemesterHeading } from "../../components/headings/SemesterHeading";
import { SwipeArea } from "../../components/rows/SwipeArea";
import { AddCourseRow } from "../../features/courseList/AddCourseRow";
import { CourseRow } from "../../features/courseList/CourseRow";
import { ownKey, useItem, useKeys } from "../../features/courseList/keyedList";
import { semesterRows } from "./semesterRows";

const ListRow = memo(function ListRow({ itemKey }: { itemKey: string }) {
  const navigation = useNavigation();
  const item = useItem(semesterRows, itemKey);
  if (!item) return null;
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
      className="-mx-2 rounded-chip px-2 pb-2 pt-1 active:opacity-60"
    >
      {heading}
    </Pressable>
  );
});

const renderItem = ({ item }: { item: string }) => <ListRow itemKey={item} />;

export function SemesterList() {
  return (
    <SwipeArea>
      <FlatList
        {...useWindowing()}
        testID="semester-list"
        data={useKeys(semesterRows)}
        keyExtractor={ownKey}
        renderItem={renderItem}
      />
    </SwipeArea>
  );
}
