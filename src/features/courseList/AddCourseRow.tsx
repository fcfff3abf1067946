import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { LinkButton } from "../../components/buttons/LinkButton";
import { CardSlice } from "../../components/rows/CardSlice";
import { Row } from "../../components/rows/Row";
import type { SectionOwner } from "../../domain/listItems";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";
import type { Listing } from "./listing";

const LINK = "px-gutter py-[13px]";

interface Props {
  listing: Pick<Listing, "field" | "pick">;
  owner: SectionOwner | null;
  name: string;
  first: boolean;
  hidden: number;
  canPick: boolean;
}

export const AddCourseRow = memo(function AddCourseRow(props: Props) {
  const { listing, owner, name, first, hidden, canPick } = props;
  const store = usePlanStore();
  const navigation = useNavigation();
  return (
    <View className="pb-1.5">
      {hidden > 0 && (
        <CardSlice first>
          <Row icon="check-circle-outline" title={t("plan.allHidden", { count: hidden })} />
        </CardSlice>
      )}
      <CardSlice first={first && hidden === 0} last>
        <View className="flex-row flex-wrap">
          <LinkButton
            icon="plus"
            label={t("common.addCourse")}
            spoken={t("common.addCourseTo", { name })}
            onPress={() =>
              navigation.navigate("CourseEdit", { [listing.field]: owner?.id ?? null })
            }
            className={`grow ${LINK}`}
          />
          {owner && canPick && (
            <LinkButton
              icon="checkbox-multiple-marked-outline"
              label={t("courseList.pick")}
              spoken={t("courseList.pickFor", { name })}
              onPress={() => listing.pick(store, owner.id)}
              className={`max-w-full ${LINK}`}
            />
          )}
        </View>
      </CardSlice>
    </View>
  );
});
