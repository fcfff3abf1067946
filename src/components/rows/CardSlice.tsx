import type { ReactNode } from "react";
import { View } from "react-native";

export const Divider = () => <View className="absolute left-gutter right-0 top-0 h-px bg-canvas" />;

interface Props {
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}

/** One row's share of a card. Long lists draw only the rows in view, so no view holds them all. */
export function CardSlice({ first, last, children }: Props) {
  const corners = `${first ? "rounded-t-card" : ""} ${last ? "rounded-b-card" : ""}`;
  return (
    <View className={`overflow-hidden bg-card ${corners}`}>
      {children}
      {!first && <Divider />}
    </View>
  );
}
