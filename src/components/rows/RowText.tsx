import { View } from "react-native";
import { AppText } from "../text/AppText";

export function RowText({ title, detail }: { title: string; detail?: string }) {
  return (
    <View className="flex-1 items-start">
      <AppText variant="strong" className="max-w-full">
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
