import { useState } from "react";
import { announce } from "../../components/access/announce";
import { setPreferences, withPreferences } from "../../domain/edits/preferences";
import { toThousandths } from "../../domain/grades";
import { LIMITS } from "../../domain/limits";
import type { Plan } from "../../domain/records";
import { formatAim } from "../../domain/statistics/figures";
import { preferenceFields } from "../../domain/validation/fields";
import { typed } from "../../domain/validation/forms";
import { formatScaleTop, goalOf, scaleTop, steppedGoal } from "../../domain/whatIf/goal";
import { runEdit } from "../../features/editing/runEdit";
import { aboveTopInWords } from "../../features/gpa/goalWording";
import { usePlanStore } from "../../provider/usePlan";
import { t } from "../../translations";

const typedGoal = typed(preferenceFields.goalGpa);

function readGoal(text: string, plan: Plan): { goalGpa?: number | null; error?: string } {
  const { success, data: goalGpa } = typedGoal.safeParse(text);
  if (!success) {
    const range = { least: LIMITS.leastGoalGpa, top: formatScaleTop(plan) };
    return { error: t("goal.invalid", range) };
  }
  return toThousandths(goalGpa ?? 0) > scaleTop(plan)
    ? { error: aboveTopInWords(plan) }
    : { goalGpa };
}

function goalAsText(plan: Plan): string {
  const goal = goalOf(plan);
  return goal === null ? "" : formatAim(goal, plan.preferences);
}

/**
 * The goal has no Save, so each key and step stores it. Text that isn't a goal stores the goal
 * from before the typing: "4.5" on a 4-point scale must not leave the "4" that it began with.
 */
export function useGoalField(plan: Plan) {
  const store = usePlanStore();
  const [typing, setTyping] = useState<{ text: string; before: number | null }>();
  const value = typing?.text ?? goalAsText(plan);
  const { error } = readGoal(value, plan);
  const endTyping = () => setTyping(undefined);

  return {
    value,
    error,
    top: formatScaleTop(plan),

    async type(text: string) {
      const before = typing ? typing.before : plan.preferences.goalGpa;
      const { goalGpa = before } = readGoal(text, plan);
      setTyping({ text, before });
      if (!(await runEdit(store, setPreferences({ goalGpa })))) endTyping();
    },

    leave() {
      if (!error) endTyping();
    },

    async step(direction: 1 | -1) {
      endTyping();
      const { gpa } = store.getState().statistics;
      // From the queue's plan, so that quick taps add up.
      await runEdit(store, (latest) =>
        withPreferences(latest, { goalGpa: steppedGoal(latest, gpa, direction) / 1000 }),
      );
      announce(goalAsText(store.getState().plan));
    },

    remove() {
      endTyping();
      void runEdit(store, setPreferences({ goalGpa: null }), t("goal.removed"));
    },
  };
}
