import { useEffect, useId, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

const useBars = create<{ id: string; height: number }[]>(() => []);

/** The height of the bar on the topmost screen, which notices sit above. */
export const useBottomBarHeight = () => useBars((bars) => bars.at(-1)?.height ?? 0);

export function BottomBar({ children }: { children: ReactNode }) {
  const id = useId();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    useBars.setState((bars) => [...bars, { id, height: bars.at(-1)?.height ?? 0 }], true);
    return () => useBars.setState((bars) => bars.filter((bar) => bar.id !== id), true);
  }, [id]);

  return (
    <View
      className="border-t border-tint bg-card"
      style={{ paddingBottom: Math.max(bottom, 14) }}
      onLayout={({ nativeEvent: { layout } }) =>
        useBars.setState(
          (bars) => bars.map((bar) => (bar.id === id ? { id, height: layout.height } : bar)),
          true,
        )
      }
    >
      {children}
    </View>
  );
}
