import type { Row } from "../entries";
import type { Doubt } from "../listedCourses";
import { LAST_LETTERS, LINKS } from "../vocabulary";
import { isYear } from "../words/terms";
import { couldBeHours, only, termIn, type Token, type TokenOf } from "../words/tokens";
import { startsCell, startsLine } from "../words/words";
import { isAbbreviation } from "./figureRuns";
import { couldEndTitle, type Habits } from "./habits";
import { likeliestHours, pointsAmong, unexplained } from "./hours";
import type { Span } from "./spans";

/** Whether the first of a row's figures is in truth the last word of its title. */
function endsTitle([first, ...rest]: readonly Token[], habits: Habits): boolean {
  if (!first || startsCell(first)) return false;
  const amounts = only(rest, "amount");
  if (first.kind === "amount" && first.decimals > 0) {
    return (
      amounts.length >= habits.amountCount &&
      first.decimals < (amounts[0]?.decimals ?? 0) &&
      rest[0] === amounts[0]
    );
  }
  if (!couldEndTitle(first) && !/^[a-z]+$/i.test(first.text)) return false;
  if (first.kind === "amount") {
    if (
      habits.areFiguresApart &&
      (rest.some(startsCell) || (!habits.hasGrades && rest.every(couldEndTitle)))
    )
      return true;
    if (!rest.some(couldBeHours)) return false;
    // "Circuits 2 3", in progress
    if (
      rest.length === 1 &&
      habits.gradeColumn === null &&
      ![0, first.value].includes(amounts[0]?.value ?? 0)
    )
      return true;
    if (habits.gradeColumn === 0) return amounts.length >= habits.amountCount;
    return (
      habits.haveHoursDecimals ||
      amounts.length >= habits.amountCount ||
      amounts.some((amount) => amount.isHours)
    );
  }
  if (first.kind !== "mark") return true;
  if (amounts.length === 0) return first.mark === "I" || rest[0]?.kind === "mark";
  if (!habits.hasGrades || rest[0]?.kind === "mark") return true;
  const hasPoints = amounts.some(({ value }) => value > (amounts[0]?.value ?? 0));
  const isInTitleCell =
    habits.areFiguresApart && startsCell(rest[0]) && /^(?:[IC]|\w{4,})$/.test(first.mark);
  if (!habits.isGradeFirst || isInTitleCell) {
    return (
      only(rest, "mark").length > 0 ||
      habits.gradeColumn !== null ||
      !(first.text.endsWith(",") || (hasPoints && first.mark !== "I"))
    );
  }
  if (first.mark === "I" && amounts.length === 1) return true;
  // A row in progress lacks its points as well as its grade.
  return !hasPoints && amounts.length < habits.amountCount && /^[IC]$/.test(first.mark);
}

/** Whether a title's last word stands where the grade should, and could be an unknown mark. */
function endsOnMark({ title, figures }: Span, habits: Habits): boolean {
  const last = title.at(-1);
  if (!habits.isGradeFirst || title.length < 2 || only(figures, "mark").length > 0) return false;
  if (!isAbbreviation(last) || /^[IVX]+$/.test(last?.text ?? "") || isAbbreviation(figures[0]))
    return false;
  return habits.amountCount > 1 && only(figures, "amount").length >= habits.amountCount;
}

/** Settles where a row's title ends and its figures begin. */
export function partTitle(span: Span, habits: Habits): Pick<Span, "title" | "figures"> {
  const { title, figures: run } = span;
  if (endsOnMark(span, habits))
    return { title: title.slice(0, -1), figures: [...title.slice(-1), ...run] };
  // "Programming in C"
  const isLinked =
    LINKS.has(title.at(-1)?.key ?? "") &&
    !startsCell(run[0]) &&
    /^(?:C|[a-z]{4,})$/i.test(run[0]?.text ?? "");
  let from = isLinked && only(run, "amount").length === 1 && title.at(-1)?.text !== "&" ? 1 : 0;
  while ((title.length > 0 || !habits.hasGrades) && endsTitle(run.slice(from), habits)) from++;
  const figures = run.slice(from);
  // Such as a page's number, or a total without a label.
  const strayAt = figures.findIndex(
    (token, at) =>
      startsLine(token) &&
      token.kind === "amount" &&
      !isYear(token.value) &&
      figures.slice(0, at).some(couldBeHours),
  );
  const hasStray = habits.areFiguresOnOneLine && strayAt > 0;
  return {
    title: [
      ...title,
      ...run.slice(0, from),
      ...(from > 0 && figures.length === 0 ? span.trail : []),
    ],
    figures: hasStray ? figures.slice(0, strayAt) : figures,
  };
}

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
      amount === points &&
      hours === usual &&
      (amount.decimals > 0 || amount.value > 2 * hours.value + 2),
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
  const figures = lastLetter ? all.slice(0, -1) : all;

  const marks = habits.areLettersMinimums ? [] : only(figures, "mark");
  const unknown = habits.hasGrades ? figures.find(isAbbreviation) : undefined;
  // Beside an unknown mark, a known one is the class average.
  const isUnknownFirst =
    habits.hasSecondLetter && unknown && marks.length === 1 && figures.at(-1) === marks[0];
  const graded =
    (isUnknownFirst ? unknown : marks[0]) ??
    numericGrade(figures, habits) ??
    unknown ??
    figures.find((token) => token.text.endsWith("%"));
  const grade = graded?.kind === "mark" ? graded.mark : (graded?.text ?? null);
  const amounts = only(figures, "amount").filter(
    (amount) => amount !== graded && !isYear(amount.value),
  );
  // A campus's number or a class's, beside hours that have decimals
  const from = habits.haveHoursDecimals ? amounts.findIndex((amount) => amount.decimals > 0) : 0;
  const isStray = from > 0 && (amounts[from]?.decimals ?? 0) > 1 && !grade;
  const { hours, points, isSure } = pickHours(
    isStray ? amounts.slice(from) : amounts,
    grade,
    habits,
  );

  const doubts: Doubt[] = isSure ? [] : ["unsureHours"];
  const couldBeTitle = grade === "I" && graded === figures[0] && !startsCell(graded);
  const hasTwo = new Set(marks.map(({ mark }) => mark)).size > 1 && !habits.hasSecondLetter;
  if (couldBeTitle || hasTwo) doubts.push("unsureGrade");

  const flags = only(figures, "flag").map((token) => token.flag);
  return {
    hours,
    grade,
    points,
    when: termIn(figures),
    flags: lastLetter ? [...flags, lastLetter] : flags,
    doubts,
  };
}
