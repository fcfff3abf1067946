import { View } from "react-native";
import { Tappable } from "../../../components/buttons/Tappable";
import { Icon } from "../../../components/icons/Icon";
import { AppText } from "../../../components/text/AppText";

interface Props {
  title: string;
  need: string;
  onPress: () => void;
}

/** Leads to a row that needs a look. */
export function LookRow({ title, need, onPress }: Props) {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-row flex-row items-center gap-3 px-gutter py-2 active:bg-tint"
    >
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="small" color="accent">
          {need}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Tappable>
  );
}
