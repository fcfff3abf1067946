import { Animated, Pressable, View } from "react-native";
import { MOTION } from "../../theme/tokens";
import { Icon, type IconName } from "../icons/Icon";
import { useEased } from "../motion/useEased";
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
  const translateX = useEased(on ? TRAVEL : 0, MOTION.slide);
  return (
    <View className={`h-7 w-12 items-start rounded-full p-[3px] ${on ? "bg-brand" : "bg-steel"}`}>
      <Animated.View style={{ transform: [{ translateX }] }}>
        <View className="h-5.5 w-5.5 items-center justify-center rounded-full bg-white">
          {on && <Icon name="check-bold" color="brand" size={14} />}
        </View>
      </Animated.View>
    </View>
  );
}

export function SwitchRow({ label, detail, icon, value, onChange }: Props) {
  return (
    <Pressable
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
    </Pressable>
  );
}
