import { isMark } from "../marks";
import { FLAGS, GROUP, HOUR_UNITS, LINKS, NOT_SUBJECTS, SUMMARY, UNNUMBERED } from "../vocabulary";
import { isYear } from "./terms";
import { Gap, keysOf, startsCell, startsLine, textOf, type Found, type Word } from "./words";

/** BIO, MS&E, MATH_V, CSCI-UA, B3GE, CS/MATH */
const SUBJECT = /^[A-Z](?:[A-Z&_/.-]{0,11}|[A-Z]{2,3}\*|[A-Z]?\d[A-Z]{2,4}|[A-Z]{2,5}\d-[A-Z]{2})$/;
/** As a student types it: Math, bio, CompSci */
const TYPED_SUBJECT = /^[A-Z]?[A-Za-z][a-z]{1,4}(?:[A-Z][a-z]{0,3})?$/;
/** 101, 1010L, 220-1, 1151.01, 101/101L */
const LONG = "\\d{3,6}[A-Z&]{0,5}\\d?(?:(?:[-*/]|\\.(?!0+$))[A-Z\\d]{1,5}){0,2}";
/** 8A, 12, 1A03, 1XX, 4--- */
const SHORT = "\\d\\d?(?:[A-Z]{1,3}\\d{0,3}|[-*@#x]{1,4})?";
const NUMBER = new RegExp(`^(?:[A-Z]{0,2}(?:${LONG}|${SHORT})|${UNNUMBERED})$`);
/** BIO101, CSC148H1, CIS*4300, CSCI-141, CS:1210, EN.601.226 */
const JOINED = new RegExp(
  `^[A-Z][A-Z&_]{1,7}(?:[-/][A-Z]{1,4})?[-*:._]?(?!\\d$)(?:${LONG}|${SHORT})$`,
);
const TYPED = /^[a-z]{2,5}-?\d{3,4}[a-z]?$/;
/** 15-112, 01:198:111, 234114 */
const DIGITS =
  /^(?:\d\d-\d{3}|\d{2,4}:\d{3}(?::\d{2,3}){0,2}|\d{2,4}[A-Z]{2,4}\d{2,4}[A-Z]?|\d{5,8})$/;
/** 6.006, 21W.755 */
const DOTTED = /^(?:\d\d?[A-Z]?\.[A-Z\d]{2,5}|[A-Z\d]{3,4}\.\d{3})$/;

// These spare most words the tests below. Hours and points open no code.
const OPENING = /^(?!\d\d?(?:\.0+)?$)|^0\d$/;
const OPENING_IN_LINE = /^\W?[A-Z](?![a-z])|^0\d$/;

/** Where a word stands: first in its row, after a code and before its figures, or elsewhere. */
export type Place = "first" | "title" | "other";

const bare = (word: Word | undefined) =>
  word?.text
    .replace(/^[*([]{1,2}|[.,:;)\]†‡^¹²³⁴]{1,2}$/g, "")
    .replace(/(?<=\d\d[A-Z]?)\*{1,3}$|(?<=\d{3}[A-Z]?)-$/, "") ?? "";

const isLong = (number: string) => number.length > 2 && !/^\d\d?(?:TH|ND|RD)$/.test(number);
const isCapitals = (word: Word) => SUBJECT.test(word.text.replace(/^[*([]{1,2}/, ""));
const isSubject = (word: Word) => isCapitals(word) && !NOT_SUBJECTS.has(word.key);

const isTitleWord = (word: Word | undefined) =>
  !!word &&
  /^[a-z]\D/.test(word.key) &&
  !isMark(word.text) &&
  !HOUR_UNITS.has(word.key) &&
  !FLAGS.has(word.key);

function isOneWordCode(word: Word, next: Word | undefined, place: Place): boolean {
  const text = bare(word);
  if (JOINED.test(text)) {
    return (
      !NOT_SUBJECTS.has(word.key.replace(/[^a-z].*/, "")) &&
      (place === "first" || /\d{3}/.test(text))
    );
  }
  if (place !== "first") return false;
  // Points look the same, but no title follows them on their line.
  if (DOTTED.test(text)) return startsLine(word) && isTitleWord(next) && !startsLine(next);
  return (
    TYPED.test(word.key) ||
    (DIGITS.test(text) &&
      isTitleWord(next) &&
      (/\D/.test(text) || (startsLine(word) && !startsLine(next))))
  );
}

function isTwoWordCode(words: readonly Word[], at: number, place: Place): boolean {
  const [subject, second, next] = [words[at], words[at + 1], words[at + 2]];
  if (!subject || !second || /^\d+\./.test(subject.text)) return false;
  const number = bare(second);
  if (!NUMBER.test(place === "first" && /^\d/.test(number) ? number.toUpperCase() : number))
    return false;
  if (!/\d/.test(number))
    return (
      place === "first" &&
      (isSubject(subject) || /^\d{4}$/.test(subject.text)) &&
      !isMark(subject.text) &&
      !startsLine(second)
    );
  if (HOUR_UNITS.has(next?.key ?? "") && !startsCell(next) && !isLong(number)) return false;
  if (startsLine(second)) {
    // Below a code, these are a title in capitals and its hours or grade.
    const isBelowCode =
      /^[^.]*\d{3}[A-Z]?$/.test(words[at - 1]?.text ?? "") && !isYear(Number(words[at - 1]?.text));
    return (
      startsLine(subject) &&
      isSubject(subject) &&
      !isMark(subject.text) &&
      !isBelowCode &&
      (isLong(number) || isTitleWord(next))
    );
  }
  if (!isSubject(subject)) {
    if (place !== "first" || !/^\d{3}/.test(number)) return false;
    if (TYPED_SUBJECT.test(subject.text)) return !NOT_SUBJECTS.has(subject.key);
    const isLink = LINKS.has(subject.key) && isCapitals(subject) && !isYear(Number(number));
    return isTitleWord(next) && !startsLine(next) && (isLink || /^\d{3,4}$/.test(subject.text));
  }
  // "MATHEMATICS CORE 020" names a requirement.
  if (place === "other" && GROUP.test(subject.key) && !isTitleWord(next)) return false;
  if (isMark(subject.text) || subject.text.length === 1) {
    // After the points, "B 146" may be a class's average and size.
    const isRowOver =
      startsLine(next) ||
      SUMMARY.test(keysOf(words.slice(at + 2, at + 4))) ||
      (!isMark(next?.text ?? "") && isTwoWordCode(words.slice(at + 2, at + 5), 0, "title"));
    if (!startsLine(subject) && /\.\d/.test(words[at - 1]?.text ?? "") && isRowOver) return false;
    return (
      isLong(number) &&
      (startsLine(subject) ||
        (!startsCell(second) && /^(?!100$)[1-9]\d\d[A-Z]?$/.test(number)) ||
        (place === "first" && isTitleWord(next) && !startsCell(second)))
    );
  }
  if (place === "title")
    return isLong(number) && !startsCell(second) && !/^(?:0..|100)$/.test(number);
  // A title in capitals, and then its hours, would look like a code with a short number.
  const isFollowed = isTitleWord(next) || next?.key === "" || /^\d\d?\.\d/.test(next?.key ?? "");
  return (
    isLong(number) ||
    (isFollowed && number !== "0" && (startsLine(subject) || !startsLine(next))) ||
    (place === "first" && (number.length > 1 || (words.length === 2 && subject.text.length < 6)))
  );
}

/** COMP SCI 300, COMP SCI300, E C E 252 */
function lengthWithSubjects(words: readonly Word[], at: number): number {
  for (let extra = 1; extra <= 2; extra++) {
    const [word, next, number] = words.slice(at + extra - 1, at + extra + 2);
    if (
      !word ||
      next?.gap !== Gap.space ||
      !isSubject(word) ||
      word.text.length > (isTitleWord(words[at + extra + 2]) && extra === 1 ? 7 : 5)
    )
      break;
    if (
      isThreeNumbers(words, at + extra + 1) ||
      FLAGS.has(word.key) ||
      (isMark(word.text) && word.text.length > 1)
    )
      break;
    // Only at a line's start is a letter in front of a subject surely no grade.
    if (isMark(word.text) && next.text.length > 1 && !startsLine(words[at])) break;
    if (startsCell(words[at]) || /\d\d/.test(words[at - 1]?.key ?? "")) {
      if (
        word.text.length > 1 &&
        /^[A-Z]{1,4}\d{3}$/.test(next.text) &&
        !words[at - 1]?.text.includes(".")
      )
        return extra + 1;
    }
    const isInitial = next.text.length === 1 && /^\d{3}[A-Z]?$/.test(bare(number));
    if (isSubject(next) && (isInitial || isTwoWordCode(words, at + extra, "first")))
      return extra + 2;
  }
  return 0;
}

/** 01 198 111 */
const isThreeNumbers = (words: readonly Word[], at: number) =>
  /^0\d$/.test(words[at]?.text ?? "") && /^\d{3} \d{3}$/.test(textOf(words.slice(at + 1, at + 3)));

function lengthAt(words: readonly Word[], at: number, place: Place): number {
  const [word, next] = [words[at], words[at + 1]];
  if (!word || !(place === "first" ? OPENING : OPENING_IN_LINE).test(word.text)) return 0;
  if (isThreeNumbers(words, at)) return 3;
  if (isThreeNumbers(words, at + 1)) return 0;
  // A town's state and ZIP code
  if (words[at - 1]?.text.endsWith(",") && /^\d{5}(?:-\d{4})?$/.test(next?.key ?? "")) return 0;
  if (isTwoWordCode(words, at, place)) return 2;
  // A number in front of a code is a class's number, and no code itself.
  if (isOneWordCode(word, next, place))
    return /^\d+$/.test(word.key) && lengthAt(words, at + 1, "other") ? 0 : 1;
  if (place !== "first") return 0;
  const isDashed = next?.text === "-" && /^\d{3,4}[A-Z]?$/.test(bare(words[at + 2]));
  if (isDashed && isSubject(word) && !isMark(word.text)) return 3;
  if (
    /^[A-Z]{1,4} & [A-Z]{1,4} [A-Z]?\d{2,4}[A-Z]?$/.test(textOf(words.slice(at, at + 4))) &&
    startsLine(word)
  )
    return 4;
  return lengthWithSubjects(words, at);
}

export function codeAt(words: readonly Word[], at: number, place: Place): Found<{ code: string }> {
  const length = lengthAt(words, at, place);
  return length > 0
    ? {
        code: words
          .slice(at, at + length)
          .map(bare)
          .join(" "),
        length,
      }
    : null;
}

const PLACEHOLDER = new RegExp(
  `(?:\\d(?:[-*@#]+|X+|TR|ST|ND)|${UNNUMBERED}|\\D(?:\\d?000|9999?))$`,
  "i",
);

/** HIST 4---, MATH 1XX, BIO 1TR: credit in a subject, for no course in particular. */
export const isPlaceholder = (code: string) => PLACEHOLDER.test(code);
