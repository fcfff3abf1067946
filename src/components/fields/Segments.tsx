import { View } from "react-native";
import { useHasRoom } from "../../theme/useColumn";
import { Tappable } from "../buttons/Tappable";
import { AppText } from "../text/AppText";

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segments<T extends string>({ label, options, value, onChange }: Props<T>) {
  const beside = useHasRoom(options.length * 70);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`rounded-field bg-tint p-1 ${beside ? "flex-row" : ""}`}
    >
      {options.map((option) => {
        const on = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={on}
            onPress={() => onChange(option.value)}
            className={`min-h-touch items-center justify-center rounded-chip active:opacity-70 ${beside ? "flex-1" : ""} ${on ? "bg-ink" : "bg-tint"}`}
          >
            <AppText variant="strong" color={on ? "card" : "ink"}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
