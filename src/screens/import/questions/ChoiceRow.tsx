import { View } from "react-native";
import { Tappable } from "../../../components/buttons/Tappable";
import { Icon } from "../../../components/icons/Icon";
import { RowText } from "../../../components/rows/RowText";
import { AppText } from "../../../components/text/AppText";
import { useHasRoom } from "../../../theme/useColumn";
import { t } from "../../../translations";

interface Props {
  title: string;
  detail: string;
  /** Without one, the row asks for it. */
  answer: string | undefined;
  onPress: () => void;
}

/** A question of the review, with its answer. */
export function ChoiceRow({ title, detail, answer, onPress }: Props) {
  const beside = useHasRoom(280);
  const value = answer ?? t("review.choose");
  const color = answer ? "ink" : "accent";
  return (
    <Tappable
      role="button"
      aria-label={t("common.fieldValue", { label: title, value })}
      accessibilityHint={detail}
      onPress={onPress}
      className="min-h-row flex-row flex-wrap items-center gap-x-3 gap-y-1 px-gutter py-2 active:bg-tint"
    >
      <View className={`flex-row ${beside ? "flex-1" : "w-full"}`}>
        <RowText title={title} detail={detail} />
      </View>
      <View
        className={`min-h-touch flex-row items-center rounded-field py-1 pl-3.5 pr-2 ${beside ? "w-1/2" : "w-full"} ${answer ? "border border-steel" : "border-2 border-accent"}`}
      >
        <AppText variant={answer ? "body" : "strong"} color={color} className="flex-1">
          {value}
        </AppText>
        <Icon name="chevron-down" color={color} />
      </View>
    </Tappable>
  );
}
