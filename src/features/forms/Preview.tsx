import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../../components/cards/Card";
import { AppText } from "../../components/text/AppText";

/** Shows the record as its list will, while it is being typed. */
export function Preview({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Card className="mb-1">
      <View className="bg-deep px-gutter py-2.5">
        <AppText variant="label" color="gold">
          {label}
        </AppText>
      </View>
      <View className="p-gutter">{children}</View>
    </Card>
  );
}
