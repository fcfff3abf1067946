import type { ReactNode } from "react";
import { View } from "react-native";
import { useHasRoom } from "../../theme/useColumn";

/** Two controls side by side, or one over the other where large text needs the width. */
export function SideBySide({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  const beside = useHasRoom(280);
  const half = beside ? "flex-1" : "";
  return (
    <View className={`gap-3 ${beside ? "flex-row" : ""}`}>
      <View className={half}>{first}</View>
      <View className={half}>{second}</View>
    </View>
  );
}
