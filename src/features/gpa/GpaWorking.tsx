import { View } from "react-native";
import { AppText } from "../../components/text/AppText";
import { useFormatGpa } from "./useFormatGpa";
import type { Tally } from "../../domain/statistics/tally";
import { gpaArithmetic } from "../wording/wording";

/** A GPA beside the division that gives it. Drawn for a deep card. */
export function GpaWorking({ tally }: { tally: Tally }) {
  const formatGpa = useFormatGpa();
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="title" color="white">
        {formatGpa(tally)}
      </AppText>
      <AppText color="white">{gpaArithmetic(tally)}</AppText>
    </View>
  );
}
