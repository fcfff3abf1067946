import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import Animated, { clamp, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { MOTION } from "../../theme/tokens";
import { t } from "../../translations";
import { Icon } from "../icons/Icon";
import { FittedText } from "../text/FittedText";
import { closeSwipedRow, noteTouch, OPEN, type Swipe } from "./swiping";

const ACTIONS = {
  edit: { icon: "pencil", face: "bg-tint", color: "ink" },
  delete: { icon: "trash-can", face: "bg-brand", color: "white" },
} as const;

export type SwipeActions = Record<keyof typeof ACTIONS, () => void>;

function Action({ kind, onPress }: { kind: keyof SwipeActions; onPress: () => void }) {
  const { icon, face, color } = ACTIONS[kind];
  return (
    <Pressable
      role="button"
      onPress={() => {
        closeSwipedRow();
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
  rowId: string;
  /** Null while the row slides shut. */
  swipe: Swipe | null;
  actions: SwipeActions;
  children: ReactNode;
}

/** A row that has left its place, and the actions under it. */
export function SwipedRow({ rowId, swipe, actions, children }: Props) {
  const finger = swipe?.finger;
  const rest = swipe ? OPEN : 0;
  const sliding = useAnimatedStyle(() => {
    const translateX = finger
      ? clamp(finger.from + finger.travel.get(), OPEN, 0)
      : withTiming(rest, { duration: MOTION.slide });
    return { transform: [{ translateX }] };
  });

  return (
    <>
      <View className="absolute bottom-0 right-0 top-0 flex-row">
        <Action kind="edit" onPress={actions.edit} />
        <Action kind="delete" onPress={actions.delete} />
      </View>
      <Animated.View style={sliding} onStartShouldSetResponderCapture={() => noteTouch(rowId)}>
        {children}
        <Pressable
          role="button"
          aria-label={t("common.hideActions")}
          onPress={closeSwipedRow}
          className="absolute inset-0"
        />
      </Animated.View>
    </>
  );
}
