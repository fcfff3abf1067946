import { gradeTable, toThousandths } from "../grades";
import { LIMITS } from "../limits";
import type { GpaDigits, Plan } from "../records";
import { formatAim, formatGpa } from "../statistics/figures";
import { lastDigit, printedGpa, type Tally } from "../statistics/tally";

// Goals, averages and points are all in thousandths here.

type School = Pick<Plan, "scale" | "preferences">;

/** The scale is in order of points. */
export const scaleTop = ({ scale }: School) => toThousandths(scale[0]?.points ?? 0);
const scaleBottom = ({ scale }: School) => toThousandths(scale.at(-1)?.points ?? 0);

export const formatScaleTop = (school: School) => formatAim(scaleTop(school), school.preferences);

export const goalOf = ({ preferences: { goalGpa } }: School) =>
  goalGpa === null ? null : toThousandths(goalGpa);

export type Verdict = "met" | "justShort" | "short";

/** Only the exact GPA meets a goal. It is just short where only the printed one reaches it. */
export function verdictOn(gpa: Tally, goal: number, digits: GpaDigits): Verdict {
  const printed = printedGpa(gpa, digits);
  if (printed === null) return "short";
  if (gpa.weighted >= goal * gpa.halfHours) return "met";
  return printed * lastDigit(digits) >= goal ? "justShort" : "short";
}

/** Writes a GPA so that it never seems to reach a goal that it misses. */
export function formatBesideGoal(gpa: Tally, goal: number, digits: GpaDigits): string {
  const misleads = verdictOn(gpa, goal, digits) === "justShort";
  return formatGpa(gpa, misleads ? { gpaDecimals: 3, gpaRounding: "cut" } : digits);
}

/** Hours that are still to be graded, and the GPA that they will join. */
export interface Stretch {
  halfHours: number;
  gpa: Tally;
}

export type GoalAnswer =
  | { kind: "needed"; average: number }
  | { kind: "outOfReach"; best: Tally }
  | { kind: "safe" }
  | { kind: "noHours"; verdict: Verdict };

/** What it takes, over a stretch, to end it on the goal. */
export function answerGoal(goal: number, { gpa, halfHours }: Stretch, school: School): GoalAnswer {
  if (halfHours === 0)
    return { kind: "noHours", verdict: verdictOn(gpa, goal, school.preferences) };

  const top = scaleTop(school);
  const allHalfHours = gpa.halfHours + halfHours;
  const missing = goal * allHalfHours - gpa.weighted;
  if (missing <= scaleBottom(school) * halfHours) return { kind: "safe" };
  if (missing > top * halfHours) {
    const best = { weighted: gpa.weighted + top * halfHours, halfHours: allHalfHours };
    return { kind: "outOfReach", best };
  }
  const digit = lastDigit(school.preferences);
  // Rounding up alone could pass a top such as 4.333.
  return {
    kind: "needed",
    average: Math.min(top, Math.ceil(missing / (halfHours * digit)) * digit),
  };
}

/** The passing letter that is nearest to an average, if within an eighth of the scale. */
export function letterNear(average: number, school: School) {
  const near = [...gradeTable(school.scale).values()].flatMap(
    ({ letter, thousandths, standing }) =>
      thousandths === null || standing === "noCredit"
        ? []
        : [{ letter, over: average - thousandths }],
  );
  const [nearest] = near.sort((a, b) => Math.abs(a.over) - Math.abs(b.over));
  return nearest && 8 * Math.abs(nearest.over) <= scaleTop(school) ? nearest : undefined;
}

const GOAL_STEP = 50;

/**
 * The next round goal, up or down. Without a goal it starts from the GPA, and without that from
 * three quarters of the scale.
 */
export function steppedGoal(school: School, gpa: Tally, direction: 1 | -1): number {
  const top = scaleTop(school);
  const from = goalOf(school) ?? gpa.weighted / gpa.halfHours;
  const steps = Number.isNaN(from)
    ? Math.round((0.75 * top) / GOAL_STEP)
    : (direction > 0 ? Math.floor : Math.ceil)(from / GOAL_STEP) + direction;
  return Math.max(toThousandths(LIMITS.leastGoalGpa), Math.min(top, steps * GOAL_STEP));
}
