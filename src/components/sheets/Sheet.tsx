import { useContext, useEffect, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MOTION, SIZES } from "../../theme/tokens";
import { useTextScale } from "../../theme/useTextScale";
import { outOfReach } from "../access/outOfReach";
import { useArrivalFocus } from "../access/useArrivalFocus";
import { useDismissKey } from "../access/useDismissKey";
import { Tappable } from "../buttons/Tappable";
import { useEasedValue } from "../motion/useEasedValue";
import { FittedText } from "../text/FittedText";
import { SheetPosition } from "./present";

/** Past this many characters, as with a course's own title, the title is set smaller. */
const LONG_TITLE = 40;

/** The height of window that a fixed header needs, at the normal text size. */
const ROOM_FOR_HEADER = 560;

interface Props {
  title: string;
  onDismiss: () => void;
  /** Stays in view with the title, unless large text would leave the rest no room. */
  header?: ReactNode;
  /** Stays in view below the rest, which scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onDismiss, header, footer, children }: Props) {
  const position = useContext(SheetPosition);
  const inFront = position === "front";
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, 16) + 8;
  const { height } = useWindowDimensions();
  const shown = useEasedValue(position === "leaving" ? 0 : 1, MOTION.slide, 0);
  const fading = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * height }],
  }));
  const heading = useArrivalFocus(position !== "leaving");
  useDismissKey(inFront ? onDismiss : undefined);
  useEffect(() => Keyboard.dismiss(), []);

  const isTopFixed = height >= ROOM_FOR_HEADER * useTextScale() && !!header;
  const top = (
    <View className="gap-3 px-gutter pb-3 pt-6">
      <FittedText
        ref={heading}
        variant={title.length > LONG_TITLE ? "section" : "title"}
        level={2}
        most={1.3}
      >
        {title}
      </FittedText>
      {header}
    </View>
  );

  return (
    <View
      {...outOfReach(!inFront)}
      onAccessibilityEscape={() => onDismiss()}
      className="absolute inset-0 items-center justify-end overflow-hidden"
      style={{ paddingTop: insets.top + 24, pointerEvents: inFront ? "auto" : "none" }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fading]}>
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={() => onDismiss()}
          className="flex-1 bg-scrim"
        />
      </Animated.View>
      <Animated.View style={[{ width: "100%", maxWidth: SIZES.column, flexShrink: 1 }, sliding]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="shrink overflow-hidden -mx-px rounded-t-sheet border border-b-0 border-tint bg-canvas"
        >
          {isTopFixed && top}
          <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
            {!isTopFixed && top}
            <View className="gap-3 px-gutter" style={{ paddingBottom: footer ? 4 : paddingBottom }}>
              {children}
            </View>
          </ScrollView>
          {footer && (
            <View className="gap-2 px-gutter pt-2" style={{ paddingBottom }}>
              {footer}
            </View>
          )}
        </View>
      </Animated.View>
    </View>
  );
}
