import { useNavigation } from "@react-navigation/native";
import { LinkButton } from "../../components/buttons/LinkButton";
import { CardSlice } from "../../components/rows/CardSlice";
import { Row } from "../../components/rows/Row";
import { t } from "../../translations";
import type { AddItem } from "./listRows";

interface Props {
  item: AddItem;
  /** The form's field that starts out as this section. */
  presets: "groupId" | "semesterId";
}

export function AddCourseRow({ item: { sectionId, name, first, hidden }, presets }: Props) {
  const navigation = useNavigation();
  return (
    <>
      {hidden > 0 && (
        <CardSlice first>
          <Row icon="check-circle-outline" title={t("plan.allHidden", { count: hidden })} />
        </CardSlice>
      )}
      <CardSlice first={first && hidden === 0} last>
        <LinkButton
          icon="plus"
          label={t("common.addCourse")}
          spoken={t("common.addCourseTo", { name })}
          onPress={() => navigation.navigate("CourseEdit", { [presets]: sectionId })}
          className="px-gutter py-[13px]"
        />
      </CardSlice>
    </>
  );
}
