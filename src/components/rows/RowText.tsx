import { View } from "react-native";
import { AppText } from "../text/AppText";

interface Props {
  title: string;
  detail?: string;
  /** For what is not yet part of the plan. */
  quiet?: boolean;
}

export function RowText({ title, detail, quiet }: Props) {
  return (
    <View className="flex-1 items-start">
      <AppText
        variant={quiet ? "body" : "strong"}
        color={quiet ? "muted" : "ink"}
        className="max-w-full"
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant="small" color="muted" className="max-w-full">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
