import { isRefusal, preview, type Refusal } from "../edits/edit";
import { matchSchool } from "../edits/scale";
import { letterKey } from "../grades";
import { presetLetters, SCHOOL_CHOICES, schoolChoiceOf, type SchoolChoice } from "../presets";
import type { GpaDigits, Plan, ScaleEntryDraft } from "../records";
import { computeStatistics } from "../statistics/statistics";
import { emptyTally, printedGpa, type Tally } from "../statistics/tally";
import type { CourseList, PrintedGpa } from "./reading/listedCourses";
import { reviewImport, type Review, type Reviewed } from "./review";

export interface GpaCheck {
  /** As the text prints it. */
  printed: string;
  /** With "rowsMatch", the plan holds other grades too, which give it another GPA. */
  verdict: "matches" | "rowsMatch" | "differs";
  /** The settings with which it would match. */
  offer?: SchoolChoice;
}

/** The GPA of the whole plan once imported, and that of the list's rows alone. */
type Tallies = Record<"plan" | "rows", Tally>;

function talliesOf(after: Plan | Refusal, { outcomes }: Review): Tallies {
  if (isRefusal(after)) return { plan: emptyTally(), rows: emptyTally() };
  const courses = [...outcomes.values()].map((outcome) => outcome.after);
  return { plan: computeStatistics(after).gpa, rows: computeStatistics({ ...after, courses }).gpa };
}

/** Another scale only reweighs the same courses, unless it can change what a mark means. */
function talliesWith(school: SchoolChoice, { plan, list, answers, review }: Reviewed) {
  if (review.counts.waiting === 0 && answers.marks.size === 0 && !answers.school) {
    return talliesOf(preview(review.after, matchSchool(school)), review);
  }
  const again = reviewImport(plan, list, { ...answers, school });
  return talliesOf(again.refusal ?? again.after, again);
}

function verdictOf(
  tallies: Tallies,
  digits: GpaDigits,
  { value }: PrintedGpa,
): GpaCheck["verdict"] {
  const gives = (tally: Tally) =>
    (printedGpa(tally, digits) ?? NaN) * 10 ** (3 - digits.gpaDecimals) ===
    Math.round(value * 1000);
  if (gives(tallies.plan)) return "matches";
  return gives(tallies.rows) ? "rowsMatch" : "differs";
}

/** Printed points are rounded, so a letter's worth is known only this closely. */
const POINTS_SLACK = 0.015;

/**
 * The choices worth trying: a scale with every letter in use, an A+ only where there is a use for
 * one, and nothing that the printed points contradict. A match with any other would be chance.
 */
function likelyChoices(plan: Plan, list: CourseList, { marks }: Review): SchoolChoice[] {
  const scaleOf = ({ preset, aPlus }: SchoolChoice): readonly ScaleEntryDraft[] =>
    preset ? presetLetters(preset, aPlus) : plan.scale;
  const known = new Set(SCHOOL_CHOICES.flatMap(scaleOf).map(({ letter }) => letterKey(letter)));
  const used = marks
    .map(({ printed, answer }) => letterKey(("letter" in answer && answer.letter) || printed))
    .filter((letter) => known.has(letter));
  const own = schoolChoiceOf(plan);

  return SCHOOL_CHOICES.filter((choice) => {
    const worth = new Map(scaleOf(choice).map(({ letter, points }) => [letterKey(letter), points]));
    const agrees = list.letterPoints.every(
      ({ letter, points }) =>
        Math.abs((worth.get(letterKey(letter)) ?? points) - points) < POINTS_SLACK,
    );
    if (choice.preset === null) return agrees;
    const suitsAPlus = used.includes("A+") || choice.aPlus === own.aPlus;
    const isOwn = choice.preset === own.preset && choice.aPlus === own.aPlus;
    return agrees && suitsAPlus && !isOwn && used.every((letter) => worth.has(letter));
  });
}

/** Whether the rows give the cumulative GPA that the text prints, if it prints one. */
export function checkGpa(reviewed: Reviewed): GpaCheck | undefined {
  const { plan, list, review } = reviewed;
  const gpa = list.printedGpa;
  if (!gpa || review.refusal) return undefined;
  const printed = gpa.value.toFixed(gpa.decimals);
  const verdict = verdictOf(talliesOf(review.after, review), review.after.preferences, gpa);
  if (verdict !== "differs") return { printed, verdict };

  // Decimals and rounding change no tally, so each scale is tried once.
  const tried = new Map<string, Tallies>();
  const offer = likelyChoices(plan, list, review).find((school) => {
    const scale = `${school.preset} ${school.aPlus}`;
    const tallies = tried.get(scale) ?? talliesWith(school, reviewed);
    tried.set(scale, tallies);
    return verdictOf(tallies, school, gpa) !== "differs";
  });
  return { printed, verdict, offer };
}
