import { LIMITS } from "../../../limits";
import type { Term } from "../../../records";
import {
  CARDINALS,
  NUMERALS,
  ORDINALS,
  SEASONS,
  SHORT_SEASONS,
  STARTING_MONTHS,
  TERM_LENGTH,
  TERM_NOUN,
  YEARS_OF_STUDY,
} from "../vocabulary";
import { Gap, startsCell, startsLine, type Found, type Word } from "./words";

/** As much of a term as some words say. */
export interface PrintedTerm {
  term?: Term;
  year?: number;
  /** The year is the first of an academic year's two. */
  spansYears?: boolean;
  yearOfStudy?: number;
  /** As in "Semester 2". */
  number?: number;
  label?: string;
  /** "S" is Spring, or Summer where the term before it is called Winter. */
  isBareS?: boolean;
  isUnsure?: boolean;
}

const any = (words: Iterable<string>) => [...words].join("|");

// "Fall/Winter" is placed where it begins.
const SEASON = `(?<season>${any(SEASONS.keys())})(?:[/-](?:${any(SEASONS.keys())}))?`;
const SHORT = `(?<season>${any(SHORT_SEASONS.keys())})`;
const YEAR = "(?<year>(?:19|20)\\d\\d)(?: ?[-/] ?(?<until>(?:19|20)?\\d\\d))?";
const SHORT_YEAR = "(?<year>[0-39]\\d)(?:[-/](?<until>\\d\\d))?";
const NTH = `(?<nth>${any(ORDINALS)}|\\d(?:st|nd|rd|th))`;
const COUNT = `(?<count>1[0-2]|0?[1-9]|${any(CARDINALS)}|${any(NUMERALS)})`;
const NOUN = `(?: ${TERM_NOUN})?`;
const SESSION = `(?<session>(?:${TERM_NOUN} )?(?:[1-3a-c]|i{1,3}|one|two))`;
const NUMBERED = `(?:${NTH} ${TERM_NOUN}|${TERM_NOUN}[ -]?${COUNT})`;
const AND = "(?:[\\s/_,-]{0,3}| of | ay )";

/** Not followed by a grade or hours, which would make it one of them. */
const LAST = "(?! (?:[a-f][+-]?|[\\d.]+)(?:\\s|$))";

// The first form that fits is taken. A tab stands for any break between cells or lines.
const forms = (...sources: string[]) => sources.map((form) => new RegExp(`^(?:${form})(?=\\s|$)`));

const YEAR_LAST = forms(
  // Fall 2024, Summer II 2024, Spring Semester 2023-24
  `(?:${NTH} )?${SEASON}(?: ${SESSION}| ${TERM_LENGTH})?${NOUN}${AND}${YEAR}(?:(?: -)? (?<late>session \\w{1,3})|${NOUN})`,
  // Fall '24
  `${SEASON}${NOUN}[ '’/-]{0,2}${SHORT_YEAR}(?! (?:cr|h|unit))`,
  // FA 2024
  `${SHORT}(?:[/-]?|(?<=\\w\\w)(?: ${SESSION})?${NOUN} )${YEAR}`,
  // FA24, S124
  `${SHORT}(?<session>(?<=s\\w?)[12])?['’/-]?${SHORT_YEAR}`,
  // Sep - Dec 2024
  `(?:${NUMBERED} )?(?<month>${any(STARTING_MONTHS.keys())})[a-z]* ?- ?[a-z]{3,9} ${YEAR}`,
  // Semester 1 2024
  `${NUMBERED}${AND}${YEAR}`,
  // Academic Year 2024-25
  `(?:academic year|year|ay) ${YEAR}(?!\\s(?:${any(SEASONS.keys())}))`,
);

const YEAR_FIRST = forms(
  // 2024 Summer Session 2
  `${YEAR}${AND}${SEASON} ${SESSION}${LAST}(?<=(?:summer|session|(?:summer|winter) term) \\w+)`,
  // 2024 Fall, 2024-25 Spring Term
  `${YEAR}(?: academic year)?${AND}(?:${NTH} )?${SEASON}${NOUN}`,
  // 2024FA
  `${YEAR}(?:[/-]?| (?=\\w\\w))${SHORT}(?<session>[1-3])?`,
  // 24/FA
  `${SHORT_YEAR}[/-]?${SHORT}(?<session>[1-3])?`,
  // 2024/2025 Semester I
  `${YEAR}${AND}${NUMBERED}`,
);

const YEARLESS = forms(
  `(?<study>${NTH}[ -]year|(?:year|yr) ?${COUNT}|(?<standing>${any(YEARS_OF_STUDY)})(?: year)?)`,
  `${SEASON}(?:(?<=summer) (?<session>[12]|ii?))?${NOUN}`,
  NUMBERED,
);

function formsFor(text: string): RegExp[] {
  if (!/(?:19|20)\d\d|(?<![\d.,])\d\d(?![\d.,])|^s\w?\d{3}/.test(text)) return YEARLESS;
  return [...(/^\d\d/.test(text) ? YEAR_FIRST : YEAR_LAST), ...YEARLESS];
}

/** Spares most words the forms. */
const BEGINNING = new RegExp(
  `^(?:(?:19|20)\\d\\d|\\d\\d[/a-z-]|\\d[a-z]|(?:${any(STARTING_MONTHS.keys())})|(?:${any([
    ...SEASONS.keys(),
    ...SHORT_SEASONS.keys(),
    ...ORDINALS,
    ...YEARS_OF_STUDY,
  ])}|${TERM_NOUN}|academic|year|yr|ay)(?![a-z]))`,
);
const MOST_WORDS = 7;

function countOf(word: string): number {
  const lists = [ORDINALS, CARDINALS, NUMERALS, YEARS_OF_STUDY];
  return parseInt(word, 10) || Math.max(...lists.map((words) => words.indexOf(word))) + 1;
}

function fullYear(digits: string): number {
  const year = Number(digits);
  return digits.length === 4 ? year : year + (year < 50 ? 2000 : 1900);
}

export const isYear = (year: number) =>
  Number.isInteger(year) && year >= LIMITS.firstYear && year <= LIMITS.lastYear;

function termOf(parts: Partial<Record<string, string>>): PrintedTerm {
  const { season, month, year, until, study, standing, nth, count } = parts;
  const counted = standing ?? nth ?? count;
  const session = (parts.session ?? parts.late ?? (season && nth))?.split(" ").at(-1);
  const term = season
    ? (SEASONS.get(season) ?? SHORT_SEASONS.get(season))
    : STARTING_MONTHS.get(month ?? "");
  return {
    ...(term && { term }),
    ...(season === "s" && (session ? { term: "summer" } : { isBareS: true })),
    ...(year && { year: fullYear(year), spansYears: !!until }),
    ...(counted && !term && { [study ? "yearOfStudy" : "number"]: countOf(counted) }),
    ...(session && { label: `Session ${countOf(session) || session.toUpperCase()}` }),
  };
}

export function termAt(words: readonly Word[], at: number): Found<{ when: PrintedTerm }> {
  if (!BEGINNING.test(words[at]?.key ?? "")) return null;
  // A date's year, at the end of its line, is no part of a term on the next.
  const isDate =
    /^\d/.test(words[at]?.key ?? "") && !startsCell(words[at]) && startsLine(words[at + 1]);
  const text = words
    .slice(at, at + (isDate ? 1 : MOST_WORDS))
    .map((word) => (word.gap > Gap.wide ? "\t" : " ") + (word.key || "-"))
    .join("")
    .slice(1);
  for (const form of formsFor(text)) {
    const match = form.exec(text);
    if (!match) continue;
    const when = termOf(match.groups ?? {});
    if (when.year === undefined || isYear(when.year)) {
      return { when, length: match[0].split(/\s/).length };
    }
  }
  return null;
}

const NUMBERED_SEASONS: [RegExp, Term][] = [
  [/^0?1$/, "spring"],
  [/^(?:2|0?[56])$/, "summer"],
  [/^(?:3|0?[89])$/, "fall"],
];

/** A registrar's number for a term, such as 202409. Schools number them differently. */
export function numberedTerm(text: string): PrintedTerm | null {
  const [, year, part = ""] = /^(20[0-4]\d)(\d\d?)$/.exec(text) ?? [];
  if (!year) return null;
  const term = NUMBERED_SEASONS.find(([digits]) => digits.test(part))?.[1];
  return {
    year: Number(year),
    ...(term ? { term, isUnsure: true } : { term: "other", label: text }),
  };
}
