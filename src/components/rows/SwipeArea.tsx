import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { beginSwipe, endSwipe, noteTouch } from "./swiping";

/** One gesture for all the SwipeRows of a list. One for each would double what a row costs. */
export function SwipeArea({ disabled, children }: { disabled?: boolean; children: ReactNode }) {
  const travel = useSharedValue(0);
  const swipe = useMemo(() => {
    const begin = () => beginSwipe(travel);
    return Gesture.Pan()
      .enabled(!disabled)
      .activeOffsetX([-12, 12])
      .failOffsetY([-10, 10])
      .onStart(() => {
        travel.set(0);
        scheduleOnRN(begin);
      })
      .onUpdate(({ translationX }) => travel.set(translationX))
      .onEnd(({ translationX, velocityX }) =>
        scheduleOnRN(endSwipe, translationX + velocityX / 10),
      );
  }, [travel, disabled]);

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          collapsable={false}
          className="flex-1"
          onStartShouldSetResponderCapture={() => noteTouch()}
        >
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
