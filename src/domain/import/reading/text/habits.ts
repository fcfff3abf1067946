import { commonest, shareOf } from "../counting";
import { CONTACT_HOURS, GPA, MINIMUM_GRADE, SHORT_SEASONS } from "../vocabulary";
import { couldBeHours, only, type Token } from "../words/tokens";
import { startsCell, startsLine } from "../words/words";
import { likeliestHours } from "./hours";
import { gradeColumnsOf } from "./numericGrades";
import type { Span } from "./spans";

/** How most rows of a text are printed. That settles the rows that could be read in two ways. */
export interface Habits {
  /** A tab, a wide space or a line break parts the figures from the title. */
  areFiguresApart: boolean;
  areFiguresOnOneLine: boolean;
  /** Letters, that is. */
  hasGrades: boolean;
  /** The grade is the first thing after the title. */
  isGradeFirst: boolean;
  hasSecondLetter: boolean;
  /** A column says Y or N, such as whether the course is a retake. */
  hasYesOrNo: boolean;
  areLettersNoGrades: boolean;
  haveHoursDecimals: boolean;
  amountCount: number;
  /** Which of that many amounts is the hours, in a row with a letter. */
  hoursColumn: number;
  /** Where grades are numbers, which of a row's amounts is the grade. */
  gradeColumn: number | null;
  isGradeColumnUnsure: boolean;
  /** A few capitals, such as a level, that stand before every title. */
  titlePrefix: string | null;
  /** Hours in class and in the lab come before the credit hours. */
  hasContactHours: boolean;
}

/** "Calculus I", "Programming in C", "Physics 2", "Europe since 1945" */
export const couldEndTitle = (token: Token) =>
  /^(?:[A-Z]|AB|BC|[1-9]\d{0,3}|[1-9]-\d)[,:]?$/.test(token.text) || token.kind === "filler";

const hasLetter = (figures: readonly Token[]) =>
  figures.some((token, at) => token.kind === "mark" && (at > 0 || token.mark !== "I"));

/** In a degree sheet, the only letters are those that end a few titles. */
function hasGrades(rows: readonly Token[][], lines: string): boolean {
  const isSure = (token: Token, at: number, figures: Token[]) =>
    token.kind === "mark" &&
    (startsCell(token) ||
      figures.slice(0, at).some(couldBeHours) ||
      (!couldEndTitle(token) && token.text.length < 4));
  const share = shareOf(rows, hasLetter);
  return (
    share > (/\bgpa\b/.test(lines) ? 0.1 : 1 / 3) || rows.some((figures) => figures.some(isSure))
  );
}

export const isYesOrNo = ({ text }: Token) => text === "Y" || text === "N";

/** A degree sheet's letters may be the least grades that it asks for, or the seasons of its courses. */
function areLettersNoGrades(rows: readonly Token[][], lines: string): boolean {
  const tokens = rows
    .flat()
    .filter((token) => (token.kind === "mark" ? token.mark !== "I" : SHORT_SEASONS.has(token.key)));
  const letters = [...new Set(tokens.map(({ key }) => key))];
  if (
    MINIMUM_GRADE.test(lines) &&
    letters.length <= 3 &&
    letters.every((key) => /^[bcdp]$/.test(key))
  )
    return true;
  const seasons = letters.map((key) => SHORT_SEASONS.get(key));
  return (
    seasons.every(Boolean) &&
    seasons.includes("fall") &&
    seasons.includes("spring") &&
    !GPA.test(lines)
  );
}

function isGradeFirst(rows: readonly Token[][]): boolean {
  // "2 B 3.00" could be hours, grade and points, or the end of a title, grade and hours.
  const clear = rows
    .map((figures) => figures.filter((token) => token.kind !== "filler"))
    .filter(
      ([first, second, third]) =>
        !(
          first?.kind === "amount" &&
          couldEndTitle(first) &&
          second?.kind === "mark" &&
          third?.kind === "amount"
        ),
    );
  return (
    shareOf(
      clear,
      (figures) =>
        figures[0]?.kind === "mark" &&
        !hasLetter(figures.slice(figures.findIndex(({ kind }) => kind !== "mark"))),
    ) > 0.5
  );
}

function hoursColumnOf(rows: readonly Token[][], amountCount: number): number {
  const columns = rows.flatMap((figures) => {
    const amounts = only(figures, "amount");
    const hours =
      amounts.length === amountCount &&
      likeliestHours(amounts, only(figures, "mark")[0]?.mark ?? null);
    return hours ? amounts.indexOf(hours) : [];
  });
  return commonest(columns.sort((a, b) => a - b)) ?? -1;
}

function titlePrefixOf(spans: readonly Span[]): string | null {
  const firsts = spans.map((span) => span.title[0]?.text ?? "");
  const prefix = commonest(firsts) ?? "";
  return firsts.length > 3 &&
    /^[A-Z]{1,2}$/.test(prefix) &&
    shareOf(firsts, (first) => first === prefix) > 0.7
    ? prefix
    : null;
}

/** `lines` is the text between the rows, in lower case. */
export function habitsOf(spans: readonly Span[], lines: string): Habits {
  const withHours = spans.filter((span) => span.figures.some(couldBeHours));
  const coded = withHours.filter((span) => span.code);
  const rows = (coded.length > 0 ? coded : withHours).map((span) => span.figures);
  const most = (test: (figures: Token[]) => unknown) => shareOf(rows, test) > 0.5;
  const lettered = rows.filter(hasLetter);
  const unlettered = rows.filter((figures) => !hasLetter(figures));
  const noGrades = areLettersNoGrades(rows, lines);
  const amountsOf = (figures: Token[]) => only(figures, "amount");
  const counts = (lettered.length > unlettered.length / 2 ? lettered : rows).map(
    (row) => amountsOf(row).length,
  );
  const amountCount = commonest(counts.sort((a, b) => a - b)) ?? 1;
  const gradeColumns =
    unlettered.length > lettered.length / 2 ? gradeColumnsOf(unlettered.map(amountsOf), lines) : [];
  return {
    areFiguresApart: most(
      ([first, second]) =>
        startsCell(first) ||
        (startsCell(second) &&
          (first?.text === "I" || (/^\d$/.test(first?.text ?? "") && second?.kind === "amount"))),
    ),
    areFiguresOnOneLine: most((figures) => !figures.some(startsLine)),
    hasGrades: !noGrades && hasGrades(rows, lines),
    hasSecondLetter:
      shareOf(
        lettered.filter((figures) => /^[A-F][+-]?$/.test(only(figures, "mark").at(-1)?.mark ?? "")),
        (figures) => only(figures, "mark").length > 1,
      ) > 0.5,
    hasYesOrNo: rows.length > 1 && most((figures) => figures.some(isYesOrNo)),
    areLettersNoGrades: noGrades,
    isGradeFirst: isGradeFirst(lettered),
    haveHoursDecimals: most((figures) => amountsOf(figures).find(couldBeHours)?.decimals),
    amountCount,
    hoursColumn: hoursColumnOf(lettered, amountCount),
    gradeColumn: gradeColumns.at(-1) ?? null,
    isGradeColumnUnsure: gradeColumns.length > 1,
    titlePrefix: titlePrefixOf(coded),
    hasContactHours: CONTACT_HOURS.test(lines),
  };
}
