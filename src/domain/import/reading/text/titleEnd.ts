import { LINKS } from "../vocabulary";
import { couldBeHours, only, type Token, type TokenOf } from "../words/tokens";
import { startsCell } from "../words/words";
import { isAbbreviation } from "./figureRuns";
import { couldEndTitle, type Habits } from "./habits";
import type { Span } from "./spans";

/** The "2" of "Physics 2", given the figures after it. */
function numberEndsTitle(number: TokenOf<"amount">, rest: Token[], habits: Habits): boolean {
  const amounts = only(rest, "amount");
  const [next] = amounts;
  const isOneTooMany = amounts.length >= habits.amountCount;
  // "Web 2.0 3.000"
  if (number.decimals > 0) {
    return isOneTooMany && rest[0] === next && number.decimals < (next?.decimals ?? 0);
  }
  if (!couldEndTitle(number)) return false;

  const isInTitleCell = rest.some(startsCell) || (!habits.hasGrades && rest.every(couldEndTitle));
  if (habits.areFiguresApart && isInTitleCell) return true;
  if (!rest.some(couldBeHours)) return false;
  if (habits.gradeColumn === 0) return isOneTooMany;
  // "Circuits 2 3", in progress: the last number can't be the hours earned.
  const isBeforeLoneHours =
    rest.length === 1 &&
    habits.gradeColumn === null &&
    ![0, number.value].includes(next?.value ?? 0);
  return (
    isOneTooMany ||
    isBeforeLoneHours ||
    habits.haveHoursDecimals ||
    amounts.some(({ isHours }) => isHours)
  );
}

/** The "I" of "Calculus I", given the figures after it. */
function markEndsTitle({ mark, text }: TokenOf<"mark">, rest: Token[], habits: Habits): boolean {
  const amounts = only(rest, "amount");
  if (rest[0]?.kind === "mark") return true;
  if (amounts.length === 0) return mark === "I";
  if (!habits.hasGrades) return true;

  const hasPoints = amounts.some(({ value }) => value > (amounts[0]?.value ?? 0));
  const isInTitleCell =
    habits.areFiguresApart && startsCell(rest[0]) && /^(?:[IC]|\w{4,})$/.test(mark);
  if (!habits.isGradeFirst || isInTitleCell) {
    const hasOtherGrade = only(rest, "mark").length > 0 || habits.gradeColumn !== null;
    const isGradeOutOfPlace = text.endsWith(",") || (hasPoints && mark !== "I");
    return hasOtherGrade || !isGradeOutOfPlace;
  }
  // A row in progress lacks its points as well as its grade.
  const lacksPoints = !hasPoints && amounts.length < habits.amountCount;
  return (mark === "I" && amounts.length === 1) || (lacksPoints && /^[IC]$/.test(mark));
}

/** Whether the first of a row's figures is in truth the last word of its title. */
function endsTitle([first, ...rest]: readonly Token[], habits: Habits): boolean {
  if (!first || startsCell(first)) return false;
  if (first.kind === "amount") return numberEndsTitle(first, rest, habits);
  if (!couldEndTitle(first) && !/^[A-Za-z]+$/.test(first.text)) return false;
  return first.kind !== "mark" || markEndsTitle(first, rest, habits);
}

/** Whether a title's last word stands where the grade should, and could be an unknown mark. */
function endsOnMark({ title, figures }: Span, habits: Habits): boolean {
  const last = title.at(-1);
  if (!habits.isGradeFirst || title.length < 2 || only(figures.slice(0, -1), "mark").length > 0)
    return false;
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
  return {
    title: [
      ...title,
      ...run.slice(0, from),
      ...(from > 0 && figures.length === 0 ? span.trail : []),
    ],
    figures,
  };
}
