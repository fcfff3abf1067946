import { View } from "react-native";
import { AppText } from "../text/AppText";

const DOTS = { gold: "bg-gold", underway: "bg-underway", hollow: "border-2 border-steel" };

/** Drawn for a deep card. */
export function LegendItem({ dot, label }: { dot: keyof typeof DOTS; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${DOTS[dot]}`} />
      <AppText variant="small" color="mist" className="shrink">
        {label}
      </AppText>
    </View>
  );
}
