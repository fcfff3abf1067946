import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { MOTION } from "../../theme/tokens";
import { Tappable } from "../buttons/Tappable";
import { Icon, type IconName } from "../icons/Icon";
import { useEasedValue } from "../motion/useEasedValue";
import { RowText } from "../rows/RowText";

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRAVEL = 20;

export function SwitchTrack({ on }: { on: boolean }) {
  const travelled = useEasedValue(on ? TRAVEL : 0, MOTION.slide);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: travelled.get() }] }));
  return (
    <View className={`h-7 w-12 items-start rounded-full p-[3px] ${on ? "bg-brand" : "bg-steel"}`}>
      <Animated.View style={sliding}>
        <View className="h-5.5 w-5.5 items-center justify-center rounded-full bg-white">
          {on && <Icon name="check-bold" color="brand" size={14} />}
        </View>
      </Animated.View>
    </View>
  );
}

export function SwitchRow({ label, detail, icon, value, onChange }: Props) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      className="min-h-round flex-row items-center gap-3 rounded-card px-gutter py-2.5 active:opacity-70"
    >
      {icon && <Icon name={icon} size={20} />}
      <RowText title={label} detail={detail} />
      <SwitchTrack on={value} />
    </Tappable>
  );
}
