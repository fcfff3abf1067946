import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../text/AppText";

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }) {
  return (
    <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <AppText variant="section" level={2} className="shrink">
        {title}
      </AppText>
      {action}
    </View>
  );
}
