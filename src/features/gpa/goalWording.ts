import type { GpaDigits, Plan } from "../../domain/records";
import { formatAim, toHours } from "../../domain/statistics/figures";
import type { Tally } from "../../domain/statistics/tally";
import {
  answerGoal,
  formatBesideGoal,
  formatScaleTop,
  letterNear,
  verdictOn,
} from "../../domain/whatIf/goal";
import type { StretchName, Stretches } from "../../domain/whatIf/stretches";
import { t } from "../../translations";
import { hoursInWords } from "../wording/wording";

export const verdictInWords = (gpa: Tally, goal: number, digits: GpaDigits) =>
  t(`goal.verdict.${verdictOn(gpa, goal, digits)}`, { gpa: formatBesideGoal(gpa, goal, digits) });

export const aboveTopInWords = (plan: Plan) => t("goal.aboveTop", { top: formatScaleTop(plan) });

/** "About a B". It would add nothing on a scale whose grades are numbers. */
function inLetters(average: number, plan: Plan) {
  const near = letterNear(average, plan);
  if (!near || /^\d/.test(near.letter)) return undefined;
  const context = /^[AEFHILMNORSX]/i.test(near.letter) ? "vowel" : undefined;
  return t(near.over > 0 ? "goal.over" : "goal.about", { letter: near.letter, context });
}

export interface AnswerWords {
  figure: string;
  caption: string;
  letters?: string;
  /** The whole answer in a line. */
  summary: string;
}

export function answerInWords(
  goal: number,
  name: StretchName,
  all: Stretches,
  plan: Plan,
): AnswerWords {
  const { preferences } = plan;
  const { gpa, halfHours } = all[name];
  const answer = answerGoal(goal, all[name], plan);
  const hours = hoursInWords(halfHours);
  const caption = t(`goal.caption.${name}.${answer.kind}`, { hours, count: toHours(halfHours) });

  if (answer.kind === "noHours") {
    const at = t("goal.at", { gpa: formatBesideGoal(gpa, goal, preferences), caption });
    return {
      figure: t(`goal.word.${answer.verdict}`),
      caption: answer.verdict === "justShort" ? at : caption,
      summary: verdictInWords(gpa, goal, preferences),
    };
  }

  const saying = (figure: string) => ({
    figure,
    caption,
    summary: t(`goal.summary.${name}.${answer.kind}`, { figure, hours }),
  });
  switch (answer.kind) {
    case "needed":
      return {
        ...saying(formatAim(answer.average, preferences)),
        letters: inLetters(answer.average, plan),
      };
    case "outOfReach":
      return saying(formatBesideGoal(answer.best, goal, preferences));
    case "safe":
      return saying(t("goal.word.safe"));
  }
}
