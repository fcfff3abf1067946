import { View } from "react-native";
import { AppText } from "../../components/text/AppText";
import { formatGpa } from "../../domain/statistics/figures";
import type { Tally } from "../../domain/statistics/tally";
import { gpaArithmetic } from "../wording/wording";

/** A GPA beside the division that gives it. Drawn for a deep card. */
export function GpaWorking({ tally }: { tally: Tally }) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="title" color="white">
        {formatGpa(tally)}
      </AppText>
      <AppText color="white">{gpaArithmetic(tally)}</AppText>
    </View>
  );
}
