import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

const useBars = create<{ height: number }[]>(() => []);

/** The height of the bar on the screen in front, which notices sit above. */
export const useBottomBarHeight = () => useBars((bars) => bars.at(-1)?.height ?? 0);

export function BottomBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const [bar, setBar] = useState({ height: 0 });

  useFocusEffect(
    useCallback(() => {
      useBars.setState((bars) => [...bars, bar], true);
      return () => useBars.setState((bars) => bars.filter((other) => other !== bar), true);
    }, [bar]),
  );

  return (
    <View
      className="border-t border-tint bg-card"
      style={{ paddingBottom: Math.max(bottom, 14) }}
      onLayout={({ nativeEvent: { layout } }) => setBar({ height: layout.height })}
    >
      {children}
    </View>
  );
}
