import { useState } from "react";
import { TextInput, View } from "react-native";
import { Tappable } from "../../components/buttons/Tappable";
import { Icon } from "../../components/icons/Icon";
import { usePalette } from "../../theme/PaletteScope";
import { useTextScale } from "../../theme/useTextScale";
import { t } from "../../translations";
import type { useGoalField } from "./useGoalField";

// Widths at the normal text size.
const [LEAST_WIDTH, CHARACTER] = [64, 14];

interface Props {
  field: ReturnType<typeof useGoalField>;
  errorId: string;
}

/** The goal's field, drawn for a deep card. */
export function GoalStepper({ field, errorId }: Props) {
  const { white, mist } = usePalette();
  const [focused, setFocused] = useState(false);
  // Sized for the highest goal, so that the buttons never move under a finger.
  const width = Math.max(LEAST_WIDTH, field.top.length * CHARACTER) * useTextScale();
  const border = field.error ? "border-gold" : focused ? "border-white" : "border-shade";

  const button = (direction: 1 | -1) => (
    <Tappable
      repeats
      role="button"
      aria-label={t(direction > 0 ? "goal.raise" : "goal.lower")}
      onPress={() => field.step(direction)}
      className="w-touch items-center justify-center rounded-field active:opacity-40"
    >
      <Icon name={direction > 0 ? "plus" : "minus"} color="white" />
    </Tappable>
  );

  return (
    <View className="min-h-touch flex-row rounded-field bg-shade">
      <View className={`absolute inset-0 rounded-field border-2 ${border}`} />
      {button(-1)}
      <TextInput
        aria-label={t("goal.title")}
        aria-invalid={!!field.error}
        aria-describedby={field.error ? errorId : undefined}
        accessibilityHint={field.error}
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        selectTextOnFocus
        placeholder={t("goal.none")}
        placeholderTextColor={mist}
        cursorColor={white}
        value={field.value}
        onChangeText={field.type}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          field.leave();
        }}
        // A size without a line height, which on iOS pushes a field's text off its centre.
        className="relative p-0 font-display text-[1.375rem] text-white"
        style={{ width, textAlign: "center" }}
      />
      {button(1)}
    </View>
  );
}
