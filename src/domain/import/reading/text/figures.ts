import type { Row } from "../entries";
import type { Doubt } from "../listedCourses";
import { LAST_LETTERS, REGULAR_GRADING } from "../vocabulary";
import { isYear } from "../words/terms";
import { couldBeHours, only, termIn, type Token, type TokenOf } from "../words/tokens";
import { startsCell } from "../words/words";
import { isAbbreviation } from "./figureRuns";
import { isYesOrNo, type Habits } from "./habits";
import { likeliestHours, pointsAmong, unexplained } from "./hours";

function numericGrade(figures: readonly Token[], habits: Habits): Token | undefined {
  const amounts = only(figures, "amount");
  if (habits.gradeColumn === null || amounts.length < 2) return undefined;
  const percent = amounts.find((amount) => !couldBeHours(amount) && amount.value <= 100);
  return (
    percent ?? (amounts.length >= habits.amountCount ? amounts[habits.gradeColumn] : undefined)
  );
}

function pickHours(amounts: readonly TokenOf<"amount">[], grade: string | null, habits: Habits) {
  const small = amounts.filter(couldBeHours);
  const told =
    small.find((amount) => amount.isHours) ??
    (habits.hasContactHours && !grade ? small.at(-1) : undefined);
  const usual =
    grade && amounts.length === habits.amountCount ? amounts[habits.hoursColumn] : undefined;
  const hours =
    told ?? (usual?.value && couldBeHours(usual) ? usual : likeliestHours(amounts, grade));
  if (!hours || Number.isNaN(hours.value)) return { hours: null, points: null, isSure: true };

  const points = pointsAmong(amounts, hours, grade);
  const isRepeated = small.some((amount) => amount !== hours && amount.value === hours.value);
  // On a scale of its own, a school's points explain nothing. The other rows check them.
  const isExplained = unexplained(amounts, hours, grade).every(
    (amount) =>
      (grade && amount.value % 0.25 !== 0) ||
      (hours === usual &&
        amount === points &&
        (amount.decimals > 0 || amount.value > 2 * hours.value + 2)),
  );
  return {
    hours: hours.value,
    points: points?.value ?? null,
    isSure: !!told || isRepeated || isExplained,
  };
}

type Figures = Pick<Row, "hours" | "grade" | "points" | "when" | "flags" | "doubts">;

export function readFigures(all: readonly Token[], habits: Habits): Figures {
  const last = all.at(-1);
  const isAfterGrade = all
    .slice(0, -1)
    .some((token) => token.kind === "mark" || isAbbreviation(token));
  const lastLetter =
    isAfterGrade && !habits.hasSecondLetter ? LAST_LETTERS.get(last?.text ?? "") : undefined;
  const figures = (lastLetter ? all.slice(0, -1) : all).filter(
    (token) => !(habits.hasYesOrNo && isYesOrNo(token)),
  );

  const printed = habits.areLettersNoGrades ? [] : only(figures, "mark");
  // An audit prints "IP" after whatever stands in for the grade.
  const marks = printed.filter(({ mark }, at) => at === 0 || mark !== "IP");
  const unknown = habits.hasGrades ? figures.find(isAbbreviation) : undefined;
  // Beside an unknown mark, a known one is the class average.
  const isUnknownFirst =
    habits.hasSecondLetter && unknown && marks.length === 1 && figures.at(-1) === marks[0];
  const isRegistration = marks[0]?.mark === REGULAR_GRADING && (marks.length > 1 || !!unknown);
  const graded = isRegistration
    ? undefined
    : ((isUnknownFirst ? unknown : marks[0]) ??
      numericGrade(figures, habits) ??
      unknown ??
      figures.find((token) => token.text.endsWith("%")));
  const grade = graded?.kind === "mark" ? graded.mark : (graded?.text ?? null);
  const amounts = only(figures, "amount").filter(
    (amount) => amount !== graded && !isYear(amount.value),
  );
  // A campus's number or a class's, beside hours that have decimals
  const from = habits.haveHoursDecimals ? amounts.findIndex((amount) => amount.decimals > 0) : 0;
  const isStray =
    from > 0 && (from === amounts.length - 1 ? graded === figures.at(-1) || !grade : !grade);
  const { hours, points, isSure } = pickHours(
    isStray ? amounts.slice(from) : amounts,
    grade,
    habits,
  );

  const doubts: Doubt[] = isSure ? [] : ["unsureHours"];
  const couldBeTitle = grade === "I" && graded === figures[0] && !startsCell(graded);
  const hasTwo = new Set(marks.map(({ mark }) => mark)).size > 1 && !habits.hasSecondLetter;
  if (couldBeTitle || hasTwo || (graded?.kind === "amount" && habits.isGradeColumnUnsure))
    doubts.push("unsureGrade");

  const flags = only(figures, "flag").map((token) => token.flag);
  if (marks.length < printed.length) flags.push("in_progress");
  return {
    hours,
    grade,
    points,
    when: termIn(figures),
    flags: lastLetter ? [...flags, lastLetter] : flags,
    doubts,
  };
}
