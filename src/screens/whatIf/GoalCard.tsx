import { useEffect, useId } from "react";
import { View } from "react-native";
import { announce } from "../../components/access/announce";
import { Tappable } from "../../components/buttons/Tappable";
import { Card } from "../../components/cards/Card";
import { Icon } from "../../components/icons/Icon";
import { SideBySide } from "../../components/layout/SideBySide";
import { AppText } from "../../components/text/AppText";
import type { Plan } from "../../domain/records";
import { goalOf } from "../../domain/whatIf/goal";
import type { Stretches } from "../../domain/whatIf/stretches";
import { answerInWords, type AnswerWords } from "../../features/gpa/goalWording";
import { t } from "../../translations";
import { GoalStepper } from "./GoalStepper";
import { useGoalField } from "./useGoalField";

function Answer({ testID, figure, caption, letters }: AnswerWords & { testID: string }) {
  return (
    <View accessible>
      <AppText testID={testID} variant="title" color="gold">
        {figure}
      </AppText>
      <AppText variant="small" color="mist">
        {caption}
      </AppText>
      {letters ? (
        <AppText variant="label" color="white">
          {letters}
        </AppText>
      ) : null}
    </View>
  );
}

function GoalError({ id, error }: { id: string; error: string }) {
  useEffect(() => announce(error), [error]);
  return (
    <View id={id} role="alert" className="flex-row gap-2">
      <Icon name="alert-circle" color="gold" size={22} />
      <AppText variant="strong" color="white" className="flex-1">
        {error}
      </AppText>
    </View>
  );
}

/** The goal, and what it takes this term and over all the hours left. */
export function GoalCard({ plan, stretches }: { plan: Plan; stretches: Stretches }) {
  const field = useGoalField(plan);
  const errorId = useId();
  const goal = goalOf(plan);

  return (
    <Card deep className="gap-2 p-gutter">
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <AppText variant="section" color="white" level={2}>
          {t("goal.title")}
        </AppText>
        <GoalStepper field={field} errorId={errorId} />
      </View>
      {field.error ? (
        <GoalError id={errorId} error={field.error} />
      ) : goal === null ? (
        <AppText color="mist">{t("goal.invitation")}</AppText>
      ) : (
        <SideBySide>
          <Answer testID="goal-this-term" {...answerInWords(goal, "thisTerm", stretches, plan)} />
          <Answer testID="goal-all-hours" {...answerInWords(goal, "allHours", stretches, plan)} />
        </SideBySide>
      )}
      {goal !== null && (
        <Tappable
          role="button"
          aria-label={t("goal.remove")}
          onPress={field.remove}
          className="-mb-3 -mt-2 min-h-touch flex-row items-center gap-1 self-end rounded-field active:opacity-60"
        >
          <Icon name="close" color="mist" size={16} />
          <AppText variant="label" color="mist">
            {t("goal.remove")}
          </AppText>
        </Tappable>
      )}
    </Card>
  );
}
