import { useDeferredValue, useEffect, useState } from "react";
import { View } from "react-native";
import { TabBar } from "../components/layout/TabBar";
import { afterNextFrame } from "../components/motion/afterNextFrame";
import { useIsPlanOpen } from "../provider/usePlan";
import { MeScreen } from "../screens/me/MeScreen";
import { useFontsSettled } from "../theme/fonts";
import { Routes } from "./Routes";
import { TABS } from "./tabList";

/**
 * Shows Me by itself for one frame, and then the same screen inside the navigators.
 * Loading them is a quarter of the start, and on a phone it brings in the gesture libraries too.
 */
export function MeFirst() {
  const isOpen = useIsPlanOpen();
  // Text must wait, since a phone keeps the font that it first drew with.
  const fontsSettled = useDeferredValue(useFontsSettled(), false);
  const [shown, setShown] = useState(false);

  useEffect(() => {
    if (isOpen) afterNextFrame(() => setShown(true));
  }, [isOpen]);

  if (shown) return <Routes />;
  return (
    (fontsSettled || isOpen) && (
      <View className="flex-1" style={{ pointerEvents: "none" }}>
        <MeScreen figuresOnly />
        <TabBar tabs={TABS} selected={0} />
      </View>
    )
  );
}
