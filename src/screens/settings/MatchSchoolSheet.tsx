import { useState, type ComponentProps } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Card } from "../../components/cards/Card";
import { CheckRow } from "../../components/fields/CheckRow";
import { Segments } from "../../components/fields/Segments";
import { SideBySide } from "../../components/layout/SideBySide";
import { CardSlice } from "../../components/rows/CardSlice";
import { Sheet } from "../../components/sheets/Sheet";
import { AppText } from "../../components/text/AppText";
import { matchSchool } from "../../domain/edits/scale";
import { gpaAfter } from "../../domain/forecast";
import { toThousandths } from "../../domain/grades";
import {
  A_PLUSES,
  aPlusPoints,
  presetLetters,
  PRESETS,
  schoolChoiceOf,
  type SchoolChoice,
} from "../../domain/presets";
import { formatGpa, formatPoints } from "../../domain/statistics/figures";
import { GpaForecast } from "../../features/gpa/GpaForecast";
import { lettersInWords } from "../../features/scale/schoolChoiceInWords";
import type { PlanState } from "../../provider/planStore";
import { useHasRoom } from "../../theme/useColumn";
import { t } from "../../translations";

function Setting<T extends string>(segments: ComponentProps<typeof Segments<T>>) {
  const beside = useHasRoom(280);
  return (
    <View className={beside ? "flex-row items-center" : "gap-1"}>
      <AppText aria-hidden variant="strong" className={beside ? "w-[27%]" : ""}>
        {segments.label}
      </AppText>
      <View className={beside ? "flex-1" : ""}>
        <Segments {...segments} />
      </View>
    </View>
  );
}

interface Props extends Pick<PlanState, "plan" | "statistics"> {
  close: (choice?: SchoolChoice) => void;
}

export function MatchSchoolSheet({ plan, statistics, close }: Props) {
  const [choice, setChoice] = useState(() => schoolChoiceOf(plan));
  const [presets] = useState(choice.preset ? PRESETS : [null, ...PRESETS]);
  const change = (changed: Partial<SchoolChoice>) => setChoice({ ...choice, ...changed });
  const { preset: chosen } = choice;

  const footer = (
    <>
      <GpaForecast
        before={formatGpa(statistics.gpa, plan.preferences)}
        after={gpaAfter(plan, matchSchool(choice))}
      />
      <SideBySide>
        <Button label={t("common.cancel")} look="second" onPress={() => close()} />
        <Button label={t("common.save")} onPress={() => close(choice)} />
      </SideBySide>
    </>
  );

  return (
    <Sheet title={t("school.title")} onDismiss={() => close()} footer={footer}>
      <Card role="radiogroup" aria-label={t("scale.title")}>
        {presets.map((preset, at) => (
          <CardSlice key={preset} first={at === 0}>
            <CheckRow
              role="radio"
              title={t(`school.preset.${preset ?? "own"}`)}
              detail={lettersInWords((preset ? presetLetters(preset) : plan.scale).slice(0, 3))}
              checked={preset === chosen}
              onPress={() => change({ preset })}
            />
          </CardSlice>
        ))}
      </Card>
      {chosen && (
        <Setting
          label={t("school.aPlus")}
          options={A_PLUSES.map((value) => ({
            value,
            label:
              value === "none"
                ? t("grade.none")
                : formatPoints(toThousandths(aPlusPoints(chosen, value))),
          }))}
          value={choice.aPlus}
          onChange={(aPlus) => change({ aPlus })}
        />
      )}
      <Setting
        label={t("school.decimals")}
        options={["2", "3"].map((value) => ({ value, label: value }))}
        value={String(choice.gpaDecimals)}
        onChange={(value) => change({ gpaDecimals: value === "3" ? 3 : 2 })}
      />
      <Setting
        label={t("school.lastDigit")}
        options={(["round", "cut"] as const).map((value) => ({
          value,
          label: t(`school.rounding.${value}`),
        }))}
        value={choice.gpaRounding}
        onChange={(gpaRounding) => change({ gpaRounding })}
      />
    </Sheet>
  );
}
