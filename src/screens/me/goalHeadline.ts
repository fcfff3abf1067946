import type { Plan } from "../../domain/records";
import { formatAim } from "../../domain/statistics/figures";
import type { Statistics } from "../../domain/statistics/statistics";
import { goalOf, scaleTop, verdictOn } from "../../domain/whatIf/goal";
import { stretchesOf } from "../../domain/whatIf/stretches";
import { aboveTopInWords, answerInWords } from "../../features/gpa/goalWording";
import { t } from "../../translations";

/** What this term needs for the goal. Between terms, it is what the hours left need. */
export function goalHeadline(plan: Plan, statistics: Statistics) {
  const goal = goalOf(plan);
  if (goal === null) return { title: t("whatIf.invitation"), detail: t("whatIf.invitationDetail") };

  const met = verdictOn(statistics.gpa, goal, plan.preferences) === "met";
  const title = t(met ? "whatIf.keep" : "whatIf.reach", {
    goal: formatAim(goal, plan.preferences),
  });
  if (goal > scaleTop(plan)) return { title, detail: aboveTopInWords(plan) };

  const stretches = stretchesOf(plan, statistics);
  const name = stretches.thisTerm.halfHours > 0 ? "thisTerm" : "allHours";
  return { title, detail: answerInWords(goal, name, stretches, plan).summary };
}
