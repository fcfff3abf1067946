import { View } from "react-native";
import { LinkButton } from "../../components/buttons/LinkButton";
import { Card } from "../../components/cards/Card";
import { CardSlice } from "../../components/rows/CardSlice";
import { RowText } from "../../components/rows/RowText";
import { useChoice } from "../../features/forms/useChoice";
import { usePlan } from "../../provider/usePlan";
import { t } from "../../translations";
import type { CourseForm } from "./courseValues";

/** The groups that a shared course counts in besides its own. */
export function OtherGroups({ form }: { form: CourseForm }) {
  const groups = usePlan((state) => state.plan.groups);
  const ownId = useChoice(form, "groupId").value;
  const { value: ids, onChange } = useChoice(form, "alsoGroupIds");
  const others = groups.filter(({ id }) => id !== ownId && ids?.includes(id));
  if (others.length === 0) return null;

  return (
    <Card>
      {others.map(({ id, name }, at) => (
        <CardSlice key={id} first={at === 0}>
          <View className="flex-row items-center gap-2 py-1 pl-gutter pr-2">
            <RowText title={t("courseRow.alsoIn", { groups: name })} />
            <LinkButton
              label={t("course.remove")}
              spoken={t("course.removeFrom", { name })}
              className="px-2"
              onPress={() => onChange(ids?.filter((other) => other !== id))}
            />
          </View>
        </CardSlice>
      ))}
    </Card>
  );
}
