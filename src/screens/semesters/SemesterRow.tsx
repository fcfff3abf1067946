import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { Tappable } from "../../components/buttons/Tappable";
import { SemesterHeading, type SemesterSummary } from "../../components/headings/SemesterHeading";

interface Props extends SemesterSummary {
  /** Null for Unassigned, which can't be edited. */
  id: string | null;
  isNow: boolean;
}

export const SemesterRow = memo(function SemesterRow({ id, ...heading }: Props) {
  const navigation = useNavigation();
  return id === null ? (
    <View accessible testID="semester-row" className="py-2">
      <SemesterHeading {...heading} />
    </View>
  ) : (
    <Tappable
      role="button"
      testID="semester-row"
      onPress={() => navigation.navigate("SemesterEdit", { id })}
      className="-mx-2 rounded-chip p-2 active:opacity-60"
    >
      <SemesterHeading {...heading} tappable />
    </Tappable>
  );
});
