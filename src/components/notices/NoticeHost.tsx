import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MOTION } from "../../theme/tokens";
import { t } from "../../translations";
import { Tappable } from "../buttons/Tappable";
import { Icon } from "../icons/Icon";
import { useBottomBarHeight } from "../layout/BottomBar";
import { COLUMN } from "../layout/column";
import { useEasedValue } from "../motion/useEasedValue";
import { FittedText } from "../text/FittedText";
import { clearNotice, useNoticeRoom, useShownNotice, type Notice } from "./notices";

const MOST_TEXT = 1.5;
const MARGIN = 8;
const CONTROL =
  "min-h-touch min-w-touch items-center justify-center rounded-chip active:opacity-60";

const touches = StyleSheet.create({
  toChildren: { pointerEvents: "box-none" },
  through: { pointerEvents: "none" },
});

const NoticeBar = memo(function NoticeBar({ text, onUndo }: Notice) {
  const below = useEasedValue(0, MOTION.slide, 16);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: below.get() }] }));
  return (
    <Animated.View style={rising}>
      <View className="min-h-control flex-row items-center gap-2 rounded-button border-2 border-shade bg-deep pl-3 pr-1">
        <Icon name="check-circle" color="gold" size={20} />
        <FittedText
          color="white"
          most={MOST_TEXT}
          numberOfLines={3}
          className="my-2 min-w-0 flex-1"
        >
          {text}
        </FittedText>
        {onUndo && (
          <View className="flex-row">
            <Tappable role="button" onPress={onUndo} className={`${CONTROL} px-2`}>
              <FittedText variant="action" color="gold" most={MOST_TEXT}>
                {t("common.undo")}
              </FittedText>
            </Tappable>
            <Tappable
              role="button"
              aria-label={t("common.dismiss")}
              onPress={clearNotice}
              className={CONTROL}
            >
              <Icon name="close" color="mist" size={20} />
            </Tappable>
          </View>
        )}
      </View>
    </Animated.View>
  );
});

export function NoticeHost() {
  const notice = useShownNotice();
  const bar = useBottomBarHeight();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      className="absolute"
      style={[
        COLUMN,
        notice?.onUndo ? touches.toChildren : touches.through,
        { bottom: bar },
        notice && {
          paddingTop: MARGIN,
          paddingBottom: MARGIN + (bar ? 0 : Math.max(insets.bottom, MARGIN)),
        },
      ]}
      onLayout={({ nativeEvent }) => useNoticeRoom.setState(nativeEvent.layout.height, true)}
    >
      {notice && <NoticeBar {...notice} />}
    </View>
  );
}
