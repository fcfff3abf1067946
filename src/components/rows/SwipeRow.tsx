import { useEffect, useId, useMemo, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { create } from "zustand";
import { MOTION } from "../../theme/tokens";
import { t } from "../../translations";
import { Icon } from "../icons/Icon";
import { FittedText } from "../text/FittedText";

const ACTIONS = {
  edit: { icon: "pencil", face: "bg-tint", color: "ink" },
  delete: { icon: "trash-can", face: "bg-brand", color: "white" },
} as const;
const OPEN = -144;

/** The row that is swiped open. Opening one closes the last. */
const useOpenRow = create<string | null>(() => null);
const setOpenRow = (id: string | null) => useOpenRow.setState(id, true);

function Action({ kind, onPress }: { kind: keyof typeof ACTIONS; onPress: () => void }) {
  const { icon, face, color } = ACTIONS[kind];
  return (
    <Pressable
      role="button"
      onPress={() => {
        setOpenRow(null);
        onPress();
      }}
      className={`w-18 items-center justify-center active:opacity-80 ${face}`}
    >
      <Icon name={icon} color={color} size={22} />
      <FittedText variant="label" color={color} most={1.3}>
        {t(`common.${kind}`)}
      </FittedText>
    </Pressable>
  );
}

interface Props {
  onEdit: () => void;
  onDelete: () => void;
  disabled?: boolean;
  /**
   * Needs a background of its own, to cover the actions. While `swiped`, it must ignore presses:
   * a swipe by mouse ends in a click.
   */
  children: (swiped: boolean) => ReactNode;
}

/** Swipes left to show Edit and Delete, which exist only while they show. */
export function SwipeRow({ onEdit, onDelete, disabled, children }: Props) {
  const id = useId();
  const open = useOpenRow((openId) => openId === id);
  const [uncovered, setUncovered] = useState(false);
  const shift = useSharedValue(0);

  const swipe = useMemo(() => {
    const begin = () => {
      setOpenRow(id);
      setUncovered(true);
    };
    return Gesture.Pan()
      .enabled(!disabled)
      .activeOffsetX([-12, 12])
      .failOffsetY([-10, 10])
      .onStart(() => scheduleOnRN(begin))
      .onChange(({ changeX }) => shift.set(Math.min(0, Math.max(OPEN, shift.get() + changeX))))
      .onEnd(({ velocityX }) => {
        if (shift.get() + velocityX / 10 > OPEN / 2) scheduleOnRN(setOpenRow, null);
        else shift.set(withTiming(OPEN, { duration: MOTION.slide }));
      });
  }, [id, shift, disabled]);

  useEffect(() => {
    if (open || !uncovered) return;
    shift.set(withTiming(0, { duration: MOTION.slide }));
    const closing = setTimeout(() => setUncovered(false), MOTION.slide);
    return () => clearTimeout(closing);
  }, [open, uncovered, shift]);

  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <>
      {uncovered && (
        <View className="absolute bottom-0 right-0 top-0 flex-row">
          <Action kind="edit" onPress={onEdit} />
          <Action kind="delete" onPress={onDelete} />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={sliding}>
          {children(uncovered)}
          {uncovered && (
            <Pressable
              role="button"
              aria-label={t("common.hideActions")}
              onPress={() => setOpenRow(null)}
              className="absolute inset-0"
            />
          )}
        </Animated.View>
      </GestureDetector>
    </>
  );
}
